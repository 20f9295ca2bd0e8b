import { getElement } from '../../../utils/arrays';
import type { TreeBranch } from '../../figures/tree';
import { sampleElement, sampleInteger, type RandomSource } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { formatReducedProportion, formatSum } from '../notation';
import {
  buildChanceContent,
  sampleChanceParameters,
  type ChanceParameters,
  type Chances,
} from './chanceContent';

const SETTINGS = [
  { noun: 'email', condition: 'spam', opposite: 'real', detector: 'A filter' },
  { noun: 'part', condition: 'faulty', opposite: 'good', detector: 'A scanner' },
  { noun: 'review', condition: 'fake', opposite: 'real', detector: 'A website' },
  { noun: 'tree', condition: 'rotten', opposite: 'sound', detector: 'A test' },
];

interface Numbers {
  populationSize: number;
  affectedCount: number;
  truePositivePercent: number;
  falsePositivePercent: number;
}

function computeChances({
  populationSize,
  affectedCount,
  truePositivePercent,
  falsePositivePercent,
}: Numbers): Chances {
  const truePositiveCount = (affectedCount * truePositivePercent) / 100;
  const falsePositiveCount = ((populationSize - affectedCount) * falsePositivePercent) / 100;
  return {
    correct: { count: truePositiveCount, totalCount: truePositiveCount + falsePositiveCount },
    mistaken: { count: truePositivePercent, totalCount: 100 },
  };
}

function sampleNumbers(randomSource: RandomSource): Numbers {
  const populationSize = sampleElement(randomSource, [100, 200, 250, 500]);
  // Multiples of 10 keep both counts of positives whole.
  return {
    populationSize,
    affectedCount: sampleInteger(randomSource, 10, populationSize / 5, 10),
    truePositivePercent: sampleInteger(randomSource, 60, 90, 10),
    falsePositivePercent: sampleElement(randomSource, [10, 20]),
  };
}

function buildFlagBranches(flaggedPercent: number, isMarked: boolean): TreeBranch[] {
  return [
    { label: 'Flagged', count: flaggedPercent, totalCount: 100, isMarked },
    { label: 'Passed', count: 100 - flaggedPercent, totalCount: 100, isExcluded: true },
  ];
}

export const baseRateTemplate: QuestionTemplate<ChanceParameters<Numbers>> = {
  id: 'baseRate',
  levels: [4],
  lessonId: 'baseRates',
  sampleParameters: (context) =>
    sampleChanceParameters(context, SETTINGS, computeChances, () =>
      sampleNumbers(context.randomSource),
    ),
  buildContent({ presentation, ...numbers }) {
    const { populationSize, affectedCount, truePositivePercent, falsePositivePercent } = numbers;
    const { noun, condition, opposite, detector } = getElement(SETTINGS, presentation.settingIndex);
    const unaffectedCount = populationSize - affectedCount;
    const chances = computeChances(numbers);
    const { count: truePositiveCount, totalCount: flaggedCount } = chances.correct;
    const falsePositiveCount = flaggedCount - truePositiveCount;
    const flaggedSum = formatSum([truePositiveCount, falsePositiveCount]);
    const result = `${truePositiveCount} of those are ${condition}: ${formatReducedProportion(chances.correct)}.`;
    return buildChanceContent(chances, presentation.format, {
      prompt: `Of ${populationSize} ${noun}s, ${affectedCount} are ${condition}. ${detector} flags ${truePositivePercent}% of the ${condition} ${noun}s, and ${falsePositivePercent}% of the rest. What is the chance that a flagged ${noun} is ${condition}?`,
      explanation: `${flaggedSum} ${noun}s are flagged, and ${result}`,
      steps: [
        `Rightly flagged: ${truePositivePercent}% of ${affectedCount} = ${truePositiveCount}.`,
        `Wrongly flagged, from the rest: ${falsePositivePercent}% of ${unaffectedCount} = ${falsePositiveCount}.`,
        `Flagged in all: ${flaggedSum}.`,
        result,
      ],
      figure: {
        kind: 'tree',
        populationSize,
        branches: [
          {
            label: `${affectedCount} ${condition}`,
            count: affectedCount,
            totalCount: populationSize,
            branches: buildFlagBranches(truePositivePercent, true),
          },
          {
            label: `${unaffectedCount} ${opposite}`,
            count: unaffectedCount,
            totalCount: populationSize,
            branches: buildFlagBranches(falsePositivePercent, false),
          },
        ],
        caption: `${truePositiveCount} of the ${flaggedCount} flagged are ${condition}`,
        description: `A tree of ${populationSize} ${noun}s, in which ${truePositiveCount} ${condition} and ${falsePositiveCount} ${opposite} ones are flagged.`,
      },
      mistakeMessage: `That is the reverse: the chance that a ${condition} ${noun} is flagged.`,
    });
  },
};
