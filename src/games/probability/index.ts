import { countedScoring } from '../countedScoring';
import { createQuestionCountField } from '../options';
import { generateTemplateQuestion } from '../templateQuestions';
import type { QuestionType } from '../templates';
import type { GameDefinition } from '../types';
import { COMBINATION_TYPE } from './combination';
import { EXACT_CHANCE_TYPE } from './exactChance';
import { LIKELIHOOD_TYPE } from './likelihood';
import { MOST_LIKELY_TYPE } from './mostLikely';
import { STRATEGY_COMPARISON_TYPE } from './strategyComparison';

const QUESTION_TYPES: readonly QuestionType[] = [
  EXACT_CHANCE_TYPE,
  COMBINATION_TYPE,
  MOST_LIKELY_TYPE,
  STRATEGY_COMPARISON_TYPE,
  LIKELIHOOD_TYPE,
];

export const probabilityGame: GameDefinition = {
  generatorVersion: 2,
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
