import { countedScoring } from '../countedScoring';
import { createQuestionCountField } from '../options';
import { generateTemplateQuestion, type QuestionType } from '../templates';
import type { GameDefinition } from '../types';
import { estimateCheckType } from './estimateCheck';
import { powerOfTenType } from './powerOfTen';
import { readCompareType } from './readCompare';
import { unitAlignmentType } from './unitAlignment';

const QUESTION_TYPES: readonly QuestionType[] = [
  readCompareType,
  powerOfTenType,
  unitAlignmentType,
  estimateCheckType,
];

export const magnitudeGame: GameDefinition = {
  generatorVersion: 1,
  optionFields: [createQuestionCountField([10, 20, null])],
  questionTypes: QUESTION_TYPES,
  generateQuestion: (context) => generateTemplateQuestion(QUESTION_TYPES, context),
  scoring: countedScoring,
};
