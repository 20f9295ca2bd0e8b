import { formatList } from '../../utils/listFormat';
import { formatCount } from '../../utils/numberFormat';
import type { OutcomeCounts } from './outcomes';
import type { TrialResult } from './trialResults';

export function formatMatchCount(count: number): string {
  return formatCount(count, 'match', 'matches');
}

/** Gives `You caught 5 matches, with 1 false alarm.` Idling gets advice instead. */
export function describeOutcomes({
  targetCount,
  hitCount,
  falseAlarmCount,
}: OutcomeCounts): string {
  const falseAlarmText =
    falseAlarmCount === 0 ? 'no false alarms' : formatCount(falseAlarmCount, 'false alarm');
  if (targetCount === 0) return `No match came up, and you had ${falseAlarmText}.`;
  if (hitCount === 0) {
    return falseAlarmCount === 0
      ? 'You caught no matches. Tap Match when you see one.'
      : `You caught no matches, with ${falseAlarmText}.`;
  }
  const sentence = `You caught ${formatMatchCount(hitCount)}, with ${falseAlarmText}.`;
  return falseAlarmCount < hitCount ? sentence : `${sentence} Each false alarm loses a point.`;
}

/** Undefined if no false alarm had a lure behind it. */
export function describeLures(
  trials: readonly TrialResult[],
  stepsBack: number,
): string | undefined {
  const clauses = trials.flatMap(({ digit, lureDistance }) =>
    lureDistance === undefined ? [] : `the ${digit} was ${formatCount(lureDistance, 'step')} back`,
  );
  if (clauses.length === 0) return undefined;
  const clauseList = formatList([...new Set(clauses)], 'and');
  return `A lure is the same digit, one step off: ${clauseList}, not ${stepsBack}.`;
}
