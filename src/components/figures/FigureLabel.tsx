import { Fragment } from 'react';
import { Text, TSpan } from 'react-native-svg';

import {
  FIGURE_TEXT_VARIANTS,
  FONT_METRICS,
  SUPERSCRIPT_MINUS_METRICS,
} from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../utils/colors';
import { localizeText, type TextKind } from '../../utils/notation';
import { MINUS_SIGN, SUPERSCRIPT_MINUS } from '../../utils/numberFormat';
import type { LabelVariant } from './labelMetrics';

export interface FigureLabelProps {
  x: number;
  /** The vertical centre of the line. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  variant?: LabelVariant;
  color?: ColorName;
  textKind?: TextKind;
  children: string;
}

/** The font lacks `⁻`, so each one becomes a raised ordinary minus. */
function renderRaisedMinusSpans(text: string, fontSize: number) {
  const shift = fontSize * SUPERSCRIPT_MINUS_METRICS.baselineShift;
  return text.split(SUPERSCRIPT_MINUS).map((segment, index) =>
    index === 0 ? (
      segment
    ) : (
      <Fragment key={index}>
        <TSpan dy={-shift} fontSize={fontSize * SUPERSCRIPT_MINUS_METRICS.fontSize}>
          {MINUS_SIGN}
        </TSpan>
        <TSpan dy={shift}>{segment}</TSpan>
      </Fragment>
    ),
  );
}

/** One line of text. All text in a figure is drawn by this component. */
export function FigureLabel({
  x,
  y,
  anchor = 'middle',
  variant = 'label',
  color = 'text',
  textKind,
  children,
}: FigureLabelProps) {
  const { colors, notation } = useTheme();
  const text = localizeText(children, notation, textKind);
  const { fontFamily, fontSize } = FIGURE_TEXT_VARIANTS[variant];
  return (
    <Text
      x={x}
      y={y + (fontSize * FONT_METRICS.capHeight) / 2}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={colors[color]}
    >
      {text.includes(SUPERSCRIPT_MINUS) ? renderRaisedMinusSpans(text, fontSize) : text}
    </Text>
  );
}
