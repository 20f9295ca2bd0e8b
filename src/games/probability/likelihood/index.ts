import type { QuestionType } from '../../templates';
import { anyRedBandTemplate } from './anyRedBand';
import { colorBandTemplate } from './colorBand';
import { conditionalBandTemplate } from './conditionalBand';
import { headCountBandTemplate } from './headCountBand';
import { matchBandTemplate } from './matchBand';
import { removalBandTemplate } from './removalBand';
import { streakBandTemplate } from './streakBand';
import { sumBandTemplate } from './sumBand';
import { thresholdBandTemplate } from './thresholdBand';

export const LIKELIHOOD_TYPE: QuestionType = {
  id: 'likelihood',
  label: 'Likelihood',
  templates: [
    colorBandTemplate,
    thresholdBandTemplate,
    streakBandTemplate,
    removalBandTemplate,
    sumBandTemplate,
    headCountBandTemplate,
    anyRedBandTemplate,
    matchBandTemplate,
    conditionalBandTemplate,
  ],
};
