import { magnitudeGame } from '../../../src/games/magnitude';
import { listFalseEquations } from '../../support/equations';
import { describeTemplateProperties } from '../../support/questionProperties';
import { CONVERSION_HINT_PATTERN, ONE, parseQuantities, parseQuantity } from './quantities';
import { listTemplateQuestions, QUESTIONS } from './questionSample';

const typedQuestions = QUESTIONS.filter(({ answer }) => answer.kind !== 'choice');
const choiceQuestions = QUESTIONS.filter(({ answer }) => answer.kind === 'choice');

/** The values in the prompt and the answer, each in its own unit. */
function listValues({ prompt, answer }) {
  return parseQuantities(`${prompt} ${answer.value}`.replace(/\s[kcm]?[mgL]\b/g, ''));
}

function listQuestionsMatching(pattern) {
  return QUESTIONS.filter(({ prompt, explanation, mistake }) =>
    pattern.test([prompt, explanation, mistake?.message].join('\n')),
  );
}

describeTemplateProperties(magnitudeGame);

describe('values', () => {
  test.each([
    ['is positive', (value) => value > 0n],
    ['is at most 10¹⁵', (value) => value <= 10n ** 15n * ONE],
    ['has at most 3 decimal places', (value) => (1000n * value) % ONE === 0n],
  ])('every value %s', (_description, isValid) => {
    expect(QUESTIONS.filter((question) => !listValues(question).every(isValid))).toEqual([]);
  });

  test('every value at level 1 is an integer', () => {
    const hasFraction = (question) => listValues(question).some((value) => value % ONE !== 0n);

    expect(QUESTIONS.filter(({ level }) => level === 1).filter(hasFraction)).toEqual([]);
  });

  test.each([
    ['reportPerPerson', /population of .*/],
    ['checkRateChain', /.* people/],
  ])('%s has under a billion people', (templateId, populationPattern) => {
    const isTooLarge = ({ prompt }) =>
      parseQuantity(populationPattern.exec(prompt)[0]) >= parseQuantity('1 billion');

    expect(listTemplateQuestions(templateId).filter(isTooLarge)).toEqual([]);
  });
});

describe('answers', () => {
  test('every typed answer has the kind decimal', () => {
    expect(typedQuestions.filter(({ answer }) => answer.kind !== 'decimal')).toEqual([]);
  });

  test('the unit of a typed answer is the one that the prompt asks for', () => {
    const parseRequestedUnit = (prompt) =>
      / (?:in|to|many) ([a-zL²]+?)s?[?.]$/.exec(prompt)?.[1].replace('dollar', '$');

    expect(
      typedQuestions.filter(({ prompt, unit }) => unit !== parseRequestedUnit(prompt)),
    ).toEqual([]);
  });

  test('no two choices have the same value', () => {
    const hasEqualValues = ({ answer }) =>
      new Set(answer.choices.map(parseQuantity)).size < answer.choices.length;

    expect(choiceQuestions.filter(hasEqualValues)).toEqual([]);
  });

  test('the choices of largestScientific are within a factor of 10', () => {
    const hasDistantChoice = ({ answer }) =>
      answer.choices.some((choice) => 10n * parseQuantity(choice) < parseQuantity(answer.value));

    expect(listTemplateQuestions('largestScientific').filter(hasDistantChoice)).toEqual([]);
  });

  test('estimates list their choices in a fixed order', () => {
    const choiceOrders = QUESTIONS.filter(({ type }) => type === 'estimateCheck').map(
      ({ answer }) => answer.choices.join(', '),
    );

    expect([...new Set(choiceOrders)]).toEqual([
      'Reasonable, Off by ×10, Off by ×10², Off by ×10³',
    ]);
  });
});

describe('text', () => {
  test('no explanation contains a false equation', () => {
    expect(QUESTIONS.flatMap(({ explanation }) => listFalseEquations(explanation))).toEqual([]);
  });

  test('every conversion hint is true', () => {
    const hints = QUESTIONS.flatMap(({ prompt }) => prompt.match(CONVERSION_HINT_PATTERN) ?? []);

    expect(hints).not.toHaveLength(0);
    expect(hints.filter((hint) => new Set(parseQuantities(hint)).size !== 1)).toEqual([]);
  });

  test('a count of 1 takes a singular noun', () => {
    expect(listQuestionsMatching(/(?<![\d.,])1 (zero|place|digit|book|pen|tile|minute)s/)).toEqual(
      [],
    );
  });

  test('scientific notation has no breaking space', () => {
    expect(listQuestionsMatching(/( ×\s|× )10[⁰¹²³⁴-⁹]/)).toEqual([]);
  });
});
