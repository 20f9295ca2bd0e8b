import { getElement } from '../../../utils/arrays';
import { formatCount } from '../../../utils/numberFormat';
import { createItems, type OutcomeState } from '../../figures/itemArray';
import { sampleInteger, type RandomSource } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { formatReducedProportion } from '../notation';
import { sampleDistinctPair } from '../parameters';
import { capitalizeText } from '../wording';
import {
  buildChanceContent,
  sampleChanceParameters,
  type ChanceParameters,
  type Chances,
} from './chanceContent';

const SETTINGS = [
  { container: 'box', containers: 'Boxes', noun: 'chocolate', kind: 'dark' },
  { container: 'drawer', containers: 'Drawers', noun: 'sock', kind: 'grey' },
  { container: 'crate', containers: 'Crates', noun: 'pear', kind: 'ripe' },
  { container: 'pack', containers: 'Packs', noun: 'card', kind: 'shiny' },
];

interface Numbers {
  containerSize: number;
  countA: number;
  countB: number;
}

function computeChances({ containerSize, countA, countB }: Numbers): Chances {
  return {
    correct: { count: countA, totalCount: countA + countB },
    mistaken: { count: countA, totalCount: containerSize },
  };
}

function sampleNumbers(randomSource: RandomSource): Numbers {
  const containerSize = sampleInteger(randomSource, 6, 12, 2);
  const [countA, countB] = sampleDistinctPair(() =>
    sampleInteger(randomSource, 1, Math.min(9, containerSize - 1)),
  );
  return { containerSize, countA, countB };
}

export const reverseConditionalTemplate: QuestionTemplate<ChanceParameters<Numbers>> = {
  id: 'reverseConditional',
  levels: [4],
  lessonId: 'givenFact',
  sampleParameters: (context) =>
    sampleChanceParameters(context, SETTINGS, computeChances, () =>
      sampleNumbers(context.randomSource),
    ),
  buildContent({ presentation, ...numbers }) {
    const { containerSize, countA, countB } = numbers;
    const { container, containers, noun, kind } = getElement(SETTINGS, presentation.settingIndex);
    const chances = computeChances(numbers);
    const givenItems = formatCount(countA + countB, `${kind} ${noun}`);
    const conclusion = `A has ${countA} of them: ${formatReducedProportion(chances.correct)}.`;
    const buildGroup = (name: string, count: number, state: OutcomeState) => ({
      title: `${capitalizeText(container)} ${name}`,
      items: [
        ...createItems(count, state, kind.charAt(0).toUpperCase()),
        ...createItems(containerSize - count, 'excluded'),
      ],
    });
    return buildChanceContent(chances, presentation.format, {
      prompt: `${containers} A and B hold ${containerSize} ${noun}s each. A has ${countA} ${kind} and B has ${countB}. A random ${noun} from a random ${container} is ${kind}. What is the chance it came from A?`,
      explanation: `Both hold the same number, so the ${givenItems} are equally likely. ${conclusion}`,
      steps: [
        `Both hold ${containerSize}, so every ${noun} is equally likely.`,
        `It is ${kind}, so only ${countA} + ${countB} = ${givenItems} count.`,
        conclusion,
      ],
      figure: {
        kind: 'itemArray',
        shape: 'circle',
        groups: [buildGroup('A', countA, 'marked'), buildGroup('B', countB, 'secondary')],
        caption: `It is ${kind}, so only these ${countA + countB} count. A has ${countA}.`,
        description: `${containers} A and B, with all but the ${givenItems} ruled out and the ${countA} in A marked.`,
      },
      mistakeMessage: `That is the reverse: the chance that a ${noun} from A is ${kind}.`,
    });
  },
};
