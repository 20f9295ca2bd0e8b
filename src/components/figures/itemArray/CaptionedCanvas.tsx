import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../constants/theme';
import { FigureCanvas } from '../FigureCanvas';
import { FigureCaption } from '../FigureCaption';

type CaptionedCanvasProps = ComponentProps<typeof FigureCanvas> & { caption?: string };

export function CaptionedCanvas({ caption, ...canvasProps }: CaptionedCanvasProps) {
  return (
    <View style={styles.container}>
      <FigureCanvas {...canvasProps} />
      {caption !== undefined && <FigureCaption color="accent">{caption}</FigureCaption>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm },
});
