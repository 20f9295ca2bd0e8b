import type { QuestionTemplate } from '../../templates';
import { billWithTipTemplate } from './billWithTip';
import { nestedPartTemplate } from './nestedPart';
import { partFromOnePercentTemplate } from './partFromOnePercent';
import { partFromTableTemplate } from './partFromTable';
import { partOfBaseTemplate } from './partOfBase';
import { payWithCommissionTemplate } from './payWithCommission';
import { remainderAfterPartTemplate } from './remainderAfterPart';
import { shortfallToTargetTemplate } from './shortfallToTarget';
import { sumOfPartsTemplate } from './sumOfParts';

export const COMPARED_AMOUNT_TEMPLATES: readonly QuestionTemplate[] = [
  partOfBaseTemplate,
  partFromTableTemplate,
  remainderAfterPartTemplate,
  billWithTipTemplate,
  partFromOnePercentTemplate,
  payWithCommissionTemplate,
  shortfallToTargetTemplate,
  sumOfPartsTemplate,
  nestedPartTemplate,
];
