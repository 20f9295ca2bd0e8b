import type { QuestionType } from '../../templates';
import { chainedShiftTemplate } from './chainedShift';
import { divideByDecimalTemplate } from './divideByDecimal';
import { divideByPowerTemplate } from './divideByPower';
import { missingFactorTemplate } from './missingFactor';
import { multiplyByPowerTemplate } from './multiplyByPower';
import { negativePowerTemplate } from './negativePower';
import { roundProductTemplate } from './roundProduct';
import { scientificProductTemplate } from './scientificProduct';
import { scientificQuotientTemplate } from './scientificQuotient';
import { scientificSumTemplate } from './scientificSum';
import { smallToScientificTemplate } from './smallToScientific';

export const POWER_OF_TEN_TYPE: QuestionType = {
  id: 'powerOfTen',
  label: 'Powers of ten',
  templates: [
    multiplyByPowerTemplate,
    divideByPowerTemplate,
    missingFactorTemplate,
    roundProductTemplate,
    chainedShiftTemplate,
    negativePowerTemplate,
    smallToScientificTemplate,
    divideByDecimalTemplate,
    scientificProductTemplate,
    scientificQuotientTemplate,
    scientificSumTemplate,
  ],
};
