import type { Lesson } from './lesson';

const READ_COMPARE_MARKDOWN = `
One number can be written in words, in digits or with a power of ten. Put numbers in the same form and they are easy to compare.

> 3.2 million = 3.2×10⁶

The small raised number is the **exponent**, or power: how many times you multiply by 10. On the keypad, **e** means “times 10 to the power”, so type **3.2e6** or 3200000.

## Why digits come in threes

Each column is worth 10 times the one to its right, so the 7 in 473,000 is worth 70,000. Every three columns make 1,000 times more, and get a new name.

- 1 thousand = 1,000 = 10³
- 1 million = 1,000 thousand = 10⁶
- 1 billion = 1,000 million = 10⁹
- 1 trillion = 1,000 billion = 10¹²

Every group after the first needs all three digits: 4 million 60 thousand is 4,060,000.

### Worked example

**Which is larger: 45×10⁵ or 0.3×10⁷?**

1. Put one digit before the point: 45×10⁵ = 4.5×10⁶
2. Do the same again: 0.3×10⁷ = 3×10⁶
3. The exponents match and 4.5 beats 3, so **45×10⁵** is larger.

### Worked example

**2.4 billion is how many times as large as 60 million?**

1. Use one scale: 2.4 billion = 2,400 million
2. Divide the millions: 2,400 ÷ 60 = **40**

## The usual trap

The number that looks longest, or has the highest exponent, is not always the largest. 900,000 is less than 2 million.
`;

const POWER_OF_TEN_MARKDOWN = `
Multiplying by 10, 100 or 1,000 keeps the digits and moves the point right, one place for each zero. Dividing moves it left.

> 3.4 × 1,000 = 3,400

Dividing by a small decimal makes a number larger. There are 100 hundredths in 1, so 4.5 ÷ 0.01 = 4.5 × 100 = 450.

## Why exponents add

An exponent counts tens multiplied together. Four of them times three more make seven.

> 10⁴ × 10³ = 10⁷

Dividing cancels tens, so the exponents subtract: 10⁷ ÷ 10³ = 10⁴.

### Worked example

**What is (5×10²) × (4×10³)?**

1. Multiply the numbers in front: 5 × 4 = 20
2. Add the exponents: 2 + 3 = 5
3. Put them together: 20×10⁵ = **2,000,000**

### Worked example

**What is (2.4×10⁸) ÷ (6×10⁴)?**

1. Divide the numbers in front: 2.4 ÷ 6 = 0.4
2. Subtract the exponents: 8 − 4 = 4
3. Put them together: 0.4×10⁴ = **4,000**

## Sums are different

You can only add like to like, so make the exponents match first.

### Worked example

**What is (3.2×10⁶) + (5×10⁵)?**

1. Match the exponents: 5×10⁵ = 0.5×10⁶
2. Add the numbers in front: 3.2 + 0.5 = 3.7
3. Keep the exponent: 3.7×10⁶ = **3,700,000**

## The usual trap

Adding zeros only works for whole numbers. 3.4 × 1,000 is not 34,000, because the 4 takes up one of the three places.
`;

const UNIT_ALIGNMENT_MARKDOWN = `
Before you add, subtract or divide two amounts, put them in the same unit.

> 2.5 kg = 2,500 g

- 1 km is 1,000 m
- 1 m is 100 cm, or 1,000 mm
- 1 cm is 10 mm
- 1 kg is 1,000 g
- 1 g is 1,000 mg
- 1 L is 1,000 mL

## Why smaller units multiply

The amount stays the same, so it takes more small units to make it. Going to a smaller unit, **multiply**. Going to a larger one, **divide**.

## Reporting scales

A label such as “in thousands” is a unit too. In that table, 4,500 stands for 4,500 × 1,000 = 4.5 million.

### Worked example

**Income is 2.4 (in millions) and spending is 900 (in thousands). How much is left, in thousands?**

1. Put the income in thousands: 2.4 × 1,000 = 2,400
2. Subtract: 2,400 − 900 = **1,500**

### Worked example

**A cost is $36 (in billions) and the population is 90 (in thousands). What is the cost per person?**

1. Divide the figures: 36 ÷ 90 = 0.4
2. Divide the scales: 10⁹ ÷ 10³ = 10⁶
3. Put them together: 0.4×10⁶ = **$400,000**

## Areas convert twice

A square metre is 100 cm long and 100 cm wide, so the factor counts once for each side.

### Worked example

**Convert 3.5 m² to cm².**

1. Find the cm² in one square metre: 100 × 100 = 10,000
2. Multiply: 3.5 × 10,000 = **35,000**

## The usual trap

It is easy to work with the figures and forget their labels. 2.5 kg plus 40 g is 2,540 g, not 42.5. Check which unit the question asks for, too.
`;

const ESTIMATE_CHECK_MARKDOWN = `
You can catch a lost zero without the exact answer. Round each number to its first digit, then work with those.

> 21 × 49 is about 20 × 50

## Why rough is enough

Rounding changes a result a little. A misplaced zero changes it tenfold, so it still stands out.

## Choosing your answer

Compare the claim with your estimate. “Off by” counts **times**, and too big and too small share a button.

- **Reasonable**: about the same size
- **Off by ×10**: 10 times too big or too small
- **Off by ×10²**: 100 times
- **Off by ×10³**: 1,000 times

For a percentage, find 1% first: 1% of 50 million = 500,000. For a time, match the units and divide the amount by the rate: 60 L at 300 mL a minute takes 60,000 ÷ 300 = 200 minutes.

### Worked example

**Square tiles 10 cm wide cover a floor 4 m by 5 m. Does that take about 200 tiles?**

1. Tiles along one side: 400 ÷ 10 = 40
2. Tiles along the other: 500 ÷ 10 = 50
3. The whole floor: 40 × 50 = 2,000
4. Compare: 2,000 ÷ 200 = 10, so **Off by ×10**

### Worked example

**19 million people each use 5 g of salt a day. Is that about 30,000 kg in 30 days?**

1. Grams for one person: 5 × 30 = 150
2. In kilograms: 150 ÷ 1,000 = 0.15
3. Round and multiply: 20 million × 0.15 = 3 million
4. Compare: 3 million ÷ 30,000 = 100, so **Off by ×10²**

## The usual trap

A claim with the right first digits feels right. Make your own estimate before you trust its zeros.
`;

export const MAGNITUDE_LESSONS: readonly Lesson[] = [
  { questionType: 'readCompare', title: 'Reading large numbers', markdown: READ_COMPARE_MARKDOWN },
  { questionType: 'powerOfTen', title: 'Moving zeros', markdown: POWER_OF_TEN_MARKDOWN },
  { questionType: 'unitAlignment', title: 'Aligning units', markdown: UNIT_ALIGNMENT_MARKDOWN },
  { questionType: 'estimateCheck', title: 'Checking estimates', markdown: ESTIMATE_CHECK_MARKDOWN },
];
