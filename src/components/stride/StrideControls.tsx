import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { StrideOutcome } from '../../domain/stride';
import { radius, spacing, useTheme } from '../../theme';
import { Icon, Row, Text, Touchable, useIsCompact, type ButtonAction, type IconName } from '../ui';
import type { HapticEffect } from '../ui/haptics';

interface StrideControlsProps {
  isPaused: boolean;
  /** The partner whom Arrive notifies, or null while the stride is not shared. */
  recipientName: string | null;
  onPause: () => void;
  onResume: () => void;
  onFinish: (outcome: StrideOutcome) => void;
}

interface ControlProps extends ButtonAction {
  icon: IconName;
  hint: string;
  haptic: HapticEffect;
  palette: { text: string; tint: string };
}

function Control({ label, icon, hint, haptic, palette, onPress }: ControlProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Touchable
      accessibilityHint={hint}
      haptic={haptic}
      onPress={onPress}
      style={[styles.control, { backgroundColor: palette.tint, minHeight: isCompact ? 62 : 76 }]}
    >
      <Icon name={icon} size={24} color={palette.text} />
      <Text
        adjustsFontSizeToFit
        variant={isCompact ? 'callout' : 'label'}
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={{ color: palette.text }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function StrideControls({
  isPaused,
  recipientName,
  onPause,
  onResume,
  onFinish,
}: StrideControlsProps): ReactElement {
  const { colors, tones } = useTheme();
  const isCompact = useIsCompact();
  const neutralPalette = { text: colors.text, tint: colors.surfaceAlt };
  return (
    <>
      <Row gap="sm">
        <Control
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? 'play' : 'pause'}
          hint={isPaused ? 'Continues the walk' : 'Holds your time, steps and location'}
          haptic="medium"
          palette={isPaused ? tones.paused : neutralPalette}
          onPress={isPaused ? onResume : onPause}
        />
        <Control
          label="Stop"
          icon="stop"
          hint="Finishes the walk and returns to Home"
          haptic="medium"
          palette={neutralPalette}
          onPress={() => onFinish('stopped')}
        />
        <Control
          label="Arrive"
          icon="flag"
          hint="Finishes the walk and, if it is shared, tells your partner that you arrived"
          haptic="success"
          palette={tones.arrived}
          onPress={() => onFinish('arrived')}
        />
        <Control
          label="End"
          icon="checkmark"
          hint="Finishes the walk and shows its summary"
          haptic="success"
          palette={{ text: colors.onPrimary, tint: colors.primary }}
          onPress={() => onFinish('ended')}
        />
      </Row>
      {!isCompact && (
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
          {recipientName !== null && `Arrive tells ${recipientName}. `}End shows a summary, Stop
          doesn’t.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radius.card,
  },
});
