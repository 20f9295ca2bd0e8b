import { formatNumber, formatPower } from '../../../utils/numberFormat';
import { sampleInteger, sampleUntil, type RandomSource } from '../../random';
import { computeFactorial, countPermutations } from '../counting';
import { formatFallingProduct } from '../notation';
import type { CountQuestion } from './template';

export function generateArrangeAllQuestion(randomSource: RandomSource): CountQuestion {
  const personCount = sampleInteger(randomSource, 3, 5);
  const productText = formatFallingProduct(personCount, personCount);
  return {
    prompt: `In how many different orders can ${personCount} people stand in a queue?`,
    count: computeFactorial(personCount),
    method: `Any of the ${personCount} can be first, and each later place has one choice fewer: ${productText}`,
    supportFormula: `${personCount}! = ${productText}`,
    mistake: {
      count: personCount ** 2,
      message: `That is ${personCount} × ${personCount}, but the choices shrink as each place is filled.`,
    },
  };
}

export function generateCodeWithRepeatsQuestion(randomSource: RandomSource): CountQuestion {
  const codeLength = sampleInteger(randomSource, 2, 3);
  const letterCount = sampleInteger(randomSource, 2, 6);
  const noRepeatCount = countPermutations(letterCount, codeLength);
  const productText = Array(codeLength).fill(letterCount).join(' × ');
  return {
    prompt: `How many ${codeLength}-letter codes can you make from ${letterCount} different letters? Letters can repeat, and order matters.`,
    count: letterCount ** codeLength,
    method: `Each of the ${codeLength} places has ${letterCount} choices: ${productText}`,
    supportFormula: `${formatPower(letterCount, codeLength)} = ${productText}`,
    mistake:
      noRepeatCount > 0
        ? { count: noRepeatCount, message: 'That leaves out the codes that repeat a letter.' }
        : undefined,
  };
}

export function generateOrderedSelectionQuestion(randomSource: RandomSource): CountQuestion {
  const pickCount = sampleInteger(randomSource, 2, 3);
  const runnerCount = sampleInteger(randomSource, 4, 12);
  const count = countPermutations(runnerCount, pickCount);
  const productText = formatFallingProduct(runnerCount, pickCount);
  return {
    prompt: `A race has ${runnerCount} runners and no ties. In how many ways can the first ${pickCount} places be filled? Order matters.`,
    count,
    method: `Any of the ${runnerCount} can win, and each later place has one choice fewer: ${productText}`,
    supportFormula: `${runnerCount}! ÷ ${runnerCount - pickCount}! = ${productText}`,
    mistake: {
      count: count / computeFactorial(pickCount),
      message: `That counts who is in the top ${pickCount}, but not their order.`,
    },
  };
}

export function generateAdjacentPairQuestion(randomSource: RandomSource): CountQuestion {
  const personCount = sampleInteger(randomSource, 4, 7);
  const blockCount = personCount - 1;
  const blockOrderCount = computeFactorial(blockCount);
  return {
    prompt: `In how many orders can ${personCount} people stand in a queue if the two oldest must be next to each other?`,
    count: 2 * blockOrderCount,
    method: `Treat the pair as one person, order the ${blockCount}, then double it because the pair can swap: 2 × ${blockCount}! = 2 × ${blockOrderCount}`,
    supportFormula: `2 × ${blockCount}! = 2 × (${formatFallingProduct(blockCount, blockCount)})`,
    mistake: {
      count: blockOrderCount,
      message: 'That misses that the two oldest can swap places.',
    },
  };
}

export function generateRepeatedLettersQuestion(randomSource: RandomSource): CountQuestion {
  const letterRuns = sampleUntil(
    () => ['A', 'B', 'C'].map((letter) => letter.repeat(sampleInteger(randomSource, 1, 3))),
    (runs) => runs.join('').length >= 4 && runs.join('').length <= 7,
  );
  const letters = letterRuns.join('');
  const repeatCounts = letterRuns.map((run) => run.length).filter((length) => length > 1);
  const orderCount = computeFactorial(letters.length);
  const swapCount = repeatCounts.reduce((product, count) => product * computeFactorial(count), 1);
  const divisorText = repeatCounts.map((count) => `${count}!`).join(' × ');
  const formula = `${letters.length}! ÷ ${repeatCounts.length > 1 ? `(${divisorText})` : divisorText}`;
  return {
    prompt: `How many different-looking arrangements of the letters ${letters} are there?`,
    count: orderCount / swapCount,
    method: `Order all ${letters.length} letters, then divide out the swaps of identical ones: ${formula} = ${formatNumber(orderCount)} ÷ ${swapCount}`,
    supportFormula: formula,
    mistake: { count: orderCount, message: 'That treats identical letters as different.' },
  };
}
