import type { QuestionTemplate } from '../../templates';
import { complementRateTemplate } from './complementRate';
import { marginFromMarkupTemplate } from './marginFromMarkup';
import { markupRateTemplate } from './markupRate';
import { pooledRateTemplate } from './pooledRate';
import { rateAfterAdditionTemplate } from './rateAfterAddition';
import { rateFromPartTemplate } from './rateFromPart';
import { rateFromTableTemplate } from './rateFromTable';
import { rateFromTwoCountsTemplate } from './rateFromTwoCounts';

export const RATE_TEMPLATES: readonly QuestionTemplate[] = [
  rateFromPartTemplate,
  rateFromTwoCountsTemplate,
  rateFromTableTemplate,
  complementRateTemplate,
  markupRateTemplate,
  marginFromMarkupTemplate,
  pooledRateTemplate,
  rateAfterAdditionTemplate,
];
