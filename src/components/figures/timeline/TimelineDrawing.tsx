import { G } from 'react-native-svg';

import type { TimelineFigure } from '../../../games/figures/timeline';
import { FigureCanvas, type DrawingProps } from '../FigureCanvas';
import { TimelineIntervals } from './TimelineIntervals';
import { computeTimelineLayout } from './timelineLayout';
import { TimelineRows } from './TimelineRows';

export function TimelineDrawing({ figure, width }: DrawingProps<TimelineFigure>) {
  const { rowLayout, intervalLayout, ...size } = computeTimelineLayout(figure, width);
  return (
    <FigureCanvas {...size}>
      <TimelineRows layout={rowLayout} />
      <G transform={`translate(0 ${rowLayout.height})`}>
        <TimelineIntervals layout={intervalLayout} />
      </G>
    </FigureCanvas>
  );
}
