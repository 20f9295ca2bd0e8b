import { SPACE } from '../../../constants/theme';
import { FigureCell } from '../FigureCell';
import { FigureLabel } from '../FigureLabel';
import { FigurePath } from '../FigurePath';
import { BAR_HEIGHT, type IntervalLayout, type Track } from './intervalLayout';

const TICK_HEIGHT = SPACE.sm;

function buildAxisPath(y: number, tickXs: readonly number[]): string {
  const ticks = tickXs.map((x) => `M${x} ${y - TICK_HEIGHT / 2}v${TICK_HEIGHT}`);
  return `M${tickXs[0]} ${y}H${tickXs.at(-1)}${ticks.join('')}`;
}

function IntervalTrack({ track, tickXs }: { track: Track; tickXs: readonly number[] }) {
  const { y, startX, endX, isMarked, endpointLabels } = track;
  const { text: titleText, ...titlePosition } = track.title;
  const isPoint = startX === endX;
  return (
    <>
      <FigurePath data={buildAxisPath(y, tickXs)} />
      <FigureCell
        x={isPoint ? startX - BAR_HEIGHT / 2 : startX}
        y={y - BAR_HEIGHT / 2}
        width={isPoint ? BAR_HEIGHT : endX - startX}
        height={BAR_HEIGHT}
        variant={isMarked ? 'solid' : 'outlined'}
        isRound={isPoint}
      />
      <FigureLabel {...titlePosition} color={isMarked ? 'accent' : 'textSecondary'}>
        {titleText}
      </FigureLabel>
      {endpointLabels.map(({ text, ...position }) => (
        <FigureLabel key={text} {...position} variant="note">
          {text}
        </FigureLabel>
      ))}
    </>
  );
}

export function TimelineIntervals({ layout: { tracks, tickXs } }: { layout: IntervalLayout }) {
  return tracks.map((track) => <IntervalTrack key={track.y} track={track} tickXs={tickXs} />);
}
