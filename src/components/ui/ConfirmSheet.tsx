import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ToneName } from '../../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: ToneName;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  tone,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onCancel}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          tone={tone}
          haptic="medium"
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="plain" tone="neutral" onPress={onCancel} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
