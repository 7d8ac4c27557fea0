import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { radius, useTheme } from '../../theme';
import { playHaptic } from '../ui';

interface GoalCelebrationProps {
  ringSize: number;
  /** Must be referentially stable: a new function restarts the animation. */
  onEnd: () => void;
}

interface ParticleProps {
  index: number;
  startRadius: number;
  progress: SharedValue<number>;
}

const PARTICLE_COUNT = 24;
/** Lets the ring close before the particles leave it. */
const DELAY_MS = 500;
const DURATION_MS = 1100;

function Particle({ index, startRadius, progress }: ParticleProps): ReactElement {
  const { tones } = useTheme();
  const particleColors = [tones.self.graphic, tones.plus.graphic, tones.partner.graphic];
  const backgroundColor = particleColors[index % particleColors.length];
  const distance = index % 2 === 0 ? 52 : 32;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.8, 1], [0, 1, 1, 0]),
    transform: [
      { rotate: `${(index * 360) / PARTICLE_COUNT}deg` },
      { translateY: startRadius + distance * progress.get() },
    ],
  }));
  return <Animated.View style={[styles.particle, { backgroundColor }, animatedStyle]} />;
}

/** Particles that leave the closed ring. Under Reduce Motion only the haptic and speech remain. */
export function GoalCelebration({ ringSize, onEnd }: GoalCelebrationProps): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility('You met today’s goal.');
    progress.set(
      withDelay(
        DELAY_MS,
        withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }),
      ),
    );
    const timeoutId = setTimeout(onEnd, DELAY_MS + DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [onEnd, progress]);

  return (
    <View testID="goal-celebration" style={[StyleSheet.absoluteFill, styles.container]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} startRadius={ringSize / 2} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 6, height: 12, borderRadius: radius.pill },
});
