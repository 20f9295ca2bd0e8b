import { getElement } from '../../../utils/arrays';
import { formatList } from '../../../utils/listFormat';
import { sampleIndex } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { formatProportionEquation } from '../notation';
import type { Proportion } from '../parameters';
import { buildProportionRanking, sampleCloseProportions } from './proportions';

const SETTINGS = [
  {
    container: 'raffle',
    items: 'winning tickets',
    fact: 'tickets win',
    goal: 'one random ticket most likely to win',
  },
  {
    container: 'playlist',
    items: 'jazz songs',
    fact: 'songs are jazz',
    goal: 'one random song most likely to be jazz',
  },
  {
    container: 'tin',
    items: 'ginger biscuits',
    fact: 'biscuits are ginger',
    goal: 'one random biscuit most likely to be ginger',
  },
  {
    container: 'bag',
    items: 'red balls',
    fact: 'balls are red',
    goal: 'one random ball most likely to be red',
  },
];

export const bestShareTemplate: QuestionTemplate<{
  shares: readonly Proportion[];
  presentation: { settingIndex: number };
}> = {
  id: 'bestShare',
  levels: [2],
  lessonId: 'comparingShares',
  sampleParameters: ({ randomSource }) => ({
    shares: sampleCloseProportions(randomSource),
    presentation: { settingIndex: sampleIndex(randomSource, SETTINGS) },
  }),
  buildContent({ shares, presentation }) {
    const { container, items, fact, goal } = getElement(SETTINGS, presentation.settingIndex);
    const choices = shares.map(({ count, totalCount }) => `${count} of ${totalCount}`);
    const { answer, figure, bestProportion, largestCountChoice } = buildProportionRanking(
      choices,
      shares,
    );
    return {
      prompt: `In three ${container}s, ${formatList(choices, 'and')} ${fact}. In which ${container} is ${goal}?`,
      answer,
      explanation: `Compare shares, not counts. The largest is ${formatProportionEquation(bestProportion)}.`,
      steps: [
        ...shares.map((proportion) => `${formatProportionEquation(proportion)}.`),
        `The largest share is ${answer.value}.`,
      ],
      figure,
      mistake: {
        value: largestCountChoice,
        message: `That ${container} has the most ${items}, but not the largest share.`,
      },
    };
  },
};
