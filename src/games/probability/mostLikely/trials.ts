import { formatList } from '../../../utils/listFormat';
import { computeSum, createRange } from '../../../utils/arrays';
import { formatCount, formatNumber } from '../../../utils/numberFormat';
import { sampleInteger, type RandomSource } from '../../random';
import { EVEN_CHANCE } from '../chances';
import { countCombinations } from '../counting';
import { sampleSimpleChance } from '../parameters';
import { describeTries } from '../wording';
import type { RankingQuestion } from './template';

export function generateLikeliestWinCountQuestion(randomSource: RandomSource): RankingQuestion {
  const tryCount = sampleInteger(randomSource, 3, 4);
  const winChance = sampleSimpleChance(randomSource);
  const winWeight = Number(winChance.n);
  const lossWeight = Number(winChance.d) - winWeight;
  const winCounts = createRange(0, tryCount);
  const weights = winCounts.map(
    (winCount) =>
      countCombinations(tryCount, winCount) *
      winWeight ** winCount *
      lossWeight ** (tryCount - winCount),
  );
  // The mode of a binomial distribution is floor((tryCount + 1) × winChance).
  const unroundedMode = winChance.mul(tryCount + 1);
  return {
    prompt: `${describeTries(tryCount, winChance)} Which number of wins is most likely?`,
    choices: winCounts.map((winCount) => formatCount(winCount, 'win')),
    weights,
    explanation: `Take (tries + 1) × chance and round down: ${tryCount + 1} × ${winChance.toFraction()} = ${unroundedMode.toFraction()} gives ${unroundedMode.floor().toFraction()}. From 0 wins up, the chances are ${formatList(weights, 'and')} in ${formatNumber(computeSum(weights))}.`,
    mistake: winChance.gt(EVEN_CHANCE)
      ? {
          value: formatCount(tryCount, 'win'),
          message: `Each try is likely to win, but the chance that all ${tryCount} do is only ${winChance.pow(tryCount).toFraction()}.`,
        }
      : undefined,
  };
}
