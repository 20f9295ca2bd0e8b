import { getElement } from '../../../utils/arrays';
import type { QuestionTemplate } from '../../templates';
import { shiftDigits } from '../decimals';
import { formatProse, formatValue } from '../notation';
import { sampleDigit } from '../parameters';
import { sampleSetting, type SettingVariants, type StoryParameters } from '../settings';
import { buildClaimContent, sampleClaim, type ClaimParameters } from './claims';
import {
  buildRoundingStep,
  formatProductEquation,
  formatQuotientEquation,
  roundOperand,
  sampleOperand,
} from './operands';

const SETTINGS: SettingVariants<(rate: string, base: string) => string> = [
  (rate, base) => `Research gets ${rate} of a budget of $${base}.`,
  (rate, base) => `A broker takes ${rate} of a deal worth $${base}.`,
  (rate, base) => `Refunds cost ${rate} of sales of $${base}.`,
];

interface PercentOperands {
  ratePercent: number;
  base: number;
}

function computePart({ ratePercent, base }: PercentOperands): number {
  return shiftDigits(ratePercent * base, -2);
}

export const checkPercentTemplate: QuestionTemplate<
  StoryParameters & ClaimParameters<PercentOperands>
> = {
  id: 'checkPercent',
  levels: [2, 3],
  lessonId: 'sharesAndRates',
  sampleParameters({ randomSource, level }) {
    // Level 3 has rates under 1%.
    const rateExponent = level === 2 ? 0 : -1;
    const sampleOperands = (exponent: number) => ({
      ratePercent: shiftDigits(sampleDigit(randomSource), rateExponent),
      base: sampleOperand(randomSource, exponent - rateExponent),
    });
    return {
      ...sampleClaim(randomSource, {
        minExponent: level === 2 ? 3 : 4,
        sampleOperands,
        computeValue: computePart,
      }),
      presentation: sampleSetting(randomSource),
    };
  },
  buildContent({ operands, errorExponent, presentation }) {
    const { ratePercent, base } = operands;
    const roundedBase = roundOperand(base);
    const equation = formatProductEquation(ratePercent, roundedBase / 100);
    const estimatedValue = computePart({ ratePercent, base: roundedBase });
    return buildClaimContent(errorExponent, {
      premise: getElement(SETTINGS, presentation.settingIndex)(
        `${ratePercent}%`,
        formatProse(base),
      ),
      describeClaim: (claimText) => `that is about $${claimText}.`,
      trueValue: computePart(operands),
      estimatedValue,
      steps: [
        buildRoundingStep([base]),
        `Find 1%: ${formatQuotientEquation(roundedBase, 100)}.`,
        `Multiply by the rate: ${equation}.`,
      ],
      summary: `${ratePercent}% of ${formatProse(roundedBase)} = ${formatProse(estimatedValue)}`,
      mistake: {
        errorExponent: 1,
        message: `You get that by taking ${ratePercent}% as ${formatValue(ratePercent / 10)}. It is ${formatValue(ratePercent / 100)}.`,
      },
    });
  },
};
