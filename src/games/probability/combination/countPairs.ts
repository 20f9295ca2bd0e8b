import { getElement } from '../../../utils/arrays';
import { sampleIndex, sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { countCombinations } from '../counting';
import { formatCombination, formatCombinationEquation } from '../notation';
import { buildCountContent, formatCombinationFormula } from './content';

const SETTINGS = [
  {
    members: 'teams',
    noun: 'game',
    describeTask: (count: number) =>
      `In a league of ${count} teams, each pair of teams plays once.`,
  },
  {
    members: 'people',
    noun: 'handshake',
    describeTask: (count: number) =>
      `At a meeting of ${count} people, each pair shakes hands once.`,
  },
  {
    members: 'islands',
    noun: 'route',
    describeTask: (count: number) =>
      `Among ${count} islands, one two-way ferry route links each pair.`,
  },
];
const MEMBER_LABELS = 'ABCDEFGHIJ';

export const countPairsTemplate: QuestionTemplate<{
  itemCount: number;
  presentation: { settingIndex: number };
}> = {
  id: 'countPairs',
  levels: [2],
  lessonId: 'unorderedGroups',
  sampleParameters: ({ randomSource }) => ({
    itemCount: sampleInteger(randomSource, 4, MEMBER_LABELS.length),
    presentation: { settingIndex: sampleIndex(randomSource, SETTINGS) },
  }),
  buildContent({ itemCount, presentation }) {
    const { members, noun, describeTask } = getElement(SETTINGS, presentation.settingIndex);
    const count = countCombinations(itemCount, 2);
    const labels = [...MEMBER_LABELS.slice(0, itemCount)];
    return buildCountContent({
      prompt: `${describeTask(itemCount)} How many ${noun}s are there?`,
      count,
      explanation: `Each ${noun} is shared by two ${members}: ${formatCombinationEquation(itemCount, 2)}.`,
      steps: [
        `Each of the ${itemCount} ${members} has ${itemCount - 1} ${noun}s: ${itemCount} × ${itemCount - 1} = ${2 * count}.`,
        `That counts each ${noun} from both sides: ${2 * count} ÷ 2 = ${count}.`,
      ],
      figure: {
        kind: 'grid',
        description: `A grid pairs ${itemCount} ${members}, and only the ${count} squares above its diagonal count.`,
        rowAxis: { labels },
        columnAxis: { labels },
        cells: labels.map((rowLabel) =>
          labels.map((columnLabel) => {
            if (rowLabel === columnLabel) return { state: 'excluded' };
            return {
              state: rowLabel < columnLabel ? 'marked' : 'unmarked',
              label: rowLabel + columnLabel,
            };
          }),
        ),
        caption: `A with B is the same ${noun} as B with A.`,
      },
      supportFormula: `${formatCombinationFormula(itemCount, 2)} = ${formatCombination(itemCount, 2)}`,
      mistake: {
        count: 2 * count,
        message: `That counts every ${noun} twice, once from each side.`,
      },
    });
  },
};
