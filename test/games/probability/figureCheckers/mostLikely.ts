import { computeSum, countMatches } from '../../../../src/utils/arrays';
import { isInRange, selectLikeliest } from '../checkers/mostLikely';

function createGroupSolver(isCounted) {
  return ({ groups }, choices) =>
    selectLikeliest(choices, (choice) =>
      countMatches(groups.find(({ title }) => title === choice).items, isCounted),
    );
}

const selectLargestGroup = createGroupSolver(({ state }) => state !== 'excluded');

function selectFullestBar({ bars }, choices) {
  return selectLikeliest(choices, (choice) => {
    const values = bars.find(({ label }) => label === choice).segments.map(({ value }) => value);
    return values[0] / computeSum(values);
  });
}

export const figureSolvers = {
  largestCount: selectLargestGroup,
  numberProperty: createGroupSolver(({ state }) => state === 'marked'),
  observedFrequency: selectLargestGroup,
  bestShare: selectFullestBar,
  observedRate: selectFullestBar,
  afterStreak: selectLargestGroup,
  likeliestSum: selectLargestGroup,
  likeliestPair: selectLargestGroup,
  likeliestGap: ({ cells }, choices) =>
    choices.find((choice) =>
      cells
        .flat()
        .every(({ state, label }) => (state === 'marked') === isInRange(Number(label), choice)),
    ),
  likeliestWinCount: ({ bars }, choices) =>
    selectLikeliest(
      choices,
      (choice) => bars.find(({ label }) => label.startsWith(`${choice} `)).segments[0].value,
    ),
};
