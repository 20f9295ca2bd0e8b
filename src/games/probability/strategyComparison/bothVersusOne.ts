import Fraction from 'fraction.js';

import { createRange, getElement } from '../../../utils/arrays';
import { formatList } from '../../../utils/listFormat';
import { sampleInteger, sampleUntil } from '../../random';
import type { QuestionTemplate, TemplateContext } from '../../templates';
import { padSegments } from '../chanceBars';
import { formatProportion } from '../notation';
import { sampleReducedProportion, type Proportion } from '../parameters';
import { TRIAL_SETTINGS, type TrialSetting } from '../settings';
import { buildSingleTrialStrategy } from './singleTrial';
import { buildStrategyContent, type Strategy } from './strategyContent';
import {
  sampleSecondValue,
  sampleStrategyParameters,
  type Comparison,
  type StrategyParameters,
} from './strategyParameters';

const ORDINALS = ['first', 'second', 'third'];
const MIN_PRODUCT_PERCENT = 8;

interface Stages {
  firstPercent: number;
  laterShares: readonly Proportion[];
}

interface Numbers extends Stages {
  secondPercent: number;
}

/** The percentage that remains after each stage. */
function listRunningPercents({ firstPercent, laterShares }: Stages): number[] {
  const percents = [firstPercent];
  laterShares.forEach(({ count, totalCount }, index) => {
    percents.push((getElement(percents, index) * count) / totalCount);
  });
  return percents;
}

function isRoundPercent(percent: number): boolean {
  return percent % 4 === 0 || percent % 5 === 0 || percent % 6 === 0;
}

function hasRoundProduct(stages: Stages): boolean {
  const percents = listRunningPercents(stages);
  const product = Math.min(...percents);
  return (
    percents.every(Number.isInteger) && product >= MIN_PRODUCT_PERCENT && isRoundPercent(product)
  );
}

function computeMinStagePercent({ firstPercent, laterShares }: Stages): number {
  return Math.min(
    firstPercent,
    ...laterShares.map(({ count, totalCount }) => (100 * count) / totalCount),
  );
}

function sampleNumbers({ randomSource, level }: TemplateContext, comparison: Comparison): Numbers {
  const stageCount = level === 2 ? 2 : 3;
  const stages = sampleUntil(
    () => ({
      firstPercent: sampleInteger(randomSource, 30, 90, 10),
      laterShares: createRange(2, stageCount).map(() =>
        sampleReducedProportion(randomSource, [2, 3, 4, 5]),
      ),
    }),
    hasRoundProduct,
  );
  const secondPercent = sampleSecondValue(randomSource, comparison, {
    firstValue: Math.min(...listRunningPercents(stages)),
    mistakenValue: computeMinStagePercent(stages),
    candidates: createRange(1, 90).filter(isRoundPercent),
  });
  return { ...stages, secondPercent };
}

function buildStagedStrategy(setting: TrialSetting, stages: Stages): Strategy {
  const { firstPercent, laterShares } = stages;
  const percents = listRunningPercents(stages);
  const product = Math.min(...percents);
  const quantifier = percents.length === 2 ? 'both' : 'all';
  const chanceTexts = [`${firstPercent}%`, ...laterShares.map(formatProportion)];
  const laterStages = laterShares.map((proportion, index) => ({
    proportion,
    ordinal: getElement(ORDINALS, index + 1),
    percentBefore: getElement(percents, index),
    percentAfter: getElement(percents, index + 1),
  }));
  return {
    description: `${percents.length} ${setting.pluralNoun} ${quantifier} ${setting.pluralSuccessVerb}, with independent chances of ${formatList(chanceTexts, 'and')}`,
    value: new Fraction(product, 100),
    valueText: `${product}%`,
    calculation: `${chanceTexts.join(' × ')} = ${product}%`,
    steps: [
      `the first ${setting.noun} ${setting.successVerb} ${firstPercent}% of the time.`,
      ...laterStages.map(
        ({ proportion, ordinal, percentBefore, percentAfter }) =>
          `the ${ordinal} follows in ${formatProportion(proportion)} of those, and ${percentBefore}% × ${formatProportion(proportion)} = ${percentAfter}%.`,
      ),
    ],
    bars: laterStages.map(({ proportion, percentBefore, percentAfter }) => ({
      label: `${percentAfter === product ? quantifier : 'the first 2'} ${setting.pluralSuccessVerb}, ${formatProportion(proportion)} of ${percentBefore}%`,
      valueLabel: `${percentAfter}%`,
      segments: padSegments([
        {
          value: percentAfter / 100,
          variant: percentAfter === product ? 'solid' : 'tinted',
          blockCount: proportion.count,
        },
        {
          value: (percentBefore - percentAfter) / 100,
          variant: 'dashed',
          blockCount: proportion.totalCount - proportion.count,
        },
      ]),
    })),
  };
}

export const bothVersusOneTemplate: QuestionTemplate<StrategyParameters<Numbers>> = {
  id: 'bothVersusOne',
  levels: [2, 3],
  lessonId: 'multiplyingChances',
  sampleParameters: (context) =>
    sampleStrategyParameters(context.randomSource, TRIAL_SETTINGS, (comparison) =>
      sampleNumbers(context, comparison),
    ),
  buildContent({ presentation, secondPercent, ...stages }) {
    const setting = getElement(TRIAL_SETTINGS, presentation.settingIndex);
    const second = buildSingleTrialStrategy(setting, secondPercent);
    return buildStrategyContent(
      [buildStagedStrategy(setting, stages), second],
      presentation.isSwapped,
      {
        question: 'Which is more likely?',
        principle: 'When all must happen, multiply.',
        mistake: {
          difference: computeMinStagePercent(stages) - secondPercent,
          message: 'Needing them all is less likely than even the hardest one alone.',
        },
      },
    );
  },
};
