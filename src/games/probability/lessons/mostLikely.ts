import type { Lesson } from '../../lesson';
import { afterStreakTemplate } from '../mostLikely/afterStreak';
import { bestShareTemplate } from '../mostLikely/bestShare';
import { likeliestGapTemplate } from '../mostLikely/likeliestGap';
import { likeliestPairTemplate } from '../mostLikely/likeliestPair';
import { likeliestSumTemplate } from '../mostLikely/likeliestSum';
import { likeliestWinCountTemplate } from '../mostLikely/likeliestWinCount';
import { numberPropertyTemplate } from '../mostLikely/numberProperty';
import { observedRateTemplate } from '../mostLikely/observedRate';

const presentation = { settingIndex: 0 };

export const MOST_LIKELY_LESSONS: readonly Lesson[] = [
  {
    id: 'mostWays',
    title: 'The most ways wins',
    summary: 'Count the ways that each result can happen.',
    ideaMarkdown: `Count the ways that each result can happen.

> most ways = most likely`,
    buildExample: () =>
      numberPropertyTemplate.buildContent({
        maxNumber: 10,
        divisor: 2,
        overLimit: 4,
        underLimit: 5,
        presentation,
      }),
    reasonMarkdown: `Each chance is its count divided by the same total, so there is no need to divide. The most likely result need not be over half: it only has to beat each of the others.

## The usual trap

Reading the limit as the count. “Under 5” is only 4 numbers, and “over 4” here is 10 − 4 = 6.`,
  },
  {
    id: 'comparingShares',
    title: 'Shares, not counts',
    summary: 'When the totals differ, compare percentages.',
    ideaMarkdown: `When the totals differ, counts mislead. Reduce each share, then turn it into a percentage.

> share = count ÷ total`,
    buildExample: () =>
      bestShareTemplate.buildContent({
        shares: [
          { count: 10, totalCount: 25 },
          { count: 4, totalCount: 6 },
          { count: 6, totalCount: 12 },
        ],
        presentation,
      }),
    reasonMarkdown: `A percentage gives every share the same total, 100. Any shared bottom number does the same job: 2 of 3 beats 4 of 10, because 2/3 = 10/15 and 4/10 = 6/15.

## The usual trap

Picking the raffle with the most winning tickets. It may have far more losing ones too.`,
  },
  {
    id: 'observedFrequencies',
    title: 'Going by the record',
    summary: 'Estimate a chance from how often it has happened.',
    ideaMarkdown: `A late bus has no equally likely outcomes to count. Estimate its chance from how often it has happened.

> chance ≈ times it happened ÷ all tries`,
    buildExample: () =>
      observedRateTemplate.buildContent({
        shares: [
          { count: 6, totalCount: 30 },
          { count: 5, totalCount: 20 },
          { count: 4, totalCount: 10 },
        ],
        presentation,
      }),
    reasonMarkdown: `Over many tries, the share that you see settles near the true chance. A longer record is a better guide, so add up all the days that you have, not only the latest.

## The usual trap

Comparing counts from records of different lengths. The bus was late most often, but it also ran most often.`,
  },
  {
    id: 'streaks',
    title: 'Nothing is “due”',
    summary: 'A streak matters only if it uses something up.',
    ideaMarkdown: `After a streak, ask one question: has anything been used up?

- **No:** a wheel, a coin or a ticket that goes back starts afresh. The chance is what it always was.
- **Yes:** count what is left.`,
    buildExample: () =>
      afterStreakTemplate.buildContent({
        counts: [6, 4],
        streakLength: 3,
        isReplaced: true,
        presentation,
      }),
    reasonMarkdown: `Had the 3 black socks stayed out, it would be 3 black against 4 white, and white would be more likely.

## The usual trap

Expecting luck to even out: the **gambler’s fallacy**. Five heads in a row is rare before you start. Once four have happened, the fifth is still 1/2, because a coin has no memory.`,
  },
  {
    id: 'likeliestTotals',
    title: 'The likeliest total',
    summary: 'The nearer the middle, the more ways.',
    ideaMarkdown: `The middle total of two dice has as many ways as a die has sides. Each step away from it loses one way.

> middle total = sides + 1`,
    buildExample: () =>
      likeliestSumTemplate.buildContent({ sideCount: 6, totals: [4, 8, 11], presentation }),
    reasonMarkdown: `Whatever the first die shows, exactly one face of the second makes 7. To make 8, a first 1 is too small, so one way is lost. To make 9, a first 2 is too small as well.

## The usual trap

Treating every total as equally likely. There are 11 totals, but six rolls make 7 and only one makes 12.`,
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
        presentation,
      }),
    reasonMarkdown: `For a difference of 2, the smaller number can be 1, 2, 3 or 4: that is 6 − 2 = 4 pairs. Each can fall either way round, which makes 8. A double falls only one way.

## The usual trap

Picking the choice that covers the most differences. 3, 4 and 5 together have fewer ways than 1 and 2.`,
  },
  {
    id: 'likeliestPairs',
    title: 'The likeliest pair',
    summary: 'Count the pairs, not the items.',
    ideaMarkdown: `When you pick two, every pair is equally likely. Count the pairs of each sort.

> both of one kind = n × (n − 1) ÷ 2

> one of each = first kind × second kind`,
    buildExample: () => likeliestPairTemplate.buildContent({ counts: [5, 3], presentation }),
    reasonMarkdown: `Each of 5 black socks pairs with 4 others, but that counts each pair from both ends, so halve it. Each also pairs with 3 white, and those pairs are counted only once.

## The usual trap

Expecting two of the most common kind. Mixed pairs often win even so.`,
  },
  {
    id: 'likeliestWins',
    title: 'The likeliest number of wins',
    summary: 'Round down (tries + 1) × chance.',
    ideaMarkdown: `The chances climb to a peak near the average number of wins, then fall. To find the peak, round this down:

> (tries + 1) × chance

If it is already whole, it ties with the number below.`,
    buildExample: () =>
      likeliestWinCountTemplate.buildContent({
        trialCount: 5,
        chance: { count: 3, totalCount: 8 },
        presentation: { settingIndex: 1, correctIndex: 1 },
      }),
    reasonMarkdown: `## Why the + 1?

5 tries have **6** possible results, because 0 wins is one too. As the chance grows from 0 to 1, each takes an equal turn as the likeliest: 0 wins up to 1/6, 1 win up to 2/6, and so on. Multiplying by 6 finds whose turn it is.

Check the first turn. At a chance of 1/6, a loss is 5 times as likely as a win, but a single win has 5 places to fall. So 0 wins and 1 win tie exactly there.

## The usual trap

Expecting every likely try to win. At 2/3 each, all of 3 tries win only 8/27 of the time.`,
  },
];
