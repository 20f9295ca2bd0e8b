import { computeTreeLayout } from '../../../../src/components/figures/tree/treeLayout';
import { computeSum } from '../../../../src/utils/arrays';
import { getGameSample } from '../../../support/questionSample';

const PANEL_WIDTH = 324;
const MAX_HEIGHT = 230;

const treeQuestions = getGameSample('probability').filter(({ figure }) => figure?.kind === 'tree');
const trees = [...new Map(treeQuestions.map(({ prompt, figure }) => [prompt, figure])).values()];

function createTree(options = {}) {
  const leaves = [
    { label: 'Hit', count: 1, totalCount: 5, isMarked: true },
    { label: 'Miss', count: 4, totalCount: 5 },
  ];
  return {
    kind: 'tree' as const,
    description: '',
    branches: [
      { label: 'Hit', count: 3, totalCount: 4, branches: leaves },
      { label: 'Miss', count: 1, totalCount: 4, isExcluded: true },
    ],
    ...options,
  };
}

function listNodeValues(figure, key) {
  return computeTreeLayout(figure, PANEL_WIDTH).nodes.map((node) => node[key]);
}

test('each leaf shows the product along its path', () => {
  expect(listNodeValues(createTree(), 'resultLabel')).toEqual([undefined, '3/20', '12/20', '1/4']);
});

test('with a population, branches show percentages and leaves show counts', () => {
  const figure = createTree({ populationSize: 200 });

  expect(listNodeValues(figure, 'chanceLabel')).toEqual(['75%', '20%', '80%', '25%']);
  expect(listNodeValues(figure, 'resultLabel')).toEqual([undefined, '30', '120', '50']);
});

test('marked, possible and excluded paths have different variants', () => {
  expect(listNodeValues(createTree(), 'variant')).toEqual(['solid', 'solid', 'tinted', 'dashed']);
});

test('the branches from every node of every question sum to 1', () => {
  const isComplete = ({ branches }) =>
    branches === undefined ||
    branches.every(
      (branch) =>
        branch.totalCount === computeSum(branches.map(({ count }) => count)) && isComplete(branch),
    );

  expect(trees.find((tree) => !isComplete(tree))).toBeUndefined();
});

test("every question's tree fits a panel without scrolling", () => {
  const isOversized = (tree) => {
    const { width, height } = computeTreeLayout(tree, PANEL_WIDTH);
    return width > PANEL_WIDTH || height > MAX_HEIGHT;
  };

  expect(trees.find(isOversized)).toBeUndefined();
});
