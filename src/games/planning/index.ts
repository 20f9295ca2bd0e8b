import { countedScoring } from '../countedScoring';
import { createQuestionCountField } from '../options';
import type { GameDefinition } from '../types';
import { generatePlanQuestion } from './questions';
import { QUESTION_TYPES } from './questionTypes';

export const planningGame: GameDefinition = {
  generatorVersion: 2,
  optionFields: [createQuestionCountField([10, 20])],
  questionTypes: QUESTION_TYPES,
  generateQuestion: generatePlanQuestion,
  scoring: countedScoring,
};
