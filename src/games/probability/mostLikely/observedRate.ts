import { getElement } from '../../../utils/arrays';
import { sampleIndex } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { formatProportionEquation, formatSum } from '../notation';
import type { Proportion } from '../parameters';
import { buildProportionRanking, sampleCloseProportions } from './proportions';

const SETTINGS = [
  {
    subject: 'recent trips',
    question: 'which service is most likely to be late next time',
    headings: ['Service', 'Late', 'On time'],
    names: ['Bus', 'Train', 'Ferry'],
    events: 'late trips',
  },
  {
    subject: 'the seeds you sowed',
    question: 'which kind is most likely to grow next time',
    headings: ['Seed', 'Grew', 'Failed'],
    names: ['Basil', 'Mint', 'Chive'],
    events: 'seeds that grew',
  },
  {
    subject: 'recent shots',
    question: 'who is most likely to score with their next shot',
    headings: ['Player', 'Scored', 'Missed'],
    names: ['Guard', 'Centre', 'Forward'],
    events: 'scoring shots',
  },
];

export const observedRateTemplate: QuestionTemplate<{
  shares: readonly Proportion[];
  presentation: { settingIndex: number };
}> = {
  id: 'observedRate',
  levels: [3],
  lessonId: 'observedFrequencies',
  sampleParameters: ({ randomSource }) => ({
    shares: sampleCloseProportions(randomSource),
    presentation: { settingIndex: sampleIndex(randomSource, SETTINGS) },
  }),
  buildContent({ shares, presentation }) {
    const { subject, question, headings, names, events } = getElement(
      SETTINGS,
      presentation.settingIndex,
    );
    const { answer, figure, bestProportion, largestCountChoice } = buildProportionRanking(
      names,
      shares,
    );
    const records = shares.map((proportion, index) => ({
      name: getElement(names, index),
      proportion,
      counts: [proportion.count, proportion.totalCount - proportion.count],
    }));
    const conclusion = `${answer.value} has the largest share of ${events}`;
    return {
      prompt: `The table shows ${subject}. Going by this record, ${question}?`,
      table: {
        rows: [headings, ...records.map(({ name, counts }) => [name, ...counts.map(String)])],
      },
      answer,
      explanation: `${conclusion}: ${formatProportionEquation(bestProportion)}.`,
      steps: [
        ...records.map(
          ({ name, proportion, counts }) =>
            `${name}: ${formatSum(counts)} in all, and ${formatProportionEquation(proportion)}.`,
        ),
        `${conclusion}.`,
      ],
      figure,
      mistake: {
        value: largestCountChoice,
        message: `That has the most ${events}, but out of more tries.`,
      },
    };
  },
};
