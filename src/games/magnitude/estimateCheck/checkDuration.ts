import { getElement } from '../../../utils/arrays';
import type { QuestionTemplate } from '../../templates';
import { shiftDigits } from '../decimals';
import { formatQuantity, formatValue } from '../notation';
import { sampleDigit } from '../parameters';
import { sampleSetting, type SettingVariants, type StoryParameters } from '../settings';
import {
  describeConversion,
  KILOGRAM_TO_GRAM,
  LITRE_TO_MILLILITRE,
  METRE_TO_MILLIMETRE,
  METRIC_PREFIX_EXPONENT,
  type UnitPair,
} from '../units';
import { buildClaimContent, sampleClaim, type ClaimParameters } from './claims';
import { buildRoundingStep, formatQuotientEquation, roundOperand, sampleOperand } from './operands';

const SECONDS_PER_MINUTE = 60;

const SETTINGS: SettingVariants<UnitPair & { subject: string }> = [
  { ...LITRE_TO_MILLILITRE, subject: 'A pump moves' },
  { ...KILOGRAM_TO_GRAM, subject: 'A mill grinds' },
  { ...METRE_TO_MILLIMETRE, subject: 'A cable machine makes' },
];

interface Job {
  /** In the large unit. */
  amount: number;
  /** In the small unit, per second or per minute. */
  rate: number;
  isPerSecond: boolean;
}

function toRatePerMinute(rate: number, isPerSecond: boolean): number {
  return isPerSecond ? rate * SECONDS_PER_MINUTE : rate;
}

function computeMinutes({ amount, rate, isPerSecond }: Job): number {
  return shiftDigits(amount, METRIC_PREFIX_EXPONENT) / toRatePerMinute(rate, isPerSecond);
}

export const checkDurationTemplate: QuestionTemplate<StoryParameters & ClaimParameters<Job>> = {
  id: 'checkDuration',
  levels: [3, 4],
  lessonId: 'sharesAndRates',
  sampleParameters({ randomSource, level }) {
    const isPerSecond = level === 4;
    const sampleOperands = (exponent: number) => {
      const rate = sampleOperand(randomSource, isPerSecond ? 0 : 1);
      // The rounded rate divides the amount exactly.
      const roundedMinutes = shiftDigits(sampleDigit(randomSource), exponent);
      const amount = shiftDigits(
        toRatePerMinute(roundOperand(rate), isPerSecond) * roundedMinutes,
        -METRIC_PREFIX_EXPONENT,
      );
      return { amount, rate, isPerSecond };
    };
    return {
      ...sampleClaim(randomSource, {
        minExponent: 0,
        sampleOperands,
        computeValue: computeMinutes,
      }),
      presentation: sampleSetting(randomSource),
    };
  },
  buildContent({ operands, errorExponent, presentation }) {
    const { amount, rate, isPerSecond } = operands;
    const setting = getElement(SETTINGS, presentation.settingIndex);
    const { largeUnit, smallUnit, subject } = setting;
    const alignedAmount = shiftDigits(amount, METRIC_PREFIX_EXPONENT);
    const roundedRate = roundOperand(rate);
    const estimatedValue = computeMinutes({ ...operands, rate: roundedRate });
    const timeUnit = isPerSecond ? 'second' : 'minute';
    const steps = [
      buildRoundingStep([rate]),
      `Match the units: ${describeConversion(setting, amount)}.`,
      `Divide by the rate: ${formatQuotientEquation(alignedAmount, roundedRate)} ${timeUnit}s.`,
    ];
    if (isPerSecond) {
      steps.push(
        `In minutes: ${formatQuotientEquation(alignedAmount / roundedRate, SECONDS_PER_MINUTE)}.`,
      );
    }
    return buildClaimContent(errorExponent, {
      premise: `${subject} ${formatQuantity(rate, smallUnit)} a ${timeUnit}.`,
      describeClaim: (claimText) =>
        `${formatQuantity(amount, largeUnit)} takes about ${claimText} minutes.`,
      trueValue: computeMinutes(operands),
      estimatedValue,
      steps,
      summary: `At ${formatQuantity(roundedRate, smallUnit)} a ${timeUnit}, ${formatQuantity(alignedAmount, smallUnit)} takes ${formatValue(estimatedValue)} minutes`,
      mistake: {
        errorExponent: -METRIC_PREFIX_EXPONENT,
        message: `You get that by dividing ${largeUnit} by ${smallUnit} without converting.`,
      },
    });
  },
};
