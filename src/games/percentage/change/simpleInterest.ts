import { createRange } from '../../../utils/arrays';
import { sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { computePart } from '../amounts';
import { createBlock, createBracket, createPartScale } from '../bars/blockScale';
import { createBarFigure, formatRateAmount } from '../bars/labels';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type Setting } from '../settings';
import { buildPartSteps } from '../steps/partSteps';

const RATES = [2, 3, 4, 5, 6, 8];

interface InterestParameters extends RateParameters {
  yearCount: number;
}

const SETTINGS: readonly (Setting<InterestParameters> & { baseName: string })[] = [
  {
    baseRange: [1000, 9000, 500],
    baseName: 'Loan',
    buildPrompt: ({ rate, base, yearCount }) =>
      `You borrow $${base} for ${yearCount} years at ${rate}% simple interest a year. How much interest do you pay in total?`,
  },
  {
    baseRange: [500, 5000, 500],
    baseName: 'Bond',
    buildPrompt: ({ rate, base, yearCount }) =>
      `A bond of $${base} pays ${rate}% simple interest a year. How much interest does it pay in ${yearCount} years?`,
  },
  {
    baseRange: [200, 1200, 100],
    rateRange: [2, 5],
    baseName: 'Savings',
    buildPrompt: ({ rate, base, yearCount }) =>
      `Savings of $${base} earn ${rate}% simple interest a year. How much interest do they earn in ${yearCount} years?`,
  },
];

function buildInterestFigure({ rate, base, yearCount }: InterestParameters, baseName: string) {
  const scale = createPartScale(rate, base, '$');
  const yearBlock = createBlock(computePart(rate, base), 'solid', '$');
  const segments = [
    createBlock(base, 'outlined', '$'),
    ...createRange(1, yearCount).map(() => yearBlock),
  ];
  const brackets = [
    createBracket(scale, 'above', [0, 100], baseName),
    {
      ...createBracket(scale, 'below', [100, 100 + yearCount * rate], 'Interest'),
      isEmphasized: true,
    },
  ];
  return createBarFigure(
    [{ segments, brackets }],
    `Each small block is one year: ${formatRateAmount(rate, base, '$')}`,
  );
}

export const simpleInterestTemplate: QuestionTemplate<InterestParameters> = {
  id: 'simpleInterest',
  levels: [2],
  lessonId: 'interest',
  sampleParameters: (context) => ({
    yearCount: sampleInteger(context.randomSource, 2, 5),
    ...sampleRateParameters(context, SETTINGS, { rates: RATES }),
  }),
  buildContent(parameters) {
    const { baseName, buildPrompt } = getSetting(SETTINGS, parameters);
    const { rate, base, yearCount } = parameters;
    const annualInterest = computePart(rate, base);
    const interest = yearCount * annualInterest;
    const product = `${yearCount} × ${annualInterest} = ${interest}`;
    return createIntegerContent({
      prompt: buildPrompt(parameters),
      answer: interest,
      unit: '$',
      explanation: `${rate}% of ${base} is ${annualInterest} each year, and ${product}.`,
      steps: [...buildPartSteps(rate, base), `It is the same every year: ${product}.`],
      figure: buildInterestFigure(parameters, baseName),
      mistake: {
        value: annualInterest,
        message: `That is the interest for one year, not for ${yearCount}.`,
      },
    });
  },
};
