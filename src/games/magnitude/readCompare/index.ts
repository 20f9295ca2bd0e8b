import type { QuestionType } from '../../legacyTemplates';
import { generateScaleDifferenceQuestion, generateScaleRatioQuestion } from './mixedScales';
import { generateLargestMixedQuestion, generateLargestScientificQuestion } from './ordering';
import {
  generateComposeScalesQuestion,
  generateDigitValueQuestion,
  generateDigitsToScaleQuestion,
  generateFindExponentQuestion,
  generateWordsToDigitsQuestion,
} from './reading';

export const READ_COMPARE_TYPE: QuestionType = {
  id: 'readCompare',
  label: 'Read and compare',
  templates: [
    { id: 'wordsToDigits', levels: [1, 2], generateContent: generateWordsToDigitsQuestion },
    { id: 'digitsToScale', levels: [1, 2], generateContent: generateDigitsToScaleQuestion },
    { id: 'digitValue', levels: [1], generateContent: generateDigitValueQuestion },
    { id: 'largestMixed', levels: [1, 2], generateContent: generateLargestMixedQuestion },
    { id: 'findExponent', levels: [2, 3], generateContent: generateFindExponentQuestion },
    { id: 'composeScales', levels: [2, 3], generateContent: generateComposeScalesQuestion },
    { id: 'largestScientific', levels: [3, 4], generateContent: generateLargestScientificQuestion },
    { id: 'scaleDifference', levels: [3, 4], generateContent: generateScaleDifferenceQuestion },
    { id: 'scaleRatio', levels: [4], generateContent: generateScaleRatioQuestion },
  ],
};
