import { computeSum, createRange, getElement } from '../../../utils/arrays';
import { formatList } from '../../../utils/listFormat';
import type { QuestionTemplate } from '../../templates';
import { formatValue } from '../notation';
import { sampleSetting, type SettingVariants, type StoryParameters } from '../settings';
import { buildClaimContent, sampleClaim, type ClaimParameters } from './claims';
import { roundOperand, sampleOperand } from './operands';

const SETTINGS: SettingVariants<{ subject: string; noun: string }> = [
  { subject: 'Three videos have', noun: 'views' },
  { subject: 'Three libraries lend', noun: 'books' },
  { subject: 'Three candidates get', noun: 'votes' },
];

export const checkSumTemplate: QuestionTemplate<StoryParameters & ClaimParameters<number[]>> = {
  id: 'checkSum',
  levels: [1],
  lessonId: 'checkingClaims',
  sampleParameters: ({ randomSource }) => ({
    ...sampleClaim(randomSource, {
      minExponent: 2,
      sampleOperands: (exponent) =>
        createRange(1, 3).map(() => sampleOperand(randomSource, exponent - 2)),
      computeValue: (terms: number[]) => computeSum(terms),
    }),
    presentation: sampleSetting(randomSource),
  }),
  buildContent({ operands, errorExponent, presentation }) {
    const { subject, noun } = getElement(SETTINGS, presentation.settingIndex);
    const roundedTerms = operands.map(roundOperand);
    const estimatedValue = computeSum(roundedTerms);
    const addition = `${roundedTerms.map(formatValue).join(' + ')} = ${formatValue(estimatedValue)}`;
    return buildClaimContent(errorExponent, {
      premise: `${subject} ${formatList(
        operands.map((term) => `${formatValue(term)} ${noun}`),
        'and',
      )}.`,
      describeClaim: (claimText) => `about ${claimText} in all.`,
      trueValue: computeSum(operands),
      estimatedValue,
      steps: [`Round each to its first digit, and add: ${addition}.`],
      summary: addition,
    });
  },
};
