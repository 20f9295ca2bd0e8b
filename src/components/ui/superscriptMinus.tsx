import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, Text, View, type TextProps } from 'react-native';

import { SUPERSCRIPT_MINUS_METRICS } from '../../constants/theme';
import { MINUS_SIGN, NO_BREAK_SPACE, SUPERSCRIPT_MINUS } from '../../utils/numberFormat';

// iOS may break a line on either side of an inline view unless this character is adjacent.
const WORD_JOINER = '\u2060';

/**
 * Nested text cannot leave the baseline, so an inline view anchors the sign there. Android scales
 * an inline view's size by the text scale and iOS does not, so the view has no size and no-break
 * spaces reserve the sign's width.
 */
function RaisedMinus({ style, maxFontSizeMultiplier }: TextProps) {
  const { color, fontFamily, fontSize = 0 } = StyleSheet.flatten(style);
  const signStyle = {
    color,
    fontFamily,
    fontSize: fontSize * SUPERSCRIPT_MINUS_METRICS.fontSize,
    lineHeight: fontSize * SUPERSCRIPT_MINUS_METRICS.lineHeight,
  };
  return (
    <>
      {WORD_JOINER}
      <View aria-hidden style={styles.anchor}>
        <Text maxFontSizeMultiplier={maxFontSizeMultiplier} style={[styles.sign, signStyle]}>
          {MINUS_SIGN}
        </Text>
      </View>
      {WORD_JOINER + NO_BREAK_SPACE.repeat(2)}
    </>
  );
}

function hasSuperscriptMinus(node: ReactNode): boolean {
  if (Array.isArray(node)) return node.some(hasSuperscriptMinus);
  return typeof node === 'string' && node.includes(SUPERSCRIPT_MINUS);
}

/** Returns `children` with a raised ordinary minus for each `⁻`, which the font lacks. */
export function raiseMinusSigns({ children, ...textProps }: TextProps): ReactNode {
  if (!hasSuperscriptMinus(children)) return children;
  return Children.map(children, (child) =>
    typeof child === 'string'
      ? child.split(SUPERSCRIPT_MINUS).map((text, index) => (
          <Fragment key={index}>
            {index > 0 && <RaisedMinus {...textProps} />}
            {text}
          </Fragment>
        ))
      : child,
  );
}

const styles = StyleSheet.create({
  anchor: { width: 0, height: 0 },
  sign: { position: 'absolute', left: 0, bottom: 0 },
});
