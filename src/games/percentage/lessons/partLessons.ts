import type { Lesson } from '../../lesson';
import { billWithTipTemplate } from '../comparedAmount/billWithTip';
import { partFromOnePercentTemplate } from '../comparedAmount/partFromOnePercent';
import { partOfBaseTemplate } from '../comparedAmount/partOfBase';
import { salePriceTemplate } from '../discount/salePrice';

export const PART_LESSONS: readonly Lesson[] = [
  {
    id: 'parts',
    title: 'Finding a part',
    summary: 'Build any round rate from halves, quarters and tenths.',
    ideaMarkdown: `Per cent means “out of 100”, so the whole is always **100%**. Three rates take one division:

- **50%** is a half: divide by 2.
- **25%** is a quarter: halve it twice.
- **10%** is a tenth: divide by 10.

Build the others from these blocks. 5% is half of a tenth.`,
    buildExample: () =>
      partOfBaseTemplate.buildContent({ rate: 35, base: 240, presentation: { settingIndex: 1 } }),
    reasonMarkdown: `> part = whole × rate ÷ 100

Every 10% block of one whole is the same size, so you can add blocks or take them away. Near the top, taking away is quicker: 95% of 280 is all of it but 5%, so 280 − 14 = 266.

In a table, take the whole and the rate from the same row.`,
  },
  {
    id: 'onePercent',
    title: 'Building from 1%',
    summary: 'Fees, commission and other awkward rates.',
    ideaMarkdown: `**1%** is a hundredth: divide by 100. A small rate is a few of those, so 3% of 700 is 3 × 7 = 21.

For a larger rate, start from the nearest round one and adjust: 12% is 10% + 2%, and 49% is 50% − 1%.`,
    buildExample: () =>
      partFromOnePercentTemplate.buildContent({
        rate: 12,
        base: 600,
        presentation: { settingIndex: 1 },
      }),
    reasonMarkdown: `> 1% = whole ÷ 100

The whole is 100 blocks of 1%, so the rate tells you how many of them to take.

**Commission** is a percentage of the sales, not of the pay. With $400 fixed and 3% of $2,000 in sales, the pay is 400 + 60 = 460.`,
  },
  {
    id: 'decreases',
    title: 'Discounts and what is left',
    summary: 'Take the part away, or go straight to the rest.',
    ideaMarkdown: `A discount is a part of the full price. Find that part, then **take it away**.

If more than half goes, it is quicker to find what stays: 70% off leaves 30%.`,
    buildExample: () =>
      salePriceTemplate.buildContent({ rate: 25, base: 80, presentation: { settingIndex: 0 } }),
    reasonMarkdown: `> what is left = whole − part

The part and the rest always make 100%. Check which one the question wants: the saving is not the price you pay.

With an offer on a second item, only one of the two prices is reduced.`,
  },
  {
    id: 'increases',
    title: 'Rises, tax and tips',
    summary: 'Find the extra, then add it on.',
    ideaMarkdown: `A rise, a tax and a tip all work alike. The amount you start with is 100%. Find the extra part of it, then **add it on**.`,
    buildExample: () =>
      billWithTipTemplate.buildContent({ rate: 15, base: 60, presentation: { settingIndex: 0 } }),
    reasonMarkdown: `> total = whole + part

You keep all of the whole and gain some more, so the total is over 100%: a 15% tip makes it 115% of the bill.

Add the part, not the rate. 15% on top of $60 is $9 more, not $15 more.`,
  },
];
