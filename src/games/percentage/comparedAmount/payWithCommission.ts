import type { QuestionTemplate } from '../../templates';
import { computePart } from '../amounts';
import {
  buildCommissionFigure,
  describePayTerms,
  sampleCommissionParameters,
  type CommissionParameters,
} from '../commission';
import { createIntegerContent } from '../questionContent';
import { buildPartSteps } from '../steps/partSteps';

export const payWithCommissionTemplate: QuestionTemplate<CommissionParameters> = {
  id: 'payWithCommission',
  levels: [2, 3],
  lessonId: 'onePercent',
  sampleParameters: (context) =>
    sampleCommissionParameters(context, context.level === 2 ? [5, 10, 20] : [3, 4, 6, 8, 12, 15]),
  buildContent(parameters) {
    const { rate, base, fixedPay } = parameters;
    const commission = computePart(rate, base);
    const pay = commission + fixedPay;
    const addition = `${commission} + ${fixedPay} = ${pay}`;
    return createIntegerContent({
      prompt: `${describePayTerms(parameters)} This week’s sales are $${base}. What is the week’s pay?`,
      answer: pay,
      unit: '$',
      explanation: `${rate}% of ${base} is ${commission}, and ${addition}.`,
      steps: [...buildPartSteps(rate, base), `Add the fixed pay: ${addition}.`],
      figure: buildCommissionFigure(parameters, 'pay'),
      mistake: {
        value: commission,
        message: `That is the commission alone. Add the fixed $${fixedPay}.`,
      },
    });
  },
};
