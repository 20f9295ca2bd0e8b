import type { QuestionTemplate } from '../../templates';
import { baseBeforeFixedCutTemplate } from './baseBeforeFixedCut';
import { baseBeforeTwoCutsTemplate } from './baseBeforeTwoCuts';
import { baseFromNestedPartTemplate } from './baseFromNestedPart';
import { baseFromPartTemplate } from './baseFromPart';
import { baseFromRemainderTemplate } from './baseFromRemainder';
import { baseFromShareGapTemplate } from './baseFromShareGap';
import { priceBeforeTaxTemplate } from './priceBeforeTax';
import { priceFromMarginTemplate } from './priceFromMargin';
import { priceFromSavingTemplate } from './priceFromSaving';
import { salesFromPayTemplate } from './salesFromPay';

export const BASE_AMOUNT_TEMPLATES: readonly QuestionTemplate[] = [
  baseFromPartTemplate,
  priceFromSavingTemplate,
  baseFromRemainderTemplate,
  baseFromShareGapTemplate,
  baseFromNestedPartTemplate,
  baseBeforeTwoCutsTemplate,
  baseBeforeFixedCutTemplate,
  priceBeforeTaxTemplate,
  priceFromMarginTemplate,
  salesFromPayTemplate,
];
