import type { QuestionType } from '../../templates';
import { checkConversionTemplate } from './checkConversion';
import { checkDurationTemplate } from './checkDuration';
import { checkEverydayTemplate } from './checkEveryday';
import { checkPercentTemplate } from './checkPercent';
import { checkProductTemplate } from './checkProduct';
import { checkQuotientTemplate } from './checkQuotient';
import { checkRateChainTemplate } from './checkRateChain';
import { checkReportTotalTemplate } from './checkReportTotal';
import { checkSumTemplate } from './checkSum';
import { checkTileCountTemplate } from './checkTileCount';

export const ESTIMATE_CHECK_TYPE: QuestionType = {
  id: 'estimateCheck',
  label: 'Estimates',
  templates: [
    checkSumTemplate,
    checkProductTemplate,
    checkConversionTemplate,
    checkQuotientTemplate,
    checkPercentTemplate,
    checkEverydayTemplate,
    checkReportTotalTemplate,
    checkDurationTemplate,
    checkTileCountTemplate,
    checkRateChainTemplate,
  ],
};
