import { FIGURE_TEXT_VARIANTS } from '../../constants/figureTheme';
import { computeSum } from '../../utils/arrays';

export type LabelVariant = keyof typeof FIGURE_TEXT_VARIANTS;

// Geist's advance widths in ems, rounded up by class. SVG text cannot be measured before it is drawn.
const CHARACTER_CLASSES = [
  { characters: " \u00a0.,:;!'’·ijlI", width: 0.28 },
  { characters: '1frt()-⁰¹²³⁴⁵⁶⁷⁸⁹⁻', width: 0.44 },
  { characters: 'ABCDEFGHJKLNOPQRSTUVXYZ0', width: 0.7 },
  { characters: 'mwMW%', width: 0.9 },
];
const DEFAULT_CHARACTER_WIDTH = 0.62;

function getCharacterWidth(character: string): number {
  const characterClass = CHARACTER_CLASSES.find(({ characters }) => characters.includes(character));
  return characterClass?.width ?? DEFAULT_CHARACTER_WIDTH;
}

/** In figure units. */
export function estimateLabelWidth(text: string, variant: LabelVariant = 'label'): number {
  const emWidth = computeSum([...text].map(getCharacterWidth));
  return Math.ceil(emWidth * FIGURE_TEXT_VARIANTS[variant].fontSize);
}

export function estimateMaxLabelWidth(texts: readonly string[], variant?: LabelVariant): number {
  return Math.max(0, ...texts.map((text) => estimateLabelWidth(text, variant)));
}

export function getLabelHeight(variant: LabelVariant = 'label'): number {
  return FIGURE_TEXT_VARIANTS[variant].lineHeight;
}
