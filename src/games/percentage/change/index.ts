import type { QuestionTemplate } from '../../templates';
import { baseBeforeRiseTemplate } from './baseBeforeRise';
import { baseBeforeRiseAndFallTemplate } from './baseBeforeRiseAndFall';
import { baseFromNetLossTemplate } from './baseFromNetLoss';
import { changeRateTemplate } from './changeRate';
import { costBeforeMarkupTemplate } from './costBeforeMarkup';
import { pointChangeTemplate } from './pointChange';
import { priceWithTaxTemplate } from './priceWithTax';
import { recoveryRateTemplate } from './recoveryRate';
import { relativeRateChangeTemplate } from './relativeRateChange';
import { riseThenFallTemplate } from './riseThenFall';
import { simpleInterestTemplate } from './simpleInterest';
import { sumBeforeInterestTemplate } from './sumBeforeInterest';
import { twoYearInterestTemplate } from './twoYearInterest';
import { valueAfterRiseTemplate } from './valueAfterRise';

export const CHANGE_TEMPLATES: readonly QuestionTemplate[] = [
  valueAfterRiseTemplate,
  priceWithTaxTemplate,
  changeRateTemplate,
  pointChangeTemplate,
  simpleInterestTemplate,
  relativeRateChangeTemplate,
  twoYearInterestTemplate,
  riseThenFallTemplate,
  recoveryRateTemplate,
  baseBeforeRiseTemplate,
  costBeforeMarkupTemplate,
  sumBeforeInterestTemplate,
  baseBeforeRiseAndFallTemplate,
  baseFromNetLossTemplate,
];
