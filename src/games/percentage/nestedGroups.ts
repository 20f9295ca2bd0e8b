import type { BarFigure } from '../figures/bar';
import type { TemplateContext } from '../templates';
import { computePart } from './amounts';
import { buildStageFigure } from './bars/stageBars';
import { sampleRatePair, sampleTwoRateParameters, type TwoRateParameters } from './parameters';
import { getSetting, type SettingRanges } from './settings';
import { hasIntegerPartSteps } from './steps/partSteps';

const FIRST_RATES = [20, 25, 30, 40, 60, 70, 75, 80];
const SECOND_RATES = [10, 20, 25, 30, 40, 50, 75];

interface NestedGroups extends SettingRanges {
  /** The whole group, its subgroup, and the subgroup of that. */
  names: readonly [string, string, string];
  /** The members of the subgroup, in the plural. */
  subgroupNoun: string;
  describeRates(parameters: TwoRateParameters): string;
  partQuestion: string;
  baseQuestion: string;
}

export const NESTED_GROUPS: readonly NestedGroups[] = [
  {
    baseRange: [40, 400, 10],
    names: ['Staff', 'Cyclists', 'Daily'],
    subgroupNoun: 'cyclists',
    describeRates: ({ firstRate, secondRate }) =>
      `At a firm, ${firstRate}% of the staff cycle to work, and ${secondRate}% of those cycle daily.`,
    partQuestion: 'How many cycle daily?',
    baseQuestion: 'How many staff are there?',
  },
  {
    baseRange: [80, 600, 20],
    names: ['Applicants', 'Interviewed', 'Offers'],
    subgroupNoun: 'interviewees',
    describeRates: ({ firstRate, secondRate }) =>
      `A college interviews ${firstRate}% of its applicants, and ${secondRate}% of those get an offer.`,
    partQuestion: 'How many get an offer?',
    baseQuestion: 'How many applied?',
  },
  {
    baseRange: [120, 800, 20],
    names: ['Visitors', 'Enter the shop', 'Buy'],
    subgroupNoun: 'shop’s visitors',
    describeRates: ({ firstRate, secondRate }) =>
      `At a zoo, ${firstRate}% of the visitors enter the shop, and ${secondRate}% of those buy a gift.`,
    partQuestion: 'How many buy a gift?',
    baseQuestion: 'How many visit the zoo?',
  },
];

export function sampleNestedParameters({ randomSource }: TemplateContext): TwoRateParameters {
  return sampleTwoRateParameters(randomSource, NESTED_GROUPS, {
    sampleRates: () => sampleRatePair(randomSource, FIRST_RATES, SECOND_RATES),
    isValid(firstRate, secondRate, base) {
      const subgroupSize = computePart(firstRate, base);
      return (
        hasIntegerPartSteps(secondRate, subgroupSize) && computePart(secondRate, subgroupSize) > 1
      );
    },
  });
}

export function buildNestedFigure(
  parameters: TwoRateParameters,
  target: 'base' | 'result',
): BarFigure {
  const { names } = getSetting(NESTED_GROUPS, parameters);
  const { firstRate, secondRate, base } = parameters;
  return buildStageFigure({
    base,
    resultRates: [firstRate, secondRate],
    labels: [
      names[0],
      `${names[1]}: ${firstRate}% of them`,
      `${names[2]}: ${secondRate}% of those`,
    ],
    target,
  });
}
