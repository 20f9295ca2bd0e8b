import { MAGNITUDE_LESSONS } from '../../../src/constants/guides/magnitude';
import { magnitudeGame } from '../../../src/games/magnitude';
import { ESTIMATE_CHOICES } from '../../../src/games/magnitude/estimateCheck/claims';
import { listEquations, listFalseEquations } from '../../support/equations';
import { parseQuantities } from './quantities';

const GUIDE_MARKDOWN = MAGNITUDE_LESSONS.map(({ markdown }) => markdown).join('\n');

test('there is one lesson per question type, in the same order', () => {
  expect(MAGNITUDE_LESSONS.map(({ questionType }) => questionType)).toEqual(
    magnitudeGame.questionTypes.map(({ id }) => id),
  );
});

test('every listed unit conversion is true', () => {
  const conversions = GUIDE_MARKDOWN.match(/^[->] [\d.]+ [kc]?[mgL] .*/gm);

  expect(conversions.filter((line) => new Set(parseQuantities(line)).size !== 1)).toEqual([]);
});

test.each(ESTIMATE_CHOICES)('the choice %s is explained', (choice) => {
  expect(GUIDE_MARKDOWN).toContain(`- **${choice}**:`);
});

describe.each(MAGNITUDE_LESSONS)('lesson $questionType', ({ markdown }) => {
  test('has no false equation', () => {
    expect(listFalseEquations(markdown)).toEqual([]);
  });

  test('has worked steps whose equations can all be checked', () => {
    const steps = markdown.match(/^\d\. .*=.*/gm);

    expect(steps.filter((step) => listEquations(step).length === 0)).toEqual([]);
  });

  test('has no glyph that the font lacks', () => {
    expect(markdown).not.toMatch(/[ⁿ⁻⁺✓✗]/);
  });
});
