import { countedScoring } from '../countedScoring';
import { createQuestionCountField } from '../options';
import { generateTemplateQuestion } from '../templateQuestions';
import type { QuestionType } from '../templates';
import type { GameDefinition } from '../types';
import { ESTIMATE_CHECK_TYPE } from './estimateCheck';
import { POWER_OF_TEN_TYPE } from './powerOfTen';
import { READ_COMPARE_TYPE } from './readCompare';
import { UNIT_ALIGNMENT_TYPE } from './unitAlignment';

const QUESTION_TYPES: readonly QuestionType[] = [
  READ_COMPARE_TYPE,
  POWER_OF_TEN_TYPE,
  UNIT_ALIGNMENT_TYPE,
  ESTIMATE_CHECK_TYPE,
];

export const magnitudeGame: GameDefinition = {
  generatorVersion: 2,
  optionFields: [createQuestionCountField([10, 20, null])],
  questionTypes: QUESTION_TYPES,
  generateQuestion: (context) => generateTemplateQuestion(QUESTION_TYPES, context),
  scoring: countedScoring,
};
