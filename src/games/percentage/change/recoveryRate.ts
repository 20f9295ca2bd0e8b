import type { QuestionTemplate } from '../../templates';
import { computeAmounts, computeRate, type Amounts, type Unit } from '../amounts';
import {
  createBaseScale,
  createBracket,
  createPartScale,
  createSegments,
} from '../bars/blockScale';
import { createBarFigure, formatAmount } from '../bars/labels';
import { buildStageBar } from '../bars/stageBars';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type Setting } from '../settings';
import { describePart } from '../steps/partSteps';
import { buildRateSteps } from '../steps/rateSteps';

// Each is undone by a rise that is a multiple of 25%.
const FALL_RATES = [20, 50, 60, 75, 80];

const SETTINGS: readonly (Setting & { unit?: Unit })[] = [
  {
    baseRange: [20, 300, 10],
    unit: '$',
    buildPrompt: ({ rate, base }) =>
      `A share price of $${base} falls by ${rate}%. By what percentage must it now rise to get back to $${base}?`,
  },
  {
    baseRange: [200, 900, 20],
    buildPrompt: ({ rate, base }) =>
      `A colony of ${base} seabirds shrinks by ${rate}%. By what percentage must it now grow to get back to ${base}?`,
  },
  {
    baseRange: [80, 400, 20],
    rateRange: [20, 60],
    buildPrompt: ({ rate, base }) =>
      `A café’s ${base} daily orders fall by ${rate}%. By what percentage must they now rise to get back to ${base}?`,
  },
];

function buildRecoveryFigure({ rate, base, part, remainder }: Amounts, unit?: Unit) {
  const scale = createBaseScale(100 - rate, base, unit);
  const riseRate = computeRate(part, remainder);
  const riseScale = createPartScale(riseRate, remainder, unit);
  return createBarFigure([
    buildStageBar(`Down ${rate}% from ${formatAmount(base, unit)}`, scale, false),
    {
      label: 'Back up',
      valueLabel: formatAmount(base, unit),
      segments: [
        ...createSegments(scale, [0, scale.rate], 'outlined'),
        ...createSegments(scale, [scale.rate, 100], 'solid'),
      ],
      brackets: [
        createBracket(riseScale, 'below', [0, 100], 'Now'),
        { ...createBracket(riseScale, 'below', [100, 100 + riseRate], 'Rise'), isEmphasized: true },
      ],
    },
  ]);
}

export const recoveryRateTemplate: QuestionTemplate<RateParameters> = {
  id: 'recoveryRate',
  levels: [3],
  lessonId: 'changeRates',
  sampleParameters: (context) => sampleRateParameters(context, SETTINGS, { rates: FALL_RATES }),
  buildContent(parameters) {
    const { unit, buildPrompt } = getSetting(SETTINGS, parameters);
    const amounts = computeAmounts(parameters);
    const { rate, base, part, remainder } = amounts;
    const riseRate = computeRate(part, remainder);
    return createIntegerContent({
      prompt: buildPrompt(amounts),
      answer: riseRate,
      unit: '%',
      explanation: `The rise starts from ${remainder}, and the missing ${part} is ${riseRate}% of ${remainder}.`,
      steps: [
        describePart(rate, base),
        `The rise starts from ${base} − ${part} = ${remainder}.`,
        ...buildRateSteps(riseRate, remainder),
      ],
      figure: buildRecoveryFigure(amounts, unit),
      mistake: {
        value: rate,
        message: `The fall was ${rate}% of ${base}, but the rise is measured from ${remainder}.`,
      },
    });
  },
};
