import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, Card, FeatureList, Notice, Screen, ScreenIntro, type Feature } from '../ui';
import { PairedAvatars } from './PairedAvatars';

interface PairingConfirmationProps {
  displayName: string | null;
  partnerName: string;
  isConfirmedBySelf: boolean;
  isConfirmedByPartner: boolean;
  isPending: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onDecline: () => void;
  onBack: () => void;
}

const PAIRING_TERMS: Feature[] = [
  {
    icon: 'footsteps',
    tone: 'self',
    title: 'Steps are shared',
    description: 'From today, unless hidden.',
  },
  {
    icon: 'shield-checkmark',
    tone: 'partner',
    title: 'Location stays off',
    description: 'Only you can turn yours on.',
  },
  {
    icon: 'exit-outline',
    tone: 'neutral',
    title: 'Leave any time',
    description: 'Either of you can end it.',
  },
];

export function PairingConfirmation({
  displayName,
  partnerName,
  isConfirmedBySelf,
  isConfirmedByPartner,
  isPending,
  errorMessage,
  onConfirm,
  onDecline,
  onBack,
}: PairingConfirmationProps): ReactElement {
  return (
    <Screen
      title="Pairing"
      onBack={onBack}
      footer={
        <>
          {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
          {!isConfirmedBySelf && (
            <Button
              label="Confirm pairing"
              haptic="medium"
              isLoading={isPending}
              onPress={onConfirm}
            />
          )}
          <Button
            label={isConfirmedBySelf ? 'Cancel request' : 'Decline'}
            variant="plain"
            tone="neutral"
            onPress={onDecline}
          />
        </>
      }
    >
      <View style={styles.content}>
        <PairedAvatars
          self={{ name: displayName, isConfirmed: isConfirmedBySelf }}
          partner={{ name: partnerName, isConfirmed: isConfirmedByPartner }}
        />
        <ScreenIntro
          title={isConfirmedBySelf ? `Waiting for ${partnerName}` : `Pair with ${partnerName}?`}
        >
          {isConfirmedBySelf
            ? 'You’ve confirmed. Nothing is shared until they do too.'
            : 'Make sure it’s who you expected.'}
        </ScreenIntro>
        <Card>
          <FeatureList features={PAIRING_TERMS} />
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
