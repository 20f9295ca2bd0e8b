import { FIGURE_TEXT_VARIANTS, FONT_METRICS } from '../../constants/theme';
import { computeSum } from '../../utils/arrays';

export type LabelVariant = keyof typeof FIGURE_TEXT_VARIANTS;

function getCharacterWidth(character: string): number {
  const characterClass = FONT_METRICS.characterClasses.find(({ characters }) =>
    characters.includes(character),
  );
  return characterClass?.width ?? FONT_METRICS.defaultCharacterWidth;
}

/** In figure units. SVG text cannot be measured before it is drawn. */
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
