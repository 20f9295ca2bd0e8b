import type { Lesson } from '../../lesson';
import { exactHeadsTemplate } from '../exactChance/exactHeads';
import { matchBandTemplate } from '../likelihood/matchBand';
import { likeliestPairTemplate } from '../mostLikely/likeliestPair';
import { likeliestWinCountTemplate } from '../mostLikely/likeliestWinCount';
import { majorityVersusOneTemplate } from '../strategyComparison/majorityVersusOne';

export const COUNTED_CHANCE_LESSONS: readonly Lesson[] = [
  {
    id: 'likeliestPairs',
    title: 'The likeliest pair',
    summary: 'Count the pairs, not the items.',
    ideaMarkdown: `When you pick two, every pair is equally likely. Count the pairs of each sort.

> both of one kind = n × (n − 1) ÷ 2

> one of each =
> first kind × second kind`,
    buildExample: () =>
      likeliestPairTemplate.buildContent({ counts: [5, 3], presentation: { settingIndex: 0 } }),
    reasonMarkdown: `Each of 5 black socks pairs with 4 others, but that counts each pair from both ends, so halve it. Each also pairs with 3 white, and those pairs are counted only once.

## The usual trap

Expecting two of the most common kind. Mixed pairs often win even so.`,
  },
  {
    id: 'matches',
    title: 'Matches are common',
    summary: 'Start from the chance that all are different.',
    ideaMarkdown: `For all to differ, each one must miss every earlier one, so it has one option fewer than the last.

> match = 1 − all different

With more picks than options, the options run out and a match is **certain**.`,
    buildExample: () =>
      matchBandTemplate.buildContent({
        pickCount: 4,
        optionCount: 6,
        isMatchGoal: true,
        presentation: { settingIndex: 0 },
      }),
    reasonMarkdown: `Any two can match, and pairs add up quickly: 4 spinners make 4 × 3 ÷ 2 = 6 of them. That is also why just 23 people are likely to include two who share a birthday.

## The usual trap

Thinking of one pair. Two of these spinners match only 1 time in 6, but four have many more chances.`,
  },
  {
    id: 'countedChances',
    title: 'Exactly so many',
    summary: 'Count the orders that fit.',
    ideaMarkdown: `When each try is an even chance, every sequence of results is equally likely. Each extra try doubles the number of sequences.

> chance =
> orders that fit ÷ all sequences`,
    buildExample: () =>
      exactHeadsTemplate.buildContent({
        trialCount: 5,
        successCount: 2,
        isLowerBound: false,
        presentation: { settingIndex: 0, format: 'fraction' },
      }),
    reasonMarkdown: `A sequence is fixed once you choose which coins show heads, so the orders that fit are a combination. Choosing the tails instead gives the same count, so choose whichever is fewer.

That also makes the counts the same from either end. With 3 or 5 coins, they split into two even halves. With 4, the side that includes 2 heads is over half.

## The usual trap

Counting only one order, such as the heads coming first.`,
  },
  {
    id: 'twoOfThree',
    title: 'Two out of three',
    summary: 'Add exactly two to all three.',
    ideaMarkdown: `At least 2 wins in 3 tries covers two cases: exactly two wins, and all three.

> 3 × (win × win × lose) +
> (win × win × win)`,
    buildExample: () =>
      majorityVersusOneTemplate.buildContent({
        success: { count: 1, totalCount: 3 },
        secondCount: 8,
        presentation: { settingIndex: 1, isSwapped: false },
      }),
    reasonMarkdown: `The one loss can come first, second or third, so the first case counts 3 times. The cases cannot happen together, so their chances add.

## The usual trap

Using the chance of one try. More tries favour the likelier side: a 1/3 chance falls to 7/27, and a 2/3 chance rises to 20/27.`,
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
        trialCount: 8,
        chance: { count: 1, totalCount: 5 },
        presentation: { settingIndex: 1 },
      }),
    reasonMarkdown: `## Why the + 1?

5 tries have **6** possible results, because 0 wins is one too. As the chance grows from 0 to 1, each takes an equal turn as the likeliest: 0 wins up to 1/6, 1 win up to 2/6, and so on. Multiplying by 6 finds whose turn it is.

Check the first turn. At a chance of 1/6, a loss is 5 times as likely as a win, but a single win has 5 places to fall. So 0 wins and 1 win tie exactly there.

## The usual trap

Rounding the average. These 8 spins average 1.6 wins, yet 1 win is likelier than 2: a few lucky runs pull the average up.`,
  },
];
