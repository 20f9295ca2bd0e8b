import Fraction from 'fraction.js';

import {
  buildPercentStep,
  hasMentalPercent,
} from '../../../src/games/probability/exactChance/percentSteps';
import { createRange } from '../../../src/utils/arrays';

test.each([
  ['9/100', 'A percentage is out of 100, so 9/100 = 9%.'],
  ['1/6', 'As a percentage, 1/6 is 100% ÷ 6 ≈ 16.7%.'],
  ['7/20', 'Multiply top and bottom by 5: 7/20 = 35/100 = 35%.'],
  ['3/8', '1/8 is 12.5%, so 3/8 is 3 × 12.5% = 37.5%.'],
  ['8/11', '1/11 is about 9.09%, so 8/11 is 8 × 9.09% ≈ 72.7%.'],
  ['4/7', '1/7 is about 14.286%, so 4/7 is 4 × 14.286% ≈ 57.1%.'],
  ['5/6', '1/6 is about 16.67%, so 5/6 is 100% − 16.67% ≈ 83.3%.'],
  ['91/216', '91/216 is easiest to leave as a fraction. It is about 42.1%.'],
])('the step for %s', (fraction, expectedStep) => {
  expect(buildPercentStep(new Fraction(fraction))).toBe(expectedStep);
});

test.each([3, 6, 7, 8, 9, 11, 12, 16, 40, 125])(
  'the arithmetic shown for a denominator of %i rounds to the percentage shown',
  (denominator) => {
    const steps = createRange(2, denominator - 1)
      .map((numerator) => new Fraction(numerator, denominator))
      .filter((chance) => Number(chance.d) === denominator)
      .map(buildPercentStep);
    const isMisrounded = (step) => {
      const [, factor, unit, result] = step.match(/is (?:(\d+) ×|100% −) ([\d.]+)% [=≈] ([\d.]+)%/);
      const value = factor ? new Fraction(unit).mul(factor) : new Fraction(100).sub(unit);
      return !value.round(1).equals(result);
    };

    expect(steps.filter(isMisrounded)).toEqual([]);
  },
);

test.each([
  [16, 22, true],
  [9, 36, true],
  [5, 36, false],
  [91, 216, false],
])('hasMentalPercent of %i out of %i is %s', (count, totalCount, expected) => {
  expect(hasMentalPercent({ count, totalCount })).toBe(expected);
});
