import { memo } from 'react';
import { View } from 'react-native';

import type { Figure } from '../../games/figures';
import { useSpokenText } from '../../hooks/useScreenReader';
import { useTheme } from '../../hooks/useTheme';
import type { DrawingProps } from './FigureCanvas';
import { BarDrawing } from './bar/BarDrawing';
import { GridDrawing } from './grid/GridDrawing';
import { ItemArrayDrawing } from './itemArray/ItemArrayDrawing';
import { PlaceValueDrawing } from './placeValue/PlaceValueDrawing';
import { PositionCountsDrawing } from './positionCounts/PositionCountsDrawing';
import { PowerLineDrawing } from './powerLine/PowerLineDrawing';
import { TimelineDrawing } from './timeline/TimelineDrawing';
import { TreeDrawing } from './tree/TreeDrawing';

function Drawing({ figure, width }: DrawingProps<Figure>) {
  switch (figure.kind) {
    case 'bar':
      return <BarDrawing figure={figure} width={width} />;
    case 'grid':
      return <GridDrawing figure={figure} width={width} />;
    case 'itemArray':
      return <ItemArrayDrawing figure={figure} width={width} />;
    case 'placeValue':
      return <PlaceValueDrawing figure={figure} width={width} />;
    case 'positionCounts':
      return <PositionCountsDrawing figure={figure} width={width} />;
    case 'powerLine':
      return <PowerLineDrawing figure={figure} width={width} />;
    case 'timeline':
      return <TimelineDrawing figure={figure} width={width} />;
    case 'tree':
      return <TreeDrawing figure={figure} width={width} />;
  }
}

interface FigureViewProps {
  figure: Figure;
  /** The available width, in points. */
  width: number;
}

export const FigureView = memo(function FigureView({ figure, width }: FigureViewProps) {
  const { fontScale } = useTheme();
  const label = useSpokenText(figure.description);
  return (
    <View accessible role="img" aria-label={label}>
      <Drawing figure={figure} width={Math.floor(width / fontScale)} />
    </View>
  );
});
