import { getElement } from '../../../utils/arrays';
import { formatList } from '../../../utils/listFormat';
import { formatNumber } from '../../../utils/numberFormat';
import { sampleElement, sampleIndex, sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { countCombinations, countPermutations } from '../counting';
import { formatFallingProduct } from '../notation';
import { capitalizeText } from '../wording';
import {
  buildCountContent,
  buildPositionFigure,
  buildProductSteps,
  listFallingPositions,
} from './content';

const SETTINGS = [
  {
    roles: ['first', 'second', 'third', 'fourth'],
    noun: 'place',
    describeTask: (count: number, rolesText: string) =>
      `${count} runners take ${rolesText} place, with no ties`,
  },
  {
    roles: ['chair', 'deputy', 'treasurer', 'clerk'],
    noun: 'job',
    describeTask: (count: number, rolesText: string) =>
      `a club of ${count} choose its ${rolesText}, if nobody has two jobs`,
  },
  {
    roles: ['hero', 'villain', 'ghost', 'judge'],
    noun: 'part',
    describeTask: (count: number, rolesText: string) =>
      `you cast the ${rolesText} from ${count} actors, if nobody has two parts`,
  },
];
const LEVEL_2_RANGES = [
  { pickCount: 2, minItemCount: 4, maxItemCount: 12 },
  { pickCount: 3, minItemCount: 5, maxItemCount: 8 },
];
const LEVEL_3_RANGES = [
  { pickCount: 3, minItemCount: 9, maxItemCount: 12 },
  { pickCount: 4, minItemCount: 5, maxItemCount: 8 },
];

export const orderedSelectionTemplate: QuestionTemplate<{
  itemCount: number;
  pickCount: number;
  presentation: { settingIndex: number };
}> = {
  id: 'orderedSelection',
  levels: [2, 3],
  lessonId: 'orderings',
  sampleParameters({ randomSource, level }) {
    const range = sampleElement(randomSource, level === 2 ? LEVEL_2_RANGES : LEVEL_3_RANGES);
    return {
      itemCount: sampleInteger(randomSource, range.minItemCount, range.maxItemCount),
      pickCount: range.pickCount,
      presentation: { settingIndex: sampleIndex(randomSource, SETTINGS) },
    };
  },
  buildContent({ itemCount, pickCount, presentation }) {
    const { roles, noun, describeTask } = getElement(SETTINGS, presentation.settingIndex);
    const positions = listFallingPositions(itemCount, pickCount, (index) =>
      capitalizeText(getElement(roles, index)),
    );
    const count = countPermutations(itemCount, pickCount);
    const productText = formatFallingProduct(itemCount, pickCount);
    return buildCountContent({
      prompt: `In how many ways can ${describeTask(itemCount, formatList(roles.slice(0, pickCount), 'and'))}?`,
      count,
      explanation: `Each ${noun} leaves one person fewer: ${productText} = ${formatNumber(count)}.`,
      steps: buildProductSteps(positions),
      figure: buildPositionFigure(positions),
      supportFormula: `${itemCount}! ÷ ${itemCount - pickCount}! = ${productText}`,
      mistake: {
        count: countCombinations(itemCount, pickCount),
        message: `That ignores who gets which ${noun}.`,
      },
    });
  },
};
