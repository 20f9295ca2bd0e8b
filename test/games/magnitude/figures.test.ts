import { computePlaceValueLayout } from '../../../src/components/figures/placeValue/placeValueLayout';
import { computePowerLineLayout } from '../../../src/components/figures/powerLine/powerLineLayout';
import {
  addAll,
  computePower,
  findMaximum,
  multiplyAll,
  parseClaim,
  parseNumber,
  parseQuantities,
  parseQuantity,
  parseResponse,
  subtractAll,
} from './quantities';
import { listTemplateQuestions, QUESTIONS } from './questionSample';
import { TEMPLATE_IDS } from './templates';

const PANEL_WIDTH = 324;

const readRows = ({ rows }) => rows.map(({ value }) => parseNumber(value));
const readOperandRows = (figure) => readRows(figure).slice(0, -1);

function readShiftExponent({ shift }) {
  return shift
    ? parseInt(shift.distanceLabel) * (shift.distanceLabel.endsWith('left') ? 1 : -1)
    : 0;
}

const sumShifts = ({ rows }) => rows.reduce((sum, row) => sum + readShiftExponent(row), 0);
const applyShifts = (figure) => readRows(figure)[0].mul(computePower(sumShifts(figure)));

function readMarkedDigit(figure) {
  return readRows(figure)[0].div(computePower(figure.rows[0].markedExponent)).floor().mod(10);
}

function roundAtLine(figure) {
  const multiple = computePower(figure.roundingExponent);
  const increment = readMarkedDigit(figure).gte(5) ? 1 : 0;
  return readRows(figure)[0].div(multiple).floor().add(increment).mul(multiple);
}

/** With `includesUnit`, the figure shows the full amount and not the number that is typed. */
const DERIVATIONS = [
  {
    derive: applyShifts,
    templateIds: [
      'wordsToDigits',
      'digitsToScale',
      'multiplyByPower',
      'divideByPower',
      'roundProduct',
      'chainedShift',
      'negativePower',
      'smallToScientific',
      'toSmallerUnit',
      'toLargerUnit',
      'readReportScale',
      'changeReportScale',
      'squaredUnit',
      'regionalScales',
    ],
  },
  {
    derive: (figure) =>
      multiplyAll([applyShifts(figure), ...parseQuantities(figure.rows[1].label)]),
    templateIds: ['tankVolume'],
  },
  { derive: sumShifts, templateIds: ['findExponent'] },
  { derive: (figure) => computePower(sumShifts(figure)), templateIds: ['missingFactor'] },
  {
    derive: (figure) => applyShifts(figure).mul(parseQuantity(figure.caption.split('=')[1])),
    templateIds: ['normalForm'],
  },
  {
    derive: (figure) => applyShifts(figure).div(parseQuantity(figure.caption.split('÷')[2] ?? '1')),
    templateIds: ['divideByDecimal'],
  },
  {
    derive: (figure) => readMarkedDigit(figure).mul(computePower(figure.rows[0].markedExponent)),
    templateIds: ['digitValue'],
  },
  { derive: roundAtLine, templateIds: ['roundToNearest', 'significantFigures'] },
  {
    derive: (figure) => findMaximum(readRows(figure)),
    templateIds: ['largestMixed', 'largestScientific'],
  },
  {
    derive: (figure) => addAll(readOperandRows(figure)),
    templateIds: ['composeScales', 'scientificSum', 'mixedUnitSum'],
  },
  {
    derive: (figure) => addAll(readOperandRows(figure)),
    includesUnit: true,
    templateIds: ['reportTotal'],
  },
  {
    derive: (figure) => subtractAll(readOperandRows(figure)),
    includesUnit: true,
    templateIds: ['scaleDifference', 'reportDifference'],
  },
  {
    derive: (figure) => parseQuantity(figure.rows[1].label).mul(computePower(sumShifts(figure))),
    templateIds: ['scaleRatio', 'reportPerPerson'],
  },
  {
    derive: ({ start, stepCount }) => parseQuantity(start.label).mul(computePower(stepCount)),
    templateIds: ['scientificProduct', 'scientificQuotient'],
  },
  {
    derive: ({ bars }) => bars[0].segments[0].blockCount * Number(bars[0].segments[0].blockLabel),
    templateIds: ['portionCount'],
  },
];

const listFigures = (kind) =>
  QUESTIONS.map(({ figure }) => figure).filter((figure) => figure.kind === kind);

describe('answers', () => {
  test.each(TEMPLATE_IDS.filter((id) => !id.startsWith('check')))(
    'that of %s follows from its figure',
    (templateId) => {
      const { derive, includesUnit } = DERIVATIONS.find(({ templateIds }) =>
        templateIds.includes(templateId),
      );
      const isMismatch = ({ answer, unit, figure }) =>
        !parseResponse(includesUnit ? { unit } : {}, answer.value).equals(derive(figure));

      expect(listTemplateQuestions(templateId).find(isMismatch)).toBeUndefined();
    },
  );

  describe.each(TEMPLATE_IDS.filter((id) => id.startsWith('check')))('%s', (templateId) => {
    test('the number of steps selects the correct choice', () => {
      const isMismatch = ({ answer, figure }) =>
        answer.choices[Math.abs(figure.stepCount)] !== answer.value;

      expect(listTemplateQuestions(templateId).find(isMismatch)).toBeUndefined();
    });

    test('the steps end within 20% of the claim', () => {
      const isMismatch = (question) => {
        const { start, stepCount } = question.figure;
        return Math.abs((start.value * 10 ** stepCount) / parseClaim(question).valueOf() - 1) > 0.2;
      };

      expect(listTemplateQuestions(templateId).find(isMismatch)).toBeUndefined();
    });
  });
});

describe('place-value charts', () => {
  const figures = listFigures('placeValue');
  const layouts = figures.map((figure) => ({
    figure,
    ...computePlaceValueLayout(figure, PANEL_WIDTH),
  }));

  test('each arrow leads from one row to the next', () => {
    const isMismatch = (figure) => {
      const values = readRows(figure);
      return figure.rows.some(
        (row, index) =>
          row.shift &&
          !values[index - 1].mul(computePower(readShiftExponent(row))).equals(values[index]),
      );
    };

    expect(figures.find(isMismatch)).toBeUndefined();
  });

  test('every digit has a cell', () => {
    const isMismatch = ({ figure, cells }) =>
      cells.map(({ label }) => label).join('') !==
      figure.rows.map(({ value }) => value.replace('.', '')).join('');

    expect(layouts.find(isMismatch)?.figure).toBeUndefined();
  });

  test('each fits a panel without scrolling', () => {
    expect(
      layouts.find(({ width, height }) => width > PANEL_WIDTH || height > 240)?.figure,
    ).toBeUndefined();
  });

  test('each has at most 150 native views', () => {
    const countViews = ({ cells, labels }) =>
      cells.length + 2 * (cells.filter(({ label }) => label).length + labels.length);

    expect(layouts.find((layout) => countViews(layout) > 150)?.figure).toBeUndefined();
  });
});

describe('powers-of-ten lines', () => {
  const figures = listFigures('powerLine');

  test.each([
    ['larger', '×10', ({ start, end }) => end.value > start.value],
    ['smaller', '÷10', ({ start, end }) => end.value < start.value],
  ])('each step towards a %s value is labelled %s', (_direction, expectedLabel, isMatch) => {
    const figure = figures.find(isMatch);
    const stepCount = Math.round(Math.abs(Math.log10(figure.end.value / figure.start.value)));
    const texts = computePowerLineLayout(figure, PANEL_WIDTH).labels.map(
      ({ children }) => children,
    );

    expect(texts.filter((text) => /^[×÷]/.test(text))).toEqual(
      Array(stepCount).fill(expectedLabel),
    );
  });

  test('each point is labelled with its value', () => {
    const points = figures.flatMap(({ start, end }) => [start, end]);

    expect(
      points.find(({ value, label }) => parseQuantity(label).valueOf() !== value),
    ).toBeUndefined();
  });

  test('each fits a panel without scrolling', () => {
    expect(
      figures.find((figure) => computePowerLineLayout(figure, PANEL_WIDTH).width > PANEL_WIDTH),
    ).toBeUndefined();
  });
});
