import type { QuestionType } from '../../templates';
import { adjacentPairTemplate } from './adjacentPair';
import { arrangeAllTemplate } from './arrangeAll';
import { codeWithRepeatsTemplate } from './codeWithRepeats';
import { countPairsTemplate } from './countPairs';
import { distributeIdenticalTemplate } from './distributeIdentical';
import { orderedSelectionTemplate } from './orderedSelection';
import { productRuleTemplate } from './productRule';
import { repeatedLettersTemplate } from './repeatedLetters';
import { teamAtLeastOneTemplate } from './teamAtLeastOne';
import { twoGroupSelectionTemplate } from './twoGroupSelection';
import { unorderedSelectionTemplate } from './unorderedSelection';

export const COMBINATION_TYPE: QuestionType = {
  id: 'combination',
  label: 'Combinations',
  templates: [
    productRuleTemplate,
    arrangeAllTemplate,
    countPairsTemplate,
    codeWithRepeatsTemplate,
    orderedSelectionTemplate,
    unorderedSelectionTemplate,
    adjacentPairTemplate,
    twoGroupSelectionTemplate,
    repeatedLettersTemplate,
    teamAtLeastOneTemplate,
    distributeIdenticalTemplate,
  ],
};
