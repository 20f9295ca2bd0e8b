import { createAnswer, sampleGapChoices } from '../choices';
import { computeGapMinutes, getMove, listMovedEvents } from '../eventQueries';
import { createTimeline } from '../figures';
import { buildGapSteps, formatGap, formatPairGap } from '../gapContent';
import { formatLabel } from '../textFormat';
import type { PlanTemplate } from '../types';
import { sampleHiddenEvent } from '../uncertainty';
import { createMoveInterval, describeMove } from './moveContent';

export const changeOffsetTemplate: PlanTemplate<{ id: number }> = {
  id: 'changeOffset',
  levels: [1, 2, 3, 4],
  sampleParameters(context) {
    const { plan } = context;
    const { id } = sampleHiddenEvent(context, listMovedEvents(plan));
    const choices = sampleGapChoices(context, getMove(plan, id));
    return { plan, id, presentation: { ...choices, disclosure: { timeIds: [id] } } };
  },
  buildContent({ plan, id, presentation }) {
    const move = getMove(plan, id);
    const [original, updated] = move;
    const label = formatLabel(id);
    const offsetText = `${formatPairGap(move)} ${updated.startMinutes > original.startMinutes ? 'later' : 'earlier'}`;
    return {
      prompt: `How far did ${label} move from its old time?`,
      answer: createAnswer(computeGapMinutes(move), presentation, formatGap),
      explanation: `${describeMove(move)}, which is ${offsetText}.`,
      steps: [`${describeMove(move)}.`, ...buildGapSteps(move)],
      figure: createTimeline(`A bar shows that ${label} starts ${offsetText}.`, {
        intervals: [createMoveInterval(move, `${label}: ${offsetText}`)],
      }),
    };
  },
};
