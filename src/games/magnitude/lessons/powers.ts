import type { Lesson } from '../../lesson';
import { negativePowerTemplate } from '../powerOfTen/negativePower';
import { scientificProductTemplate } from '../powerOfTen/scientificProduct';
import { scientificSumTemplate } from '../powerOfTen/scientificSum';
import { findExponentTemplate } from '../readCompare/findExponent';
import { normalFormTemplate } from '../readCompare/normalForm';

export const POWER_LESSONS: readonly Lesson[] = [
  {
    id: 'exponents',
    title: 'Powers of ten',
    summary: 'An exponent counts the places that digits move.',
    ideaMarkdown: `The small raised number is the **exponent**, or power: how many times you multiply by 10. A thousand is 10³, a million 10⁶, a billion 10⁹ and a trillion 10¹².

> 3.2 million = 3.2 × 10⁶

This is called **scientific form**. On the keypad, **e** means “times 10 to the power”, so type **3.2e6** or 3200000.`,
    buildExample: () => findExponentTemplate.buildContent({ mantissa: 3.2, exponent: 6 }),
    reasonMarkdown: `## Why it works

Each ten moves the digits one place left. Dividing moves them back, so 10⁷ ÷ 10³ = 10⁴.

## The usual trap

Count places, not zeros. 3,200,000 has 5 zeros, but its exponent is 6.`,
  },
  {
    id: 'negativeExponents',
    title: 'Negative exponents',
    summary: 'A minus sign in the exponent means divide.',
    ideaMarkdown: `A negative exponent counts how many times you **divide** by 10, so the digits move right.

- 10¹ = 10
- 10⁰ = 1
- 10⁻¹ = 0.1
- 10⁻² = 0.01

> 10⁻³ = 1 ÷ 1,000`,
    buildExample: () => negativePowerTemplate.buildContent({ mantissa: 4.5, exponent: -3 }),
    reasonMarkdown: `## Why it works

Each step down in the exponent divides by 10, and the pattern carries on below zero.

## The usual trap

The number is small, not negative. The first digit takes up one of the places, so 4.5 × 10⁻³ is 0.0045, not 0.00045.`,
  },
  {
    id: 'normalForm',
    title: 'Normal scientific form',
    summary: 'One non-zero digit in front makes numbers easy to compare.',
    ideaMarkdown: `In **normal form**, also called standard form, the number in front has one non-zero digit before its decimal part: it is at least 1, and under 10.

> 45 × 10⁵ = 4.5 × 10⁶

In normal form, the higher exponent wins, and −3 is higher than −4. If the exponents match, compare the numbers in front.`,
    buildExample: () =>
      normalFormTemplate.buildContent({
        mantissa: 450,
        exponent: 5,
        presentation: { choiceOffsets: [-2, -1, 1, 2] },
      }),
    reasonMarkdown: `## Why it works

Dividing one part by 10 and multiplying the other by 10 leaves the value the same.

## The usual trap

Outside normal form, the highest exponent can lose. 0.3 × 10⁷ = 3 × 10⁶, which is less than 45 × 10⁵.`,
  },
  {
    id: 'multiplyingPowers',
    title: 'Multiplying and dividing powers',
    summary: 'Add the exponents to multiply, and subtract to divide.',
    ideaMarkdown: `Deal with the numbers in front first, then with the exponents. To multiply, **add** the exponents. To divide, **subtract** them.

> 10⁴ × 10³ = 10⁷`,
    buildExample: () => scientificProductTemplate.buildContent({ first: 50_000, second: 4000 }),
    reasonMarkdown: `## Why exponents add

An exponent counts tens multiplied together. Four of them times three more make seven. Dividing cancels tens, so 10⁷ ÷ 10³ = 10⁴.

## The usual trap

Keep each minus sign. Taking away a negative adds, so 10⁴ ÷ 10⁻³ = 10⁷.`,
  },
  {
    id: 'addingPowers',
    title: 'Adding powers',
    summary: 'Match the exponents first.',
    ideaMarkdown: `You can only add like to like. Rewrite the smaller number with the larger one’s exponent, then add the numbers in front.

> 5 × 10⁵ = 0.5 × 10⁶`,
    buildExample: () => scientificSumTemplate.buildContent({ first: 3_200_000, second: 500_000 }),
    reasonMarkdown: `## Why it works

Matching the exponents lines the digits up in their columns. The exponent then stays as it is, just as millions plus millions make millions.`,
  },
];
