import type { Lesson } from '../../lesson';
import { complementDrawTemplate } from '../exactChance/complementDraw';
import { singleDrawTemplate } from '../exactChance/singleDraw';
import { removalBandTemplate } from '../likelihood/removalBand';
import { thresholdBandTemplate } from '../likelihood/thresholdBand';

export const BASIC_LESSONS: readonly Lesson[] = [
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
      singleDrawTemplate.buildContent({
        targetCount: 5,
        otherCount: 3,
        presentation: { settingIndex: 2, format: 'percent' },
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
    id: 'likelihoodBands',
    title: 'How likely is it?',
    summary: 'Weigh the outcomes for against those against.',
    ideaMarkdown: `Every chance falls in one of five bands.

- **Impossible:** 0%. No outcome works.
- **Unlikely:** it can happen, but under 50%.
- **Even:** exactly 50%.
- **Likely:** over 50%, but it can fail.
- **Certain:** 100%. Every outcome works.`,
    buildExample: () =>
      removalBandTemplate.buildContent({
        counts: [5, 3],
        removedKindIndex: 0,
        removedCount: 2,
        presentation: { settingIndex: 0 },
      }),
    reasonMarkdown: `First ask whether it can happen, and whether it can fail. Then weigh the outcomes that you want against the rest. Together they make the whole, so the larger side is over half.

> even: wanted = all the rest

## The usual trap

Calling it even because it either happens or does not. Two answers are even only when their counts are equal.`,
  },
  {
    id: 'boundaries',
    title: 'Over, or at least?',
    summary: 'Near the middle or an end, the limit itself decides.',
    ideaMarkdown: `Check whether the limit itself counts.

- **Over, under, more than** and **fewer than** leave it out.
- **At least** and **at most** keep it in.

From 1 to 10, “over 5” is an even chance and “at least 5” is likely. “Over 10” is impossible, and “at most 10” is certain.`,
    buildExample: () =>
      thresholdBandTemplate.buildContent({
        maxNumber: 10,
        threshold: { limit: 5, isLowerBound: true, isInclusive: true },
        presentation: { settingIndex: 0 },
      }),
    reasonMarkdown: `Subtracting counts the steps between two numbers, which leaves one end out. To keep both ends, add 1.

> numbers = last − first + 1

## The usual trap

Being out by one. From 5 to 10 there are 10 − 5 + 1 = 6 numbers, not 5.`,
  },
];
