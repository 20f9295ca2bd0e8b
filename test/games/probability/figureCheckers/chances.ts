import Fraction from 'fraction.js';

import { computeChance } from '../checkers/outcomes';

/** Multiplies along each path whose leaf satisfies `isIncluded`, and adds the products. */
function sumPaths(branches, isIncluded) {
  return branches.reduce((sum, branch) => {
    const weight = branch.branches
      ? sumPaths(branch.branches, isIncluded)
      : new Fraction(isIncluded(branch) ? 1 : 0);
    return sum.add(weight.mul(branch.count, branch.totalCount));
  }, new Fraction(0));
}

export function computeTreeChance({ branches }) {
  const possibleChance = sumPaths(branches, (leaf) => !leaf.isExcluded);
  return sumPaths(branches, (leaf) => leaf.isMarked).div(possibleChance);
}

export function computeItemChance(items) {
  const possibleItems = items.filter(({ state }) => state !== 'excluded');
  return computeChance(possibleItems, ({ state }) => state === 'marked');
}

/** The chance that a tree, a grid or an item array marks. */
export function computeFigureChance(figure) {
  if (figure.kind === 'tree') return computeTreeChance(figure);
  return computeItemChance(
    figure.kind === 'grid' ? figure.cells.flat() : figure.groups.flatMap(({ items }) => items),
  );
}
