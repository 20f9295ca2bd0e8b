import Fraction from 'fraction.js';

import { EXACT_CHANCE_TYPE } from '../../../../src/games/probability/exactChance';
import { computeFigureChance } from './chances';

export const figureSolvers = {
  ...Object.fromEntries(
    EXACT_CHANCE_TYPE.templates.map(({ id }) => [
      id,
      (figure) => computeFigureChance(figure).toFraction(),
    ]),
  ),
  countOdds({ groups: [left, right] }) {
    const ratio = new Fraction(left.items.length, right.items.length);
    return `${ratio.n} to ${ratio.d}`;
  },
};
