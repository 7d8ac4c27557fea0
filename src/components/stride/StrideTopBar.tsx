import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { MapButton } from '../location/MapButton';
import { canRevokeLocation } from '../sharing/describeSharing';
import { IconButton } from '../ui';
import { SharingChip, type SharingChipProps } from './SharingChip';

interface StrideTopBarProps extends SharingChipProps {
  onMinimize: () => void;
  onRevoke: () => void;
}

export function StrideTopBar({
  onMinimize,
  onRevoke,
  ...chipProps
}: StrideTopBarProps): ReactElement {
  return (
    <>
      <IconButton icon="chevron-down" label="Minimize walk" variant="raised" onPress={onMinimize} />
      <SharingChip {...chipProps} />
      {canRevokeLocation(chipProps.status) ? (
        <MapButton
          label="Revoke"
          tone="revoked"
          haptic="medium"
          accessibilityHint="Stops all location sharing at once"
          onPress={onRevoke}
        />
      ) : (
        <View style={styles.spacer} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spacer: { width: MIN_TOUCH_SIZE },
});
