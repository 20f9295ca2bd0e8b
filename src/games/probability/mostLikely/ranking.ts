import { createRange, getElement } from '../../../utils/arrays';
import { createItems, type ItemGroup } from '../../figures/itemArray';
import { sampleElements, sampleInteger, sampleUntil, type RandomSource } from '../../random';

const EQUAL_CHOICE = 'Equally likely';

/** Returns -1 when the maximum is tied. */
export function findUniqueMaxIndex(values: readonly number[]): number {
  const maxValue = Math.max(...values);
  const index = values.indexOf(maxValue);
  return index === values.lastIndexOf(maxValue) ? index : -1;
}

/** Draws the correct one of three indexes first, so that "always the middle choice" gains nothing. */
export function sampleRanking<T>(
  randomSource: RandomSource,
  sampleCandidate: () => T,
  listWeights: (candidate: T) => readonly number[],
): T {
  const correctIndex = sampleInteger(randomSource, 0, 2);
  return sampleUntil(
    sampleCandidate,
    (candidate) => findUniqueMaxIndex(listWeights(candidate)) === correctIndex,
  );
}

export function sampleSortedIntegers(
  randomSource: RandomSource,
  min: number,
  max: number,
  count: number,
): number[] {
  return sampleElements(randomSource, createRange(min, max), count).sort(
    (first, second) => first - second,
  );
}

/** `weights` are proportional to the chances of `choices`, and have a unique maximum. */
export function buildRankingAnswer(choices: readonly string[], weights: readonly number[]) {
  return {
    kind: 'choice',
    value: getElement(choices, findUniqueMaxIndex(weights)),
    choices,
  } as const;
}

/** Compares two outcomes whose `weights` can tie. `conclusion` ends a sentence. */
export function buildComparison(labels: readonly string[], weights: readonly number[]) {
  const value = labels[findUniqueMaxIndex(weights)] ?? EQUAL_CHOICE;
  return {
    answer: { kind: 'choice', value, choices: [...labels, EQUAL_CHOICE] } as const,
    conclusion:
      value === EQUAL_CHOICE
        ? 'they are equally likely'
        : `“${value.toLowerCase()}” is more likely`,
  };
}

/** One group of items per outcome. The largest groups are marked. */
export function buildOutcomeGroups(
  titles: readonly string[],
  counts: readonly number[],
  notes: readonly string[],
): ItemGroup[] {
  return counts.map((count, index) => {
    const isEmphasized = count === Math.max(...counts);
    return {
      title: getElement(titles, index),
      items: createItems(count, isEmphasized ? 'marked' : 'unmarked'),
      note: getElement(notes, index),
      isEmphasized,
    };
  });
}
