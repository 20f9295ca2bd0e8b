import { countMatches } from '../../../../src/utils/arrays';
import { promptSolvers } from '../checkers/combination';

function computeCount({ positions, divisors, cells, groups }) {
  if (!positions) {
    const items = cells?.flat() ?? groups.flatMap((group) => group.items);
    return countMatches(items, ({ state }) => state === 'marked');
  }
  const product = positions.reduce((count, { choiceCount }) => count * choiceCount, 1);
  return divisors.reduce((count, { value }) => count / value, product);
}

export const figureSolvers = Object.fromEntries(
  Object.keys(promptSolvers).map((id) => [id, (figure) => String(computeCount(figure))]),
);
