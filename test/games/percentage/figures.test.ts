import { percentageGame } from '../../../src/games/percentage';
import { listTemplates } from '../../../src/games/templates';
import { computeSum } from '../../../src/utils/arrays';
import { getTemplateSample } from '../../support/questionSample';
import { parseNumbers } from './promptData';

const sumValues = (elements) => computeSum(elements.map(({ value }) => value));

/** Each bracket and heading, with the length that it covers. */
function listLabelledRanges({ bars }) {
  return bars.flatMap((bar) => {
    const bracketRanges = (bar.brackets ?? []).map((bracket) => ({
      ...bracket,
      value: Math.min(bracket.end, sumValues(bar.segments)) - bracket.start,
    }));
    const barRange = {
      label: bar.valueLabel,
      isEmphasized: bar.isEmphasized,
      value: sumValues(bar.segments.filter(({ variant }) => variant !== 'dashed')),
    };
    return bar.valueLabel ? [...bracketRanges, barRange] : bracketRanges;
  });
}

/** Each emphasized length: as a rate of the range labelled 100%, in points of a bar, or as it is. */
function deriveAnswers(figure, unit) {
  const ranges = listLabelledRanges(figure);
  const values = ranges.filter(({ isEmphasized }) => isEmphasized).map(({ value }) => value);
  if (unit !== '%' && unit !== 'points') return values;

  const base =
    unit === '%'
      ? ranges.find(({ label }) => label.includes('100% =')).value
      : sumValues(figure.bars[0].segments);
  return values.map((value) => (value * 100) / base);
}

/** The base that each label like `25% = $50` implies. */
function listImpliedBases({ description, caption }) {
  const statements = `${description} ${caption}`.match(/\d+% = \$?[\d,]*\d/g) ?? [];
  return statements.map(parseNumbers).map(([rate, amount]) => (amount * 100) / rate);
}

describe.each(listTemplates(percentageGame.questionTypes))('the figure of $id', ({ id }) => {
  const findViolation = (isValid) =>
    getTemplateSample('percentage', id).find((question) => !isValid(question));

  test('the length of the emphasized range gives the answer', () => {
    const isValid = ({ figure, unit, answer }) =>
      deriveAnswers(figure, unit).join() === answer.value;

    expect(findViolation(isValid)).toBeUndefined();
  });

  test('each segment is an integer number of blocks of the labelled size', () => {
    const isValidSegment = ({ value, blockCount = 1, blockLabel }) =>
      Number.isInteger(blockCount) &&
      (!blockLabel || parseNumbers(blockLabel)[0] * blockCount === value);
    const isValid = ({ figure }) => figure.bars.every((bar) => bar.segments.every(isValidSegment));

    expect(findViolation(isValid)).toBeUndefined();
  });

  test('each bracket and heading states the amount that it covers', () => {
    const isValid = ({ figure, unit }) =>
      listLabelledRanges(figure)
        .filter(({ isEmphasized }) => !(isEmphasized && unit === 'points'))
        .every(({ label, value }) => parseNumbers(label.replace(/\d+%/g, '')).includes(value));

    expect(findViolation(isValid)).toBeUndefined();
  });

  test('all labelled percentages have the same base', () => {
    expect(
      findViolation(({ figure }) => new Set(listImpliedBases(figure)).size <= 1),
    ).toBeUndefined();
  });
});
