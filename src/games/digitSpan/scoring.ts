import type { Scoring } from '../types';

// The length adapts until the player misses, so accuracy says little; the span rates a result.
const HIGH_SPAN = 7;
const LOW_SPAN = 4;

export const spanScoring: Scoring = {
  computeScore(items) {
    const spans = items.filter((item) => item.isCorrect).map((item) => item.correctAnswer.length);
    return { score: Math.max(0, ...spans) };
  },
  formatScoreSuffix() {
    return ' digits';
  },
  formatShareLine({ level }, { score }) {
    return `Digit Span L${level} · span ${score}`;
  },
  rateResult(_options, { score }) {
    if (score >= HIGH_SPAN) return 'high';
    return score <= LOW_SPAN ? 'low' : 'medium';
  },
};
