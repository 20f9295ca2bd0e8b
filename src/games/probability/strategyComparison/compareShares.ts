import { getElement } from '../../../utils/arrays';
import { formatCount } from '../../../utils/numberFormat';
import { sampleUntil } from '../../random';
import type { QuestionTemplate } from '../../templates';
import type { Proportion } from '../parameters';
import {
  buildProportionStrategy,
  sampleProportionPair,
  type ProportionPair,
} from './proportionStrategy';
import { buildStrategyContent } from './strategyContent';
import { sampleStrategyParameters, type StrategyParameters } from './strategyParameters';

const SETTINGS = [
  {
    question: 'You get one random ticket. Which raffle are you more likely to win?',
    noun: 'winning ticket',
  },
  {
    question: 'You get one fair spin. On which prize wheel are you more likely to win?',
    noun: 'winning slice',
  },
  {
    question: 'You take one random parcel. Which lucky dip is more likely to give a prize?',
    noun: 'prize parcel',
  },
];

/** The first has more winners and more losers, so neither count decides the answer alone. */
function hasConflictingCounts({ first, second }: ProportionPair): boolean {
  const countLosers = ({ count, totalCount }: Proportion) => totalCount - count;
  return (
    second.totalCount > 3 && first.count > second.count && countLosers(first) > countLosers(second)
  );
}

export const compareSharesTemplate: QuestionTemplate<StrategyParameters<ProportionPair>> = {
  id: 'compareShares',
  levels: [1],
  lessonId: 'comparingShares',
  sampleParameters: ({ randomSource }) =>
    sampleStrategyParameters(randomSource, SETTINGS, (comparison) =>
      sampleUntil(() => sampleProportionPair(randomSource, comparison, 5), hasConflictingCounts),
    ),
  buildContent({ first, second, presentation }) {
    const { question, noun } = getElement(SETTINGS, presentation.settingIndex);
    const buildStrategy = (proportion: Proportion) =>
      buildProportionStrategy(proportion, {
        description: `${formatCount(proportion.count, noun)} out of ${proportion.totalCount}`,
        label: `${proportion.count} out of ${proportion.totalCount}`,
      });
    return buildStrategyContent(
      [buildStrategy(first), buildStrategy(second)],
      presentation.isSwapped,
      {
        question,
        principle: 'Compare the shares, not the counts.',
        mistake: {
          difference: first.count - second.count,
          message: `That one has more ${noun}s, but not a larger share.`,
        },
      },
    );
  },
};
