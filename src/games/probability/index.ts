import { countedScoring } from '../countedScoring';
import { createQuestionCountField } from '../options';
import { generateTemplateQuestion, type QuestionType } from '../templates';
import type { GameDefinition } from '../types';

const QUESTION_TYPES: readonly QuestionType[] = [];

export const probabilityGame: GameDefinition = {
  generatorVersion: 1,
  optionFields: [
    createQuestionCountField([10, 20, null]),
    {
      kind: 'select',
      key: 'answerFormat',
      label: 'Answer format',
      defaultValue: 'either',
      choices: [
        { value: 'fraction', label: 'Fraction', summary: 'Fraction' },
        { value: 'percent', label: 'Percent', summary: 'Percent' },
        { value: 'either', label: 'Either', summary: 'Either format' },
      ],
    },
    {
      kind: 'switch',
      key: 'calculationSupport',
      label: 'Calculation support',
      defaultValue: false,
      description: 'Formula and calculator for combinations',
      summary: 'Support on',
    },
  ],
  questionTypes: QUESTION_TYPES,
  generateQuestion: (context) => generateTemplateQuestion(QUESTION_TYPES, context),
  scoring: countedScoring,
};
