import { createRange, getElement } from '../../../utils/arrays';
import { formatList } from '../../../utils/listFormat';
import { sampleInteger, type RandomSource } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { countPermutations } from '../counting';
import { buildMultiplicationSteps, formatProportion, formatProportionProduct } from '../notation';
import { buildBranches, FAILURE_INDEX } from '../trees';
import {
  buildChanceContent,
  sampleChanceParameters,
  type ChanceParameters,
  type Chances,
} from './chanceContent';

const DRAW_COUNT = 3;
const ORGANIZERS = ['A club lottery', 'A school fair', 'An office lottery', 'A village lottery'];

interface Numbers {
  maxNumber: number;
  chosenCount: number;
}

function computeChances({ maxNumber, chosenCount }: Numbers): Chances {
  return {
    correct: {
      count: countPermutations(chosenCount, DRAW_COUNT),
      totalCount: countPermutations(maxNumber, DRAW_COUNT),
    },
    mistaken: { count: chosenCount ** DRAW_COUNT, totalCount: maxNumber ** DRAW_COUNT },
  };
}

function sampleNumbers(randomSource: RandomSource): Numbers {
  const maxNumber = sampleInteger(randomSource, 6, 10);
  return {
    maxNumber,
    chosenCount: sampleInteger(randomSource, DRAW_COUNT, Math.min(6, maxNumber - 2)),
  };
}

export const smallLotteryTemplate: QuestionTemplate<ChanceParameters<Numbers>> = {
  id: 'smallLottery',
  levels: [4],
  lessonId: 'withoutReplacement',
  sampleParameters: (context) =>
    sampleChanceParameters(context, ORGANIZERS, computeChances, () =>
      sampleNumbers(context.randomSource),
    ),
  buildContent({ presentation, ...numbers }) {
    const { maxNumber, chosenCount } = numbers;
    const chances = computeChances(numbers);
    const factors = createRange(0, DRAW_COUNT - 1).map((index) => ({
      count: chosenCount - index,
      totalCount: maxNumber - index,
    }));
    const factorTexts = factors.map(formatProportion);
    const listOutcomes = (path: readonly number[]) => [
      { label: 'Hit', count: chosenCount - path.length },
      { label: 'Miss', count: maxNumber - chosenCount },
    ];
    return buildChanceContent(chances, presentation.format, {
      prompt: `${getElement(ORGANIZERS, presentation.settingIndex)} draws ${DRAW_COUNT} different numbers from 1 to ${maxNumber}. Before the draw, you choose ${chosenCount} of the ${maxNumber}. What is the chance all ${DRAW_COUNT} drawn are yours?`,
      explanation: `Each hit leaves one number fewer, of yours and in all: ${formatProportionProduct(factors)}.`,
      steps: [
        `The first number drawn is yours with chance ${getElement(factorTexts, 0)}.`,
        `Each hit leaves one fewer of yours, and one fewer in all: ${factorTexts.slice(1).join(', then ')}.`,
        ...buildMultiplicationSteps('Multiply along the path', factors),
      ],
      figure: {
        kind: 'tree',
        branches: buildBranches(listOutcomes, {
          isLeaf: (path) => path.includes(FAILURE_INDEX) || path.length === DRAW_COUNT,
          isMarked: (path) => !path.includes(FAILURE_INDEX),
        }),
        description: `A tree of ${DRAW_COUNT} draws, with the path of hits at ${formatList(factorTexts, 'and')} marked.`,
      },
      mistakeMessage: 'That is the chance if a number could be drawn twice.',
    });
  },
};
