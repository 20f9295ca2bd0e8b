import { expandByCorrectChoice, adaptLegacyType } from '../../legacyTemplates';
import {
  generateCompareSharesQuestion,
  generateExpectedPointsQuestion,
  generateReplaceOrKeepQuestion,
} from './pairedStrategies';
import { buildStrategyTemplate, type StrategyTemplate } from './template';
import {
  generateBothVersusOneQuestion,
  generateDieVersusPercentQuestion,
  generateMajorityVersusOneQuestion,
  generateRetryVersusOneQuestion,
} from './versusPercent';

const TEMPLATES: readonly StrategyTemplate[] = [
  { id: 'compareShares', levels: [1], generateQuestion: generateCompareSharesQuestion },
  { id: 'dieVersusPercent', levels: [1, 2], generateQuestion: generateDieVersusPercentQuestion },
  { id: 'bothVersusOne', levels: [2, 3], generateQuestion: generateBothVersusOneQuestion },
  { id: 'retryVersusOne', levels: [3], generateQuestion: generateRetryVersusOneQuestion },
  { id: 'replaceOrKeep', levels: [3, 4], generateQuestion: generateReplaceOrKeepQuestion },
  { id: 'expectedPoints', levels: [4], generateQuestion: generateExpectedPointsQuestion },
  { id: 'majorityVersusOne', levels: [4], generateQuestion: generateMajorityVersusOneQuestion },
];

export const STRATEGY_COMPARISON_TYPE = adaptLegacyType({
  id: 'strategyComparison',
  label: 'Strategies',
  templates: expandByCorrectChoice(TEMPLATES.map(buildStrategyTemplate)),
});
