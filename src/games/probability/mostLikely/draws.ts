import { formatList } from '../../../utils/listFormat';
import { computeSum, getElement } from '../../../utils/arrays';
import { sampleElements, sampleInteger, type RandomSource } from '../../random';
import { computeLeastCommonMultiple, countCombinations } from '../counting';
import { formatRescaledShare } from '../notation';
import { sampleBallCount, scaleShare, SIMPLE_CHANCES } from '../parameters';
import { describeBag, describeDraw } from '../wording';
import { findUniqueMaxIndex, type RankingQuestion } from './template';

export function generateLargestCountQuestion(randomSource: RandomSource): RankingQuestion {
  const redCount = sampleBallCount(randomSource);
  const blueCount = sampleBallCount(randomSource);
  const greenCount = sampleBallCount(randomSource);
  const weights = [redCount, blueCount, greenCount];
  return {
    prompt: `${describeBag(redCount, blueCount, greenCount)} ${describeDraw(1)} Which colour is most likely?`,
    choices: ['Red', 'Blue', 'Green'],
    weights,
    explanation: `Every ball is equally likely, so the colour with the most balls wins: ${Math.max(...weights)} of the ${computeSum(weights)}.`,
  };
}

export function generateBestShareQuestion(randomSource: RandomSource): RankingQuestion {
  const shares = sampleElements(randomSource, SIMPLE_CHANCES, 3);
  const denominator = shares.reduce(
    (multiple, share) => computeLeastCommonMultiple(multiple, share.d),
    1,
  );
  const bags = shares.map((share) => scaleShare(share, sampleInteger(randomSource, 1, 3)));
  const choices = bags.map(({ count, totalCount }) => `${count} of ${totalCount}`);
  const weights = bags.map(({ count, totalCount }) => (count * denominator) / totalCount);
  const equations = bags.map((bag) => formatRescaledShare(bag, denominator));
  const mostRedIndex = findUniqueMaxIndex(bags.map((bag) => bag.count));
  return {
    prompt: `In three bags, ${formatList(choices, 'and')} balls are red. Which bag is most likely to give red in one random draw?`,
    choices,
    weights,
    explanation: `Give the shares the same bottom number: ${formatList(equations, 'and')}. The largest is ${Math.max(...weights)}/${denominator}.`,
    mistake:
      mostRedIndex === undefined
        ? undefined
        : {
            value: getElement(choices, mostRedIndex),
            message: 'That bag has the most red balls, but not the largest share.',
          },
  };
}

export function generateLikeliestPairQuestion(randomSource: RandomSource): RankingQuestion {
  const redCount = sampleInteger(randomSource, 2, 12);
  const blueCount = sampleInteger(randomSource, 2, 12);
  const redPairCount = countCombinations(redCount, 2);
  const bluePairCount = countCombinations(blueCount, 2);
  const mixedPairCount = redCount * blueCount;
  const majorityColor = redCount > blueCount ? 'red' : 'blue';
  return {
    prompt: `${describeBag(redCount, blueCount)} ${describeDraw(2)} Which result is most likely?`,
    choices: ['Both red', 'Both blue', 'One of each'],
    weights: [redPairCount, bluePairCount, mixedPairCount],
    explanation: `Count the pairs. Both red: ${redCount} × ${redCount - 1} ÷ 2 = ${redPairCount}. Both blue: ${blueCount} × ${blueCount - 1} ÷ 2 = ${bluePairCount}. One of each: ${redCount} × ${blueCount} = ${mixedPairCount}.`,
    mistake:
      redCount === blueCount
        ? undefined
        : {
            value: `Both ${majorityColor}`,
            message: `Most balls are ${majorityColor}, but mixed pairs outnumber ${majorityColor} pairs.`,
          },
  };
}
