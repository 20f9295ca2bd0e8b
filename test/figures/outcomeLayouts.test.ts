import { computeGridLayout } from '../../src/components/figures/grid/gridLayout';
import { computeItemArrayLayout } from '../../src/components/figures/itemArray/itemArrayLayout';
import { computePositionCountsLayout } from '../../src/components/figures/positionCounts/positionCountsLayout';
import { getGameSample } from '../support/questionSample';

const PANEL_WIDTH = 324;
const LARGE_TEXT_WIDTH = 144;
const MAX_HEIGHT = 230;

const KINDS = [
  { kind: 'grid', computeLayout: computeGridLayout, listShapes: ({ cells }) => cells },
  {
    kind: 'itemArray',
    computeLayout: computeItemArrayLayout,
    listShapes: ({ groups }) => groups.flatMap(({ cells }) => cells),
  },
  {
    kind: 'positionCounts',
    computeLayout: computePositionCountsLayout,
    listShapes: ({ terms, dots }) => [...terms.map(({ box }) => box), ...dots],
  },
];

describe.each(KINDS)('a sampled $kind figure', ({ kind, computeLayout, listShapes }) => {
  const figures = getGameSample('probability')
    .map(({ figure }) => figure)
    .filter((figure) => figure?.kind === kind);
  const distinctFigures = [
    ...new Map(figures.map((figure) => [figure.description, figure])).values(),
  ];

  test('fits a panel on a phone without scrolling', () => {
    function isOversized(figure) {
      const { width, height } = computeLayout(figure, PANEL_WIDTH);
      return width > PANEL_WIDTH || height > MAX_HEIGHT;
    }

    expect(distinctFigures).not.toHaveLength(0);
    expect(distinctFigures.find(isOversized)?.description).toBeUndefined();
  });

  test.each([PANEL_WIDTH, LARGE_TEXT_WIDTH])(
    'has every shape on its canvas at width %i',
    (width) => {
      function isClipped(figure) {
        const layout = computeLayout(figure, width);
        return listShapes(layout).some(
          (shape) =>
            Math.min(shape.x, shape.y) < 0 ||
            shape.x + shape.width > layout.width ||
            shape.y + shape.height > layout.height,
        );
      }

      expect(distinctFigures.find(isClipped)?.description).toBeUndefined();
    },
  );
});
