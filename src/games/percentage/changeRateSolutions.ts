import type { Amounts, Unit } from './amounts';
import { createPartScale } from './bars/blockScale';
import { buildDecreaseFigure, buildIncreaseFigure } from './bars/singleBars';
import type { Solution } from './questionContent';
import type { ChangeNames } from './settings';
import { buildRateSteps } from './steps/rateSteps';

function solveChangeRate({ rate, base, part }: Amounts, names: ChangeNames, subtraction: string) {
  const difference = `The ${names.part.toLowerCase()} is ${subtraction} = ${part}`;
  return {
    answer: rate,
    unit: '%',
    explanation: `${difference}, and ${part} is ${rate}% of ${base}.`,
    steps: [`${difference}.`, ...buildRateSteps(rate, base)],
  } as const;
}

/** `unit` is the unit of `amounts`. */
export function solveIncreaseRate(amounts: Amounts, names: ChangeNames, unit?: Unit): Solution {
  const { rate, base, total } = amounts;
  return {
    ...solveChangeRate(amounts, names, `${total} − ${base}`),
    figure: buildIncreaseFigure(createPartScale(rate, base, unit), names, 'part'),
  };
}

/** `unit` is the unit of `amounts`. */
export function solveDecreaseRate(amounts: Amounts, names: ChangeNames, unit?: Unit): Solution {
  const { rate, base, remainder } = amounts;
  return {
    ...solveChangeRate(amounts, names, `${base} − ${remainder}`),
    figure: buildDecreaseFigure(createPartScale(rate, base, unit), names, 'part'),
  };
}
