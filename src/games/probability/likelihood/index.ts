export const LIKELIHOOD_TYPE: QuestionType = {
  id: 'likelihood',
  label: 'Likelihood',
  templates: [colorBandTemplate, thresholdBandTemplate, streakBandTemplate, removalBandTemplate, sumBandTemplate, headCountBandTemplate, anyRedBandTemplate, matchBandTemplate, conditionalBandTemplate],
};
