import { StyleSheet } from 'react-native';

import { FONT } from '../../constants/theme';
import { MathText } from '../ui/MathText';
import type { ThemedTextProps } from '../ui/ThemedText';

/** A phrase above or below a canvas. Unlike a `FigureLabel`, it wraps. */
export function FigureCaption(props: Omit<ThemedTextProps, 'style'> & { children: string }) {
  return <MathText variant="caption" isCentered style={styles.caption} {...props} />;
}

const styles = StyleSheet.create({
  caption: { fontFamily: FONT.medium },
});
