import { adaptLegacyType } from '../../legacyTemplates';
import {
  generateComplementDrawQuestion,
  generateDependentPairQuestion,
  generateIndependentPairQuestion,
  generateReverseConditionalQuestion,
  generateSingleDrawQuestion,
} from './draws';
import {
  generateConditionalDiceQuestion,
  generateDiceSumQuestion,
  generateDieThresholdQuestion,
  generateOverlappingUnionQuestion,
} from './numbers';
import { buildChanceTemplate, type ChanceTemplate } from './template';
import { generateAtLeastOneQuestion, generateExactHeadsQuestion } from './trials';

const TEMPLATES: readonly ChanceTemplate[] = [
  { id: 'singleDraw', levels: [1], generateQuestion: generateSingleDrawQuestion },
  { id: 'dieThreshold', levels: [1], generateQuestion: generateDieThresholdQuestion },
  { id: 'complementDraw', levels: [1, 2], generateQuestion: generateComplementDrawQuestion },
  { id: 'independentPair', levels: [2], generateQuestion: generateIndependentPairQuestion },
  { id: 'diceSum', levels: [2, 3], generateQuestion: generateDiceSumQuestion },
  { id: 'dependentPair', levels: [3], generateQuestion: generateDependentPairQuestion },
  { id: 'overlappingUnion', levels: [3], generateQuestion: generateOverlappingUnionQuestion },
  { id: 'atLeastOne', levels: [3, 4], generateQuestion: generateAtLeastOneQuestion },
  { id: 'exactHeads', levels: [4], generateQuestion: generateExactHeadsQuestion },
  { id: 'conditionalDice', levels: [4], generateQuestion: generateConditionalDiceQuestion },
  { id: 'reverseConditional', levels: [4], generateQuestion: generateReverseConditionalQuestion },
];

export const EXACT_CHANCE_TYPE = adaptLegacyType({
  id: 'exactChance',
  label: 'Exact chance',
  templates: TEMPLATES.map(buildChanceTemplate),
});
