import { sampleUntil } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { computeBase, computePart } from '../amounts';
import {
  buildCommissionFigure,
  describePayTerms,
  sampleCommissionParameters,
  type CommissionParameters,
} from '../commission';
import { createIntegerContent } from '../questionContent';
import { buildBaseSteps } from '../steps/baseSteps';

const RATES = [3, 4, 5, 6, 8, 15, 20];

export const salesFromPayTemplate: QuestionTemplate<CommissionParameters> = {
  id: 'salesFromPay',
  levels: [4],
  lessonId: 'reverseSequences',
  sampleParameters: (context) =>
    sampleUntil(
      () => sampleCommissionParameters(context, RATES),
      // Treating all of the pay as commission must give an integer too.
      ({ rate, fixedPay }) => Number.isInteger(computeBase(rate, fixedPay)),
    ),
  buildContent(parameters) {
    const { rate, base, fixedPay } = parameters;
    const commission = computePart(rate, base);
    const pay = commission + fixedPay;
    const subtraction = `${pay} − ${fixedPay} = ${commission}`;
    return createIntegerContent({
      prompt: `${describePayTerms(parameters)} This week’s pay is $${pay}. What were the week’s sales?`,
      answer: base,
      unit: '$',
      explanation: `The commission is ${subtraction}, and ${commission} is ${rate}% of ${base}.`,
      steps: [`Take away the fixed pay: ${subtraction}.`, ...buildBaseSteps(rate, base)],
      figure: buildCommissionFigure(parameters, 'sales'),
      mistake: {
        value: computeBase(rate, pay),
        message: `That counts all the pay as commission. Take away the fixed $${fixedPay} first.`,
      },
    });
  },
};
