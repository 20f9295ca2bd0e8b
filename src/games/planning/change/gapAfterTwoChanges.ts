import { formatList } from '../../../utils/listFormat';
import { sampleElements } from '../../random';
import { createAnswer, INVALID_CHOICES, sampleNumericChoices } from '../choices';
import { computeGapMinutes, getPair, listIds } from '../eventQueries';
import { createTimeline } from '../figures';
import { createGapInterval, describePairGap, formatGap, formatPairGap } from '../gapContent';
import { formatEventWithTime, formatLabels } from '../textFormat';
import type { Plan, PlanTemplate } from '../types';

function computeGapChange({ events, updatedEvents }: Plan, ids: readonly number[]): number {
  return computeGapMinutes(getPair(updatedEvents, ids)) - computeGapMinutes(getPair(events, ids));
}

function formatGapChange(minutes: number): string {
  if (minutes === 0) return 'The same';
  return `${formatGap(Math.abs(minutes))} ${minutes > 0 ? 'longer' : 'shorter'}`;
}

export const gapAfterTwoChangesTemplate: PlanTemplate<{ ids: readonly number[] }> = {
  id: 'gapAfterTwoChanges',
  levels: [4],
  sampleParameters(context) {
    const { randomSource, plan } = context;
    const ids = listIds(getPair(plan.events, sampleElements(randomSource, plan.movedIds, 2)));
    const [earlier, later] = getPair(plan.events, ids);
    const updatedGap = computeGapMinutes(getPair(plan.updatedEvents, ids));
    const computeValue = (minutes: number) => updatedGap - Math.abs(later.startMinutes - minutes);
    const isComparable = earlier.dayIndex === later.dayIndex;
    const choices = isComparable
      ? sampleNumericChoices(context, earlier, computeValue)
      : INVALID_CHOICES;
    return { plan, ids, presentation: { ...choices, disclosure: { timeIds: ids } } };
  },
  buildContent({ plan, ids, presentation }) {
    const originalPair = getPair(plan.events, ids);
    const updatedPair = getPair(plan.updatedEvents, ids);
    const changeMinutes = computeGapChange(plan, ids);
    const changeText = formatGapChange(changeMinutes).toLowerCase();
    const originalText = formatList(originalPair.map(formatEventWithTime), 'and');
    return {
      prompt: `${formatLabels(ids)} both moved. How does the gap between their starts compare with before?`,
      answer: createAnswer(changeMinutes, presentation, formatGapChange),
      explanation: `${originalText} were ${formatPairGap(originalPair)} apart. Now the gap is ${formatPairGap(updatedPair)}, which is ${changeText}.`,
      steps: [
        `Before: ${describePairGap(originalPair)}.`,
        `After: ${describePairGap(updatedPair)}.`,
        `From ${formatPairGap(originalPair)} to ${formatPairGap(updatedPair)}, the gap is ${changeText}.`,
      ],
      figure: createTimeline(
        `Two bars show the gap going from ${formatPairGap(originalPair)} to ${formatPairGap(updatedPair)}.`,
        {
          intervals: [
            createGapInterval(originalPair, false, 'Before'),
            createGapInterval(updatedPair, true, 'After'),
          ],
        },
      ),
    };
  },
};
