import { STRATEGY_COMPARISON_TYPE } from '../../../../src/games/probability/strategyComparison';
import { computeSum } from '../../../../src/utils/arrays';

const TOLERANCE = 1e-9;

/** Compares the last bar of A with the last bar of B, weighting each segment by its variant. */
function createBarComparer(weightsByVariant) {
  return ({ bars }) => {
    const [valueA, valueB] = ['A', 'B'].map((letter) => {
      const { segments } = bars.findLast(({ label }) => label.startsWith(`${letter}:`));
      return computeSum(
        segments.map(({ value, variant }) => value * (weightsByVariant[variant] ?? 0)),
      );
    });
    if (Math.abs(valueA - valueB) < TOLERANCE) return 'Equal';
    return valueA > valueB ? 'A' : 'B';
  };
}

export const figureSolvers = {
  ...Object.fromEntries(
    STRATEGY_COMPARISON_TYPE.templates.map(({ id }) => [
      id,
      createBarComparer({ solid: 1, tinted: 1 }),
    ]),
  ),
  expectedLoss: createBarComparer({ solid: 1, tinted: -1 }),
};
