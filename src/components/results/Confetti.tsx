import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { GAME_IDS } from '../../constants/games';
import { CONFETTI, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { getElement } from '../../utils/arrays';

function Particle({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const { colors } = useTheme();
  const angle = (2 * Math.PI * index) / CONFETTI.particleCount;
  const radius = getElement(CONFETTI.burstRadii, index % CONFETTI.burstRadii.length);
  const backgroundColor = colors[getElement(GAME_IDS, index % GAME_IDS.length)];
  const burstStyle = useAnimatedStyle(() => {
    const ratio = progress.get();
    return {
      opacity: 1 - ratio ** 4,
      transform: [
        { translateX: Math.cos(angle) * radius * ratio },
        { translateY: Math.sin(angle) * radius * ratio + CONFETTI.fallDistance * ratio ** 2 },
        { rotate: `${angle + 2 * Math.PI * ratio}rad` },
      ],
    };
  });
  return <Animated.View style={[styles.particle, { backgroundColor }, burstStyle]} />;
}

/** One burst from the centre of its parent, on the UI thread. */
export function Confetti() {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: CONFETTI.durationMs, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  return (
    <View testID="confetti" style={[StyleSheet.absoluteFill, styles.origin]}>
      {Array.from({ length: CONFETTI.particleCount }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  particle: { position: 'absolute', width: SPACE.md, height: SPACE.xs, borderRadius: SPACE.xs },
});
