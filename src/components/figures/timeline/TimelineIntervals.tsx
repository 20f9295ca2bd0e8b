import { FigureCell } from '../FigureCell';
import { FigureLabel } from '../FigureLabel';
import { FigurePath } from '../FigurePath';
import type { IntervalLayout, Track } from './intervalLayout';

function IntervalTrack({ axisPath, leaderPath, isMarked, cells, labels }: Track) {
  return (
    <>
      {axisPath !== undefined && <FigurePath data={axisPath} />}
      {leaderPath !== undefined && <FigurePath data={leaderPath} isEmphasized={isMarked} />}
      {cells.map((cell, index) => (
        <FigureCell key={index} {...cell} />
      ))}
      {labels.map((label, index) => (
        <FigureLabel key={index} {...label} />
      ))}
    </>
  );
}

export function TimelineIntervals({ layout }: { layout: IntervalLayout }) {
  return layout.tracks.map((track, index) => <IntervalTrack key={index} {...track} />);
}
