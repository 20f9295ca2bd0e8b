import type { Lesson } from '../../lesson';
import { countOddsTemplate } from '../exactChance/countOdds';
import { bestShareTemplate } from '../mostLikely/bestShare';
import { numberPropertyTemplate } from '../mostLikely/numberProperty';
import { observedRateTemplate } from '../mostLikely/observedRate';
import { expectedPointsTemplate } from '../strategyComparison/expectedPoints';

export const COMPARISON_LESSONS: readonly Lesson[] = [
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
        presentation: { settingIndex: 0 },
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
        presentation: { settingIndex: 0 },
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

> chance ≈
> times it happened ÷ all tries`,
    buildExample: () =>
      observedRateTemplate.buildContent({
        shares: [
          { count: 6, totalCount: 30 },
          { count: 5, totalCount: 20 },
          { count: 4, totalCount: 10 },
        ],
        presentation: { settingIndex: 0 },
      }),
    reasonMarkdown: `Over many tries, the share that you see settles near the true chance. A longer record is a better guide, so add up all the days that you have, not only the latest.

## The usual trap

Comparing counts from records of different lengths. The bus was late most often, but it also ran most often.`,
  },
  {
    id: 'odds',
    title: 'Odds',
    summary: 'One side compared with the other.',
    ideaMarkdown: `A chance compares one side with the total. **Odds** compare the two sides.

> odds against =
> ways to lose, to ways to win

Odds **in favour** are the same two numbers, the other way round.`,
    buildExample: () =>
      countOddsTemplate.buildContent({
        ratio: [1, 3],
        counts: [2, 4, 2],
        kindIndex: 0,
        isAgainst: true,
        presentation: { settingIndex: 2, hasTotalDistractor: true, choiceOrder: [0, 1, 2, 3] },
      }),
    reasonMarkdown: `The two sides make up the whole, so add them to get back to a chance. Odds of 3 to 1 against have 3 + 1 = 4 parts, and one wins: 1/4 = 25%.

## The usual trap

Reading 3 to 1 against as 1 chance in 3.`,
  },
  {
    id: 'expectedValue',
    title: 'Gains and losses on average',
    summary: 'Multiply each prize by its chance.',
    ideaMarkdown: `To compare a likely small prize with an unlikely big one, find what each gives per play in the long run: its **expected value**.

> average = chance × prize

If a miss scores too, do the same for that score, and add it. If a miss costs you, take it away.`,
    buildExample: () =>
      expectedPointsTemplate.buildContent({
        first: { success: { count: 2, totalCount: 3 }, prize: 18, consolationPrize: 0 },
        second: { success: { count: 1, totalCount: 3 }, prize: 36, consolationPrize: 0 },
        presentation: { settingIndex: 0, isSwapped: false },
      }),
    reasonMarkdown: `Over many plays you collect the prize only a share of the time, and that share is the chance.

**A loss** is a prize below zero. Take a 1/4 chance to gain $12, or else lose $8. In 4 typical plays you gain $12 once and lose $8 three times. That leaves you $12 down, or $3 a play.

> average =
> chance × gain − (1 − chance) × loss

## The usual trap

Looking at only the chance or only the prize, or forgetting the loss.`,
  },
];
