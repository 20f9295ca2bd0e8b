import { formatBand } from '../checkers/likelihood';
import { computeFigureChance, computeItemChance } from './chances';

function classifyFigure(figure) {
  return formatBand(computeFigureChance(figure));
}

export const figureSolvers = {
  colorBand: classifyFigure,
  thresholdBand: classifyFigure,
  streakBand: classifyFigure,
  removalBand: classifyFigure,
  sumBand: classifyFigure,
  headCountBand: classifyFigure,
  anyRedBand: classifyFigure,
  conditionalBand: classifyFigure,
  matchBand({ groups, caption }) {
    const noMatchChance = groups
      .map(({ items }) => computeItemChance(items).neg().add(1))
      .reduce((product, chance) => product.mul(chance));
    return formatBand(caption.startsWith('A match') ? noMatchChance.neg().add(1) : noMatchChance);
  },
};
