import type { Lesson } from '../../lesson';
import { complementDrawTemplate } from '../exactChance/complementDraw';
import { countOddsTemplate } from '../exactChance/countOdds';
import { dieThresholdTemplate } from '../exactChance/dieThreshold';
import { singleDrawTemplate } from '../exactChance/singleDraw';

export const BASIC_CHANCE_LESSONS: readonly Lesson[] = [
  {
    id: 'countingOutcomes',
    title: 'A chance is a share',
    summary: 'Count what you want, out of everything.',
    ideaMarkdown: `When every outcome is equally likely, a chance is the share of outcomes that you want.

> chance = wanted ÷ all

In a table of counts, “all” is the sum of every cell.`,
    buildExample: () =>
      singleDrawTemplate.buildContent({
        targetCount: 3,
        otherCount: 5,
        presentation: { settingIndex: 0, format: 'fraction' },
      }),
    reasonMarkdown: `Over many tries, each sock comes up equally often. So 3 socks of the 8 come up 3/8 of the time.

## The usual trap

Dividing by the others instead of by all. With 3 black and 5 white, the chance of black is 3/8, not 3/5.`,
  },
  {
    id: 'fractionToPercent',
    title: 'From fraction to percentage',
    summary: 'Find what one part is worth, then multiply.',
    ideaMarkdown: `A percentage is a share of 100. If the bottom number goes into 100, scale up: 7/20 = 35/100 = 35%.

Otherwise find one part, and multiply by the top number.

> one part = 100% ÷ bottom number`,
    buildExample: () =>
      dieThresholdTemplate.buildContent({
        maxNumber: 8,
        limit: 6,
        isLowerLimit: true,
        presentation: { settingIndex: 1, format: 'either' },
      }),
    reasonMarkdown: `The whole is 100%, and the bottom number splits it into equal parts. These are worth knowing by heart:

- 1/3 ≈ 33.33% and 1/6 ≈ 16.67%
- 1/8 = 12.5% and 1/16 = 6.25%
- 1/9 ≈ 11.11% and 1/11 ≈ 9.09%
- 1/7 ≈ 14.286% and 1/12 ≈ 8.33%

## The usual trap

Rounding too soon. Round only at the end: 2/3 is 66.7%, not 66.6%.`,
  },
  {
    id: 'complement',
    title: 'The chance of “not”',
    summary: 'Take the chance away from 1.',
    ideaMarkdown: `It is often quicker to count what you do not want, and take that away.

> not A = 1 − A

This is called the **complement**.`,
    buildExample: () =>
      complementDrawTemplate.buildContent({
        counts: [3, 5, 2],
        excludedKindIndex: 0,
        presentation: { settingIndex: 1, format: 'either' },
      }),
    reasonMarkdown: `A thing either happens or it does not, so the two chances add up to 1, which is 100%.

## The usual trap

Stopping a step early, at the chance of the thing that you do not want.`,
  },
  {
    id: 'odds',
    title: 'Odds',
    summary: 'One side compared with the other.',
    ideaMarkdown: `A chance compares one side with the total. **Odds** compare the two sides.

> odds against = ways to lose, to ways to win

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
];
