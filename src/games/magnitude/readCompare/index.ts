import type { QuestionType } from '../../templates';
import { composeScalesTemplate } from './composeScales';
import { digitsToScaleTemplate } from './digitsToScale';
import { digitValueTemplate } from './digitValue';
import { findExponentTemplate } from './findExponent';
import { largestMixedTemplate } from './largestMixed';
import { largestScientificTemplate } from './largestScientific';
import { normalFormTemplate } from './normalForm';
import { regionalScalesTemplate } from './regionalScales';
import { roundToNearestTemplate } from './roundToNearest';
import { scaleDifferenceTemplate } from './scaleDifference';
import { scaleRatioTemplate } from './scaleRatio';
import { significantFiguresTemplate } from './significantFigures';
import { wordsToDigitsTemplate } from './wordsToDigits';

export const READ_COMPARE_TYPE: QuestionType = {
  id: 'readCompare',
  label: 'Read and compare',
  templates: [
    wordsToDigitsTemplate,
    digitsToScaleTemplate,
    digitValueTemplate,
    largestMixedTemplate,
    roundToNearestTemplate,
    significantFiguresTemplate,
    findExponentTemplate,
    composeScalesTemplate,
    regionalScalesTemplate,
    normalFormTemplate,
    largestScientificTemplate,
    scaleDifferenceTemplate,
    scaleRatioTemplate,
  ],
};
