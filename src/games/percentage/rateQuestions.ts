import { formatCount } from '../../utils/numberFormat';
import { sampleElement, sampleInteger, sampleUntil } from '../random';
import type { QuestionTemplate, TemplateContext } from '../legacyTemplates';
import type { QuestionContent } from '../types';
import { describeRate } from './explanations';
import {
  computePart,
  computeRate,
  sampleBase,
  sampleRate,
  sampleShare,
  sampleSimpleRate,
} from './parameters';
import { createIntegerQuestion } from './questionContent';

const POOLED_TOTALS = [100, 200, 400, 500];
const MIN_POOL_SIZE = 40;
const MAX_SHOT_COUNT = 200;
const MIN_ADDED_COUNT = 5;

function generateRateFromPartQuestion(context: TemplateContext): QuestionContent {
  const { rate, base, part } = sampleShare(context);
  return createIntegerQuestion({
    prompt: `What percentage of ${base} is ${part}?`,
    answer: rate,
    unit: '%',
    explanation: `Divide the part by the whole: ${describeRate(rate, base)}.`,
    mistake: {
      value: base / part,
      message: `That is ${base} ÷ ${part}, which is the wrong way round.`,
    },
  });
}

function generateRateFromTwoCountsQuestion(context: TemplateContext): QuestionContent {
  const { rate, base, part, remainder } = sampleShare(context);
  return createIntegerQuestion({
    prompt: `A team won ${formatCount(part, 'game')} and lost the other ${remainder}. What percentage of its games did it win?`,
    answer: rate,
    unit: '%',
    explanation: `It played ${part} + ${remainder} = ${base} games, and ${describeRate(rate, base)}.`,
    mistake: {
      value: computeRate(part, remainder),
      message: `That divides by the ${remainder} losses, not by all ${base} games.`,
    },
  });
}

function generateComplementRateQuestion(context: TemplateContext): QuestionContent {
  const { rate, base, part, remainder } = sampleShare(context);
  return createIntegerQuestion({
    prompt: `Of ${base} guests, ${part} went home. What percentage stayed?`,
    answer: 100 - rate,
    unit: '%',
    explanation: `${base} − ${part} = ${remainder} stayed, and ${describeRate(100 - rate, base)}.`,
    mistake: { value: rate, message: 'That is the share who went home, not the share who stayed.' },
  });
}

function generatePooledRateQuestion(context: TemplateContext): QuestionContent {
  const homeRate = sampleRate(context);
  const awayRate = sampleSimpleRate(context, (rate) => rate !== homeRate);
  const samplePools = () => {
    const total = sampleElement(context.randomSource, POOLED_TOTALS);
    const homeCount = sampleBase(
      context,
      homeRate,
      (count) => count <= total - MIN_POOL_SIZE && count !== total / 2,
    );
    const homeWins = computePart(homeRate, homeCount);
    const awayWins = computePart(awayRate, total - homeCount);
    return { total, homeCount, homeWins, awayWins, rate: computeRate(homeWins + awayWins, total) };
  };
  // A total of 100 always gives a whole rate, so at least one draw in four is accepted.
  const { total, homeCount, homeWins, awayWins, rate } = sampleUntil(samplePools, (pools) =>
    Number.isInteger(pools.rate),
  );
  const winCount = homeWins + awayWins;
  return createIntegerQuestion({
    prompt: `You win ${homeRate}% of ${homeCount} home games and ${awayRate}% of ${total - homeCount} away games. What percentage of all these games do you win?`,
    answer: rate,
    unit: '%',
    explanation: `You win ${homeWins} + ${awayWins} = ${winCount} of the ${total} games, and ${winCount} ÷ ${total} = ${rate}%.`,
    mistake: {
      value: (homeRate + awayRate) / 2,
      message: 'That averages the two rates, but they cover different numbers of games.',
    },
  });
}

function generateRateAfterAdditionQuestion(context: TemplateContext): QuestionContent {
  const rate = sampleRate(context);
  const shotCount = sampleBase(
    context,
    rate,
    (count) => count <= MAX_SHOT_COUNT && computePart(rate, count) > MIN_ADDED_COUNT,
  );
  const hitCount = computePart(rate, shotCount);
  const addedCount = sampleInteger(
    context.randomSource,
    MIN_ADDED_COUNT,
    Math.min(20, hitCount - 1),
  );
  const oldShotCount = shotCount - addedCount;
  return createIntegerQuestion({
    prompt: `You hit ${hitCount - addedCount} of your first ${oldShotCount} shots, then hit all of the next ${addedCount}. What percentage of your shots did you hit?`,
    answer: rate,
    unit: '%',
    explanation: `Add ${addedCount} to both counts to get ${hitCount} hits in ${shotCount} shots: ${describeRate(rate, shotCount)}.`,
    mistake: {
      value: computeRate(hitCount, oldShotCount),
      message: `That divides by the first ${oldShotCount} shots, not by all ${shotCount}.`,
    },
  });
}

export const RATE_TEMPLATES: readonly QuestionTemplate[] = [
  { id: 'rateFromPart', levels: [1, 2], generateContent: generateRateFromPartQuestion },
  { id: 'rateFromTwoCounts', levels: [1, 2], generateContent: generateRateFromTwoCountsQuestion },
  { id: 'complementRate', levels: [2], generateContent: generateComplementRateQuestion },
  { id: 'pooledRate', levels: [3], generateContent: generatePooledRateQuestion },
  { id: 'rateAfterAddition', levels: [3], generateContent: generateRateAfterAdditionQuestion },
];
