import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT } from '../../constants/theme';
import type { ColorName } from '../../utils/colors';
import { layoutStyles } from '../ui/layoutStyles';
import { MathText } from '../ui/MathText';
import { FigureCanvas } from './FigureCanvas';

interface CaptionedCanvasProps extends ComponentProps<typeof FigureCanvas> {
  /** A phrase under the canvas. Unlike a `FigureLabel`, it wraps. */
  caption: string | undefined;
  captionColor?: ColorName;
}

export function CaptionedCanvas({
  caption,
  captionColor = 'accent',
  ...canvasProps
}: CaptionedCanvasProps) {
  return (
    <View style={layoutStyles.stack}>
      <FigureCanvas {...canvasProps} />
      {caption !== undefined && (
        <MathText variant="caption" color={captionColor} isCentered style={styles.caption}>
          {caption}
        </MathText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { fontFamily: FONT.medium },
});
