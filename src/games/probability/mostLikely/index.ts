import type { QuestionType } from '../../templates';
import { afterStreakTemplate } from './afterStreak';
import { bestShareTemplate } from './bestShare';
import { largestCountTemplate } from './largestCount';
import { likeliestGapTemplate } from './likeliestGap';
import { likeliestPairTemplate } from './likeliestPair';
import { likeliestSumTemplate } from './likeliestSum';
import { likeliestWinCountTemplate } from './likeliestWinCount';
import { numberPropertyTemplate } from './numberProperty';
import { observedFrequencyTemplate } from './observedFrequency';
import { observedRateTemplate } from './observedRate';

export const MOST_LIKELY_TYPE: QuestionType = {
  id: 'mostLikely',
  label: 'Most likely',
  templates: [
    largestCountTemplate,
    numberPropertyTemplate,
    observedFrequencyTemplate,
    bestShareTemplate,
    likeliestSumTemplate,
    observedRateTemplate,
    afterStreakTemplate,
    likeliestPairTemplate,
    likeliestGapTemplate,
    likeliestWinCountTemplate,
  ],
};
