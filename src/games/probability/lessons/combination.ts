import type { Lesson } from '../../lesson';
import { adjacentPairTemplate } from '../combination/adjacentPair';
import { distributeIdenticalTemplate } from '../combination/distributeIdentical';
import { orderedSelectionTemplate } from '../combination/orderedSelection';
import { productRuleTemplate } from '../combination/productRule';
import { repeatedLettersTemplate } from '../combination/repeatedLetters';
import { teamAtLeastOneTemplate } from '../combination/teamAtLeastOne';
import { unorderedSelectionTemplate } from '../combination/unorderedSelection';

const presentation = { settingIndex: 0 };

export const COMBINATION_LESSONS: readonly Lesson[] = [
  {
    id: 'multiplyingChoices',
    title: 'One choice, then another',
    summary: 'Multiply the choices at each stage.',
    ideaMarkdown: `To count the ways to make several choices, count the options for each and multiply.

> ways =
> first choices × second choices`,
    buildExample: () => productRuleTemplate.buildContent({ counts: [4, 3], presentation }),
    reasonMarkdown: `Every first choice can go with every second one, so the ways fill a rectangle. A third choice repeats the whole rectangle: with 2 hats as well, there are 4 × 3 × 2 = 24 outfits.

**When repeats are allowed**, the choices never shrink. 4 letters make 4 × 4 × 4 = 4³ = 64 three-letter codes.

## The usual trap

Adding. 4 + 3 = 7 counts the ways to pick a shirt **or** a jacket, not one of each.`,
  },
  {
    id: 'orderings',
    title: 'When order matters',
    summary: 'Fill one place at a time, with one choice fewer each time.',
    ideaMarkdown: `Fill one place at a time, and multiply the choices. Whoever takes a place cannot take another, so each place has one choice fewer.

To order all n things, count down to 1. That is written n! and called “n factorial”.

> 4! = 4 × 3 × 2 × 1 = 24`,
    buildExample: () =>
      orderedSelectionTemplate.buildContent({ itemCount: 8, pickCount: 3, presentation }),
    reasonMarkdown: `To fill only r places, stop after r numbers. Dividing by (n − r)! cancels the rest: 8! ÷ 5! = 8 × 7 × 6.

> orders = n! / (n − r)!

**A fixed place** has only one choice, so leave it out. If the oldest of 5 people must be first, there are 4! = 24 queues.

## The usual trap

Forgetting that the choices shrink. 3 people can queue in 3 × 2 × 1 = 6 orders, not 3 × 3 = 9.`,
  },
  {
    id: 'togetherOrApart',
    title: 'Together or apart',
    summary: 'Treat a pair as one, or put the two in different gaps.',
    ideaMarkdown: `To keep two **together**, treat the pair as one thing. Order what you now have, then let the two swap.

> together = (n − 1)! × 2`,
    buildExample: () =>
      adjacentPairTemplate.buildContent({ itemCount: 5, isAdjacent: true, presentation }),
    reasonMarkdown: `To keep two **apart**, order the others first. Then put the two in different gaps, so that someone is always between them.

With 5 people, the other 3 have 3! = 6 orders and leave 4 gaps, counting both ends: 6 × 4 × 3 = 72.

Every order has the two together or apart, so the answers add up: 48 + 72 = 120 = 5!.

## The usual trap

Forgetting the swap. Bride then groom is a different order from groom then bride.`,
  },
  {
    id: 'unorderedGroups',
    title: 'Why order does not matter',
    summary: 'Pick in order, then divide by the orders of one group.',
    ideaMarkdown: `A **combination** is a group in which order does not matter: red with blue is the same pair as blue with red. To choose r things from n:

> nCr = n! / (r! (n − r)!)

In your head, multiply r numbers counting down from n, then divide by r!.`,
    buildExample: () =>
      unorderedSelectionTemplate.buildContent({
        itemCount: 7,
        pickCount: 3,
        hasRequiredItem: false,
        presentation,
      }),
    reasonMarkdown: `Picking in order gives n! / (n − r)! lists, and each group appears in r! of them: ABC, ACB, BAC, BCA, CAB and CBA are one group. Dividing by r! counts it only once.

- **Choosing most of them?** Choose who is left out. 8 of 10 has as many ways as 2 of 10.
- **One must be in?** Put them in, and choose the rest from the others.

## The usual trap

Counting a group twice. If 6 teams all play each other once, 6 × 5 = 30 counts each game from both sides. There are 30 ÷ 2 = 15 games.`,
  },
  {
    id: 'groupsWithRules',
    title: 'Groups with a rule',
    summary: 'Multiply for “some of each”, and subtract for “at least one”.',
    ideaMarkdown: `For **some of each kind**, count each kind’s groups and multiply. 4 cats make 6 pairs and 5 dogs make 10, so there are 6 × 10 = 60 ways to pick two of each.

For **at least one**, count every group, then take away the groups with none.

> at least one = all − none`,
    buildExample: () =>
      teamAtLeastOneTemplate.buildContent({
        teamSize: 3,
        requiredCount: 3,
        otherCount: 4,
        presentation,
      }),
    reasonMarkdown: `A team with an adult might have one, two or three: three separate counts. A team with none is a single count, and every other team is one that you want.

## The usual trap

Picking one adult first, then any two others. A team with two adults is then counted twice, once for each adult who could have been picked first.`,
  },
  {
    id: 'identicalItems',
    title: 'Identical letters',
    summary: 'Divide out the swaps that change nothing.',
    ideaMarkdown: `Order the letters as if they were all different. Then, for each letter that repeats, divide by the orders of its copies.

> orders = letters! ÷ copies!`,
    buildExample: () =>
      repeatedLettersTemplate.buildContent({ patternIndex: 3, presentation: { wordIndex: 0 } }),
    reasonMarkdown: `Swapping the two Ls of LEVEL changes nothing, so 5! counts every order twice. The two Es double it again.

## The usual trap

Dividing by the number of copies instead of their orders. The three Es of GEESE have 3! = 6 orders, so it has 120 ÷ 6 = 20.`,
  },
  {
    id: 'sharingOut',
    title: 'Sharing identical things',
    summary: 'Lay them in a row and choose where to split it.',
    ideaMarkdown: `Lay the things in a row and choose which gaps to split it at. The first person gets the first part, the second the next, and so on.

> gaps = things − 1

> splits = people − 1`,
    buildExample: () =>
      distributeIdenticalTemplate.buildContent({ itemCount: 6, recipientCount: 3, presentation }),
    reasonMarkdown: `Splitting 6 coins after the first and the fourth gives shares of 1, 3 and 2. Every choice of gaps gives different shares, and every way to share has its own gaps, so the two counts are equal.

## The usual trap

Splitting at an end, or twice in one gap. That leaves someone with nothing.`,
  },
];
