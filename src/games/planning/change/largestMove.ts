import { countMatches, getElement } from '../../../utils/arrays';
import { formatTime } from '../../../utils/dateFormat';
import { formatList } from '../../../utils/listFormat';
import { createAnswer } from '../choices';
import { computeGapMinutes, getMove } from '../eventQueries';
import { createTimeline } from '../figures';
import { describePairGap, formatPairGap } from '../gapContent';
import { formatLabel } from '../textFormat';
import type { EventPair, Plan, PlanContext, PlanTemplate } from '../types';
import { listAlternativeTimes, MIN_ALTERNATIVE_RATIO } from '../uncertainty';
import { createMoveInterval } from './moveContent';

// A closer result would test exact subtraction, not a sense of the plan.
const MIN_LEAD_MINUTES = 30;

function listMoves(plan: Plan): EventPair[] {
  return plan.movedIds.map((id) => getMove(plan, id));
}

function listOffsets(plan: Plan): number[] {
  return listMoves(plan).map(computeGapMinutes);
}

function getFurthestId(plan: Plan): number {
  const offsets = listOffsets(plan);
  return getElement(plan.movedIds, offsets.indexOf(Math.max(...offsets)));
}

/** True if the hidden original start of some moved event decides whether it moved furthest. */
function hasOtherPossibleAnswer(context: PlanContext): boolean {
  const moves = listMoves(context.plan);
  return moves.some((move) => {
    const [original, updated] = move;
    const maxOtherOffset = Math.max(
      ...moves.filter((other) => other !== move).map(computeGapMinutes),
    );
    const isFurthest = (minutes: number) =>
      Math.abs(minutes - updated.startMinutes) > maxOtherOffset;
    const times = listAlternativeTimes(context, original);
    const otherAnswerCount = countMatches(
      times,
      (minutes) => isFurthest(minutes) !== isFurthest(original.startMinutes),
    );
    return otherAnswerCount / (times.length + 1) >= MIN_ALTERNATIVE_RATIO;
  });
}

export const largestMoveTemplate: PlanTemplate = {
  id: 'largestMove',
  levels: [4],
  sampleParameters(context) {
    const { plan } = context;
    const choices = plan.movedIds;
    const offsets = listOffsets(plan).sort((left, right) => right - left);
    const leadMinutes = getElement(offsets, 0) - getElement(offsets, 1);
    const isValid = leadMinutes >= MIN_LEAD_MINUTES && hasOtherPossibleAnswer(context);
    return { plan, presentation: { choices, isValid, disclosure: { timeIds: plan.movedIds } } };
  },
  buildContent({ plan, presentation }) {
    const moves = listMoves(plan);
    const furthestId = getFurthestId(plan);
    const conclusion = `${formatLabel(furthestId)} moved furthest`;
    const sortedMoves = [...moves].sort(
      (left, right) => computeGapMinutes(right) - computeGapMinutes(left),
    );
    const clauses = sortedMoves.map(
      (move) =>
        `${formatLabel(move[0].id)} moved ${formatPairGap(move)} from ${formatTime(move[0].startMinutes)}`,
    );
    const intervals = moves.map((move) =>
      createMoveInterval(
        move,
        `${formatLabel(move[0].id)}: ${formatPairGap(move)}`,
        move[0].id === furthestId,
      ),
    );
    return {
      prompt: 'Which event moved furthest from its old time?',
      answer: createAnswer(furthestId, presentation),
      explanation: `Furthest first: ${formatList(clauses, 'and')}.`,
      steps: [
        ...moves.map((move) => `${formatLabel(move[0].id)}: ${describePairGap(move)}.`),
        `So ${conclusion}.`,
      ],
      figure: createTimeline(`One bar for each move shows that ${conclusion}.`, { intervals }),
    };
  },
};
