import { expandByCorrectChoice, type QuestionType } from '../../legacyTemplates';
import {
  generateCheckPercentQuestion,
  generateCheckProductQuestion,
  generateCheckQuotientQuestion,
  generateCheckReportTotalQuestion,
  generateCheckSumQuestion,
} from './arithmetic';
import { ESTIMATE_CHOICES } from './claims';
import {
  generateCheckConversionQuestion,
  generateCheckDurationQuestion,
  generateCheckRateChainQuestion,
  generateCheckTileCountQuestion,
} from './measurements';

const TEMPLATES = [
  { id: 'checkSum', levels: [1], generateContent: generateCheckSumQuestion },
  { id: 'checkProduct', levels: [1, 2], generateContent: generateCheckProductQuestion },
  { id: 'checkConversion', levels: [1, 2], generateContent: generateCheckConversionQuestion },
  { id: 'checkQuotient', levels: [2, 3], generateContent: generateCheckQuotientQuestion },
  { id: 'checkPercent', levels: [2, 3], generateContent: generateCheckPercentQuestion },
  { id: 'checkReportTotal', levels: [3], generateContent: generateCheckReportTotalQuestion },
  { id: 'checkDuration', levels: [3, 4], generateContent: generateCheckDurationQuestion },
  { id: 'checkTileCount', levels: [4], generateContent: generateCheckTileCountQuestion },
  { id: 'checkRateChain', levels: [4], generateContent: generateCheckRateChainQuestion },
] as const;

export const ESTIMATE_CHECK_TYPE: QuestionType = {
  id: 'estimateCheck',
  label: 'Estimates',
  templates: expandByCorrectChoice(
    TEMPLATES.map((template) => ({ ...template, correctChoices: ESTIMATE_CHOICES })),
  ),
};
