import Fraction from 'fraction.js';

import { computeSum, createRange, getElement } from '../../../utils/arrays';
import { sampleInteger, type RandomSource } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { padSegments } from '../chanceBars';
import { TRIAL_SETTINGS, type TrialSetting } from '../settings';
import { capitalizeText } from '../wording';
import { buildSingleTrialStrategy } from './singleTrial';
import { buildStrategyContent, type Strategy } from './strategyContent';
import {
  sampleSecondValue,
  sampleStrategyParameters,
  type Comparison,
  type StrategyParameters,
} from './strategyParameters';

interface Numbers {
  /** The chance of each of the two tries. */
  tryPercents: readonly [number, number];
  secondPercent: number;
}

function computeUnionPercent([first, second]: Numbers['tryPercents']): number {
  return 100 - ((100 - first) * (100 - second)) / 100;
}

function sampleNumbers(randomSource: RandomSource, comparison: Comparison): Numbers {
  // A multiple of 20 and a multiple of 10 give an even percentage, and here sum to at most 100.
  const retryPercent = sampleInteger(randomSource, 20, 60, 20);
  const tryPercents = [
    sampleInteger(randomSource, 20, 100 - retryPercent, 10),
    retryPercent,
  ] as const;
  const secondPercent = sampleSecondValue(randomSource, comparison, {
    firstValue: computeUnionPercent(tryPercents),
    mistakenValue: computeSum(tryPercents),
    candidates: createRange(2, 98, 2),
  });
  return { tryPercents, secondPercent };
}

function buildRetryStrategy(setting: TrialSetting, tryPercents: Numbers['tryPercents']): Strategy {
  const [first, second] = tryPercents;
  const percent = computeUnionPercent(tryPercents);
  const failureProduct = `${100 - first}% × ${100 - second}%`;
  const bothFail = `both ${setting.pluralFailureVerb}`;
  return {
    description: `at least 1 of 2 ${setting.pluralNoun} ${setting.successVerb}, with independent chances of ${first}% and ${second}%`,
    value: new Fraction(percent, 100),
    valueText: `${percent}%`,
    calculation: `100% − ${failureProduct} = ${percent}%`,
    steps: [
      `the ${setting.pluralNoun} ${setting.pluralFailureVerb} with chances ${100 - first}% and ${100 - second}%.`,
      `${bothFail} with chance ${failureProduct} = ${100 - percent}%.`,
      `otherwise at least one ${setting.successVerb}, and 100% − ${100 - percent}% = ${percent}%.`,
    ],
    bars: [
      {
        label: `at least 1 of 2 ${setting.pluralNoun}`,
        segments: padSegments([
          { value: first / 100, variant: 'solid', blockLabel: '1st' },
          { value: (percent - first) / 100, variant: 'solid', blockLabel: '2nd' },
        ]),
        brackets: [
          {
            side: 'below',
            start: percent / 100,
            end: 1,
            label: `${capitalizeText(bothFail)}: ${100 - percent}%`,
          },
        ],
      },
    ],
  };
}

export const retryVersusOneTemplate: QuestionTemplate<StrategyParameters<Numbers>> = {
  id: 'retryVersusOne',
  levels: [3],
  lessonId: 'atLeastOne',
  sampleParameters: ({ randomSource }) =>
    sampleStrategyParameters(randomSource, TRIAL_SETTINGS, (comparison) =>
      sampleNumbers(randomSource, comparison),
    ),
  buildContent({ tryPercents, secondPercent, presentation }) {
    const setting = getElement(TRIAL_SETTINGS, presentation.settingIndex);
    const second = buildSingleTrialStrategy(setting, secondPercent);
    return buildStrategyContent(
      [buildRetryStrategy(setting, tryPercents), second],
      presentation.isSwapped,
      {
        question: 'Which is more likely?',
        principle: `Take away the chance that both ${setting.pluralFailureVerb}.`,
        mistake: {
          difference: computeSum(tryPercents) - secondPercent,
          message: `Adding the two chances double-counts the times when both ${setting.pluralSuccessVerb}.`,
        },
      },
    );
  },
};
