import { countMatches } from '../../utils/arrays';
import { formatAccuracy } from '../../utils/numberFormat';
import type { Scoring } from '../types';
import { DEFAULT_TRIAL_COUNT, MATCH_CHOICE } from './constants';
import { getTargetCount } from './sequence';

// Never responding is correct in about two trials of three, so accuracy says little; the score as a
// share of the target count rates a result.
const HIGH_SCORE_RATIO = 0.8;
const LOW_SCORE_RATIO = 0.4;

export const nbackScoring: Scoring = {
  summarizeResult(items) {
    const targets = items.filter((item) => item.correctAnswer === MATCH_CHOICE);
    const hitCount = countMatches(targets, (item) => item.isCorrect);
    const falseAlarmCount = countMatches(
      items,
      (item) => item.givenAnswer === MATCH_CHOICE && !item.isCorrect,
    );
    return {
      score: Math.max(0, hitCount - falseAlarmCount),
      extraCounts: [
        { label: 'Hits', count: hitCount },
        { label: 'Misses', count: targets.length - hitCount },
        { label: 'False alarms', count: falseAlarmCount },
      ],
    };
  },
  formatScoreSuffix({ score }) {
    return score === 1 ? ' point' : ' points';
  },
  formatShareLine({ level, options }, totals) {
    return `${options.stepsBack}-back L${level} · score ${totals.score} (${formatAccuracy(totals)})`;
  },
  rateResult({ questionCount }, { score }) {
    const scoreRatio = score / getTargetCount(questionCount ?? DEFAULT_TRIAL_COUNT);
    if (scoreRatio >= HIGH_SCORE_RATIO) return 'high';
    return scoreRatio < LOW_SCORE_RATIO ? 'low' : 'medium';
  },
};
