import type { Lesson } from '../../lesson';
import { divideByDecimalTemplate } from '../powerOfTen/divideByDecimal';
import { multiplyByPowerTemplate } from '../powerOfTen/multiplyByPower';
import { composeScalesTemplate } from '../readCompare/composeScales';
import { largestMixedTemplate } from '../readCompare/largestMixed';
import { regionalScalesTemplate } from '../readCompare/regionalScales';
import { scaleRatioTemplate } from '../readCompare/scaleRatio';
import { significantFiguresTemplate } from '../readCompare/significantFigures';
import { MILLION, THOUSAND } from '../scales';

export const LARGE_NUMBER_LESSONS: readonly Lesson[] = [
  {
    id: 'placeValue',
    title: 'Reading large numbers',
    summary: 'Digits come in threes, and each group has a name.',
    ideaMarkdown: `Each column is worth 10 times the one to its right, so the 7 in 473,000 is worth 70,000. Every three columns make 1,000 times as much, and get a new name.

- 1 thousand = 1,000
- 1 million = 1,000 thousand
- 1 billion = 1,000 million
- 1 trillion = 1,000 billion`,
    buildExample: () =>
      composeScalesTemplate.buildContent({ highPart: 4_000_000, lowPart: 60_000 }),
    reasonMarkdown: `## Why the zeros matter

A zero holds a column open, so that the other digits keep their worth. Every group after the first needs all three digits.`,
  },
  {
    id: 'movingDigits',
    title: 'Multiplying by 10, 100 or 1,000',
    summary: 'The digits move one place for each zero.',
    ideaMarkdown: `Multiplying by 10, 100 or 1,000 moves every digit **left**, one place for each zero. Dividing moves them **right**. Zeros fill the empty columns.

> 3.4 × 1,000 = 3,400`,
    buildExample: () => multiplyByPowerTemplate.buildContent({ value: 3.4, exponent: 3 }),
    reasonMarkdown: `## Why it works

One column to the left, a digit is worth 10 times as much. With two round numbers, multiply the first digits, then move once for every zero: 300 × 4,000 = 12 × 100,000.

## The usual trap

Adding zeros only works for whole numbers. 3.4 × 1,000 is not 34,000, because the 4 takes up one of the three places.`,
  },
  {
    id: 'scaleWords',
    title: 'Millions and billions',
    summary: 'Turn words into digits, and compare like with like.',
    ideaMarkdown: `A word such as million is a multiplier. A thousand has 3 zeros, a million 6, a billion 9 and a trillion 12.

> 3.2 million = 3,200,000

To go back from digits to a word, divide. To compare numbers, put them in the same form.`,
    buildExample: () =>
      largestMixedTemplate.buildContent({
        values: [900_000, 2_100_000, 1_500_000],
        presentation: { scales: [0, MILLION, THOUSAND] },
      }),
    reasonMarkdown: `## The usual trap

The number that looks longest is not always the largest, because a word hides its zeros. 900,000 is less than 2 million.`,
  },
  {
    id: 'regionalScales',
    title: 'Milliard, lakh and crore',
    summary: 'Other names for the same large numbers.',
    ideaMarkdown: `Here a billion is always 1,000 million. Many European languages call that a **milliard**, and keep their word “billion” for our trillion. South Asia counts in **lakh** and **crore**.

- 1 lakh = 100,000
- 1 crore = 100 lakh = 10 million
- 1 million = 10 lakh
- 1 billion = 1 milliard = 100 crore`,
    buildExample: () =>
      regionalScalesTemplate.buildContent({
        mantissa: 4.5,
        wordIndex: 1,
        presentation: { settingIndex: 0 },
      }),
    reasonMarkdown: `## Why it works

Each name stands for a count of zeros: lakh 5, million 6, crore 7 and milliard 9. The difference is how far the digits move.

In India, digits above the thousands are often grouped in twos. This app always groups them in threes.`,
  },
  {
    id: 'mixedScales',
    title: 'Mixing scales',
    summary: 'Use one scale before you subtract or divide.',
    ideaMarkdown: `Put every amount in the same scale first. Each step down, such as billions to millions, multiplies the number in front by 1,000.

> 2.4 billion = 2,400 million

Then 2.4 billion − 60 million = 2,340 million.`,
    buildExample: () =>
      scaleRatioTemplate.buildContent({
        divisor: 60_000_000,
        digit: 4,
        exponent: 1,
        presentation: { settingIndex: 1 },
      }),
    reasonMarkdown: `## Why it works

A scale is a unit. Millions taken from millions leave millions. When you divide millions by millions, the word cancels and a plain number is left.`,
  },
  {
    id: 'rounding',
    title: 'Rounding and significant figures',
    summary: 'The first digit that you drop decides.',
    ideaMarkdown: `Find the last column to keep, and look at the next digit. If it is **5 or more**, round up. Otherwise round down.

**Significant figures** count from the first non-zero digit. To 2 significant figures, 47,382 is 47,000 and 0.004738 is 0.0047.`,
    buildExample: () => significantFiguresTemplate.buildContent({ value: 476_320, digitCount: 2 }),
    reasonMarkdown: `## Why it works

A next digit of 5 marks halfway between the two round numbers. From there up, take the higher one.

## The usual trap

Keep the zeros that hold the size. 476,320 rounds to 480,000, not to 48.`,
  },
  {
    id: 'dividingByDecimals',
    title: 'Dividing by a decimal',
    summary: 'Scale both numbers until the second is whole.',
    ideaMarkdown: `Dividing by a small decimal makes a number larger. There are 100 hundredths in 1, so:

> 4.5 ÷ 0.01 = 450

Multiply both numbers by 10, 100 or 1,000 until the second is whole. Then divide.`,
    buildExample: () =>
      divideByDecimalTemplate.buildContent({ dividend: 0.36, divisorDigit: 4, decimalPlaces: 3 }),
    reasonMarkdown: `## Why it works

A division asks how many times one number fits into another. Make both 1,000 times as large, and it fits just as often.`,
  },
];
