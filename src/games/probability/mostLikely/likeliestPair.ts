import { computeProduct, getElement } from '../../../utils/arrays';
import { sampleElement, sampleIndex, sampleInteger, sampleUntil } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { countCombinations } from '../counting';
import { DRAW_SETTINGS } from '../settings';
import { capitalizeText, describeCollection, describePicks } from '../wording';
import { buildComparison, buildOutcomeGroups, findUniqueMaxIndex } from './ranking';

/** The pairs of the first kind, and the pairs with one of each of the last two kinds. */
function listPairCounts(counts: readonly number[]): number[] {
  return [countCombinations(getElement(counts, 0), 2), computeProduct(counts.slice(-2))];
}

export const likeliestPairTemplate: QuestionTemplate<{
  /** Two or three kinds, of which the first is the most common. */
  counts: readonly number[];
  presentation: { settingIndex: number };
}> = {
  id: 'likeliestPair',
  levels: [3, 4],
  lessonId: 'likeliestPairs',
  sampleParameters({ randomSource, level }) {
    const maxIndex = sampleElement(randomSource, [0, 0, 0, 1, 1, 1, 1, -1, -1, -1]);
    const counts = sampleUntil(
      () => {
        const firstCount = sampleInteger(randomSource, 4, level === 3 ? 11 : 10);
        const sampleOtherCount = () => sampleInteger(randomSource, 2, Math.min(7, firstCount - 1));
        return level === 3
          ? [firstCount, sampleOtherCount()]
          : [firstCount, sampleOtherCount(), sampleOtherCount()];
      },
      (candidate) => findUniqueMaxIndex(listPairCounts(candidate)) === maxIndex,
    );
    return { counts, presentation: { settingIndex: sampleIndex(randomSource, DRAW_SETTINGS) } };
  },
  buildContent({ counts, presentation }) {
    const setting = getElement(DRAW_SETTINGS, presentation.settingIndex);
    const [firstKind] = setting.kinds;
    const firstCount = getElement(counts, 0);
    const mixedKinds = setting.kinds.slice(counts.length - 2, counts.length);
    const labels = [`Both ${firstKind}`, `One ${mixedKinds.join(', one ')}`];
    const pairCounts = listPairCounts(counts);
    const equations = [
      `${firstCount} × ${firstCount - 1} ÷ 2 = ${pairCounts[0]}`,
      `${counts.slice(-2).join(' × ')} = ${pairCounts[1]}`,
    ];
    const { answer, conclusion } = buildComparison(labels, pairCounts);
    const comparisonText = `It is ${pairCounts[0]} pairs against ${pairCounts[1]}, so ${conclusion}.`;
    return {
      prompt: `${describeCollection(setting, counts)} ${describePicks(setting, 2)} Which of these results is more likely?`,
      answer,
      explanation: comparisonText,
      steps: [
        ...labels.map((label, index) => `${label}: ${equations[index]} pairs.`),
        comparisonText,
      ],
      figure: {
        kind: 'itemArray',
        description: `${pairCounts[0]} pairs are both ${firstKind}, and ${pairCounts[1]} are ${mixedKinds.join(' with ')}.`,
        shape: 'square',
        groups: buildOutcomeGroups(labels, pairCounts, equations),
        caption: 'Each square is one possible pair.',
      },
      mistake:
        answer.value === labels[0]
          ? undefined
          : {
              value: `Both ${firstKind}`,
              message: `${capitalizeText(firstKind)} is the most common, but it is the pairs that count.`,
            },
    };
  },
};
