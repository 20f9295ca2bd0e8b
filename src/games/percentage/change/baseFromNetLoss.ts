import type { QuestionTemplate } from '../../templates';
import { computeBase, computePart } from '../amounts';
import { createBaseScale, createBracket } from '../bars/blockScale';
import { createBarFigure } from '../bars/labels';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting } from '../settings';
import { buildBaseSteps, hasMentalBaseSteps } from '../steps/baseSteps';
import { buildRiseAndFallBars, VOLATILE_PRICES } from './riseAndFall';

// An equal rise and fall lose `rate` percent of `rate` percent, which is an integer at these rates.
const RATES = [10, 20, 30, 40];

export const baseFromNetLossTemplate: QuestionTemplate<RateParameters> = {
  id: 'baseFromNetLoss',
  levels: [4],
  lessonId: 'reverseSequences',
  sampleParameters: (context) =>
    sampleRateParameters(context, VOLATILE_PRICES, {
      rates: RATES,
      isValid: (rate, base) => hasMentalBaseSteps(computePart(rate, rate), base),
    }),
  buildContent(parameters) {
    const { subject, noun } = getSetting(VOLATILE_PRICES, parameters);
    const { rate, base } = parameters;
    const lossRate = computePart(rate, rate);
    const loss = computePart(lossRate, base);
    const [baseBar, riseBar, fallBar] = buildRiseAndFallBars(rate, rate, base, 'base');
    const lossBracket = createBracket(
      createBaseScale(lossRate, base, '$'),
      'below',
      [100 - lossRate, 100],
      'Below the start',
    );
    return createIntegerContent({
      prompt: `${subject} rises by ${rate}%, then the new ${noun} falls by ${rate}%, ending $${loss} below where it started. What was it at first?`,
      answer: base,
      unit: '$',
      explanation: `It ends at ${100 - rate}% of ${100 + rate}% = ${100 - lossRate}%, and the missing ${loss} is ${lossRate}% of ${base}.`,
      steps: [
        `It rises to 100% + ${rate}% = ${100 + rate}% of the original ${noun}.`,
        `The fall is ${rate}% of ${100 + rate}% = ${rate + lossRate}%.`,
        `So the $${loss} lost is ${rate + lossRate}% − ${rate}% = ${lossRate}%.`,
        ...buildBaseSteps(lossRate, base),
      ],
      figure: createBarFigure([baseBar, riseBar, { ...fallBar, brackets: [lossBracket] }]),
      mistake: {
        value: computeBase(rate, loss),
        message: `That takes $${loss} as ${rate}% of the original ${noun}, but it is only ${lossRate}%.`,
      },
    });
  },
};
