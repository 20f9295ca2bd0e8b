import type { Lesson } from '../../lesson';
import { compareSharesTemplate } from '../strategyComparison/compareShares';
import { expectedLossTemplate } from '../strategyComparison/expectedLoss';
import { expectedPointsTemplate } from '../strategyComparison/expectedPoints';
import { majorityVersusOneTemplate } from '../strategyComparison/majorityVersusOne';
import { replaceOrKeepTemplate } from '../strategyComparison/replaceOrKeep';

const presentation = { settingIndex: 0, isSwapped: false };

export const STRATEGY_COMPARISON_LESSONS: readonly Lesson[] = [
  {
    id: 'comparingStrategies',
    title: 'Comparing two options',
    summary: 'Write both chances the same way.',
    ideaMarkdown: `Turn each option into one number, then write both the same way: as percentages, or as fractions with the same bottom number.

1 out of 3 beats 2 out of 8, because 1/3 = 4/12 and 2/8 = 3/12.`,
    buildExample: () =>
      compareSharesTemplate.buildContent({
        first: { count: 4, totalCount: 16 },
        second: { count: 2, totalCount: 5 },
        presentation,
      }),
    reasonMarkdown: `Counts can be compared only when they are out of the same total. A percentage makes that total 100.

## The usual trap

Choosing the option with more winners. It may have many more losers too. Check the limits as well: “over 7” and “under 7” both leave 7 out.`,
  },
  {
    id: 'replaceOrKeep',
    title: 'Put it back, or keep it out?',
    summary: 'Count what is there for the next pick.',
    ideaMarkdown: `Putting an item back changes nothing. Keeping it out lowers the total, and the count of its own kind.

> next chance = wanted left ÷ all left`,
    buildExample: () =>
      replaceOrKeepTemplate.buildContent({
        first: { count: 3, totalCount: 5 },
        second: { count: 2, totalCount: 4 },
        drawnTargetCount: 2,
        drawnOtherCount: 0,
        presentation,
      }),
    reasonMarkdown: `Keeping an item out makes its colour rarer. So if you choose the rule before the first of two picks from one pot:

- For **two of the same colour**, put it back.
- For **one of each**, keep it out.
- For **blue on the second pick**, it makes no difference. Before you start, every pen is equally likely to come second.

## The usual trap

Comparing the counts from before the draw.`,
  },
  {
    id: 'twoOfThree',
    title: 'Two out of three',
    summary: 'Add exactly two to all three.',
    ideaMarkdown: `At least 2 wins in 3 tries covers two cases: exactly two wins, and all three.

> 3 × (win × win × lose) + (win × win × win)`,
    buildExample: () =>
      majorityVersusOneTemplate.buildContent({
        success: { count: 1, totalCount: 3 },
        secondCount: 8,
        presentation: { ...presentation, settingIndex: 1 },
      }),
    reasonMarkdown: `The one loss can come first, second or third, so the first case counts 3 times. The cases cannot happen together, so their chances add.

## The usual trap

Using the chance of one try. More tries favour the likelier side: a 1/3 chance falls to 7/27, and a 2/3 chance rises to 20/27.`,
  },
  {
    id: 'expectedValue',
    title: 'Points on average',
    summary: 'Multiply each prize by its chance.',
    ideaMarkdown: `To compare a likely small prize with an unlikely big one, find what each gives per play in the long run: its **expected value**.

> average = chance × prize

If a miss scores too, do the same for that score, and add.`,
    buildExample: () =>
      expectedPointsTemplate.buildContent({
        first: { success: { count: 2, totalCount: 3 }, prize: 18, consolationPrize: 0 },
        second: { success: { count: 1, totalCount: 3 }, prize: 36, consolationPrize: 0 },
        presentation,
      }),
    reasonMarkdown: `Over many plays you collect the prize only a share of the time, and that share is the chance.

## The usual trap

Looking at only the chance, or only the prize.`,
  },
  {
    id: 'expectedLoss',
    title: 'When you can lose',
    summary: 'Take the average loss from the average gain.',
    ideaMarkdown: `A loss is a prize below zero. Its chance is whatever the gain leaves.

> average = chance × gain − (1 − chance) × loss`,
    buildExample: () =>
      expectedLossTemplate.buildContent({
        success: { count: 1, totalCount: 4 },
        gain: 12,
        loss: 8,
        sureAmount: -2,
        presentation,
      }),
    reasonMarkdown: `In 4 typical plays of A, you gain $12 once and lose $8 three times. That leaves you $12 down, or $3 a play. Between two losses, the smaller is better.

## The usual trap

Counting the gain and forgetting the loss.`,
  },
];
