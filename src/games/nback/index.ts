import type { GameDefinition } from '../types';
import { DEFAULT_STEPS_BACK, DEFAULT_TRIAL_COUNT } from './constants';
import { nbackScoring } from './scoring';
import { generateTrialQuestion } from './trials';

export const nbackGame: GameDefinition = {
  generatorVersion: 2,
  optionFields: [
    {
      kind: 'select',
      key: 'stepsBack',
      label: 'Steps back (N)',
      defaultValue: DEFAULT_STEPS_BACK,
      choices: [1, 2, 3].map((stepsBack) => ({
        value: stepsBack,
        label: String(stepsBack),
        summary: `${stepsBack}-back`,
      })),
    },
    {
      kind: 'select',
      key: 'questionCount',
      label: 'Trials',
      defaultValue: DEFAULT_TRIAL_COUNT,
      choices: [20, 30].map((count) => ({
        value: count,
        label: String(count),
        summary: `${count} trials`,
      })),
    },
  ],
  questionTypes: [],
  generateQuestion: generateTrialQuestion,
  scoring: nbackScoring,
};
