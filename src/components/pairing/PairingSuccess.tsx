import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, Screen, ScreenIntro } from '../ui';
import { PairedAvatars } from './PairedAvatars';

interface PairingSuccessProps {
  displayName: string | null;
  partnerName: string;
  onDone: () => void;
  onEnterCode?: () => void;
}

export function PairingSuccess({
  displayName,
  partnerName,
  onDone,
  onEnterCode,
}: PairingSuccessProps): ReactElement {
  return (
    <Screen
      title="Pairing"
      gradientTone="partner"
      onBack={onDone}
      footer={
        <>
          <Button label="Done" onPress={onDone} />
          {onEnterCode && (
            <Button
              label="Enter another code"
              variant="plain"
              tone="neutral"
              size="small"
              onPress={onEnterCode}
            />
          )}
        </>
      }
    >
      <View style={styles.content}>
        <PairedAvatars
          self={{ name: displayName, isConfirmed: true }}
          partner={{ name: partnerName, isConfirmed: true }}
        />
        <ScreenIntro title={`You’re paired with ${partnerName}`}>
          Your couple streak grows on each day that you both meet your own goals.
        </ScreenIntro>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
