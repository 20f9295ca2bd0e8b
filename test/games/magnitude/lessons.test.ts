import { ESTIMATE_CHOICES } from '../../../src/games/magnitude/estimateCheck/claims';
import { MAGNITUDE_LESSONS } from '../../../src/games/magnitude/lessons';
import { parseQuantities } from './quantities';

const GUIDE_MARKDOWN = MAGNITUDE_LESSONS.flatMap(({ summary, ideaMarkdown, reasonMarkdown }) => [
  summary,
  ideaMarkdown,
  reasonMarkdown,
]).join('\n');

test('every listed unit conversion is true', () => {
  const conversions = GUIDE_MARKDOWN.match(/^[->] [\d.]+ [kc]?[mgL]²? .*/gm);

  expect(
    conversions.filter((line) => new Set(parseQuantities(line).map(String)).size !== 1),
  ).toEqual([]);
});

test.each(ESTIMATE_CHOICES)('the choice %s is explained', (choice) => {
  expect(GUIDE_MARKDOWN).toContain(`- **${choice}**:`);
});

test.each([
  '3.2 million = 3.2 × 10⁶',
  'one non-zero digit',
  '10⁻³ = 1 ÷ 1,000',
  '1 billion = 1 milliard = 100 crore',
])('the guide states %s', (text) => {
  expect(GUIDE_MARKDOWN).toContain(text);
});

test('no lesson names a separator, since separators differ by region', () => {
  expect(GUIDE_MARKDOWN).not.toMatch(/\b(comma|point|dot|full stop)s?\b/i);
});

test('no bold text has a negative exponent, which only unnested text can raise', () => {
  expect(GUIDE_MARKDOWN.match(/\*\*.*?\*\*/g).filter((text) => text.includes('⁻'))).toEqual([]);
});
