import { createRange, getElement } from '../../../utils/arrays';
import { formatList } from '../../../utils/listFormat';
import type { ItemGroup } from '../../figures/itemArray';
import { sampleElement, sampleInteger, type RandomSource } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { computeLeastCommonMultiple, countMultiples } from '../counting';
import { formatReducedProportion } from '../notation';
import { NUMBER_SETTINGS } from '../settings';
import {
  buildChanceContent,
  sampleChanceParameters,
  type ChanceParameters,
  type Chances,
} from './chanceContent';

type Divisors = readonly [number, number];

// Neither divisor divides the other, so neither set of multiples contains the other.
const DIVISOR_PAIRS: readonly Divisors[] = [
  [2, 3],
  [2, 5],
  [3, 4],
  [3, 5],
  [4, 5],
  [4, 6],
];

interface Numbers {
  maxNumber: number;
  divisors: Divisors;
}

function countSets({ maxNumber, divisors }: Numbers) {
  const commonMultiple = computeLeastCommonMultiple(...divisors);
  return {
    commonMultiple,
    firstCount: countMultiples(maxNumber, divisors[0]),
    secondCount: countMultiples(maxNumber, divisors[1]),
    overlapCount: countMultiples(maxNumber, commonMultiple),
  };
}

function computeChances(numbers: Numbers): Chances {
  const { firstCount, secondCount, overlapCount } = countSets(numbers);
  return {
    correct: { count: firstCount + secondCount - overlapCount, totalCount: numbers.maxNumber },
    mistaken: { count: firstCount + secondCount, totalCount: numbers.maxNumber },
  };
}

function sampleNumbers(randomSource: RandomSource): Numbers {
  const divisors = sampleElement(randomSource, DIVISOR_PAIRS);
  const minNumber = Math.max(10, computeLeastCommonMultiple(...divisors));
  return { maxNumber: sampleInteger(randomSource, minNumber, 30), divisors };
}

function buildGroups({ maxNumber, divisors: [first, second] }: Numbers): ItemGroup[] {
  const buildGroup = (title: string, isInFirst: boolean, isInSecond: boolean): ItemGroup => ({
    title,
    isEmphasized: isInFirst && isInSecond,
    items: createRange(1, maxNumber)
      .filter(
        (value) => (value % first === 0) === isInFirst && (value % second === 0) === isInSecond,
      )
      .map((value) => ({
        state: isInFirst || isInSecond ? 'marked' : 'unmarked',
        label: String(value),
      })),
  });
  return [
    buildGroup(`Multiples of ${first} only`, true, false),
    buildGroup('Multiples of both', true, true),
    buildGroup(`Multiples of ${second} only`, false, true),
    buildGroup('The rest', false, false),
  ];
}

export const overlappingUnionTemplate: QuestionTemplate<ChanceParameters<Numbers>> = {
  id: 'overlappingUnion',
  levels: [3],
  lessonId: 'overlap',
  sampleParameters: (context) =>
    sampleChanceParameters(context, NUMBER_SETTINGS, computeChances, () =>
      sampleNumbers(context.randomSource),
    ),
  buildContent({ presentation, ...numbers }) {
    const { maxNumber } = numbers;
    const [first, second] = numbers.divisors;
    const setting = getElement(NUMBER_SETTINGS, presentation.settingIndex);
    const { commonMultiple, firstCount, secondCount, overlapCount } = countSets(numbers);
    const chances = computeChances(numbers);
    const union = `${firstCount} + ${secondCount} − ${overlapCount} = ${chances.correct.count}`;
    const conclusion = `The chance is ${formatReducedProportion(chances.correct)}.`;
    return buildChanceContent(chances, presentation.format, {
      prompt: `${setting.describePick(maxNumber)} What is the chance of a multiple of ${first}, of ${second} or of both?`,
      explanation: `Add the two sets of multiples, then take off the overlap: ${union}. ${conclusion}`,
      steps: [
        `Up to ${maxNumber} there are ${firstCount} multiples of ${first}, and ${secondCount} multiples of ${second}.`,
        `Both lists include ${formatList(createRange(commonMultiple, maxNumber, commonMultiple), 'and')}.`,
        `Add, then take off that overlap: ${union}.`,
        conclusion,
      ],
      figure: {
        kind: 'itemArray',
        shape: 'square',
        arrangement: 'rows',
        groups: buildGroups(numbers),
        caption: 'A multiple of both counts only once',
        description: `The numbers 1 to ${maxNumber}, with the ${chances.correct.count} multiples of ${first} or ${second} marked, and the multiples of both shown only once.`,
      },
      mistakeMessage: `That counts every multiple of ${commonMultiple} twice.`,
    });
  },
};
