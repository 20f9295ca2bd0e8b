import type { QuestionType } from '../../legacyTemplates';
import {
  generateChainedShiftQuestion,
  generateDivideByDecimalQuestion,
  generateScientificProductQuestion,
  generateScientificQuotientQuestion,
  generateScientificSumQuestion,
} from './scientific';
import {
  generateDivideByPowerQuestion,
  generateMissingFactorQuestion,
  generateMultiplyByPowerQuestion,
  generateRoundProductQuestion,
} from './shifting';

export const POWER_OF_TEN_TYPE: QuestionType = {
  id: 'powerOfTen',
  label: 'Powers of ten',
  templates: [
    { id: 'multiplyByPower', levels: [1, 2], generateContent: generateMultiplyByPowerQuestion },
    { id: 'divideByPower', levels: [1, 2], generateContent: generateDivideByPowerQuestion },
    { id: 'missingFactor', levels: [1, 2], generateContent: generateMissingFactorQuestion },
    { id: 'roundProduct', levels: [2], generateContent: generateRoundProductQuestion },
    { id: 'chainedShift', levels: [2, 3], generateContent: generateChainedShiftQuestion },
    { id: 'divideByDecimal', levels: [3, 4], generateContent: generateDivideByDecimalQuestion },
    { id: 'scientificProduct', levels: [3, 4], generateContent: generateScientificProductQuestion },
    { id: 'scientificQuotient', levels: [4], generateContent: generateScientificQuotientQuestion },
    { id: 'scientificSum', levels: [4], generateContent: generateScientificSumQuestion },
  ],
};
