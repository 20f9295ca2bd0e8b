import Svg, { G, Path } from 'react-native-svg';

import {
  MARK_BOUNDS,
  MARK_PATHS,
  MARK_STROKE_WIDTH,
  MARK_TRANSFORM,
} from '../../constants/appMark';
import { GAME_IDS } from '../../constants/games';
import { SIZE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { useIconScale } from '../ui/ThemedIcon';

/** The numeral 6 of the app's icon, with one segment in each game's colour. */
export function AppMark() {
  const { colors } = useTheme();
  const { x, y, width, height } = MARK_BOUNDS;
  const scale = (SIZE.iconLarge * useIconScale()) / height;

  return (
    <Svg
      aria-hidden
      width={width * scale}
      height={height * scale}
      viewBox={`${x} ${y} ${width} ${height}`}
    >
      <G transform={MARK_TRANSFORM} strokeWidth={MARK_STROKE_WIDTH} strokeLinejoin="round">
        {GAME_IDS.map((gameId) => (
          <Path key={gameId} d={MARK_PATHS[gameId]} fill={colors[gameId]} stroke={colors[gameId]} />
        ))}
      </G>
    </Svg>
  );
}
