import type { Lesson } from './lesson';

const EXACT_CHANCE_MARKDOWN = `When every outcome is equally likely, a chance is the share of outcomes that you want.

> chance = wanted ÷ all

With 3 red balls and 5 blue, red is 3 of the 8 balls: 3/8 = 37.5%.

## Not: subtract from 1

A thing either happens or it does not, so the two chances add up to 1. Not red is 1 − 3/8 = 5/8. This is called the **complement**.

## And: multiply

> A and B = A × (B after A)

A happens some of the time, and B follows in a share of those times. A share of a share is a multiplication.

- **With replacement**, the ball goes back and nothing changes. The draws are **independent**.
- **Without replacement**, the ball stays out, so the next draw has one ball fewer.

### Worked example

**Draw 2 from 3 red balls and 2 blue, without putting any back. What is the chance both are red?**

1. The first is red: 3/5
2. That leaves 2 red among 4: 2/4
3. Multiply: 3/5 × 2/4 = **3/10**

## Or: add, then remove the overlap

> A or B = A + B − both

Adding counts anything in both groups twice, so take it off once.

### Worked example

**Pick a number from 1 to 20. What is the chance of a multiple of 2 or 5?**

1. Multiples of 2: 20 ÷ 2 = 10
2. Multiples of 5: 20 ÷ 5 = 4
3. Multiples of both: 20 ÷ 10 = 2
4. Combine: (10 + 4 − 2)/20 = **3/5**

## At least one

There are many ways to win at least once, but only one way to lose every time. Use the complement.

> at least one = 1 − none

### Worked example

**You have 3 tries, each with a 1/4 chance. What is the chance of at least one win?**

1. Lose once: 1 − 1/4 = 3/4
2. Lose all three: (3/4)³ = 27/64
3. Subtract: 1 − 27/64 = **37/64**

## Exactly so many

Every order of heads and tails is equally likely, so count the orders that fit. The next lesson shows how.

### Worked example

**Flip 5 coins. What is the chance of exactly 2 heads?**

1. All results: 2⁵ = 32
2. Choose the 2 heads: 5 × 4 ÷ 2 = 10
3. Divide: 10/32 = **5/16**

## Given a fact

A fact rules some outcomes out. Count only the ones that are left.

### Worked example

**Two 6-sided dice total at least 10. What is the chance of a double?**

1. Rolls that total 10, 11 or 12: 3 + 2 + 1 = 6
2. Double 5 and double 6 are among them
3. Divide: 2/6 = **1/3**

This works backwards too. Two bags are the same size: A has 3 red balls and B has 2. If a random bag gives you red, it is one of those 5 balls, so the chance it came from A is 3/5.

## The usual trap

Dividing by the others instead of by all. With 3 red and 5 blue, the chance of red is 3/8, not 3/5.`;

const COMBINATION_MARKDOWN = `A combination is a group in which order does not matter. To choose r things from n:

> nCr = n! / (r! (n − r)!)

The ! means multiply down to 1, so 4! = 4 × 3 × 2 × 1 = 24.

## Why order does not matter

Red with blue is the same pair as blue with red. Picking in order gives n! / (n − r)! lists, and each group appears in r! of them. Dividing by r! counts it only once.

In your head, multiply r numbers counting down from n, then divide by r!.

### Worked example

**How many groups of 3 can you pick from 7 people?**

1. Pick three in order: 7 × 6 × 5 = 210
2. Orders of each group: 3! = 6
3. Remove the repeats: 210 ÷ 6 = **35**

## One choice, then another

Every first choice can go with every second one, so multiply.

- 3 shirts and 4 hats make 3 × 4 = 12 outfits.
- 4 cats make 6 pairs and 5 dogs make 10, so there are 6 × 10 = 60 ways to pick two of each.

## When order matters

Fill one place at a time, and multiply the choices.

- **Everyone in a queue:** 4 people have 4! = 24 orders.
- **Only the first places:** the top 2 of 7 runners can finish in 7 × 6 = 42 ways.
- **Repeats allowed:** the choices never shrink, so 4 letters make 4³ = 64 three-letter codes.
- **Identical items:** swapping them changes nothing, so AABBC has 5! ÷ (2! × 2!) = 30 orders.

## Keeping two together

Treat the pair as one person, then let the two swap.

### Worked example

**In how many orders can 5 people queue with the two oldest next to each other?**

1. Order the pair and 3 others: 4! = 24
2. The pair can swap: 2 × 24 = **48**

## At least one

Count every group, then take away the groups with none.

### Worked example

**How many teams of 3 from 3 adults and 4 children have at least one adult?**

1. All teams: 7 × 6 × 5 ÷ 3! = 35
2. Only children: 4 × 3 × 2 ÷ 3! = 4
3. Subtract: 35 − 4 = **31**

## Sharing identical things

Lay them in a row and choose where to split it. You need one split fewer than there are people.

### Worked example

**In how many ways can 3 people share 6 identical coins, at least one each?**

1. Gaps between the coins: 6 − 1 = 5
2. Splits needed: 3 − 1 = 2
3. Choose 2 of the 5 gaps: 5 × 4 ÷ 2 = **10**

## The usual trap

Counting the same group twice. If 6 teams all play each other once, 6 × 5 = 30 counts each game from both sides. There are 30 ÷ 2 = 15 games.`;

const MOST_LIKELY_MARKDOWN = `Count the ways each result can happen. The results share the same total, so there is no need to divide.

> most ways = most likely

When the totals differ, compare shares instead. A bag with 2 red of 3 beats one with 4 red of 10, because 2/3 = 10/15 and 4/10 = 6/15.

## Totals of two dice

The middle total is one more than the number of sides, and every face of the first die can reach it. For 6-sided dice that is 7, with 6 rolls. Each step away from the middle loses one roll.

### Worked example

**With two 6-sided dice, which total is most likely: 4, 8 or 11?**

1. 4 is three steps from 7: 6 − 3 = 3
2. 8 is one step away: 6 − 1 = 5
3. 11 is four steps away: 6 − 4 = 2
4. The most rolls: **8**

## Gaps between two dice

On 6-sided dice, a gap of 0 is one of the 6 doubles. Any other pair can fall two ways round, so a gap of 1 has 2 × 5 = 10 rolls, a gap of 2 has 2 × 4 = 8, and so on.

## Drawing two balls

Count the pairs of each kind. Mixed pairs often win, even when one colour is more common.

### Worked example

**Draw 2 from 5 red balls and 3 blue, without putting any back. Which result is most likely?**

1. Both red: 5 × 4 ÷ 2 = 10
2. Both blue: 3 × 2 ÷ 2 = 3
3. One of each: 5 × 3 = 15
4. The most pairs: **one of each**

## Number of wins

The chances climb to a peak near the average number of wins, then fall. To find the peak, work this out and round down:

> (tries + 1) × chance

If it is already a whole number, it ties with the number below.

### Worked example

**You have 3 tries, each with a 2/3 chance. Which number of wins is most likely?**

1. Multiply: (3 + 1) × 2/3 = 8/3
2. Round down: **2 wins**

## The usual trap

Treating every result as equally likely. Two 6-sided dice have 11 totals, but six rolls make 7 and only one makes 12.`;

const STRATEGY_COMPARISON_MARKDOWN = `Turn each strategy into one number, then write both the same way: as percentages, or as fractions with the same bottom number.

One winning ticket out of 3 beats 2 out of 8, because 1/3 = 4/12 and 2/8 = 3/12.

## Both, or at least one?

- Needing **both** wins is harder than needing one. Multiply: 1/2 × 2/5 = 20%.
- Needing **at least one** is easier. Subtract the chance of losing every time from 1.

### Worked example

**A is at least 1 win in 2 tries, each with a 1/2 chance. B is one try at 80%. Which is more likely?**

1. A loses twice: 1/2 × 1/2 = 1/4
2. A wins otherwise: 1 − 1/4 = 75%
3. 80% is more: **B**

## Two wins out of three

Add two cases: exactly two wins, and all three. The one loss can come first, second or third, so the first case counts 3 times.

### Worked example

**A is at least 2 wins in 3 tries, each with a 1/3 chance. B is one try at 30%. Which is more likely?**

1. Two wins: 3 × (1/3)² × 2/3 = 6/27
2. Three wins: (1/3)³ = 1/27
3. Add: 6/27 + 1/27 = 7/27
4. That is only about 26%: **B**

## Put it back, or keep it out?

Keeping the first ball out makes its colour rarer on the second draw.

- For **two of the same colour**, put it back.
- For **one of each**, keep it out.
- For **red on the second draw**, it makes no difference. Before you start, every ball is equally likely to come second.

## Points on average

Over many plays you collect the prize only a share of the time, and that share is the chance.

> average = chance × prize

### Worked example

**A is a 1/3 chance of 36 points. B is a 2/3 chance of 18. Which scores more on average?**

1. A averages: 1/3 × 36 = 12
2. B averages: 2/3 × 18 = 12
3. The same: **Equal**

## The usual trap

Thinking that two tries double the chance. If they did, two coin flips would always give a head. That happens only 75% of the time.`;

const LIKELIHOOD_MARKDOWN = `Every chance falls in one of five bands.

- **Impossible:** 0%. No outcome works.
- **Unlikely:** it can happen, but under 50%.
- **Even:** exactly 50%.
- **Likely:** over 50%, but it can fail.
- **Certain:** 100%. Every outcome works.

## Compare with half

First ask whether it can happen, and whether it can fail. Then weigh the outcomes you want against the rest. Together they make the whole, so the larger side is over half.

> even: wanted = all the rest

With 5 red balls and 3 blue, red is likely. Take out 2 red and it is 3 against 3: even.

## Several draws

For “at least one”, find the chance of none and subtract it from 1.

### Worked example

**Draw 2 from 1 red ball and 3 blue, without putting any back. How likely is at least one red?**

1. Both blue: 3/4 × 2/3 = 1/2
2. Subtract: 1 − 1/2 = 1/2
3. Exactly half: **Even**

## Matching dice

Any two dice can match, so matches are more common than they feel. Start from “all different”, where each die must miss the earlier ones. With more dice than sides, a match is certain.

### Worked example

**Roll four 6-sided dice. How likely is a match?**

1. All different: 5/6 × 4/6 × 3/6 = 5/18
2. Subtract: 1 − 5/18 = 13/18
3. Over half: **Likely**

## Given a fact

List only the outcomes that fit the fact, and judge from those.

### Worked example

**A random number from 1 to 24 is a multiple of 6. How likely is it to be a multiple of 4 too?**

1. It is 6, 12, 18 or 24
2. Only 12 and 24 work: 2/4 = 1/2
3. Exactly half: **Even**

## The usual trap

Assuming that the middle means even. “Over 7” leaves 7 out, so two 6-sided dice manage it on only 15 of 36 rolls. “At least 2 heads” keeps 2 in, so four coins manage it in 11 of 16 results.`;

export const PROBABILITY_LESSONS: readonly Lesson[] = [
  { questionType: 'exactChance', title: 'Exact chance', markdown: EXACT_CHANCE_MARKDOWN },
  { questionType: 'combination', title: 'Counting combinations', markdown: COMBINATION_MARKDOWN },
  { questionType: 'mostLikely', title: 'Most likely outcome', markdown: MOST_LIKELY_MARKDOWN },
  {
    questionType: 'strategyComparison',
    title: 'Comparing strategies',
    markdown: STRATEGY_COMPARISON_MARKDOWN,
  },
  { questionType: 'likelihood', title: 'How likely is it?', markdown: LIKELIHOOD_MARKDOWN },
];
