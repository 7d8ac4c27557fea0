import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { useTheme, type Tone } from '../../theme';

interface ProgressRingsProps {
  size: number;
  /** Fraction of the user's goal, drawn as the outer ring. Values above 1 draw a full ring. */
  selfProgress: number;
  /** Fraction of the partner's goal. The inner ring is left out when this is undefined. */
  partnerProgress?: number;
  strokeWidth?: number;
  partnerStrokeWidth?: number;
  trackColor?: string;
  /** Spoken in place of `children`. */
  label?: string;
  children?: ReactNode;
}

interface RingProps {
  center: number;
  outerRadius: number;
  strokeWidth: number;
  progress: number;
  tone: Tone;
  trackColor?: string;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_ANIMATION = { duration: 800, easing: Easing.out(Easing.cubic) };

function Ring({
  center,
  outerRadius,
  strokeWidth,
  progress,
  tone,
  trackColor = tone.tint,
}: RingProps): ReactElement {
  const ringRadius = outerRadius - strokeWidth / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const animatedProgress = useSharedValue(0);

  useEffect(() => {
    // Under Reduce Motion, withTiming jumps to the end value.
    animatedProgress.set(withTiming(Math.min(progress, 1), FILL_ANIMATION));
  }, [animatedProgress, progress]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));
  const geometry = { cx: center, cy: center, r: ringRadius, strokeWidth, fill: 'none' };

  return (
    <G transform={`rotate(-90 ${center} ${center})`}>
      <Circle {...geometry} stroke={trackColor} />
      {progress > 0 && (
        <AnimatedCircle
          {...geometry}
          stroke={tone.graphic}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={animatedProps}
        />
      )}
    </G>
  );
}

export function ProgressRings({
  size,
  selfProgress,
  partnerProgress,
  strokeWidth = size * 0.08,
  partnerStrokeWidth = strokeWidth * 0.6,
  trackColor,
  label,
  children,
}: ProgressRingsProps): ReactElement {
  const { tones } = useTheme();
  const center = size / 2;
  const ringGap = Math.max(1.5, strokeWidth / 4);

  return (
    <View
      accessible={label !== undefined}
      role={label === undefined ? undefined : 'img'}
      aria-label={label}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Ring
          center={center}
          outerRadius={center}
          strokeWidth={strokeWidth}
          progress={selfProgress}
          tone={tones.self}
          trackColor={trackColor}
        />
        {partnerProgress !== undefined && (
          <Ring
            center={center}
            outerRadius={center - strokeWidth - ringGap}
            strokeWidth={partnerStrokeWidth}
            progress={partnerProgress}
            tone={tones.partner}
            trackColor={trackColor}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
