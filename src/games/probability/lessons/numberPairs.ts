import type { Lesson } from '../../lesson';
import { diceSumTemplate } from '../exactChance/diceSum';
import { likeliestGapTemplate } from '../mostLikely/likeliestGap';

export const NUMBER_PAIR_LESSONS: readonly Lesson[] = [
  {
    id: 'twoDice',
    title: 'Two dice make a grid',
    summary: 'Count pairs, not totals.',
    ideaMarkdown: `With two dice or spinners, picture a grid: a row for each first number, and a column for each second number.

> chance = wanted cells ÷ all cells`,
    buildExample: () =>
      diceSumTemplate.buildContent({
        sideCount: 6,
        total: 9,
        isLowerBound: false,
        presentation: { settingIndex: 0, format: 'either' },
      }),
    reasonMarkdown: `Every cell is equally likely, and each total lies on one diagonal. Whatever the first die shows, one face of the second makes 7, so 7 has the most cells: 6.

> likeliest total = sides + 1

Each step away from it loses one cell. So a total of at least 10 has 3 + 2 + 1 = 6 cells.

## The usual trap

Treating the 11 totals as equally likely. Nor is “over 7” an even chance: it leaves 7 out, so it has only 15 of the 36 cells.`,
  },
  {
    id: 'differences',
    title: 'The likeliest difference',
    summary: 'Small differences are common, but 0 is the exception.',
    ideaMarkdown: `A difference of 0 is a double, and there is one for each side. For any other difference:

> ways = 2 × (sides − difference)`,
    buildExample: () =>
      likeliestGapTemplate.buildContent({
        sideCount: 6,
        ranges: [
          [0, 0],
          [1, 2],
          [3, 5],
        ],
        presentation: { settingIndex: 0 },
      }),
    reasonMarkdown: `For a difference of 2, the smaller number can be 1, 2, 3 or 4: that is 6 − 2 = 4 pairs. Each can fall either way round, which makes 8. A double falls only one way.

## The usual trap

Picking the choice that covers the most differences. 3, 4 and 5 together have fewer ways than 1 and 2.`,
  },
];
