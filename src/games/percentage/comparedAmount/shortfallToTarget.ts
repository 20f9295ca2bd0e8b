import { sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { computePart } from '../amounts';
import {
  createBlock,
  createBracket,
  createPartScale,
  createPartSegments,
} from '../bars/blockScale';
import { createBarFigure, formatRateAmount } from '../bars/labels';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type Setting } from '../settings';
import { buildPartSteps } from '../steps/partSteps';

const COUNT_STEP = 5;

interface ShortfallParameters extends RateParameters {
  currentCount: number;
}

const SETTINGS: readonly (Setting<ShortfallParameters> & { baseName: string })[] = [
  {
    baseRange: [80, 400, 20],
    rateRange: [15, 75],
    baseName: 'Members',
    buildPrompt: ({ rate, base, currentCount }) =>
      `You need the votes of ${rate}% of a club’s ${base} members. You have ${currentCount} votes. How many more do you need?`,
  },
  {
    baseRange: [40, 200, 10],
    rateRange: [40, 85],
    baseName: 'All marks',
    buildPrompt: ({ rate, base, currentCount }) =>
      `To pass a course you need ${rate}% of the ${base} marks available. You have ${currentCount} so far. How many more do you need?`,
  },
  {
    baseRange: [120, 600, 20],
    rateRange: [30, 95],
    baseName: 'Seats',
    buildPrompt: ({ rate, base, currentCount }) =>
      `A show must sell ${rate}% of its ${base} seats to cover its costs. It has sold ${currentCount}. How many more must it sell?`,
  },
];

function buildShortfallFigure({ rate, base, currentCount }: ShortfallParameters, baseName: string) {
  const scale = createPartScale(rate, base);
  const target = computePart(rate, base);
  const shortfall = target - currentCount;
  return createBarFigure([
    {
      label: baseName,
      valueLabel: formatRateAmount(100, base),
      segments: createPartSegments(scale, 'tinted'),
      brackets: [createBracket(scale, 'below', [0, rate], 'Target')],
    },
    {
      segments: [createBlock(currentCount, 'outlined'), createBlock(shortfall, 'solid')],
      brackets: [
        { side: 'below', start: 0, end: currentCount, label: `So far: ${currentCount}` },
        {
          side: 'below',
          start: currentCount,
          end: target,
          label: `To go: ${shortfall}`,
          isEmphasized: true,
        },
      ],
    },
  ]);
}

export const shortfallToTargetTemplate: QuestionTemplate<ShortfallParameters> = {
  id: 'shortfallToTarget',
  levels: [2, 3],
  lessonId: 'parts',
  sampleParameters(context) {
    const parameters = sampleRateParameters(context, SETTINGS);
    const target = computePart(parameters.rate, parameters.base);
    const minCount = COUNT_STEP * Math.ceil(target / 3 / COUNT_STEP);
    const currentCount = sampleInteger(
      context.randomSource,
      minCount,
      target - COUNT_STEP,
      COUNT_STEP,
    );
    return { ...parameters, currentCount };
  },
  buildContent(parameters) {
    const { baseName, buildPrompt } = getSetting(SETTINGS, parameters);
    const { rate, base, currentCount } = parameters;
    const target = computePart(rate, base);
    const subtraction = `${target} − ${currentCount} = ${target - currentCount}`;
    return createIntegerContent({
      prompt: buildPrompt(parameters),
      answer: target - currentCount,
      explanation: `${rate}% of ${base} is ${target}, and ${subtraction}.`,
      steps: [
        ...buildPartSteps(rate, base),
        `Take away the ${currentCount} so far: ${subtraction}.`,
      ],
      figure: buildShortfallFigure(parameters, baseName),
      mistake: {
        value: target,
        message: `That is the whole target. Take away the ${currentCount} so far.`,
      },
    });
  },
};
