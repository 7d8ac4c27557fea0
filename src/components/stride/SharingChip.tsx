import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SharingStatus } from '../../domain/sharing';
import { MapButton, type MapButtonProps } from '../location/MapButton';
import { isLocationUpgradePending } from '../sharing/describeSharing';
import { LEVEL_APPEARANCES, PENDING_UPGRADE_LABEL } from '../sharing/sharingLevels';

export interface SharingChipProps {
  status: SharingStatus;
  onChooseLevel: () => void;
  onResumeSharing: () => void;
}

function getLevelAppearance({
  mode,
  level,
  isPaused,
  failure,
}: SharingStatus): Pick<MapButtonProps, 'label' | 'icon' | 'tone'> {
  const { label: levelLabel, icon, tone } = LEVEL_APPEARANCES[level];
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
  return <MapButton {...getButtonProps(props)} haptic="selection" style={styles.chip} />;
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
