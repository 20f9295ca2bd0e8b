import { createRange } from '../../../utils/arrays';
import { sampleElement } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { applyDecrease, computeBase, type Unit } from '../amounts';
import { createBaseScale } from '../bars/blockScale';
import { createBarFigure, formatAmount } from '../bars/labels';
import { buildBaseBar, buildDeductionBar, buildStageBar } from '../bars/stageBars';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type Setting } from '../settings';
import { describeRemainingRate } from '../solutions';
import { buildBaseSteps } from '../steps/baseSteps';

const RATES = [10, 20, 25, 30, 40, 60];

interface FixedCutParameters extends RateParameters {
  fixedAmount: number;
}

const SETTINGS: readonly (Setting<FixedCutParameters & { result: number }> & { unit?: Unit })[] = [
  {
    baseRange: [200, 600, 20],
    unit: 'L',
    buildPrompt: ({ rate, fixedAmount, result }) =>
      `A tank loses ${rate}% of its water, then another ${fixedAmount} L, leaving ${result} L. How many litres were in it at first?`,
  },
  {
    baseRange: [300, 900, 20],
    rateRange: [20, 40],
    unit: '$',
    buildPrompt: ({ rate, fixedAmount, result }) =>
      `You spend ${rate}% of a week’s pay on rent, then $${fixedAmount} on food, leaving $${result}. How much did you start with?`,
  },
  {
    baseRange: [200, 500, 10],
    buildPrompt: ({ rate, fixedAmount, result }) =>
      `A farmer sells ${rate}% of a flock, then another ${fixedAmount} sheep, leaving ${result}. How many sheep were there at first?`,
  },
];

function buildFixedCutFigure({ rate, base, fixedAmount }: FixedCutParameters, unit?: Unit) {
  const scale = createBaseScale(rate, base, unit);
  const intermediate = applyDecrease(rate, base);
  const result = intermediate - fixedAmount;
  return createBarFigure([
    buildBaseBar('At the start', scale, true),
    buildStageBar(`Less ${rate}%`, createBaseScale(100 - rate, base, unit), false),
    buildDeductionBar(`Less another ${formatAmount(fixedAmount, unit)}`, result, fixedAmount, unit),
  ]);
}

export const baseBeforeFixedCutTemplate: QuestionTemplate<FixedCutParameters> = {
  id: 'baseBeforeFixedCut',
  levels: [4],
  lessonId: 'reverseSequences',
  sampleParameters(context) {
    const parameters = sampleRateParameters(context, SETTINGS, { rates: RATES });
    // These amounts give an integer in the wrong order of steps too.
    const fixedAmounts = createRange(20, 70, 5).filter((amount) =>
      Number.isInteger(computeBase(100 - parameters.rate, amount)),
    );
    return { ...parameters, fixedAmount: sampleElement(context.randomSource, fixedAmounts) };
  },
  buildContent(parameters) {
    const { unit, buildPrompt } = getSetting(SETTINGS, parameters);
    const { rate, base, fixedAmount } = parameters;
    const intermediate = applyDecrease(rate, base);
    const result = intermediate - fixedAmount;
    const additionStep = `Put the ${fixedAmount} back: ${result} + ${fixedAmount} = ${intermediate}.`;
    return createIntegerContent({
      prompt: buildPrompt({ ...parameters, result }),
      answer: base,
      unit,
      explanation: `${additionStep} That is ${100 - rate}% of ${base}.`,
      steps: [additionStep, describeRemainingRate(rate), ...buildBaseSteps(100 - rate, base)],
      figure: buildFixedCutFigure(parameters, unit),
      mistake: {
        value: computeBase(100 - rate, result) + fixedAmount,
        message: `That undoes the changes in the wrong order. Put the ${fixedAmount} back first.`,
      },
    });
  },
};
