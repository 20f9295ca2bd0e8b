import Fraction from 'fraction.js';

import { getElement } from '../../../utils/arrays';
import { sampleElement, sampleInteger, sampleUntil } from '../../random';
import type { QuestionTemplate, TemplateContext } from '../../templates';
import { computeComplementProportion } from '../chances';
import { formatProportion, formatSum } from '../notation';
import type { Proportion } from '../parameters';
import { buildStrategyContent, type Strategy } from './strategyContent';
import {
  sampleStrategyParameters,
  type Comparison,
  type StrategyParameters,
} from './strategyParameters';

const OPTION_NOUNS = ['quiz question', 'arcade shot', 'prize wheel', 'board game move'];

interface Gamble {
  success: Proportion;
  prize: number;
  consolationPrize: number;
}

/** `first` succeeds more often and `second` has the larger prize, so neither decides alone. */
interface Numbers {
  first: Gamble;
  second: Gamble;
}

function sampleNumbers({ randomSource, level }: TemplateContext, comparison: Comparison): Numbers {
  const [count, totalCount] = sampleElement(randomSource, [
    [1, 2],
    [2, 3],
    [3, 4],
    [3, 5],
    [4, 5],
  ] as const);
  const secondTotalCount = sampleInteger(randomSource, level === 3 ? 3 : 4, 6);
  const blockSize = sampleInteger(randomSource, Math.ceil(8 / count), Math.floor(20 / count));
  const secondAverage = count * blockSize - comparison * sampleInteger(randomSource, 1, 2);
  const consolationBlockSize = level === 3 ? 0 : 1;
  return {
    first: { success: { count, totalCount }, prize: totalCount * blockSize, consolationPrize: 0 },
    second: {
      success: { count: 1, totalCount: secondTotalCount },
      prize: secondTotalCount * (secondAverage - (secondTotalCount - 1) * consolationBlockSize),
      consolationPrize: secondTotalCount * consolationBlockSize,
    },
  };
}

function buildGambleStrategy({ success, prize, consolationPrize }: Gamble): Strategy {
  const { count, totalCount } = success;
  const failure = computeComplementProportion(success);
  const prizePart = (prize * count) / totalCount;
  const consolationPart = (consolationPrize * failure.count) / totalCount;
  const average = prizePart + consolationPart;
  const prizeProduct = `${formatProportion(success)} × ${prize}`;
  const consolationProduct = `${formatProportion(failure)} × ${consolationPrize}`;
  const expression =
    consolationPrize === 0 ? prizeProduct : `${prizeProduct} + ${consolationProduct}`;
  return {
    description: `a ${formatProportion(success)} chance of ${prize} points, or else ${consolationPrize}`,
    value: new Fraction(average),
    valueText: String(average),
    calculation: `${expression} = ${average}`,
    steps:
      consolationPrize === 0
        ? [`chance times points is ${prizeProduct} = ${average}.`]
        : [
            `the high score gives ${prizeProduct} = ${prizePart}.`,
            `the low score gives ${consolationProduct} = ${consolationPart}.`,
            `together they average ${formatSum([prizePart, consolationPart])}.`,
          ],
    bars: [
      {
        label: expression,
        segments: [
          {
            value: prizePart,
            variant: 'solid',
            blockCount: count,
            blockLabel: String(prize / totalCount),
          },
          { value: consolationPart, variant: 'tinted', blockLabel: String(consolationPart) },
          {
            value: prize - average,
            variant: 'dashed',
            blockCount: consolationPrize === 0 ? failure.count : 1,
          },
        ],
        brackets: [{ side: 'below', start: 0, end: prize, label: `Top score ${prize}` }],
      },
    ],
  };
}

export const expectedPointsTemplate: QuestionTemplate<StrategyParameters<Numbers>> = {
  id: 'expectedPoints',
  levels: [3, 4],
  lessonId: 'expectedValue',
  sampleParameters: (context) =>
    sampleStrategyParameters(context.randomSource, OPTION_NOUNS, (comparison) =>
      sampleUntil(
        () => sampleNumbers(context, comparison),
        ({ first, second }) => second.prize > first.prize,
      ),
    ),
  buildContent: ({ first, second, presentation }) =>
    buildStrategyContent(
      [buildGambleStrategy(first), buildGambleStrategy(second)],
      presentation.isSwapped,
      {
        question: `Which ${getElement(OPTION_NOUNS, presentation.settingIndex)} scores more on average?`,
        principle: 'Multiply each score by its chance.',
        mistake: {
          difference: 1,
          message: 'That one gets its top score more often, but the size of the score counts too.',
        },
      },
    ),
};
