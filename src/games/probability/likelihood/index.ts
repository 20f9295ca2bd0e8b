import { expandByCorrectChoice, adaptLegacyType } from '../../legacyTemplates';
import {
  generateMatchBandQuestion,
  generateSumBandQuestion,
  generateThresholdBandQuestion,
} from './dice';
import {
  generateAnyRedBandQuestion,
  generateColorBandQuestion,
  generateRemovalBandQuestion,
} from './draws';
import { generateConditionalBandQuestion } from './numbers';
import { buildBandTemplate, type BandTemplate } from './template';
import { generateHeadCountBandQuestion } from './trials';

const TEMPLATES: readonly BandTemplate[] = [
  { id: 'colorBand', levels: [1], generateQuestion: generateColorBandQuestion },
  { id: 'thresholdBand', levels: [1, 2], generateQuestion: generateThresholdBandQuestion },
  { id: 'removalBand', levels: [2], generateQuestion: generateRemovalBandQuestion },
  {
    id: 'sumBand',
    levels: [2, 3],
    unreachableBands: ['even'],
    generateQuestion: generateSumBandQuestion,
  },
  {
    id: 'headCountBand',
    levels: [3],
    unreachableBands: ['impossible', 'certain'],
    generateQuestion: generateHeadCountBandQuestion,
  },
  { id: 'anyRedBand', levels: [3, 4], generateQuestion: generateAnyRedBandQuestion },
  {
    id: 'matchBand',
    levels: [4],
    unreachableBands: ['even'],
    generateQuestion: generateMatchBandQuestion,
  },
  {
    id: 'conditionalBand',
    levels: [4],
    unreachableBands: ['likely'],
    generateQuestion: generateConditionalBandQuestion,
  },
];

export const LIKELIHOOD_TYPE = adaptLegacyType({
  id: 'likelihood',
  label: 'Likelihood',
  templates: expandByCorrectChoice(TEMPLATES.map(buildBandTemplate)),
});
