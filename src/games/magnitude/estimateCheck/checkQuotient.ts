import { getElement } from '../../../utils/arrays';
import type { QuestionTemplate } from '../../templates';
import { getLeadingExponent, getNormalMantissa, shiftDigits } from '../decimals';
import { formatProse, formatValue } from '../notation';
import { sampleDigit } from '../parameters';
import { sampleSetting, type SettingVariants, type StoryParameters } from '../settings';
import { buildClaimContent, sampleClaim, type ClaimParameters } from './claims';
import { buildRoundingStep, formatQuotientEquation, roundOperand, sampleOperand } from './operands';

const SETTINGS: SettingVariants<(count: string, fund: string) => string> = [
  (count, fund) => `${count} schools share a grant of $${fund} equally.`,
  (count, fund) => `${count} investors share a payout of $${fund} equally.`,
  (count, fund) => `${count} farms share $${fund} of flood aid equally.`,
];

interface Division {
  fund: number;
  count: number;
}

function computeQuotient({ fund, count }: Division): number {
  return fund / count;
}

export const checkQuotientTemplate: QuestionTemplate<StoryParameters & ClaimParameters<Division>> =
  {
    id: 'checkQuotient',
    levels: [2, 3],
    lessonId: 'sharesAndRates',
    sampleParameters({ randomSource, level }) {
      const sampleOperands = (exponent: number) => {
        const count =
          level === 2 ? sampleOperand(randomSource, 0) : sampleOperand(randomSource, 2, 3);
        // The rounded count divides the fund exactly.
        return {
          fund: shiftDigits(roundOperand(count) * sampleDigit(randomSource), exponent),
          count,
        };
      };
      return {
        ...sampleClaim(randomSource, {
          minExponent: 2,
          sampleOperands,
          computeValue: computeQuotient,
        }),
        presentation: sampleSetting(randomSource),
      };
    },
    buildContent({ operands, errorExponent, presentation }) {
      const { fund, count } = operands;
      const roundedCount = roundOperand(count);
      const countDigit = getNormalMantissa(roundedCount);
      const reducedFund = shiftDigits(fund, -getLeadingExponent(roundedCount));
      return buildClaimContent(errorExponent, {
        premise: getElement(SETTINGS, presentation.settingIndex)(
          formatValue(count),
          formatProse(fund),
        ),
        describeClaim: (claimText) => `each gets about $${claimText}.`,
        trueValue: computeQuotient(operands),
        estimatedValue: fund / roundedCount,
        steps: [
          buildRoundingStep([count]),
          `Cancel zeros, and divide: ${formatValue(fund)} ÷ ${formatValue(roundedCount)} = ${formatQuotientEquation(reducedFund, countDigit)}.`,
        ],
        summary: formatQuotientEquation(fund, roundedCount),
        mistake: {
          errorExponent: 1,
          message: 'You get that if you cancel one zero too few from the money.',
        },
      });
    },
  };
