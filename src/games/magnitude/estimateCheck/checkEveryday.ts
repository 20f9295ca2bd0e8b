import { computeProduct, getElement, getLastElement } from '../../../utils/arrays';
import { sampleElement } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { formatProse, formatValue } from '../notation';
import { buildClaimContent, sampleClaim, type ClaimParameters } from './claims';
import { buildRoundingStep, formatProductEquation, roundOperand } from './operands';

interface Period {
  name: string;
  /** The number of the previous period that this one holds, and its mental approximation. */
  count: number;
  roundedCount: number;
  fact: string;
}

const HOUR: Period = {
  name: 'an hour',
  count: 60,
  roundedCount: 60,
  fact: 'An hour has 60 minutes',
};
const DAY: Period = {
  name: 'a day',
  count: 24,
  roundedCount: 25,
  fact: 'A day has 24 hours, or about 25',
};
const WEEK: Period = { name: 'a week', count: 7, roundedCount: 7, fact: 'A week has 7 days' };
const YEAR_OF_DAYS: Period = {
  name: 'a year',
  count: 365,
  roundedCount: 400,
  fact: 'A year has 365 days, or about 400',
};
const YEAR_OF_WEEKS: Period = {
  name: 'a year',
  count: 52,
  roundedCount: 50,
  fact: 'A year has 52 weeks, or about 50',
};

const SCENARIOS: readonly {
  describe(rate: string): string;
  noun: string;
  rates: readonly number[];
  periods: readonly Period[];
}[] = [
  {
    describe: (rate) => `You type ${rate} words a minute.`,
    noun: 'words',
    rates: [29, 31, 39, 42, 48, 51, 59, 62, 71],
    periods: [HOUR],
  },
  {
    describe: (rate) => `You drive ${rate} km a week.`,
    noun: 'km',
    rates: [210, 290, 310, 390, 420, 480, 510, 590],
    periods: [YEAR_OF_WEEKS],
  },
  {
    describe: (rate) => `A home uses ${rate} litres of water a day.`,
    noun: 'litres',
    rates: [310, 320, 410, 420, 490, 520, 610],
    periods: [YEAR_OF_DAYS],
  },
  {
    describe: (rate) => `You walk ${rate} steps a day.`,
    noun: 'steps',
    rates: [3100, 4200, 5100, 6200, 7100, 7900, 8200, 9100],
    periods: [YEAR_OF_DAYS],
  },
  {
    describe: (rate) => `A helpline takes ${rate} calls an hour, day and night.`,
    noun: 'calls',
    rates: [19, 21, 29, 31, 32, 39, 41, 42],
    periods: [DAY, WEEK],
  },
  {
    describe: (rate) => `A tap drips ${rate} times a minute.`,
    noun: 'drips',
    rates: [19, 21, 29, 32, 39, 42, 51, 59],
    periods: [HOUR, DAY],
  },
  {
    describe: (rate) => `A heart beats ${rate} times a minute.`,
    noun: 'beats',
    rates: [71, 72, 73, 78, 79, 81, 82, 89, 91],
    periods: [HOUR, DAY],
  },
  {
    describe: (rate) => `A tunnel carries ${rate} cars an hour, day and night.`,
    noun: 'cars',
    rates: [210, 310, 320, 410, 420, 610, 620, 820],
    periods: [DAY, YEAR_OF_DAYS],
  },
];

interface Routine {
  scenarioIndex: number;
  rate: number;
}

function computeTotal({ scenarioIndex, rate }: Routine): number {
  const { periods } = getElement(SCENARIOS, scenarioIndex);
  return rate * computeProduct(periods.map(({ count }) => count));
}

export const checkEverydayTemplate: QuestionTemplate<ClaimParameters<Routine>> = {
  id: 'checkEveryday',
  levels: [2, 3],
  lessonId: 'everydayEstimates',
  sampleParameters({ randomSource, level }) {
    const scenarios = SCENARIOS.filter(({ periods }) => periods.length === (level === 2 ? 1 : 2));
    const sampleOperands = () => {
      const scenario = sampleElement(randomSource, scenarios);
      return {
        scenarioIndex: SCENARIOS.indexOf(scenario),
        rate: sampleElement(randomSource, scenario.rates),
      };
    };
    return sampleClaim(randomSource, {
      minExponent: 3,
      sampleOperands,
      computeValue: computeTotal,
    });
  },
  buildContent({ operands, errorExponent }) {
    const { scenarioIndex, rate } = operands;
    const { describe, noun, periods } = getElement(SCENARIOS, scenarioIndex);
    const steps = [buildRoundingStep([rate])];
    let estimatedValue = roundOperand(rate);
    for (const { fact, roundedCount } of periods) {
      steps.push(`${fact}: ${formatProductEquation(estimatedValue, roundedCount)}.`);
      estimatedValue *= roundedCount;
    }
    const factors = [roundOperand(rate), ...periods.map(({ roundedCount }) => roundedCount)];
    return buildClaimContent(errorExponent, {
      premise: describe(formatValue(rate)),
      describeClaim: (claimText) =>
        `that is about ${claimText} ${noun} ${getLastElement(periods).name}.`,
      trueValue: computeTotal(operands),
      estimatedValue,
      steps,
      summary: `Roughly, ${factors.map(formatValue).join(' × ')} = ${formatProse(estimatedValue)}`,
    });
  },
};
