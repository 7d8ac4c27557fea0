import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { SharingStatus } from '../../domain/sharing';
import { MapButton, type MapButtonProps } from '../location/MapButton';
import { canRevokeLocation, isLocationUpgradePending } from '../sharing/describeSharing';
import { LEVEL_APPEARANCES, PENDING_UPGRADE_LABEL } from '../sharing/sharingLevels';

export interface SharingChipProps {
  status: SharingStatus;
  onChooseLevel: () => void;
  onResumeSharing: () => void;
}

/** Below this width, divided by the font scale, the chip and Revoke leave no room for an icon. */
const MIN_ICON_WINDOW_WIDTH = 375;

function getLevelAppearance({
  mode,
  level,
  isPaused,
  hasPendingDowngrade,
  failure,
}: SharingStatus): Pick<MapButtonProps, 'label' | 'icon' | 'tone'> {
  const { label: levelLabel, icon, tone } = LEVEL_APPEARANCES[level];
  if (mode === 'off' && hasPendingDowngrade) {
    return { label: 'Sharing: Turning off…', icon: 'time-outline', tone: 'warning' };
  }
  if (mode === 'off') return { label: 'Sharing: Off', icon };
  if (isPaused) return { label: `Paused: ${levelLabel}`, icon: 'pause', tone: 'paused' };
  const label = `${mode === 'continuous' ? 'Continuous' : 'Sharing'}: ${levelLabel}`;
  if (failure) return { label, icon: 'warning', tone: 'warning' };
  // The continuous label leaves no room for an icon.
  return mode === 'continuous' ? { label, tone } : { label, icon, tone };
}

function getButtonProps({
  status,
  onChooseLevel,
  onResumeSharing,
}: SharingChipProps): MapButtonProps {
  if (isLocationUpgradePending(status)) {
    return { label: PENDING_UPGRADE_LABEL, isBusy: true, onPress: onChooseLevel };
  }
  if (status.canResumeSharing) {
    return { label: 'Resume sharing', icon: 'play', tone: 'paused', onPress: onResumeSharing };
  }
  return {
    ...getLevelAppearance(status),
    trailingIcon: 'chevron-down',
    accessibilityHint: 'Changes what you share on this walk',
    onPress: onChooseLevel,
  };
}

export function SharingChip(props: SharingChipProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { icon, ...buttonProps } = getButtonProps(props);
  const isIconHidden = canRevokeLocation(props.status) && width / fontScale < MIN_ICON_WINDOW_WIDTH;
  return (
    <MapButton
      {...buttonProps}
      icon={isIconHidden ? undefined : icon}
      haptic="selection"
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
