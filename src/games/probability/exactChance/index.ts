import type { QuestionType } from '../../templates';
import { atLeastOneTemplate } from './atLeastOne';
import { baseRateTemplate } from './baseRate';
import { complementDrawTemplate } from './complementDraw';
import { conditionalDiceTemplate } from './conditionalDice';
import { countOddsTemplate } from './countOdds';
import { dependentPairTemplate } from './dependentPair';
import { diceSumTemplate } from './diceSum';
import { dieThresholdTemplate } from './dieThreshold';
import { exactHeadsTemplate } from './exactHeads';
import { independentPairTemplate } from './independentPair';
import { mixedPairTemplate } from './mixedPair';
import { overlappingUnionTemplate } from './overlappingUnion';
import { reverseConditionalTemplate } from './reverseConditional';
import { singleDrawTemplate } from './singleDraw';
import { smallLotteryTemplate } from './smallLottery';
import { tableChanceTemplate } from './tableChance';
import { tableConditionalTemplate } from './tableConditional';

export const EXACT_CHANCE_TYPE: QuestionType = {
  id: 'exactChance',
  label: 'Exact chance',
  templates: [
    singleDrawTemplate,
    dieThresholdTemplate,
    complementDrawTemplate,
    countOddsTemplate,
    tableChanceTemplate,
    independentPairTemplate,
    diceSumTemplate,
    dependentPairTemplate,
    overlappingUnionTemplate,
    tableConditionalTemplate,
    atLeastOneTemplate,
    mixedPairTemplate,
    smallLotteryTemplate,
    exactHeadsTemplate,
    conditionalDiceTemplate,
    reverseConditionalTemplate,
    baseRateTemplate,
  ],
};
