import type { Level } from '../../../constants/games';
import { sampleElement, sampleInteger, type RandomSource } from '../../random';
import { computeFactorial, countCombinations, countPermutations } from '../counting';
import { formatFallingProduct } from '../notation';
import type { CountQuestion } from './template';

const NOUN_PAIRS = [
  ['shirts', 'hats'],
  ['starters', 'desserts'],
  ['cards', 'envelopes'],
] as const;

const SMALL_SELECTIONS = [
  { pickCount: 3, minPersonCount: 5, maxPersonCount: 10 },
  { pickCount: 4, minPersonCount: 6, maxPersonCount: 10 },
];
// maxPersonCount falls as pickCount rises, which keeps the count at most 1,001 for mental work.
const LARGE_SELECTIONS = [
  { pickCount: 3, minPersonCount: 11, maxPersonCount: 16 },
  { pickCount: 4, minPersonCount: 11, maxPersonCount: 14 },
  { pickCount: 5, minPersonCount: 10, maxPersonCount: 12 },
];

/** `formatCombination(7, 3)` gives `7 × 6 × 5 ÷ (3 × 2 × 1)`. */
function formatCombination(itemCount: number, pickCount: number): string {
  const divisorText = pickCount === 2 ? '2' : `(${formatFallingProduct(pickCount, pickCount)})`;
  return `${formatFallingProduct(itemCount, pickCount)} ÷ ${divisorText}`;
}

/** The nCr formula, then the cancelled form, which needs no factorial key on the calculator. */
function formatCombinationFormula(itemCount: number, pickCount: number): string {
  return `${itemCount}! ÷ (${pickCount}! × ${itemCount - pickCount}!) = ${formatCombination(itemCount, pickCount)}`;
}

export function generateProductRuleQuestion(randomSource: RandomSource): CountQuestion {
  const [firstNoun, secondNoun] = sampleElement(randomSource, NOUN_PAIRS);
  const firstCount = sampleInteger(randomSource, 2, 12);
  const secondCount = sampleInteger(randomSource, 2, 12);
  const formula = `${firstCount} × ${secondCount}`;
  return {
    prompt: `There are ${firstCount} ${firstNoun} and ${secondCount} ${secondNoun}, all different. In how many ways can you pick one of each?`,
    count: firstCount * secondCount,
    method: `Each of the ${firstCount} ${firstNoun} can go with each of the ${secondCount} ${secondNoun}: ${formula}`,
    supportFormula: formula,
    mistake: {
      count: firstCount + secondCount,
      message: 'That adds the choices instead of multiplying them.',
    },
  };
}

export function generateCountPairsQuestion(randomSource: RandomSource): CountQuestion {
  const teamCount = sampleInteger(randomSource, 4, 15);
  return {
    prompt: `In a league of ${teamCount} teams, each pair of teams plays once. How many games are there?`,
    count: countCombinations(teamCount, 2),
    method: `Each of the ${teamCount} teams plays ${teamCount - 1} others, and every game is shared by two teams: ${formatCombination(teamCount, 2)}`,
    supportFormula: formatCombinationFormula(teamCount, 2),
    mistake: {
      count: countPermutations(teamCount, 2),
      message: 'That counts every game twice, once for each team.',
    },
  };
}

export function generateUnorderedSelectionQuestion(
  randomSource: RandomSource,
  level: Level,
): CountQuestion {
  const { pickCount, minPersonCount, maxPersonCount } = sampleElement(
    randomSource,
    level === 4 ? LARGE_SELECTIONS : SMALL_SELECTIONS,
  );
  const personCount = sampleInteger(randomSource, minPersonCount, maxPersonCount);
  return {
    prompt: `In how many ways can you pick a group of ${pickCount} from ${personCount} people? Order does not matter.`,
    count: countCombinations(personCount, pickCount),
    method: `Pick ${pickCount} in order, then divide by the ${computeFactorial(pickCount)} orders of each group: ${formatCombination(personCount, pickCount)}`,
    supportFormula: formatCombinationFormula(personCount, pickCount),
    mistake: {
      count: countPermutations(personCount, pickCount),
      message: 'That counts every order of the same group separately.',
    },
  };
}

export function generateTwoGroupSelectionQuestion(randomSource: RandomSource): CountQuestion {
  const catCount = sampleInteger(randomSource, 3, 7);
  const dogCount = sampleInteger(randomSource, 3, 9);
  const catPairCount = countCombinations(catCount, 2);
  const dogPairCount = countCombinations(dogCount, 2);
  return {
    prompt: `In how many ways can you pick 2 of ${catCount} cats and 2 of ${dogCount} dogs? Order does not matter.`,
    count: catPairCount * dogPairCount,
    method: `There are ${formatCombination(catCount, 2)} = ${catPairCount} pairs of cats and ${formatCombination(dogCount, 2)} = ${dogPairCount} pairs of dogs. Multiply them: ${catPairCount} × ${dogPairCount}`,
    supportFormula: `(${formatCombination(catCount, 2)}) × (${formatCombination(dogCount, 2)})`,
    mistake: {
      count: catPairCount + dogPairCount,
      message: 'That adds the cat pairs and dog pairs instead of multiplying them.',
    },
  };
}

export function generateTeamAtLeastOneQuestion(randomSource: RandomSource): CountQuestion {
  const teamSize = sampleInteger(randomSource, 2, 3);
  const adultCount = sampleInteger(randomSource, 3, 6);
  const childCount = sampleInteger(randomSource, 3, 6);
  const personCount = adultCount + childCount;
  const teamCount = countCombinations(personCount, teamSize);
  const childTeamCount = countCombinations(childCount, teamSize);
  return {
    prompt: `How many teams of ${teamSize} from ${adultCount} adults and ${childCount} children include at least one adult? Order does not matter.`,
    count: teamCount - childTeamCount,
    method: `The ${personCount} people make ${formatCombination(personCount, teamSize)} = ${teamCount} teams. Take away the ${childTeamCount} with only children: ${teamCount} − ${childTeamCount}`,
    supportFormula: `${formatCombination(personCount, teamSize)} − ${formatCombination(childCount, teamSize)}`,
    mistake: {
      count: adultCount * countCombinations(personCount - 1, teamSize - 1),
      message: 'Picking one adult first counts a team with several adults more than once.',
    },
  };
}

export function generateDistributeIdenticalQuestion(randomSource: RandomSource): CountQuestion {
  const personCount = sampleInteger(randomSource, 3, 4);
  const coinCount = sampleInteger(randomSource, personCount + 2, 10);
  const gapCount = coinCount - 1;
  const dividerCount = personCount - 1;
  return {
    prompt: `In how many ways can you share out ${coinCount} identical coins among ${personCount} people, at least one each? It matters who gets how many.`,
    count: countCombinations(gapCount, dividerCount),
    method: `Lay the coins in a row and split it at ${dividerCount} of the ${gapCount} gaps: ${formatCombination(gapCount, dividerCount)}`,
    supportFormula: formatCombinationFormula(gapCount, dividerCount),
    mistake: {
      count: countCombinations(coinCount + dividerCount, dividerCount),
      message: 'That includes the ways in which someone gets nothing.',
    },
  };
}
