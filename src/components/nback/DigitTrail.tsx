import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { BORDER_WIDTH, SIZE, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { formatCount } from '../../utils/numberFormat';
import { AnchoredLabels } from '../figures/AnchoredLabels';
import { FigurePath } from '../figures/FigurePath';
import { DigitTile, type DigitTileVariant } from '../ui/DigitTile';

const TILE_GAP = SPACE.sm;
const ARC_HEIGHT = SPACE.xl;
const ARC_END_Y = ARC_HEIGHT - SPACE.xs;
const ARC_RISE = ARC_END_Y - BORDER_WIDTH.emphasis;

interface DigitTrailProps {
  digits: string;
  currentIndex: number;
  stepsBack: number;
  /** Shown under the current digit. */
  caption: string;
  /** Spoken by a screen reader. */
  description: string;
  /** The available width, in points. */
  width: number;
}

/** A row of digits, with an arc from the current one to the one `stepsBack` before it, if any. */
export function DigitTrail(props: DigitTrailProps) {
  const { digits, currentIndex, stepsBack, caption, description, width } = props;
  const { isLargeText } = useTheme();
  const columnWidth = Math.min(
    SIZE.digitTileMaxWidth + TILE_GAP,
    Math.floor(width / digits.length),
  );
  const earlierIndex = currentIndex - stepsBack;
  const rowWidth = digits.length * columnWidth;
  const currentX = (width - rowWidth) / 2 + (currentIndex + 0.5) * columnWidth;
  const arcWidth = stepsBack * columnWidth;
  // A quadratic curve reaches half of its control point's height.
  const arcData = `M${currentX - arcWidth} ${ARC_END_Y}q${arcWidth / 2} ${-2 * ARC_RISE} ${arcWidth} 0`;
  const arcLabel = { text: formatCount(stepsBack, 'step'), x: currentX - arcWidth / 2 };

  function selectVariant(index: number): DigitTileVariant {
    if (index === currentIndex) return 'solid';
    return index === earlierIndex ? 'outline' : 'muted';
  }

  return (
    <View accessible role="img" aria-label={description}>
      {earlierIndex >= 0 && (
        <>
          <AnchoredLabels labels={[arcLabel]} width={width} color="accent" />
          <Svg width={width} height={ARC_HEIGHT}>
            <FigurePath data={arcData} isEmphasized />
          </Svg>
        </>
      )}
      <View style={[styles.row, { width: rowWidth }]}>
        {[...digits].map((digit, index) => (
          <DigitTile
            key={index}
            digit={digit}
            variant={selectVariant(index)}
            textVariant={isLargeText ? 'heading' : 'title'}
            style={styles.tile}
          />
        ))}
      </View>
      <AnchoredLabels labels={[{ text: caption, x: currentX }]} width={width} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'center', paddingBottom: SPACE.xs },
  tile: { flex: 1, marginHorizontal: TILE_GAP / 2 },
});
