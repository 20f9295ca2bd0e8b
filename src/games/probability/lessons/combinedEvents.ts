import type { Lesson } from '../../lesson';
import { atLeastOneTemplate } from '../exactChance/atLeastOne';
import { dependentPairTemplate } from '../exactChance/dependentPair';
import { independentPairTemplate } from '../exactChance/independentPair';
import { overlappingUnionTemplate } from '../exactChance/overlappingUnion';
import { afterStreakTemplate } from '../mostLikely/afterStreak';

export const COMBINED_EVENT_LESSONS: readonly Lesson[] = [
  {
    id: 'overlap',
    title: 'This or that: add',
    summary: 'Then take off the overlap.',
    ideaMarkdown: `When either of two things will do, count each, and look for outcomes that are in both groups.

> A or B = A + B − both`,
    buildExample: () =>
      overlappingUnionTemplate.buildContent({
        maxNumber: 20,
        divisors: [2, 5],
        presentation: { settingIndex: 0, format: 'either' },
      }),
    reasonMarkdown: `Adding counts anything in both groups twice, so take it off once. To count multiples, divide and round down: 20 ÷ 5 = 4.

## The usual trap

Forgetting the overlap. Here 10 and 20 are in both lists.`,
  },
  {
    id: 'multiplyingChances',
    title: 'This and that: multiply',
    summary: 'A share of a share.',
    ideaMarkdown: `Two events are **independent** when one does not change the chance of the other, as when you put an item back before picking again.

> A and B = A × B

A tree shows every path. Multiply the chances along the one that you want.`,
    buildExample: () =>
      independentPairTemplate.buildContent({
        targetCount: 3,
        otherCount: 2,
        presentation: { settingIndex: 0, format: 'either' },
      }),
    reasonMarkdown: `A happens some of the time, and B follows in a share of those times. A share of a share is a multiplication: 1/2 × 2/5 = 20%.

## The usual trap

Adding. Needing both is harder than needing either one, so the answer must be smaller than each chance.`,
  },
  {
    id: 'withoutReplacement',
    title: 'When nothing goes back',
    summary: 'Each pick changes the next.',
    ideaMarkdown: `**Without replacement**, an item stays out once it is picked. The next pick has one item fewer, and one fewer of that kind.

> A and B = A × (B after A)`,
    buildExample: () =>
      dependentPairTemplate.buildContent({
        targetCount: 3,
        otherCount: 2,
        presentation: { settingIndex: 0, format: 'either' },
      }),
    reasonMarkdown: `It is still a share of a share, but the second share is taken from what is left.

- **One of each** has two paths, as either kind can come first. Only one path can happen, so add them: 6/20 + 6/20 = 3/5.
- **A lottery** is a longer path. Your 3 numbers match 3 drawn from 6 with chance 3/6 × 2/5 × 1/4 = 1/20.
- **Putting it back** restores the first chance. That helps two of a kind, and keeping it out helps one of each.
- **An unseen first pick** changes nothing: every item is equally likely to come second.

## The usual trap

Using the counts from before the pick.`,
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
        presentation: { settingIndex: 0 },
      }),
    reasonMarkdown: `Had the 3 black socks stayed out, it would be 3 black against 4 white, and white would be more likely.

## The usual trap

Expecting luck to even out: the **gambler’s fallacy**. Five heads in a row is rare before you start. Once four have happened, the fifth is still 1/2, because a coin has no memory.`,
  },
  {
    id: 'atLeastOne',
    title: 'At least one',
    summary: 'Find the chance of none, and take it away.',
    ideaMarkdown: `There are many ways to win at least once, but only one way to lose every time.

> at least one = 1 − none`,
    buildExample: () =>
      atLeastOneTemplate.buildContent({
        trialCount: 3,
        success: { count: 1, totalCount: 4 },
        presentation: { settingIndex: 1, format: 'fraction' },
      }),
    reasonMarkdown: `“None” is a single path, so it takes one multiplication. Every other path has a win, and all the paths add up to 1.

If nothing goes back, each miss makes the next one harder. When there are too few items to miss every time, at least one is **certain**.

## The usual trap

Thinking that two tries double the chance. If they did, two coin flips would always give a head. That happens only 75% of the time.`,
  },
];
