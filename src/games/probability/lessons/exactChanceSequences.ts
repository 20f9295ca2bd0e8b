import type { Lesson } from '../../lesson';
import { exactHeadsTemplate } from '../exactChance/exactHeads';

export const SEQUENCE_CHANCE_LESSON: Lesson = {
  id: 'countedChances',
  title: 'Exactly so many',
  summary: 'Count the orders that fit.',
  ideaMarkdown: `When each try is an even chance, every sequence of results is equally likely. Each extra try doubles the number of sequences.

> chance = orders that fit ÷ all sequences`,
  buildExample: () =>
    exactHeadsTemplate.buildContent({
      trialCount: 5,
      successCount: 2,
      isLowerLimit: false,
      presentation: { settingIndex: 0, format: 'fraction' },
    }),
  reasonMarkdown: `A sequence is fixed once you choose which coins show heads, so the orders that fit are a combination. Choosing the tails instead gives the same count, so choose whichever is fewer.

## The usual trap

Counting only one order, such as the heads coming first.`,
};
