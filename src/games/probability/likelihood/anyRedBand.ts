import { computeSum, createRange, getElement } from '../../../utils/arrays';
import { formatCount } from '../../../utils/numberFormat';
import {
  sampleElement,
  sampleIndex,
  sampleInteger,
  sampleUntil,
  type RandomSource,
} from '../../random';
import type { QuestionTemplate } from '../../templates';
import { countPermutations } from '../counting';
import type { Proportion } from '../parameters';
import { DRAW_SETTINGS } from '../settings';
import { buildDrawBranches } from '../trees';
import { capitalizeText, describeCollection, describePicks } from '../wording';
import { buildBandContent, classifyChance, type Band } from './bands';
import { solveProduct } from './products';

type Counts = readonly [target: number, other: number];

function computeNoTargetChance([targetCount, otherCount]: Counts, pickCount: number): Proportion {
  return {
    count: countPermutations(otherCount, pickCount),
    totalCount: countPermutations(targetCount + otherCount, pickCount),
  };
}

/** `band` is the band of picking no target. The target is the rarer kind unless it is unavoidable. */
function sampleCounts(randomSource: RandomSource, band: Band, pickCount: number): Counts {
  if (band === 'impossible') return [sampleInteger(randomSource, 2, 9), pickCount - 1];
  if (band === 'even') return [1, 2 * pickCount - 1];
  return sampleUntil(
    (): Counts => {
      const targetCount = sampleInteger(randomSource, 1, 4);
      return [targetCount, sampleInteger(randomSource, targetCount + 1, 10 - targetCount)];
    },
    (counts) => classifyChance(computeNoTargetChance(counts, pickCount)) === band,
  );
}

export const anyRedBandTemplate: QuestionTemplate<{
  counts: Counts;
  pickCount: number;
  /** Asks for no target instead of at least one. */
  isNegated: boolean;
  presentation: { settingIndex: number };
}> = {
  id: 'anyRedBand',
  levels: [3, 4],
  lessonId: 'atLeastOne',
  sampleParameters({ randomSource, level }) {
    const pickCount = level === 3 ? 2 : 3;
    // Judging by one pick scores only when no target is likely, so that band is the rarest.
    const band = sampleElement<Band>(randomSource, [
      'impossible',
      'impossible',
      'unlikely',
      'unlikely',
      'unlikely',
      'even',
      'likely',
    ]);
    return {
      counts: sampleCounts(randomSource, band, pickCount),
      pickCount,
      isNegated: sampleElement(randomSource, [true, false]),
      presentation: { settingIndex: sampleIndex(randomSource, DRAW_SETTINGS) },
    };
  },
  buildContent({ counts, pickCount, isNegated, presentation }) {
    const setting = getElement(DRAW_SETTINGS, presentation.settingIndex);
    const [target, other] = setting.kinds;
    const [targetCount, otherCount] = counts;
    const totalCount = computeSum(counts);
    const targetNoun = `${target} ${setting.noun}`;
    const goal = isNegated ? `no ${targetNoun}s` : `at least one ${targetNoun}`;
    const factors = createRange(0, pickCount - 1).map((index) => ({
      count: otherCount - index,
      totalCount: totalCount - index,
    }));
    return buildBandContent({
      prompt: `${describeCollection(setting, counts)} ${describePicks(setting, pickCount)} How likely are you to get ${goal}?`,
      ...solveProduct(factors, {
        productText: `For no ${targetNoun}s, every pick must be ${other}`,
        complementText: isNegated ? undefined : capitalizeText(goal),
        zeroReason: `With only ${formatCount(otherCount, `${other} ${setting.noun}`)}, ${pickCount} picks must include a ${targetNoun}.`,
      }),
      figure: {
        kind: 'tree',
        description: `A tree of the ${pickCount} picks stops at the first ${target}, and marks any path with ${goal}.`,
        branches: buildDrawBranches(setting, counts, {
          isLeaf: (path) => path.includes(0) || path.length === pickCount,
          isMarked: (path) => path.includes(0) !== isNegated,
        }),
        caption:
          otherCount < pickCount
            ? `Every path reaches ${target}.`
            : `Only one path has no ${target}.`,
      },
      mistake: {
        band: classifyChance({ count: isNegated ? otherCount : targetCount, totalCount }),
        message: `That is true of a single pick, but you have ${pickCount}.`,
      },
    });
  },
};
