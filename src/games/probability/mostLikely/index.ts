export const MOST_LIKELY_TYPE: QuestionType = {
  id: 'mostLikely',
  label: 'Most likely',
  templates: [largestCountTemplate, numberPropertyTemplate, observedFrequencyTemplate, bestShareTemplate, likeliestSumTemplate, observedRateTemplate, afterStreakTemplate, likeliestPairTemplate, likeliestGapTemplate, likeliestWinCountTemplate],
};
