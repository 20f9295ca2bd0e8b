import { GAME_METADATA } from '../constants/games';
import { computeAccuracy } from '../utils/accuracy';
import { countMatches } from '../utils/arrays';
import { formatAccuracy } from '../utils/numberFormat';
import type { Scoring } from './types';

const HIGH_ACCURACY = 0.9;
const LOW_ACCURACY = 0.5;

/** One point per correct answer. */
export const countedScoring: Scoring = {
  computeScore(items) {
    return { score: countMatches(items, (item) => item.isCorrect) };
  },
  formatScoreSuffix({ answered }) {
    return `/${answered}`;
  },
  formatShareLine({ gameId, level }, totals) {
    const { name } = GAME_METADATA[gameId];
    return `${name} L${level} · ${totals.score}/${totals.answered} (${formatAccuracy(totals)})`;
  },
  rateResult(_options, totals) {
    const accuracy = computeAccuracy(totals);
    if (accuracy >= HIGH_ACCURACY) return 'high';
    return accuracy < LOW_ACCURACY ? 'low' : 'medium';
  },
};
