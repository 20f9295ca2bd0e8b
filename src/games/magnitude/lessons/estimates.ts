import type { Lesson } from '../../lesson';
import { checkDurationTemplate } from '../estimateCheck/checkDuration';
import { checkEverydayTemplate } from '../estimateCheck/checkEveryday';
import { checkProductTemplate } from '../estimateCheck/checkProduct';

export const ESTIMATE_LESSONS: readonly Lesson[] = [
  {
    id: 'checkingClaims',
    title: 'Checking a claim',
    summary: 'Round, work it out, and compare the sizes.',
    ideaMarkdown: `You can catch a lost zero without the exact answer. Round each number to its first digit, work with those, and compare. The answer is the same whether the claim is too big or too small.

- **Reasonable**: about the same size
- **Off by ×10**: 10 times too big or too small
- **Off by ×10²**: 100 times
- **Off by ×10³**: 1,000 times`,
    buildExample: () =>
      checkProductTemplate.buildContent({
        operands: { count: 39, size: 61 },
        errorExponent: 2,
        presentation: { settingIndex: 0 },
      }),
    reasonMarkdown: `## Why rough is enough

Rounding changes a result a little. A misplaced zero changes it tenfold, so it still stands out.

## The usual trap

A claim with the right first digits feels right. Make your own estimate before you trust its zeros.`,
  },
  {
    id: 'sharesAndRates',
    title: 'Shares, percentages and times',
    summary: 'Cancel zeros before you divide.',
    ideaMarkdown: `- For a **share**, cancel the same zeros from both numbers: 240,000 ÷ 600 = 2,400 ÷ 6.
- For a **percentage**, find 1% first: 1% of 50 million = 500,000.
- For a **time**, match the units, then divide the amount by the rate.`,
    buildExample: () =>
      checkDurationTemplate.buildContent({
        operands: { amount: 60, rate: 290, isPerSecond: false },
        errorExponent: 1,
        presentation: { settingIndex: 0 },
      }),
    reasonMarkdown: `## Why zeros cancel

A tenth of the money among a tenth of the people gives each the same share. Dividing both numbers by 10 never changes the answer.`,
  },
  {
    id: 'everydayEstimates',
    title: 'Everyday estimates',
    summary: 'Build a big number from small, easy steps.',
    ideaMarkdown: `Start with one person, one minute or one row, and scale up a step at a time. Round numbers are close enough:

- Count a day as 25 hours
- Count a year as 50 weeks, or as 400 days

For a floor, count the tiles along each side, then multiply.`,
    buildExample: () =>
      checkEverydayTemplate.buildContent({
        operands: { scenarioIndex: 6, rate: 79 },
        errorExponent: 1,
      }),
    reasonMarkdown: `## Why it works

Each rounding is out by a tenth or so. Even several together come nowhere near ten times.

## The usual trap

It is easy to skip a step. Say the unit after each one: per minute, per hour, per day.`,
  },
];
