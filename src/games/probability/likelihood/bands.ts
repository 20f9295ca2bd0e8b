import { sampleElement, sampleInteger, sampleUntil, type RandomSource } from '../../random';
import type { TemplateContent } from '../../templates';
import { formatProportion } from '../notation';
import type { Proportion } from '../parameters';

export const BANDS = ['impossible', 'unlikely', 'even', 'likely', 'certain'] as const;
export type Band = (typeof BANDS)[number];

const BAND_TEXTS: Record<Band, { label: string; extent: string; verdict: string }> = {
  impossible: { label: 'Impossible (0%)', extent: 'No outcome works', verdict: 'it is impossible' },
  unlikely: { label: 'Unlikely (under 50%)', extent: 'under half', verdict: 'it is unlikely' },
  even: { label: 'Even (exactly 50%)', extent: 'exactly half', verdict: 'the chance is even' },
  likely: { label: 'Likely (over 50%)', extent: 'over half', verdict: 'it is likely' },
  certain: { label: 'Certain (100%)', extent: 'Every outcome works', verdict: 'it is certain' },
};

export function classifyChance({ count, totalCount }: Proportion): Band {
  if (count <= 0) return 'impossible';
  if (count >= totalCount) return 'certain';
  if (2 * count === totalCount) return 'even';
  return 2 * count < totalCount ? 'unlikely' : 'likely';
}

interface BandSampler<Candidate> {
  /** A band that is listed twice is drawn twice as often. */
  bands: readonly Band[];
  sampleCandidate(band: Band): Candidate;
  computeChance(candidate: Candidate): Proportion;
  /** The chance according to the template's misconception. */
  computeMistakenChance(candidate: Candidate): Proportion;
}

/** Draws the band first. The misconception gives that band at most 1 time in 6, less than a guess. */
export function sampleForBand<Candidate>(
  randomSource: RandomSource,
  { bands, sampleCandidate, computeChance, computeMistakenChance }: BandSampler<Candidate>,
): Candidate {
  const band = sampleElement(randomSource, bands);
  const canMistakeScore = sampleInteger(randomSource, 1, 6) === 1;
  return sampleUntil(
    () => sampleCandidate(band),
    (candidate) =>
      classifyChance(computeChance(candidate)) === band &&
      (canMistakeScore || classifyChance(computeMistakenChance(candidate)) !== band),
  );
}

interface BandContent extends Omit<TemplateContent, 'answer' | 'mistake'> {
  /** `steps` derive it; a last step that classifies it is appended. */
  chance: Proportion;
  mistake?: { band: Band; message: string };
}

export function buildBandContent({
  chance,
  steps,
  mistake,
  ...content
}: BandContent): TemplateContent {
  const band = classifyChance(chance);
  const { label, extent, verdict } = BAND_TEXTS[band];
  const reason =
    band === 'impossible' || band === 'certain'
      ? extent
      : `${formatProportion(chance)} is ${extent}`;
  return {
    ...content,
    answer: {
      kind: 'choice',
      value: label,
      choices: BANDS.map((choice) => BAND_TEXTS[choice].label),
    },
    steps: [...steps, `${reason}, so ${verdict}.`],
    mistake:
      !mistake || mistake.band === band
        ? undefined
        : { value: BAND_TEXTS[mistake.band].label, message: mistake.message },
  };
}

/** Gives `5 of the 8 socks, over half`, `none of the 8 socks` or `all 8 socks`. */
export function describeProportion(proportion: Proportion, pluralNoun: string): string {
  const band = classifyChance(proportion);
  const totalText = `${proportion.totalCount} ${pluralNoun}`;
  if (band === 'impossible') return `none of the ${totalText}`;
  if (band === 'certain') return `all ${totalText}`;
  return `${proportion.count} of the ${totalText}, ${BAND_TEXTS[band].extent}`;
}

/** Gives `5 for, 3 against.` */
export function describeBalance({ count, totalCount }: Proportion): string {
  return `${count} for, ${totalCount - count} against.`;
}
