import { adaptLegacyType } from '../../legacyTemplates';
import {
  generateAdjacentPairQuestion,
  generateArrangeAllQuestion,
  generateCodeWithRepeatsQuestion,
  generateOrderedSelectionQuestion,
  generateRepeatedLettersQuestion,
} from './orderings';
import {
  generateCountPairsQuestion,
  generateDistributeIdenticalQuestion,
  generateProductRuleQuestion,
  generateTeamAtLeastOneQuestion,
  generateTwoGroupSelectionQuestion,
  generateUnorderedSelectionQuestion,
} from './selections';
import { buildCountTemplate, type CountTemplate } from './template';

const TEMPLATES: readonly CountTemplate[] = [
  { id: 'productRule', levels: [1], generateQuestion: generateProductRuleQuestion },
  { id: 'arrangeAll', levels: [1, 2], generateQuestion: generateArrangeAllQuestion },
  { id: 'countPairs', levels: [2], generateQuestion: generateCountPairsQuestion },
  { id: 'codeWithRepeats', levels: [2], generateQuestion: generateCodeWithRepeatsQuestion },
  { id: 'orderedSelection', levels: [2, 3], generateQuestion: generateOrderedSelectionQuestion },
  {
    id: 'unorderedSelection',
    levels: [3, 4],
    generateQuestion: generateUnorderedSelectionQuestion,
  },
  { id: 'adjacentPair', levels: [3, 4], generateQuestion: generateAdjacentPairQuestion },
  { id: 'twoGroupSelection', levels: [3, 4], generateQuestion: generateTwoGroupSelectionQuestion },
  { id: 'repeatedLetters', levels: [4], generateQuestion: generateRepeatedLettersQuestion },
  { id: 'teamAtLeastOne', levels: [4], generateQuestion: generateTeamAtLeastOneQuestion },
  { id: 'distributeIdentical', levels: [4], generateQuestion: generateDistributeIdenticalQuestion },
];

export const COMBINATION_TYPE = adaptLegacyType({
  id: 'combination',
  label: 'Combinations',
  templates: TEMPLATES.map(buildCountTemplate),
});
