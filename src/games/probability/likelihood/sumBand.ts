import { computeSum, createRange, getElement } from '../../../utils/arrays';
import { formatList } from '../../../utils/listFormat';
import { sampleElement, sampleIndex, sampleUntil, type RandomSource } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { formatSum } from '../notation';
import { buildNumberPairGrid } from '../numberPairGrid';
import type { Proportion } from '../parameters';
import { NUMBER_PAIR_SETTINGS } from '../settings';
import {
  countInThreshold,
  describeBoundary,
  formatThreshold,
  meetsThreshold,
  sampleThreshold,
  type Threshold,
} from '../thresholds';
import {
  buildBandContent,
  classifyChance,
  describeBalance,
  describeProportion,
  sampleForBand,
} from './bands';

interface NumberPair {
  sideCount: number;
  /** The first number is known to be from `minFirst` to `maxFirst`. */
  minFirst: number;
  maxFirst: number;
  threshold: Threshold;
}

/** For each possible first number, the second numbers whose total meets the threshold. */
function listRowCounts({ sideCount, minFirst, maxFirst, threshold }: NumberPair): number[] {
  return createRange(minFirst, maxFirst).map((first) =>
    countInThreshold(first + 1, first + sideCount, threshold),
  );
}

function computeChance(pair: NumberPair): Proportion {
  const rowCounts = listRowCounts(pair);
  return { count: computeSum(rowCounts), totalCount: rowCounts.length * pair.sideCount };
}

function computeUnconditionalChance(pair: NumberPair): Proportion {
  return computeChance({ ...pair, minFirst: 1, maxFirst: pair.sideCount });
}

function sampleUnconditionalPair(randomSource: RandomSource): NumberPair {
  const sideCount = sampleElement(randomSource, [4, 6, 6]);
  // No threshold splits the totals of two numbers exactly in half.
  const band = sampleElement(randomSource, [
    'impossible',
    'unlikely',
    'unlikely',
    'likely',
    'likely',
    'certain',
  ]);
  return sampleUntil(
    () => ({
      sideCount,
      minFirst: 1,
      maxFirst: sideCount,
      threshold: sampleThreshold(randomSource, 2, 2 * sideCount),
    }),
    (pair) => classifyChance(computeChance(pair)) === band,
  );
}

function sampleConditionalPair(randomSource: RandomSource): NumberPair {
  const sideCount = 6;
  return sampleForBand(randomSource, {
    bands: ['impossible', 'unlikely', 'unlikely', 'even', 'likely', 'likely', 'certain'],
    sampleCandidate() {
      const [minFirst, maxFirst] = sampleElement(randomSource, [
        [1, 2],
        [1, 3],
        [4, 6],
        [5, 6],
      ] as const);
      return {
        sideCount,
        minFirst,
        maxFirst,
        threshold: sampleThreshold(randomSource, minFirst + 1, maxFirst + sideCount),
      };
    },
    computeChance,
    computeMistakenChance: computeUnconditionalChance,
  });
}

function buildSteps(pair: NumberPair): string[] {
  const { sideCount, minFirst, maxFirst, threshold } = pair;
  const { count, totalCount } = computeChance(pair);
  if (count === 0 || count === totalCount) {
    return [
      `The totals run from ${formatSum([minFirst, 1])} to ${formatSum([maxFirst, sideCount])}.`,
      describeBoundary(threshold),
    ];
  }
  return [
    `The first number has ${maxFirst - minFirst + 1} options, so there are ${maxFirst - minFirst + 1} × ${sideCount} = ${totalCount} pairs.`,
    `For each first number, count the totals that are ${formatThreshold(threshold)}: ${formatSum(listRowCounts(pair))}.`,
  ];
}

export const sumBandTemplate: QuestionTemplate<
  NumberPair & { presentation: { settingIndex: number } }
> = {
  id: 'sumBand',
  levels: [2, 3],
  lessonId: 'twoDice',
  sampleParameters: ({ randomSource, level }) => ({
    ...(level === 2 ? sampleUnconditionalPair(randomSource) : sampleConditionalPair(randomSource)),
    presentation: { settingIndex: sampleIndex(randomSource, NUMBER_PAIR_SETTINGS) },
  }),
  buildContent({ presentation, ...pair }) {
    const { sideCount, minFirst, maxFirst, threshold } = pair;
    const setting = getElement(NUMBER_PAIR_SETTINGS, presentation.settingIndex);
    const chance = computeChance(pair);
    const isConditional = chance.totalCount < sideCount ** 2;
    const fact = `first ${setting.noun} shows ${formatList(createRange(minFirst, maxFirst), 'or')}`;
    const goal = formatThreshold(threshold);
    const proportionText = describeProportion(chance, 'possible pairs');
    return buildBandContent({
      prompt: `${setting.describePicks(sideCount)} ${isConditional ? `The ${fact}. ` : ''}How likely is the total to be ${goal}?`,
      chance,
      explanation: `The total is ${goal} for ${proportionText}.`,
      steps: buildSteps(pair),
      figure: {
        ...buildNumberPairGrid(setting, sideCount, (first, second) => {
          if (first < minFirst || first > maxFirst) return { state: 'excluded' };
          return {
            state: meetsThreshold(first + second, threshold) ? 'marked' : 'unmarked',
            label: String(first + second),
          };
        }),
        description: `A grid of totals marks ${proportionText}.`,
        caption: describeBalance(chance),
      },
      mistake: isConditional
        ? {
            band: classifyChance(computeUnconditionalChance(pair)),
            message: `That would be right if you did not know that the ${fact}.`,
          }
        : {
            band: 'even',
            message: `An even chance needs ${chance.totalCount / 2} of the ${chance.totalCount} pairs, not ${chance.count}.`,
          },
    });
  },
};
