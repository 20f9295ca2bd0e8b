import { computeProduct, computeSum, getElement } from '../../../utils/arrays';
import { sampleIndex, sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { countCombinations } from '../counting';
import { formatCombination, formatCombinationEquation } from '../notation';
import { buildCountContent, buildPositionFigure } from './content';

const SETTINGS = [
  { subject: 'a shelter show', nouns: ['cats', 'dogs'] },
  { subject: 'a coach pick', nouns: ['defenders', 'forwards'] },
  { subject: 'a student take', nouns: ['sciences', 'languages'] },
  { subject: 'a diner choose', nouns: ['curries', 'sides'] },
];

export const twoGroupSelectionTemplate: QuestionTemplate<{
  groups: readonly { itemCount: number; pickCount: number }[];
  presentation: { settingIndex: number };
}> = {
  id: 'twoGroupSelection',
  levels: [3, 4],
  lessonId: 'groupsWithRules',
  sampleParameters: ({ randomSource, level }) => ({
    groups: [
      level === 3
        ? { itemCount: sampleInteger(randomSource, 4, 8), pickCount: 2 }
        : { itemCount: sampleInteger(randomSource, 4, 6), pickCount: 3 },
      level === 3
        ? {
            itemCount: sampleInteger(randomSource, 3, 5),
            pickCount: sampleInteger(randomSource, 1, 2),
          }
        : { itemCount: sampleInteger(randomSource, 4, 8), pickCount: 2 },
    ],
    presentation: { settingIndex: sampleIndex(randomSource, SETTINGS) },
  }),
  buildContent({ groups, presentation }) {
    const { subject, nouns } = getElement(SETTINGS, presentation.settingIndex);
    const selections = groups.map(({ itemCount, pickCount }, index) => ({
      text: `${pickCount} of ${itemCount} ${getElement(nouns, index)}`,
      formula: pickCount === 1 ? itemCount : `(${formatCombination(itemCount, pickCount)})`,
      equation: formatCombinationEquation(itemCount, pickCount),
    }));
    const counts = groups.map(({ itemCount, pickCount }) =>
      countCombinations(itemCount, pickCount),
    );
    const count = computeProduct(counts);
    const productEquation = `${counts.join(' × ')} = ${count}`;
    return buildCountContent({
      prompt: `In how many ways can ${subject} ${selections.map(({ text }) => text).join(' and ')}? Order does not matter.`,
      count,
      explanation: `Every choice of ${nouns[0]} goes with every choice of ${nouns[1]}: ${productEquation}.`,
      steps: [
        ...selections.map(({ text, equation }) => `Choose ${text}: ${equation} ways.`),
        `Multiply: ${productEquation}.`,
      ],
      figure: buildPositionFigure(
        selections.map(({ text }, index) => ({
          label: text,
          choiceCount: getElement(counts, index),
        })),
        { caption: 'Each dot is one way to choose.' },
      ),
      supportFormula: selections.map(({ formula }) => formula).join(' × '),
      mistake: {
        count: computeSum(counts),
        message: 'That adds the two counts instead of multiplying them.',
      },
    });
  },
};
