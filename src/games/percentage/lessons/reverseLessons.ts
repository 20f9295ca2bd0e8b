import type { Lesson } from '../../lesson';
import { baseFromPartTemplate } from '../baseAmount/baseFromPart';
import { baseBeforeRiseTemplate } from '../change/baseBeforeRise';
import { baseBeforeRiseAndFallTemplate } from '../change/baseBeforeRiseAndFall';
import { priceBeforeDiscountTemplate } from '../discount/priceBeforeDiscount';
import { marginFromMarkupTemplate } from '../rate/marginFromMarkup';

export const REVERSE_LESSONS: readonly Lesson[] = [
  {
    id: 'bases',
    title: 'Finding the whole',
    summary: 'Go down to one block, then up to 100%.',
    ideaMarkdown: `You know a part and its rate. Cut the part into **equal blocks** that also fit into 100%. Find one block, then count up to the whole.`,
    buildExample: () =>
      baseFromPartTemplate.buildContent({ rate: 60, base: 150, presentation: { settingIndex: 2 } }),
    reasonMarkdown: `> whole = part ÷ rate × 100

That formula uses blocks of 1%. Larger blocks give the same answer with an easier division. Do not take the percentage of the number you are given: it is already the part.

A difference is a part too. If 55% is 40 more than 45%, then 10% is 40, and the whole is 400.`,
  },
  {
    id: 'reverseDecreases',
    title: 'Before a discount',
    summary: 'What is left is less than 100% of the original.',
    ideaMarkdown: `The original amount is the 100%. First ask **what percentage is left**. Then find one block, and count up to the whole.`,
    buildExample: () =>
      priceBeforeDiscountTemplate.buildContent({
        rate: 20,
        base: 150,
        presentation: { settingIndex: 0 },
      }),
    reasonMarkdown: `> original =
> what is left ÷ (100 − rate) × 100

Adding 20% back does not work: 20% of $120 is only $24, but the discount was 20% of the larger $150.

Check by going forwards: 150 − 30 = 120.`,
  },
  {
    id: 'reverseIncreases',
    title: 'Before a rise or tax',
    summary: 'The new amount is more than 100% of the original.',
    ideaMarkdown: `After a rise, a tax or interest, you have the original 100% **plus the extra**. Cut that total into equal blocks, and keep the ones that make 100%.`,
    buildExample: () =>
      baseBeforeRiseTemplate.buildContent({
        rate: 25,
        base: 240,
        presentation: { settingIndex: 0 },
      }),
    reasonMarkdown: `> original = total ÷ (100 + rate) × 100

Taking 25% off the new rent removes too much: 25% of $300 is $75, but the rise was 25% of the smaller $240.

Two items with 40% off the second work alike: together they cost 100% + 60% = 160% of one price.`,
  },
  {
    id: 'margins',
    title: 'Mark-up and margin',
    summary: 'One profit, measured against two different wholes.',
    ideaMarkdown: `Profit is the selling price less the cost. **Mark-up** compares it with the cost, and **margin** with the selling price.

> mark-up = profit ÷ cost × 100

> margin = profit ÷ selling price × 100`,
    buildExample: () =>
      marginFromMarkupTemplate.buildContent({
        rate: 25,
        base: 160,
        presentation: { settingIndex: 1 },
      }),
    reasonMarkdown: `The profit here is one block. The cost has 4 blocks and the price has 5, so the margin is smaller than the mark-up.

To set a price from a margin, treat the price as 100%. A 20% margin makes the cost 80% of it.`,
  },
  {
    id: 'reverseSequences',
    title: 'Undoing two steps',
    summary: 'Work backwards, last step first.',
    ideaMarkdown: `Start from the end and **undo the last step first**. Undo a percentage with blocks. Undo a fixed amount, such as a coupon or fixed pay, by adding or subtracting.`,
    buildExample: () =>
      baseBeforeRiseAndFallTemplate.buildContent({
        firstRate: 50,
        secondRate: 25,
        base: 160,
        presentation: { settingIndex: 0 },
      }),
    reasonMarkdown: `Each rate belongs to the amount just before it, so you need the middle amount to reach the first.

If you know only the overall loss, work in percentages. Up 20% and down 20% ends at 80% of 120% = 96%, so the loss is 4% of the start.`,
  },
];
