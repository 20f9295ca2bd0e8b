import type { Lesson } from '../../lesson';
import { anyRedBandTemplate } from '../likelihood/anyRedBand';
import { conditionalBandTemplate } from '../likelihood/conditionalBand';
import { headCountBandTemplate } from '../likelihood/headCountBand';
import { matchBandTemplate } from '../likelihood/matchBand';
import { removalBandTemplate } from '../likelihood/removalBand';

const presentation = { settingIndex: 0 };

export const LIKELIHOOD_LESSONS: readonly Lesson[] = [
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
        presentation,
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

From 1 to 10, “over 5” is even and “at least 5” is likely. “Over 10” is impossible, and “at most 10” is certain.`,
    buildExample: () =>
      headCountBandTemplate.buildContent({
        trialCount: 4,
        threshold: { limit: 2, isLowerBound: true, isInclusive: true },
        presentation,
      }),
    reasonMarkdown: `Numbers of heads and totals of dice are balanced about the middle. If one result sits exactly there, the side that gets it is over half. If none does, as with 3 or 5 coins, the two halves are even.

## The usual trap

Assuming that the middle means even. “Over 7” leaves 7 out, so two dice numbered 1 to 6 manage it on only 15 of 36 rolls.`,
  },
  {
    id: 'severalPicks',
    title: 'Several picks',
    summary: 'Judge “at least one” by the chance of none.',
    ideaMarkdown: `First see whether you could miss every time. If there are too few of the other kind, at least one is **certain**. Otherwise find the chance of none.

> at least one = 1 − none`,
    buildExample: () =>
      anyRedBandTemplate.buildContent({
        counts: [2, 4],
        pickCount: 2,
        isNegated: false,
        presentation,
      }),
    reasonMarkdown: `There is only one way to get none: miss every time. Each miss also removes one of the other kind, which makes the next miss harder.

## The usual trap

Judging by one pick. A single sock is black only 2 times in 6, yet two socks are likely to include one.`,
  },
  {
    id: 'matches',
    title: 'Matches are common',
    summary: 'Start from the chance that all are different.',
    ideaMarkdown: `For all to differ, each one must miss every earlier one, so it has one option fewer than the last.

> match = 1 − all different

With more spinners than numbers, the options run out and a match is **certain**.`,
    buildExample: () =>
      matchBandTemplate.buildContent({
        pickCount: 4,
        optionCount: 6,
        isMatchGoal: true,
        presentation,
      }),
    reasonMarkdown: `Any two can match, and pairs add up quickly: 4 spinners make 4 × 3 ÷ 2 = 6 of them. That is also why just 23 people are likely to include two who share a birthday.

## The usual trap

Thinking of one pair. Two of these spinners match only 1 time in 6, but four have many more chances.`,
  },
  {
    id: 'likelihoodGivenFact',
    title: 'How likely, given a fact?',
    summary: 'Judge from the outcomes that are left.',
    ideaMarkdown: `List only the outcomes that fit the fact, and judge from those.

> chance = wanted and left ÷ all left`,
    buildExample: () =>
      conditionalBandTemplate.buildContent({
        maxNumber: 24,
        givenDivisor: 6,
        askedDivisor: 4,
        presentation,
      }),
    reasonMarkdown: `A fact can move a chance to any band. Every multiple of 6 is a multiple of 3, so that becomes certain. None up to 24 is a multiple of 5, so that becomes impossible.

## The usual trap

Ignoring the fact. Only 6 of all 24 numbers are multiples of 4, but most of the 24 are already ruled out.`,
  },
];
