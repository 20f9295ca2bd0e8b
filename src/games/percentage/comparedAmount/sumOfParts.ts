import { computeSum, createRange } from '../../../utils/arrays';
import type { Bar } from '../../figures/bar';
import { sampleElement } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { computePart, type Unit } from '../amounts';
import { createBlock, createPartScale } from '../bars/blockScale';
import { buildGroupBar } from '../bars/groupBar';
import { createBarFigure, formatAmount } from '../bars/labels';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type NamedSetting } from '../settings';
import { describePart } from '../steps/partSteps';

const FIRST_RATES = [20, 30, 40, 60, 70, 75];
const SECOND_RATES = [5, 10, 25, 50];

interface SumParameters extends RateParameters {
  secondRate: number;
  secondBase: number;
}

// Each step is a multiple of 20, which keeps every part an integer.
const SETTINGS: readonly (NamedSetting<readonly [string, string], SumParameters> & {
  unit?: Unit;
})[] = [
  {
    baseRange: [40, 300, 20],
    unit: '$',
    names: ['Coat', 'Suitcase'],
    buildPrompt: ({ rate, base, secondRate, secondBase }) =>
      `You get ${rate}% off a coat priced at $${base} and ${secondRate}% off a suitcase priced at $${secondBase}. How much do you save in total?`,
  },
  {
    baseRange: [60, 400, 20],
    names: ['Adults', 'Children'],
    buildPrompt: ({ rate, base, secondRate, secondBase }) =>
      `At a museum, ${rate}% of the ${base} adults and ${secondRate}% of the ${secondBase} children join a tour. How many people join it?`,
  },
  {
    baseRange: [120, 500, 20],
    names: ['Letters', 'Emails'],
    buildPrompt: ({ rate, base, secondRate, secondBase }) =>
      `A charity gets replies to ${rate}% of ${base} letters and ${secondRate}% of ${secondBase} emails. How many replies is that in total?`,
  },
];

function buildTotalBar(parts: readonly number[], unit?: Unit): Bar {
  return {
    label: 'Together',
    valueLabel: formatAmount(computeSum(parts), unit),
    isEmphasized: true,
    segments: parts.map((value) => createBlock(value, 'solid', unit)),
  };
}

export const sumOfPartsTemplate: QuestionTemplate<SumParameters> = {
  id: 'sumOfParts',
  levels: [3],
  lessonId: 'groups',
  sampleParameters(context) {
    const { randomSource } = context;
    const parameters = sampleRateParameters(context, SETTINGS, { rates: FIRST_RATES });
    const bases = createRange(...getSetting(SETTINGS, parameters).baseRange);
    return {
      ...parameters,
      secondRate: sampleElement(randomSource, SECOND_RATES),
      secondBase: sampleElement(
        randomSource,
        bases.filter((base) => base !== parameters.base),
      ),
    };
  },
  buildContent(parameters) {
    const { names, unit, buildPrompt } = getSetting(SETTINGS, parameters);
    const { rate, base, secondRate, secondBase } = parameters;
    const parts = [computePart(rate, base), computePart(secondRate, secondBase)] as const;
    const addition = `${parts.join(' + ')} = ${computeSum(parts)}`;
    return createIntegerContent({
      prompt: buildPrompt(parameters),
      answer: computeSum(parts),
      unit,
      explanation: `${rate}% of ${base} is ${parts[0]}, ${secondRate}% of ${secondBase} is ${parts[1]}, and ${addition}.`,
      steps: [
        describePart(rate, base),
        describePart(secondRate, secondBase),
        `Add the two: ${addition}.`,
      ],
      figure: createBarFigure([
        buildGroupBar(names[0], createPartScale(rate, base, unit)),
        buildGroupBar(names[1], createPartScale(secondRate, secondBase, unit)),
        buildTotalBar(parts, unit),
      ]),
      mistake: {
        value: computePart(rate + secondRate, base + secondBase),
        message: `That is ${rate + secondRate}% of ${base + secondBase}. Work out each part first, then add.`,
      },
    });
  },
};
