import { getElement } from '../../../utils/arrays';
import { formatCount } from '../../../utils/numberFormat';
import type { BarSegment } from '../../figures/bar';
import { sampleInteger, sampleUntil } from '../../random';
import type { QuestionTemplate, TemplateContext } from '../../templates';
import type { Proportion } from '../parameters';
import {
  buildProportionStrategy,
  sampleProportionPair,
  type ProportionPair,
} from './proportionStrategy';
import { buildStrategyContent } from './strategyContent';
import {
  sampleStrategyParameters,
  type Comparison,
  type StrategyParameters,
} from './strategyParameters';

const SETTINGS = [
  { container: 'pot', noun: 'pen', kind: 'blue', otherKind: 'red' },
  { container: 'hat', noun: 'card', kind: 'red', otherKind: 'blue' },
  { container: 'jar', noun: 'bead', kind: 'gold', otherKind: 'red' },
  { container: 'tub', noun: 'peg', kind: 'pink', otherKind: 'blue' },
];

/** `first` is after the drawn items go back, and `second` is after they stay out. */
interface Numbers extends ProportionPair {
  drawnTargetCount: number;
  drawnOtherCount: number;
}

function computeProportionBeforeDraw({
  second,
  drawnTargetCount,
  drawnOtherCount,
}: Numbers): Proportion {
  return {
    count: second.count + drawnTargetCount,
    totalCount: second.totalCount + drawnTargetCount + drawnOtherCount,
  };
}

function computeMistakenDifference(numbers: Numbers): number {
  const { count, totalCount } = computeProportionBeforeDraw(numbers);
  return numbers.first.count * totalCount - count * numbers.first.totalCount;
}

function sampleNumbers({ randomSource, level }: TemplateContext, comparison: Comparison): Numbers {
  function isValid(numbers: Numbers): boolean {
    const { first, drawnTargetCount, drawnOtherCount } = numbers;
    const isDrawPossible =
      first.count >= drawnTargetCount && first.totalCount - first.count > drawnOtherCount;
    // Ignoring the removal favours the second, so it must be right for no other comparison.
    return isDrawPossible && (comparison < 0 || computeMistakenDifference(numbers) < 0);
  }

  return sampleUntil(
    () => ({
      ...sampleProportionPair(randomSource, comparison, level === 3 ? 2 : 3),
      drawnTargetCount:
        level === 3 ? sampleInteger(randomSource, 1, 2) : sampleInteger(randomSource, 3, 4),
      drawnOtherCount: level === 3 ? 0 : 1,
    }),
    isValid,
  );
}

/** The second container before the draw, with the drawn items hollow. */
function buildRemovalSegments(numbers: Numbers): BarSegment[] {
  const { second, drawnTargetCount, drawnOtherCount } = numbers;
  const { totalCount } = computeProportionBeforeDraw(numbers);
  const buildSegment = (blockCount: number, variant: BarSegment['variant']) => ({
    value: blockCount / totalCount,
    variant,
    blockCount,
  });
  return [
    buildSegment(second.count, 'tinted'),
    buildSegment(drawnTargetCount, 'dashed'),
    buildSegment(second.totalCount - second.count, 'outlined'),
    buildSegment(drawnOtherCount, 'dashed'),
  ];
}

export const replaceOrKeepTemplate: QuestionTemplate<StrategyParameters<Numbers>> = {
  id: 'replaceOrKeep',
  levels: [3, 4],
  lessonId: 'withoutReplacement',
  sampleParameters: (context) =>
    sampleStrategyParameters(context.randomSource, SETTINGS, (comparison) =>
      sampleNumbers(context, comparison),
    ),
  buildContent({ presentation, ...numbers }) {
    const { first, second, drawnTargetCount, drawnOtherCount } = numbers;
    const { container, noun, kind, otherKind } = getElement(SETTINGS, presentation.settingIndex);
    const before = computeProportionBeforeDraw(numbers);
    const describeProportion = ({ count, totalCount }: Proportion) =>
      `${count} ${kind} of ${totalCount}`;
    const replacing = buildProportionStrategy(first, {
      description: `had ${describeProportion(first)}; you put yours back`,
      label: `still ${describeProportion(first)}`,
    });
    const keeping = buildProportionStrategy(second, {
      description: `had ${describeProportion(before)}; you kept yours`,
      label: `now ${describeProportion(second)}`,
    });
    const removalStep = `${before.count} − ${drawnTargetCount} = ${second.count} ${kind} left, among ${before.totalCount} − ${drawnTargetCount + drawnOtherCount} = ${second.totalCount}.`;
    const removalBar = {
      label: `had ${describeProportion(before)}, less yours`,
      segments: buildRemovalSegments(numbers),
    };
    const drawn =
      formatCount(drawnTargetCount, `${kind} ${noun}`) +
      (drawnOtherCount > 0 ? ` and ${drawnOtherCount} ${otherKind}` : '');
    return buildStrategyContent(
      [
        replacing,
        { ...keeping, steps: [removalStep, ...keeping.steps], bars: [removalBar, ...keeping.bars] },
      ],
      presentation.isSwapped,
      {
        question: `You drew ${drawn} from each ${container}. Which is likelier to give ${kind} next?`,
        principle: `Count what is in each ${container} now.`,
        mistake: {
          difference: computeMistakenDifference(numbers),
          message: `That still counts what you kept out of the ${container}.`,
        },
      },
    );
  },
};
