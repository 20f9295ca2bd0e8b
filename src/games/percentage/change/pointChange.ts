import { sampleElement } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { computePart, computeRate } from '../amounts';
import { createPartSegments, createSegments } from '../bars/blockScale';
import { createBarFigure, formatAmount } from '../bars/labels';
import { sampleTwoRateParameters, type RatePair, type TwoRateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type Setting } from '../settings';
import { hasIntegerPartSteps } from '../steps/partSteps';
import { describeRate } from '../steps/rateSteps';

// In each pair the relative change is an integer too.
const RATE_PAIRS: readonly RatePair[] = [
  [10, 25],
  [20, 25],
  [20, 30],
  [20, 40],
  [20, 50],
  [25, 30],
  [25, 40],
  [30, 60],
  [40, 50],
  [40, 60],
  [50, 70],
  [50, 75],
  [60, 75],
  [60, 90],
];

const SETTINGS: readonly Setting<Record<'base' | 'oldCount' | 'newCount', number>>[] = [
  {
    baseRange: [40, 400, 20],
    buildPrompt: ({ base, oldCount, newCount }) =>
      `Of a firm’s ${base} staff, ${oldCount} used to cycle to work. Now ${newCount} do.`,
  },
  {
    baseRange: [200, 1000, 100],
    buildPrompt: ({ base, oldCount, newCount }) =>
      `On a panel of ${base} voters, ${oldCount} backed a plan last month. Now ${newCount} do.`,
  },
  {
    baseRange: [40, 300, 20],
    buildPrompt: ({ base, oldCount, newCount }) =>
      `Of the ${base} homes in a village, ${oldCount} had solar panels. Now ${newCount} do.`,
  },
];

function buildPointFigure({ firstRate, secondRate, base }: TwoRateParameters) {
  const scale = { rate: firstRate, base, blockRate: 10, narrowBlockRate: 5 };
  const formatValueLabel = (rate: number) =>
    `${computePart(rate, base)} of ${formatAmount(base)} is ${rate}%`;
  const riseRange = [firstRate, secondRate] as const;
  return createBarFigure([
    {
      label: 'Before',
      valueLabel: formatValueLabel(firstRate),
      segments: createPartSegments(scale, 'tinted'),
    },
    {
      label: 'Now',
      valueLabel: formatValueLabel(secondRate),
      segments: [
        ...createSegments(scale, [0, firstRate], 'tinted'),
        ...createSegments(scale, riseRange, 'solid'),
        ...createSegments(scale, [secondRate, 100], 'outlined'),
      ],
      brackets: [
        {
          side: 'below',
          start: computePart(firstRate, base),
          end: computePart(secondRate, base),
          label: `Rise: ${secondRate - firstRate} points`,
          isEmphasized: true,
        },
      ],
    },
  ]);
}

export const pointChangeTemplate: QuestionTemplate<TwoRateParameters> = {
  id: 'pointChange',
  levels: [2],
  lessonId: 'points',
  sampleParameters: ({ randomSource }) =>
    sampleTwoRateParameters(randomSource, SETTINGS, {
      sampleRates: () => sampleElement(randomSource, RATE_PAIRS),
      isValid: (_firstRate, secondRate, base) => hasIntegerPartSteps(secondRate, base),
    }),
  buildContent(parameters) {
    const { firstRate, secondRate, base } = parameters;
    const oldCount = computePart(firstRate, base);
    const newCount = computePart(secondRate, base);
    const pointCount = secondRate - firstRate;
    const subtraction = `${secondRate} − ${firstRate} = ${pointCount} points`;
    const story = getSetting(SETTINGS, parameters).buildPrompt({ base, oldCount, newCount });
    return createIntegerContent({
      prompt: `${story} By how many percentage points has that share risen?`,
      answer: pointCount,
      unit: 'points',
      explanation: `The share goes from ${firstRate}% to ${secondRate}%, and ${subtraction}.`,
      steps: [
        `Before: ${describeRate(firstRate, base)}.`,
        `Now: ${describeRate(secondRate, base)}.`,
        `The difference is ${subtraction}.`,
      ],
      figure: buildPointFigure(parameters),
      mistake: {
        value: computeRate(pointCount, firstRate),
        message:
          'That is the percentage rise in the number. Points are the difference between the two shares.',
      },
    });
  },
};
