import type Fraction from 'fraction.js';

import type { Level } from '../../../constants/games';
import { sampleUntil, type RandomSource } from '../../random';
import type { TemplateContext } from '../../legacyTemplates';
import type { QuestionContent } from '../../types';
import { EVEN_CHANCE } from '../chances';

const BANDS = ['impossible', 'unlikely', 'even', 'likely', 'certain'] as const;
type Band = (typeof BANDS)[number];

const BAND_TEXTS: Record<Band, { label: string; conclusion: string }> = {
  impossible: { label: 'Impossible (0%)', conclusion: 'The chance is 0%.' },
  unlikely: { label: 'Unlikely (under 50%)', conclusion: 'That is under half.' },
  even: { label: 'Even (exactly 50%)', conclusion: 'That is exactly half.' },
  likely: { label: 'Likely (over 50%)', conclusion: 'That is over half.' },
  certain: { label: 'Certain (100%)', conclusion: 'The chance is 100%.' },
};
const BAND_LABELS = BANDS.map((band) => BAND_TEXTS[band].label);

export interface BandQuestion {
  prompt: string;
  chance: Fraction;
  /** Derives `chance`; the explanation appends the band's conclusion. */
  method: string;
  mistake?: { chance: Fraction; message: string };
}

export interface BandTemplate {
  id: string;
  levels: readonly Level[];
  /** The bands that no parameters of `generateQuestion` give. */
  unreachableBands?: readonly Band[];
  generateQuestion(randomSource: RandomSource): BandQuestion;
}

function classifyChance(chance: Fraction): Band {
  if (chance.lte(0)) return 'impossible';
  if (chance.gte(1)) return 'certain';
  if (chance.equals(EVEN_CHANCE)) return 'even';
  return chance.lt(EVEN_CHANCE) ? 'unlikely' : 'likely';
}

export function buildBandTemplate({
  id,
  levels,
  unreachableBands = [],
  generateQuestion,
}: BandTemplate) {
  return {
    id,
    levels,
    correctChoices: BANDS.filter((band) => !unreachableBands.includes(band)),
    generateContent({ randomSource }: TemplateContext, band: Band): QuestionContent {
      const { prompt, method, mistake } = sampleUntil(
        () => generateQuestion(randomSource),
        ({ chance }) => classifyChance(chance) === band,
      );
      const { label, conclusion } = BAND_TEXTS[band];
      return {
        prompt,
        answer: { kind: 'choice', value: label, choices: BAND_LABELS },
        explanation: `${method} ${conclusion}`,
        mistake: mistake && {
          value: BAND_TEXTS[classifyChance(mistake.chance)].label,
          message: mistake.message,
        },
      };
    },
  };
}
