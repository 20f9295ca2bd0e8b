import { LEVELS } from '../../../src/constants/games';
import { computeSum } from '../../../src/utils/arrays';
import { listEquations, listFalseEquations } from '../../support/equations';
import { computeMatchRatio, getLevelSample } from '../../support/questionSample';
import { parseNumber, parseQuantities, parseQuantity } from './quantities';
import { listTemplateQuestions, QUESTIONS } from './questionSample';
import { DEFINITION_PATTERN } from './solvers';
import { TEMPLATE_IDS, TEMPLATES } from './templates';

const BARE_PROMPT_PATTERN = /^(What is (the \d|[\d(])|Which is|Write|Round|[\d,.]+ (is|times))/;

const typedQuestions = QUESTIONS.filter(({ answer }) => answer.kind !== 'choice');
const choiceQuestions = QUESTIONS.filter(({ answer }) => answer.kind === 'choice');
const texts = [
  ...new Set(
    QUESTIONS.flatMap(({ prompt, explanation, steps, mistake, figure }) => [
      prompt,
      explanation,
      ...steps,
      mistake?.message ?? '',
      figure.description,
      figure.caption ?? '',
    ]),
  ),
];

describe('levels', () => {
  test('level 1 has no decimals', () => {
    const hasDecimal = ({ prompt, table, answer }) =>
      /\d\.\d/.test(`${prompt} ${table?.rows} ${answer.value}`);

    expect(getLevelSample('magnitude', 1).find(hasDecimal)).toBeUndefined();
  });

  test('level 4 takes at least 0.8 more steps a question than any other level', () => {
    const [level4Mean, ...otherMeans] = [...LEVELS].reverse().map((level) => {
      const questions = getLevelSample('magnitude', level);
      return computeSum(questions.map(({ steps }) => steps.length)) / questions.length;
    });

    expect(level4Mean - Math.max(...otherMeans)).toBeGreaterThanOrEqual(0.8);
  });

  test('most of level 4 comes from templates that level 3 lacks', () => {
    const level3Ids = TEMPLATES.filter(({ levels }) => levels.includes(3)).map(({ id }) => id);

    expect(
      computeMatchRatio(getLevelSample('magnitude', 4), ({ templateId }) =>
        level3Ids.includes(templateId),
      ),
    ).toBeLessThan(0.5);
  });
});

describe('answers', () => {
  test('every typed answer is a decimal of at most 13 digits', () => {
    const isInvalid = ({ answer }) =>
      answer.kind !== 'decimal' || !/^\d{1,13}$/.test(answer.value.replace('.', ''));

    expect(typedQuestions.find(isInvalid)).toBeUndefined();
  });

  test('the unit of a typed answer is the one that the prompt asks for', () => {
    const parseRequestedUnit = (prompt) =>
      /(?<=Exactly how many )\w+(?=s )|(?<= in )[a-zL²]+?(?=s?\?$)/
        .exec(prompt)?.[0]
        .replace('dollar', '$');

    expect(
      typedQuestions.find(({ prompt, unit }) => unit !== parseRequestedUnit(prompt)),
    ).toBeUndefined();
  });

  test('no two choices have the same value', () => {
    const hasEqualValues = ({ answer }) =>
      new Set(answer.choices.map((choice) => parseQuantity(choice)?.toFraction())).size <
      answer.choices.length;

    expect(choiceQuestions.find(hasEqualValues)).toBeUndefined();
  });

  test.each(['largestMixed', 'largestScientific'])(
    'the choices of %s are within a factor of 10',
    (templateId) => {
      const hasDistantChoice = ({ answer }) =>
        answer.choices.some((choice) =>
          parseQuantity(choice).mul(10).lt(parseQuantity(answer.value)),
        );

      expect(listTemplateQuestions(templateId).find(hasDistantChoice)).toBeUndefined();
    },
  );

  test.each(['readReportScale', 'changeReportScale', 'reportTotal'])(
    'reading the wrong row of %s never gives the answer',
    (templateId) => {
      const hasEqualEntries = ({ table }) =>
        new Set(table.rows.map(([, entry]) => entry)).size < table.rows.length;

      expect(listTemplateQuestions(templateId).find(hasEqualEntries)).toBeUndefined();
    },
  );

  test('reading the wrong column of reportPerPerson never gives the answer', () => {
    const hasEqualQuotients = ({ table }) => {
      const [, moneyRow, peopleRow] = table.rows;
      const computeQuotient = (index) =>
        parseNumber(moneyRow[index]).div(parseNumber(peopleRow[index]));
      return computeQuotient(1).equals(computeQuotient(2));
    };

    expect(listTemplateQuestions('reportPerPerson').find(hasEqualQuotients)).toBeUndefined();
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
  test('no mistake, caption or other text has a false equation', () => {
    expect(texts.flatMap(listFalseEquations).slice(0, 5)).toEqual([]);
  });

  test('the equation checker sees every equals sign', () => {
    const countEqualsSigns = (text) => text.split('=').length - 1;

    expect(
      texts.find((text) => countEqualsSigns(text) !== countEqualsSigns(listEquations(text).join())),
    ).toBeUndefined();
  });

  test('every definition in a prompt is true', () => {
    const definitions = texts.flatMap(
      (text) => text.match(DEFINITION_PATTERN)?.[0].replace(/^A/, '1') ?? [],
    );

    expect(definitions).not.toHaveLength(0);
    expect(
      definitions.find((text) => new Set(parseQuantities(text).map(String)).size !== 1),
    ).toBeUndefined();
  });

  test.each([
    ['a count of 1 takes a singular noun', /(?<![\d.,])1 (zero|place|digit|step|minute)s/],
    ['the digits move, never the point', /\b(point|comma)\b/],
    ['a minus sign is never a hyphen', /-\d/],
  ])('%s', (_description, defectPattern) => {
    expect(texts.find((text) => defectPattern.test(text))).toBeUndefined();
  });

  test('scientific notation in a prompt has no breaking space', () => {
    expect(QUESTIONS.find(({ prompt }) => /( ×\s|× )10[⁻⁰¹²³⁴-⁹]/.test(prompt))).toBeUndefined();
  });

  test.each(
    TEMPLATE_IDS.filter((id) => !BARE_PROMPT_PATTERN.test(listTemplateQuestions(id)[0].prompt)),
  )('%s has at least three settings', (templateId) => {
    const identifySetting = ({ prompt, table }) =>
      table?.rows[0].join() ??
      prompt.replace(/thousand|\w+illion|lakh|crore|milliard|[^a-z]/gi, '');

    expect(
      new Set(listTemplateQuestions(templateId).map(identifySetting)).size,
    ).toBeGreaterThanOrEqual(3);
  });
});
