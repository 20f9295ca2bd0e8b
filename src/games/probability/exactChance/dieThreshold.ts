import { createRange, getElement } from '../../../utils/arrays';
import type { OutcomeItem } from '../../figures/itemArray';
import { sampleElement, sampleInteger, type RandomSource } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { formatReducedProportion } from '../notation';
import { NUMBER_SETTINGS } from '../settings';
import { capitalizeText } from '../wording';
import {
  buildChanceContent,
  sampleChanceParameters,
  type ChanceParameters,
  type Chances,
} from './chanceContent';

interface Numbers {
  maxNumber: number;
  limit: number;
  isLowerBound: boolean;
}

function computeChances({ maxNumber, limit, isLowerBound }: Numbers): Chances {
  const count = isLowerBound ? maxNumber - limit + 1 : limit;
  return {
    correct: { count, totalCount: maxNumber },
    mistaken: { count: count - 1, totalCount: maxNumber },
  };
}

function sampleNumbers(randomSource: RandomSource): Numbers {
  const maxNumber = sampleElement(randomSource, [8, 10, 12, 16, 20, 25]);
  return {
    maxNumber,
    limit: sampleInteger(randomSource, 3, maxNumber - 1),
    isLowerBound: sampleElement(randomSource, [true, true, false]),
  };
}

export const dieThresholdTemplate: QuestionTemplate<ChanceParameters<Numbers>> = {
  id: 'dieThreshold',
  levels: [1],
  lessonId: 'boundaries',
  sampleParameters: (context) =>
    sampleChanceParameters(context, NUMBER_SETTINGS, computeChances, () =>
      sampleNumbers(context.randomSource),
    ),
  buildContent({ presentation, ...numbers }) {
    const { maxNumber, limit, isLowerBound } = numbers;
    const setting = getElement(NUMBER_SETTINGS, presentation.settingIndex);
    const chances = computeChances(numbers);
    const { count } = chances.correct;
    const relation = isLowerBound ? 'at least' : 'at most';
    const [min, max] = isLowerBound ? [limit, maxNumber] : [1, limit];
    const result = `${count} of the ${maxNumber} numbers: ${formatReducedProportion(chances.correct)}.`;
    const items = createRange(1, maxNumber).map((value): OutcomeItem => ({
      state: value >= min && value <= max ? 'marked' : 'unmarked',
      label: String(value),
    }));
    return buildChanceContent(chances, presentation.format, {
      prompt: `${setting.describePick(maxNumber)} What is the chance the number is ${relation} ${limit}?`,
      explanation: `From ${min} to ${max} is ${result}`,
      steps: [
        `“${capitalizeText(relation)} ${limit}” includes ${limit}, so count from ${min} to ${max}.`,
        ...(isLowerBound
          ? [`Leave out the ${limit - 1} below: ${maxNumber} − ${limit - 1} = ${count}.`]
          : []),
        `That is ${result}`,
      ],
      figure: {
        kind: 'itemArray',
        shape: 'square',
        groups: [{ items }],
        caption: `${capitalizeText(relation)} ${limit}: ${count} out of ${maxNumber}`,
        description: `The numbers 1 to ${maxNumber}, with the ${count} from ${min} to ${max} marked.`,
      },
      mistakeMessage: `That leaves out ${limit} itself, which “${relation}” includes.`,
    });
  },
};
