import type { Lesson } from '../../lesson';
import { changeRateTemplate } from '../change/changeRate';
import { pointChangeTemplate } from '../change/pointChange';
import { pooledRateTemplate } from '../rate/pooledRate';
import { rateFromPartTemplate } from '../rate/rateFromPart';

export const RATE_LESSONS: readonly Lesson[] = [
  {
    id: 'rates',
    title: 'Finding the rate',
    summary: 'Measure the part in tenths of the whole.',
    ideaMarkdown: `First look for a half or a quarter. Otherwise find **10% of the whole**, and count how many of those fit in the part.

If the part is nearly everything, measure what is missing instead.`,
    buildExample: () =>
      rateFromPartTemplate.buildContent({ rate: 95, base: 360, presentation: { settingIndex: 2 } }),
    reasonMarkdown: `> rate = part ÷ whole × 100

Dividing gives the fraction of the whole, and × 100 turns it into hundredths. Counting tenths does the same without long division.

The whole includes the part. With 6 wins and 14 losses, the whole is 20 games, so the wins are 30%. In a table, add up every row.`,
  },
  {
    id: 'groups',
    title: 'Combining groups',
    summary: 'Add the counts, never the rates.',
    ideaMarkdown: `Rates of different wholes cannot be added. **Turn each rate into a count**, and add the counts.

For an overall rate, add the wholes too.`,
    buildExample: () =>
      pooledRateTemplate.buildContent({
        firstRate: 80,
        firstCount: 20,
        secondRate: 40,
        secondCount: 60,
        presentation: { settingIndex: 0 },
      }),
    reasonMarkdown: `> overall rate =
> all the parts ÷ all the wholes × 100

The larger group pulls the result towards its own rate, so averaging two different rates works only for groups of equal size.

New results are a group too. Five more wins add 5 to the wins and 5 to the games played.`,
  },
  {
    id: 'changeRates',
    title: 'Percentage change',
    summary: 'Compare the change with where it started.',
    ideaMarkdown: `Subtract to find the change. Then ask what percentage that is of the **starting amount**, whether it went up or down.`,
    buildExample: () =>
      changeRateTemplate.buildContent({
        isRise: true,
        rate: 25,
        base: 80,
        presentation: { settingIndex: 0 },
      }),
    reasonMarkdown: `> percentage change =
> change ÷ start × 100

The start is the 100%, because it is the thing that changed.

So the way back has a different rate. From 100 down to 80 is a fall of 20%. From 80 back to 100 is a rise of 25%: the same 20, measured from a smaller start.`,
  },
  {
    id: 'points',
    title: 'Percentage points',
    summary: 'Two ways to say how much a rate has changed.',
    ideaMarkdown: `When a rate itself changes, the plain difference between the two rates is in **percentage points**. From 40% to 50% is 10 points.`,
    buildExample: () =>
      pointChangeTemplate.buildContent({
        firstRate: 40,
        secondRate: 50,
        base: 200,
        presentation: { settingIndex: 0 },
      }),
    reasonMarkdown: `> points = new rate − old rate

Points measure the change against the whole group. A **percentage** change measures it against the old rate: 10 is a quarter of 40, so there are 25% more cyclists.

That is why interest going from 4% to 5% is only 1 point, but costs you 25% more.`,
  },
];
