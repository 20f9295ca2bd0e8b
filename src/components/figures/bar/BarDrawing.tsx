import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../constants/theme';
import type { BarFigure } from '../../../games/figures/bar';
import { FigureCanvas, type DrawingProps } from '../FigureCanvas';
import { FigureCaption } from '../FigureCaption';
import { FigureCell } from '../FigureCell';
import { FigureLabel } from '../FigureLabel';
import { FigurePath } from '../FigurePath';
import { layOutBars } from './barLayout';

export function BarDrawing({ figure, width }: DrawingProps<BarFigure>) {
  const layout = layOutBars(figure, width);
  return (
    <View style={styles.container}>
      <FigureCanvas width={layout.width} height={layout.height}>
        {layout.blocks.map((block, index) => (
          <FigureCell key={index} {...block} />
        ))}
        {layout.paths.map((path, index) => (
          <FigurePath key={index} {...path} />
        ))}
        {layout.labels.map(({ text, isEmphasized, ...position }, index) => (
          <FigureLabel key={index} color={isEmphasized ? 'accent' : 'text'} {...position}>
            {text}
          </FigureLabel>
        ))}
      </FigureCanvas>
      {figure.caption !== undefined && (
        <FigureCaption color="textSecondary">{figure.caption}</FigureCaption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm },
});
