import { layOutBars } from '../../src/components/figures/bar/barLayout';
import { layOutBlocks } from '../../src/components/figures/bar/blockLayout';
import { estimateLabelWidth } from '../../src/components/figures/labelMetrics';
import { arrangeLabelRows } from '../../src/components/figures/labelRows';
import { countMatches } from '../../src/utils/arrays';
import { getGameSample } from '../support/questionSample';

const PANEL_WIDTH = 324;
const LARGE_TEXT_WIDTH = 144;

const FIGURES = ['percentage', 'probability']
  .flatMap((gameId) => getGameSample(gameId).filter((_question, index) => index % 4 === 0))
  .map(({ figure }) => figure)
  .filter((figure) => figure?.kind === 'bar');

function findViolation(width, isValid) {
  return FIGURES.find((figure) => !isValid(layOutBars(figure, width)));
}

function getLabelBounds({ text, x, y, anchor = 'middle' }) {
  const width = estimateLabelWidth(text);
  const left = x - width * { start: 0, middle: 0.5, end: 1 }[anchor];
  return { left, right: left + width, y };
}

const listRowTexts = (rows) => rows.map((row) => row.map(({ text }) => text));

test('blocks are centred at their values on the scale', () => {
  const segments = [
    { value: 20, variant: 'solid', blockCount: 2 },
    { value: 60, variant: 'outlined' },
  ];

  expect(layOutBlocks(segments, 3).map(({ x, width }) => x + width / 2)).toEqual([15, 45, 150]);
});

test('a segment whose value is 0 has no block', () => {
  expect(layOutBlocks([{ value: 0, variant: 'solid' }], 3)).toEqual([]);
});

test('a block label that does not fit is omitted', () => {
  const segments = [10, 90].map((value) => ({ value, variant: 'solid', blockLabel: '$120' }));

  expect(layOutBlocks(segments, 1).map(({ label }) => label)).toEqual([undefined, '$120']);
});

test.each([
  ['share a row', PANEL_WIDTH, [['You pay: 75% = $60', 'Saving: 25% = $20']]],
  ['stack', LARGE_TEXT_WIDTH, [['You pay: 75% = $60'], ['Saving: 25% = $20']]],
  ['wrap', 100, [['You pay:'], ['75% = $60'], ['Saving:'], ['25% = $20']]],
])('two bracket labels %s at width %i', (_name, width, expectedRows) => {
  const labels = [
    { text: 'You pay: 75% = $60', x: 0.375 * width },
    { text: 'Saving: 25% = $20', x: 0.875 * width },
  ];

  expect(listRowTexts(arrangeLabelRows(labels, width))).toEqual(expectedRows);
});

describe.each([PANEL_WIDTH, LARGE_TEXT_WIDTH])('at width %i', (width) => {
  test('every label is inside the canvas', () => {
    const isValid = (layout) =>
      layout.labels
        .map(getLabelBounds)
        .every(({ left, right }) => left >= 0 && right <= layout.width);

    expect(findViolation(width, isValid)).toBeUndefined();
  });

  test('no two labels overlap', () => {
    const isClearOfPrevious = ({ left, y }, index, bounds) =>
      index === 0 || y !== bounds[index - 1].y || left > bounds[index - 1].right;

    expect(
      findViolation(width, ({ labels }) => labels.map(getLabelBounds).every(isClearOfPrevious)),
    ).toBeUndefined();
  });
});

test('no figure scrolls in a panel', () => {
  expect(findViolation(PANEL_WIDTH, ({ width }) => width === PANEL_WIDTH)).toBeUndefined();
});

test('no figure in a panel is more than 240 units tall', () => {
  expect(findViolation(PANEL_WIDTH, ({ height }) => height <= 240)).toBeUndefined();
});

test('no figure needs more than 150 native views', () => {
  const countViews = ({ blocks, labels, paths }) =>
    blocks.length + paths.length + 2 * (labels.length + countMatches(blocks, ({ label }) => label));

  expect(findViolation(PANEL_WIDTH, (layout) => countViews(layout) <= 150)).toBeUndefined();
});
