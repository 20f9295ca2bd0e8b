import Fraction from 'fraction.js';

import { createRange, getElement } from '../../../utils/arrays';
import type { RandomSource } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { padSegments } from '../chanceBars';
import { computeComplementProportion, toChance } from '../chances';
import { formatFractionPower, formatProportion } from '../notation';
import { sampleReducedProportion, type Proportion } from '../parameters';
import { TRIAL_SETTINGS, type TrialSetting } from '../settings';
import { buildStrategyContent, type Strategy } from './strategyContent';
import {
  sampleSecondValue,
  sampleStrategyParameters,
  type Comparison,
  type StrategyParameters,
} from './strategyParameters';

interface Numbers {
  success: Proportion;
  /** The raffle's chance, out of the cube of `success.totalCount`. */
  secondCount: number;
}

/** Counts among the equally likely outcomes of three trials. */
function countOutcomes({ count, totalCount }: Proportion) {
  const oneOrderCount = count ** 2 * (totalCount - count);
  return {
    oneOrderCount,
    allThreeCount: count ** 3,
    majorityCount: 3 * oneOrderCount + count ** 3,
    firstTrialCount: count * totalCount ** 2,
    outcomeCount: totalCount ** 3,
  };
}

function sampleNumbers(randomSource: RandomSource, comparison: Comparison): Numbers {
  // At 1/2 the majority is as likely as one trial, so the classic mistake would always be right.
  const success = sampleReducedProportion(randomSource, [3, 4, 5]);
  const { majorityCount, firstTrialCount, outcomeCount } = countOutcomes(success);
  const secondCount = sampleSecondValue(randomSource, comparison, {
    firstValue: majorityCount,
    mistakenValue: firstTrialCount,
    candidates: createRange(1, outcomeCount - 1),
  });
  return { success, secondCount };
}

function buildMajorityStrategy(setting: TrialSetting, success: Proportion): Strategy {
  const { oneOrderCount, allThreeCount, majorityCount, outcomeCount } = countOutcomes(success);
  const formatOutcomes = (count: number) => `${count}/${outcomeCount}`;
  const successText = formatProportion(success);
  const failureText = formatProportion(computeComplementProportion(success));
  const sum = `${formatOutcomes(3 * oneOrderCount)} + ${formatOutcomes(allThreeCount)} = ${formatOutcomes(majorityCount)}`;
  return {
    description: `at least 2 of 3 ${setting.pluralNoun} ${setting.pluralSuccessVerb}, each with an independent chance of ${successText}`,
    value: new Fraction(majorityCount, outcomeCount),
    valueText: formatOutcomes(majorityCount),
    calculation: sum,
    steps: [
      `only the last ${setting.failureVerb} with chance ${successText} × ${successText} × ${failureText} = ${formatOutcomes(oneOrderCount)}.`,
      `any of the 3 can be the one that ${setting.failureVerb}, so 3 × ${formatOutcomes(oneOrderCount)} = ${formatOutcomes(3 * oneOrderCount)}.`,
      `all 3 ${setting.pluralSuccessVerb} with chance ${formatFractionPower(toChance(success), 3)} = ${formatOutcomes(allThreeCount)}.`,
      `the two cases add up to ${sum}.`,
    ],
    bars: [
      {
        label: 'exactly 2, in 3 orders',
        valueLabel: formatOutcomes(3 * oneOrderCount),
        segments: padSegments([
          { value: (3 * oneOrderCount) / outcomeCount, variant: 'tinted', blockCount: 3 },
        ]),
      },
      {
        label: 'that, or all 3',
        segments: padSegments([
          { value: (3 * oneOrderCount) / outcomeCount, variant: 'solid' },
          { value: allThreeCount / outcomeCount, variant: 'solid', blockLabel: 'All 3' },
        ]),
      },
    ],
  };
}

function buildRaffleStrategy(proportion: Proportion): Strategy {
  return {
    description: `you win a single draw, holding ${proportion.count} of the ${proportion.totalCount} tickets`,
    value: toChance(proportion),
    valueText: formatProportion(proportion),
    calculation: formatProportion(proportion),
    steps: [],
    bars: [
      {
        label: 'your tickets',
        segments: padSegments([
          { value: proportion.count / proportion.totalCount, variant: 'solid' },
        ]),
      },
    ],
  };
}

export const majorityVersusOneTemplate: QuestionTemplate<StrategyParameters<Numbers>> = {
  id: 'majorityVersusOne',
  levels: [4],
  lessonId: 'twoOfThree',
  sampleParameters: ({ randomSource }) =>
    sampleStrategyParameters(randomSource, TRIAL_SETTINGS, (comparison) =>
      sampleNumbers(randomSource, comparison),
    ),
  buildContent({ success, secondCount, presentation }) {
    const setting = getElement(TRIAL_SETTINGS, presentation.settingIndex);
    const { firstTrialCount, outcomeCount } = countOutcomes(success);
    const second = buildRaffleStrategy({ count: secondCount, totalCount: outcomeCount });
    return buildStrategyContent(
      [buildMajorityStrategy(setting, success), second],
      presentation.isSwapped,
      {
        question: 'Which is more likely?',
        principle: 'Add the chances of exactly 2 and of all 3.',
        mistake: {
          difference: firstTrialCount - secondCount,
          message: `${formatProportion(success)} is the chance for one ${setting.noun}, not for at least 2 of 3.`,
        },
      },
    );
  },
};
