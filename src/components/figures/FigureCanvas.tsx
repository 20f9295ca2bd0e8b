import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

export interface DrawingProps<FigureType> {
  figure: FigureType;
  /** The available width in figure units: about 358 on a phone, and 144 at the largest text. */
  width: number;
}

interface FigureCanvasProps {
  width: number;
  height: number;
  children: ReactNode;
}

/**
 * Draws in figure units, so that shapes grow with their labels at every text size. The canvas is
 * centred if it fits, and otherwise scrolls sideways.
 */
export function FigureCanvas({ width, height, children }: FigureCanvasProps) {
  const { fontScale } = useTheme();
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      alwaysBounceHorizontal={false}
      contentContainerStyle={styles.content}
    >
      <Svg width={width * fontScale} height={height * fontScale} viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
