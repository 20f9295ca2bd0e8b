import { buildBaseSteps, hasMentalBaseSteps } from '../../../src/games/percentage/steps/baseSteps';
import { buildPartSteps } from '../../../src/games/percentage/steps/partSteps';
import { buildRateSteps } from '../../../src/games/percentage/steps/rateSteps';

test('a part near the base is found by subtraction', () => {
  expect(buildPartSteps(95, 280)).toEqual([
    '10% is a tenth: 280 ÷ 10 = 28.',
    '5% is half of a tenth: 28 ÷ 2 = 14.',
    '95% is 100% − 5%: 280 − 14 = 266.',
  ]);
});

test('a part near a half is adjusted from the half', () => {
  expect(buildPartSteps(49, 600)).toEqual([
    '50% is half: 600 ÷ 2 = 300.',
    '1% is a hundredth: 600 ÷ 100 = 6.',
    '49% is 50% − 1%: 300 − 6 = 294.',
  ]);
});

test('a rate near 100% is found from the missing part', () => {
  expect(buildRateSteps(95, 360)).toEqual([
    '342 is 18 short of 360.',
    '10% of 360 is 36, so 18 is 5%.',
    'That leaves 100% − 5% = 95%.',
  ]);
});

test('a base is found from one block', () => {
  expect(buildBaseSteps(65, 240)).toEqual([
    '65% is 13 blocks of 5%: 156 ÷ 13 = 12.',
    '100% is 20 blocks: 20 × 12 = 240.',
  ]);
});

test('a base that needs 493 ÷ 17 is rejected', () => {
  expect(hasMentalBaseSteps(85, 580)).toBe(false);
});
