import type { Lesson } from '../../lesson';
import { twoYearInterestTemplate } from '../change/twoYearInterest';
import { stackedDiscountsTemplate } from '../discount/stackedDiscounts';

export const SEQUENCE_LESSONS: readonly Lesson[] = [
  {
    id: 'successiveChanges',
    title: 'One rate after another',
    summary: 'The second rate applies to a new whole.',
    ideaMarkdown: `Take the rates one at a time. The result of the first becomes the **new 100%** for the second.`,
    buildExample: () =>
      stackedDiscountsTemplate.buildContent({
        firstRate: 50,
        secondRate: 25,
        base: 160,
        presentation: { settingIndex: 0 },
      }),
    reasonMarkdown: `The two rates are parts of different amounts, so they do not add up. Half price and then half price again is not free.

A rise and an equal fall do not cancel either: 200 up 10% is 220, and 220 down 10% is 198.

A part of a part works the same way: 50% of 40% = 20%.`,
  },
  {
    id: 'interest',
    title: 'Interest',
    summary: 'Simple interest repeats; compound interest grows.',
    ideaMarkdown: `**Simple** interest is always a percentage of the starting sum, so it is the same every year.

> simple interest =
> one year’s interest × years

**Compound** interest is added to the sum, so the next year starts from more.`,
    buildExample: () =>
      twoYearInterestTemplate.buildContent({
        rate: 10,
        base: 800,
        presentation: { settingIndex: 2 },
      }),
    reasonMarkdown: `Simple interest on that $800 would be 2 × 80 = 160. Compound interest is 80 + 88 = 168.

The extra $8 is interest on the first year’s interest: 10% of 80 = 8.`,
  },
];
