import type { QuestionType } from '../../legacyTemplates';
import {
  generateMixedUnitSumQuestion,
  generatePortionCountQuestion,
  generateSquaredUnitQuestion,
  generateToLargerUnitQuestion,
  generateToSmallerUnitQuestion,
} from './metricUnits';
import {
  generateChangeReportScaleQuestion,
  generateReadReportScaleQuestion,
  generateReportDifferenceQuestion,
  generateReportPerPersonQuestion,
} from './reportScales';

export const UNIT_ALIGNMENT_TYPE: QuestionType = {
  id: 'unitAlignment',
  label: 'Units and scales',
  templates: [
    { id: 'toSmallerUnit', levels: [1, 2], generateContent: generateToSmallerUnitQuestion },
    { id: 'toLargerUnit', levels: [1, 2], generateContent: generateToLargerUnitQuestion },
    { id: 'readReportScale', levels: [1, 2], generateContent: generateReadReportScaleQuestion },
    { id: 'mixedUnitSum', levels: [2, 3], generateContent: generateMixedUnitSumQuestion },
    { id: 'changeReportScale', levels: [2, 3], generateContent: generateChangeReportScaleQuestion },
    { id: 'portionCount', levels: [3], generateContent: generatePortionCountQuestion },
    { id: 'reportDifference', levels: [3, 4], generateContent: generateReportDifferenceQuestion },
    { id: 'squaredUnit', levels: [4], generateContent: generateSquaredUnitQuestion },
    { id: 'reportPerPerson', levels: [4], generateContent: generateReportPerPersonQuestion },
  ],
};
