import { combinationChecker } from './combination';
import { exactChanceChecker } from './exactChance';
import { likelihoodChecker } from './likelihood';
import { mostLikelyChecker } from './mostLikely';
import { parseIntegers } from './outcomes';
import { strategyComparisonChecker } from './strategyComparison';

export const CHECKERS = {
  exactChance: exactChanceChecker,
  combination: combinationChecker,
  mostLikely: mostLikelyChecker,
  strategyComparison: strategyComparisonChecker,
  likelihood: likelihoodChecker,
};

/** Solves a question from its prompt alone, by enumerating outcomes. */
export function solveQuestion({ type, templateId, prompt }) {
  return CHECKERS[type].solvers[templateId](parseIntegers(prompt), prompt);
}
