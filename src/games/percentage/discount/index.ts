import type { QuestionTemplate } from '../../templates';
import { discountRateTemplate } from './discountRate';
import { priceBeforeCouponTemplate } from './priceBeforeCoupon';
import { priceBeforeDiscountTemplate } from './priceBeforeDiscount';
import { priceBeforePairDealTemplate } from './priceBeforePairDeal';
import { salePriceTemplate } from './salePrice';
import { secondItemDiscountTemplate } from './secondItemDiscount';
import { stackedDiscountsTemplate } from './stackedDiscounts';

export const DISCOUNT_TEMPLATES: readonly QuestionTemplate[] = [
  salePriceTemplate,
  discountRateTemplate,
  secondItemDiscountTemplate,
  stackedDiscountsTemplate,
  priceBeforeDiscountTemplate,
  priceBeforeCouponTemplate,
  priceBeforePairDealTemplate,
];
