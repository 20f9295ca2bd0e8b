import { sampleIndex, sampleUntil } from '../../random';
import type { TemplateContent, TemplateContext } from '../../templates';
import type { ProbabilityFormat } from '../../types';
import { toChance } from '../chances';
import type { Proportion } from '../parameters';
import { buildPercentStep, hasMentalPercent } from './percentSteps';

export type ChanceParameters<Numbers> = Numbers & {
  presentation: { settingIndex: number; format: ProbabilityFormat };
};

export interface Chances {
  correct: Proportion;
  /** The result of the template's classic mistake. */
  mistaken: Proportion;
}

/**
 * Redraws until the classic mistake gives a wrong answer and, in the percent-only format, until
 * the chance can be converted mentally.
 */
export function sampleChanceParameters<Numbers>(
  { randomSource, options: { answerFormat: format = 'either' } }: TemplateContext,
  settings: readonly unknown[],
  computeChances: (numbers: Numbers) => Chances,
  sampleNumbers: () => Numbers,
): ChanceParameters<Numbers> {
  const numbers = sampleUntil(sampleNumbers, (candidate) => {
    const { correct, mistaken } = computeChances(candidate);
    const isMistakeWrong =
      correct.count * mistaken.totalCount !== mistaken.count * correct.totalCount;
    return isMistakeWrong && (format !== 'percent' || hasMentalPercent(correct));
  });
  return {
    ...numbers,
    presentation: { settingIndex: sampleIndex(randomSource, settings), format },
  };
}

interface ChanceText extends Omit<TemplateContent, 'answer' | 'mistake'> {
  mistakeMessage: string;
}

/** `steps` holds at most four steps, and ends with the reduced fraction. */
export function buildChanceContent(
  { correct, mistaken }: Chances,
  format: ProbabilityFormat,
  { steps, mistakeMessage, ...text }: ChanceText,
): TemplateContent {
  const chance = toChance(correct);
  return {
    ...text,
    answer: { kind: 'probability', value: chance.toFraction(), format },
    steps: format === 'fraction' ? steps : [...steps, buildPercentStep(chance)],
    mistake: { value: toChance(mistaken).toFraction(), message: mistakeMessage },
  };
}
