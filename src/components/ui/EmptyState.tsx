import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ToneName } from '../../theme';
import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { RingIllustration } from './RingIllustration';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: ToneName;
  title: string;
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <RingIllustration icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="plain" tone="neutral" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  text: { width: '100%', maxWidth: 320, gap: spacing.sm, marginVertical: spacing.xs },
  action: { minWidth: 220, paddingHorizontal: spacing.xl },
});
