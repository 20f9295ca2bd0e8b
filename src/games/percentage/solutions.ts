// The answer, reason, steps and figure of each calculation that several templates ask for.
import type { Amounts, Unit } from './amounts';
import { createBaseScale, createPartScale } from './bars/blockScale';
import { buildDecreaseFigure, buildIncreaseFigure, buildPartFigure } from './bars/singleBars';
import type { Solution } from './questionContent';
import type { ChangeNames, PartNames } from './settings';
import { buildBaseSteps, describeBase } from './steps/baseSteps';
import { buildPartSteps, describePart } from './steps/partSteps';

export function solvePart({ rate, base, part }: Amounts, names: PartNames, unit?: Unit): Solution {
  return {
    answer: part,
    unit,
    explanation: describePart(rate, base),
    steps: buildPartSteps(rate, base),
    figure: buildPartFigure(createPartScale(rate, base, unit), names, 'part'),
  };
}

export function solveBase({ rate, base }: Amounts, names: PartNames, unit?: Unit): Solution {
  return {
    answer: base,
    unit,
    explanation: `${describeBase(rate, base)}.`,
    steps: buildBaseSteps(rate, base),
    figure: buildPartFigure(createBaseScale(rate, base, unit), names, 'base'),
  };
}

export function solveIncrease(amounts: Amounts, names: ChangeNames, unit?: Unit): Solution {
  const { rate, base, part, total } = amounts;
  const addition = `${base} + ${part} = ${total}`;
  return {
    answer: total,
    unit,
    explanation: `${rate}% of ${base} is ${part}, and ${addition}.`,
    steps: [...buildPartSteps(rate, base), `Add the ${names.part.toLowerCase()}: ${addition}.`],
    figure: buildIncreaseFigure(createPartScale(rate, base, unit), names, 'result'),
  };
}

export function describeRemainingRate(rate: number): string {
  return `Taking away ${rate}% leaves 100% − ${rate}% = ${100 - rate}%.`;
}

/** Above 50%, the remainder is quicker to compute directly than by subtraction. */
export function solveDecrease(amounts: Amounts, names: ChangeNames, unit?: Unit): Solution {
  const { rate, base, part, remainder } = amounts;
  const subtraction = `${base} − ${part} = ${remainder}`;
  const method =
    rate > 50
      ? {
          explanation: `${100 - rate}% is left, and ${100 - rate}% of ${base} is ${remainder}.`,
          steps: [describeRemainingRate(rate), ...buildPartSteps(100 - rate, base)],
        }
      : {
          explanation: `${rate}% of ${base} is ${part}, and ${subtraction}.`,
          steps: [...buildPartSteps(rate, base), `Take that away: ${subtraction}.`],
        };
  const figure = buildDecreaseFigure(createPartScale(rate, base, unit), names, 'result');
  return { answer: remainder, unit, ...method, figure };
}

export function solveBaseBeforeIncrease(
  { rate, base }: Amounts,
  names: ChangeNames,
  unit?: Unit,
): Solution {
  const partName = names.part.toLowerCase();
  return {
    answer: base,
    unit,
    explanation: `With the ${partName}, ${describeBase(100 + rate, base)}.`,
    steps: [
      `The ${names.result.toLowerCase()} is 100% + ${rate}% = ${100 + rate}%.`,
      ...buildBaseSteps(100 + rate, base),
    ],
    figure: buildIncreaseFigure(createBaseScale(rate, base, unit), names, 'base'),
  };
}

export function solveBaseBeforeDecrease(
  { rate, base }: Amounts,
  names: ChangeNames,
  unit?: Unit,
): Solution {
  return {
    answer: base,
    unit,
    explanation: `The remaining ${describeBase(100 - rate, base)}.`,
    steps: [describeRemainingRate(rate), ...buildBaseSteps(100 - rate, base)],
    figure: buildDecreaseFigure(createBaseScale(rate, base, unit), names, 'base'),
  };
}
