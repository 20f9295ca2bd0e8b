import { getElement } from '../../../utils/arrays';
import { sampleElement, sampleIndex, sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { countCombinations, countPermutations } from '../counting';
import { formatCombinationEquation } from '../notation';
import {
  buildCombinationFigure,
  buildCombinationSteps,
  buildCountContent,
  formatCombinationFormula,
} from './content';

const SETTINGS = [
  { verb: 'pick', items: 'players for a squad', requiredItem: 'the captain' },
  { verb: 'pack', items: 'books for a trip', requiredItem: 'the guidebook' },
  { verb: 'choose', items: 'dishes for a buffet', requiredItem: 'the salad' },
  { verb: 'invite', items: 'friends to dinner', requiredItem: 'your best friend' },
];

export const unorderedSelectionTemplate: QuestionTemplate<{
  /** Both counts exclude the required item. */
  itemCount: number;
  pickCount: number;
  hasRequiredItem: boolean;
  presentation: { settingIndex: number };
}> = {
  id: 'unorderedSelection',
  levels: [3, 4],
  lessonId: 'unorderedGroups',
  sampleParameters({ randomSource, level }) {
    const presentation = { settingIndex: sampleIndex(randomSource, SETTINGS) };
    const itemCount = sampleInteger(randomSource, level === 3 ? 6 : 7, 11);
    if (level === 3) return { itemCount, pickCount: 3, hasRequiredItem: false, presentation };
    const pickCount = sampleElement(randomSource, [3, itemCount - 3, itemCount - 2]);
    const hasRequiredItem = pickCount === 3 || sampleElement(randomSource, [true, false]);
    return { itemCount, pickCount, hasRequiredItem, presentation };
  },
  buildContent({ itemCount, pickCount, hasRequiredItem, presentation }) {
    const { verb, items, requiredItem } = getElement(SETTINGS, presentation.settingIndex);
    const requiredCount = Number(hasRequiredItem);
    const smallerCount = Math.min(pickCount, itemCount - pickCount);
    const isComplement = smallerCount < pickCount;
    const methodText = `Choose ${smallerCount} of the ${hasRequiredItem ? 'other ' : ''}${itemCount}${isComplement ? ' to leave out' : ', in any order'}`;
    return buildCountContent({
      prompt: `In how many ways can you ${verb} ${pickCount + requiredCount} of ${itemCount + requiredCount} ${items}${hasRequiredItem ? `, if ${requiredItem} must be one of them` : ''}? Order does not matter.`,
      count: countCombinations(itemCount, smallerCount),
      explanation: `${methodText}: ${formatCombinationEquation(itemCount, smallerCount)}.`,
      steps: [
        ...(hasRequiredItem
          ? [`With ${requiredItem} in, you need ${pickCount} of the other ${itemCount}.`]
          : []),
        ...(isComplement
          ? [
              `It is quicker to choose the ${itemCount} − ${pickCount} = ${smallerCount} to leave out.`,
            ]
          : []),
        ...buildCombinationSteps(itemCount, smallerCount),
      ],
      figure: buildCombinationFigure(itemCount, smallerCount, `${methodText}.`),
      supportFormula: formatCombinationFormula(itemCount, pickCount),
      mistake: hasRequiredItem
        ? {
            count: countCombinations(itemCount + 1, pickCount + 1),
            message: `That includes the groups without ${requiredItem}.`,
          }
        : {
            count: countPermutations(itemCount, smallerCount),
            message: 'That counts every order of the same group separately.',
          },
    });
  },
};
