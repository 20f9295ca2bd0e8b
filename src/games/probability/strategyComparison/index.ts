import type { QuestionType } from '../../templates';
import { bothVersusOneTemplate } from './bothVersusOne';
import { compareSharesTemplate } from './compareShares';
import { dieVersusPercentTemplate } from './dieVersusPercent';
import { expectedLossTemplate } from './expectedLoss';
import { expectedPointsTemplate } from './expectedPoints';
import { majorityVersusOneTemplate } from './majorityVersusOne';
import { oddsVersusChanceTemplate } from './oddsVersusChance';
import { replaceOrKeepTemplate } from './replaceOrKeep';
import { retryVersusOneTemplate } from './retryVersusOne';

export const STRATEGY_COMPARISON_TYPE: QuestionType = {
  id: 'strategyComparison',
  label: 'Strategies',
  templates: [
    compareSharesTemplate,
    dieVersusPercentTemplate,
    oddsVersusChanceTemplate,
    bothVersusOneTemplate,
    retryVersusOneTemplate,
    replaceOrKeepTemplate,
    expectedPointsTemplate,
    expectedLossTemplate,
    majorityVersusOneTemplate,
  ],
};
