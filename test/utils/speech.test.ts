import { CANONICAL_NOTATION } from '../../src/utils/notation';
import {
  toSpokenDigits,
  toSpokenInput,
  toSpokenLabel,
  toSpokenMath,
  toSpokenScore,
} from '../../src/utils/speech';
import { listGameTexts, TEMPLATE_GAME_IDS } from '../support/playerTexts';

test.each([
  ['3/8', '3 over 8'],
  ['6 ÷ 3/8', '6 divided by open bracket 3 over 8 close bracket'],
  ['10⁶', '10 to the power of 6'],
  ['10⁶ + 1', '10 to the power of 6, plus 1'],
  ['3.2×10¹²', '3 point 2 times 10 to the power of 12'],
  ['4.5 × 10⁻³', '4 point 5 times 10 to the power of minus 3'],
  ['such as 3.2e6.', 'such as 3 point 2 times 10 to the power of 6.'],
  ['4e-30', '4 times 10 to the power of minus 30'],
  [
    '(5.4 × 10¹²) ÷ (6 × 10¹¹)',
    'open bracket 5 point 4 times 10 to the power of 12 close bracket divided by open bracket 6 times 10 to the power of 11 close bracket',
  ],
  ['with chance (1/2)³', 'with chance open bracket 1 over 2 close bracket to the power of 3'],
  ['6 + (−7) = −1', '6 plus open bracket minus 7 close bracket equals minus 1'],
  ['5! ÷ 2!', '5 factorial divided by 2 factorial'],
  ['n!/(n−r)!', 'n factorial over open bracket n minus r close bracket factorial'],
  ['r! (n − r)!', 'r factorial times open bracket n minus r close bracket factorial'],
  ['Likely (over 50%)', 'Likely, over 50 percent'],
  ['Gym (Monday 09:00) follows Bank (08:00).', 'Gym, Monday 09:00, follows Bank, 08:00.'],
  ['≈0.33', 'about 0 point 3 3'],
  ['3,700 mm to m', '3700 millimetres to metres'],
  ['4,000,071,005', '4 billion 71 thousand 5'],
  ['1 L is 1,000 cm³', '1 litre is 1000 cubic centimetres'],
  ['0.1 km² to m²', '0 point 1 square kilometres to square metres'],
  ['1 h 30 min', '1 hour 30 minutes'],
  ['Swap each L of LEVEL.', 'Swap each L of LEVEL.'],
  ['$1, $1,250.50 or $4 million.', '1 dollar, 1250 point 5 0 dollars or 4 million dollars.'],
  ['L2 · 20 questions', 'L2, 20 questions'],
  ['Well done! It’s 25% off at 09:30.', 'Well done! It’s 25 percent off at 09:30.'],
])('%j is spoken as %j', (text, expectedSpeech) => {
  expect(toSpokenMath(text)).toBe(expectedSpeech);
});

test.each([
  ['5.', '5 point'],
  ['.5', 'point 5'],
  ['1,234.', '1234 point'],
  ['5.e−3', '5 point times 10 to the power of minus 3'],
  ['2 × (3^', '2 times open bracket 3 to the power of'],
  ['2 × (3) + 1', '2 times open bracket 3 close bracket plus 1'],
  ['1,000,000,000,000,000,002', '1 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 2'],
])('the input %j is spoken as %j', (text, expectedSpeech) => {
  expect(toSpokenInput(text)).toBe(expectedSpeech);
});

test('a score is not spoken as a fraction', () => {
  expect(toSpokenScore('18/20')).toBe('18 out of 20');
});

test('the unit of time in a result is spoken as a word', () => {
  expect(toSpokenScore('1.2 s faster per question')).toBe('1 point 2 seconds faster per question');
});

test('a digit sequence is not spoken as a number', () => {
  expect(toSpokenDigits('0421')).toBe('0 4 2 1');
});

describe.each(TEMPLATE_GAME_IDS)('the speech of every template and lesson of %s', (gameId) => {
  const spokenTexts = listGameTexts(gameId).map(toSpokenMath);

  test.each([
    ['symbol', /[^\p{L}\d .,:;?!'’“”-]/u],
    ['factorial or minus sign', /(\d|\b[a-z]|bracket)!|(^|\s)-|-\d/],
    ['separator or e in a number', /[.,]\d|\de\b|\de\d/],
    ['unit symbol', /(^|\s)([mck]?m|[mk]?g|mL)\b|\d (L|h|min|s)\b/],
  ])('has no bare %s', (_name, pattern) => {
    expect(spokenTexts.find((text) => pattern.test(text))).toBeUndefined();
  });

  test('is not changed by the conversion of labels', () => {
    const isChanged = (text) => toSpokenLabel(text, CANONICAL_NOTATION) !== text;
    expect(spokenTexts.find(isChanged)).toBeUndefined();
  });
});
