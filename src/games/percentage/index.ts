import { countedScoring } from '../countedScoring';
import { createQuestionCountField } from '../options';
import { generateTemplateQuestion } from '../templateQuestions';
import type { QuestionType } from '../templates';
import type { GameDefinition } from '../types';
import { BASE_AMOUNT_TEMPLATES } from './baseAmount';
import { CHANGE_TEMPLATES } from './change';
import { COMPARED_AMOUNT_TEMPLATES } from './comparedAmount';
import { DISCOUNT_TEMPLATES } from './discount';
import { RATE_TEMPLATES } from './rate';

const QUESTION_TYPES: readonly QuestionType[] = [
  { id: 'baseAmount', label: 'Base amount', templates: BASE_AMOUNT_TEMPLATES },
  { id: 'comparedAmount', label: 'Compared amount', templates: COMPARED_AMOUNT_TEMPLATES },
  { id: 'rate', label: 'Rate', templates: RATE_TEMPLATES },
  { id: 'discount', label: 'Discount', templates: DISCOUNT_TEMPLATES },
  { id: 'change', label: 'Change', templates: CHANGE_TEMPLATES },
];

export const percentageGame: GameDefinition = {
  generatorVersion: 2,
  optionFields: [
    createQuestionCountField([10, 20, null]),
    {
      kind: 'switch',
      key: 'calculator',
      label: 'Calculator',
      defaultValue: false,
      description: 'A scratch calculator while you answer',
      summary: 'Calculator on',
    },
  ],
  questionTypes: QUESTION_TYPES,
  generateQuestion: (context) => generateTemplateQuestion(QUESTION_TYPES, context),
  scoring: countedScoring,
};
