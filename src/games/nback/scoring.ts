import { formatAccuracy, formatCount } from '../../utils/numberFormat';
import type { GameOptions, ScoreTotals, Scoring } from '../types';
import { DEFAULT_TRIAL_COUNT } from './constants';
import { inferTargetCount } from './formatVersion1';
import { countOutcomes } from './outcomes';
import { describeOutcomes, formatMatchCount } from './resultText';
import { getTargetCount } from './sequence';

// Never responding is correct in about two trials of three, so accuracy says little; the score as a
// fraction of the target count rates a result.
const HIGH_SCORE_RATIO = 0.8;
const LOW_SCORE_RATIO = 0.4;

function formatScoreSuffix(totals: ScoreTotals, options: GameOptions): string {
  const targetCount = totals.maxScore ?? inferTargetCount(totals, options);
  return targetCount === undefined ? ' points' : ` of ${targetCount}`;
}

export const nbackScoring: Scoring = {
  computeScore(items) {
    const { targetCount, hitCount, falseAlarmCount } = countOutcomes(items);
    return { score: Math.max(0, hitCount - falseAlarmCount), maxScore: targetCount };
  },
  formatScoreSuffix,
  describeResult(items) {
    // A session whose item block could not be read has only its totals.
    return items.length === 0 ? undefined : describeOutcomes(countOutcomes(items));
  },
  formatShareLine({ level, options }, totals, items) {
    const { hitCount, falseAlarmCount } = countOutcomes(items);
    const countsText = `${formatMatchCount(hitCount)} caught, ${formatCount(falseAlarmCount, 'false alarm')}`;
    return [
      `${options.stepsBack}-back L${level}`,
      `${totals.score}${formatScoreSuffix(totals, options)}`,
      countsText,
      `${formatAccuracy(totals)} accuracy`,
    ].join(' · ');
  },
  rateResult({ questionCount }, { score }) {
    const scoreRatio = score / getTargetCount(questionCount ?? DEFAULT_TRIAL_COUNT);
    if (scoreRatio >= HIGH_SCORE_RATIO) return 'high';
    return scoreRatio < LOW_SCORE_RATIO ? 'low' : 'medium';
  },
};
