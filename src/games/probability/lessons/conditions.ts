import type { Lesson } from '../../lesson';
import { baseRateTemplate } from '../exactChance/baseRate';
import { conditionalDiceTemplate } from '../exactChance/conditionalDice';

export const CONDITION_LESSONS: readonly Lesson[] = [
  {
    id: 'givenFact',
    title: 'Given a fact',
    summary: 'Count only what is still possible.',
    ideaMarkdown: `A fact rules some outcomes out. Count only the ones that are left.

> chance =
> wanted and left ÷ all that are left

In a table, that means keeping one row or one column.`,
    buildExample: () =>
      conditionalDiceTemplate.buildContent({
        sideCount: 6,
        minTotal: 10,
        isDouble: true,
        presentation: { settingIndex: 0, format: 'fraction' },
      }),
    reasonMarkdown: `The outcomes that are left are still equally likely, so they become the new whole. A fact can even make a thing certain or impossible: a multiple of 6 is always a multiple of 3, and never odd.

This works backwards too. Two boxes hold 10 chocolates each: A has 3 dark and B has 2. If a random box gives you a dark one, it is one of those 5, so the chance it came from A is 3/5.

## The usual trap

Swapping the fact and the question. The chance that A gives a dark one is only 3/10.`,
  },
  {
    id: 'baseRates',
    title: 'Rare things and false alarms',
    summary: 'Turn the percentages into counts.',
    ideaMarkdown: `No test is perfect. To see what a warning is worth, count the true alarms and the false ones.

> chance = true alarms ÷ all alarms`,
    buildExample: () =>
      baseRateTemplate.buildContent({
        populationSize: 200,
        affectedCount: 20,
        truePositivePercent: 90,
        falsePositivePercent: 20,
        presentation: { settingIndex: 0, format: 'either' },
      }),
    reasonMarkdown: `When a thing is rare, a small share of the large group can outnumber a large share of the small one. How common it is to start with is called the **base rate**.

## The usual trap

Answering 90%. That is how often spam is flagged, not how often a flag means spam.`,
  },
];
