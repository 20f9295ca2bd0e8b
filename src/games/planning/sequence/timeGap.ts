import { sampleElement } from '../../random';
import { createAnswer, sampleGapChoices } from '../choices';
import { computeGapMinutes, getPair, listSameDayPairs } from '../eventQueries';
import { buildGapFeedback, formatGap } from '../gapContent';
import { formatLabels } from '../textFormat';
import type { PlanTemplate } from '../types';
import { hasHiddenTime } from '../uncertainty';

export const timeGapTemplate: PlanTemplate<{ ids: readonly number[] }> = {
  id: 'timeGap',
  levels: [2, 3, 4],
  sampleParameters(context) {
    const { randomSource, plan } = context;
    const [earlier, later] = sampleElement(randomSource, listSameDayPairs(plan.events));
    const ids = [earlier.id, later.id];
    const choices = sampleGapChoices(
      context,
      hasHiddenTime(context, earlier) ? [earlier, later] : [later, earlier],
    );
    return { plan, ids, presentation: { ...choices, disclosure: { timeIds: ids } } };
  },
  buildContent({ plan, ids, presentation }) {
    const pair = getPair(plan.events, ids);
    return {
      prompt: `How far apart do ${formatLabels(ids)} start?`,
      answer: createAnswer(computeGapMinutes(pair), presentation, formatGap),
      ...buildGapFeedback(pair),
    };
  },
};
