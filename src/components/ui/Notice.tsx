import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme, type ToneName } from '../../theme';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export interface NoticeProps {
  message: ReactNode;
  title?: string;
  tone?: ToneName;
  icon?: IconName;
  action?: ButtonAction;
  /** Announces the notice to screen readers. Errors and warnings are alerts by default. */
  isAlert?: boolean;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = tone === 'danger' ? 'alert-circle-outline' : 'information-circle-outline',
  action,
  isAlert = tone === 'danger' || tone === 'warning',
}: NoticeProps): ReactElement {
  const { tones } = useTheme();
  const summary = title ?? message;
  useAnnouncement(isAlert && typeof summary === 'string' ? summary : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.body}>
        {title !== undefined && (
          <Text variant="callout" weight="semibold" tone={tone}>
            {title}
          </Text>
        )}
        <Text variant="callout" tone={tone}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="callout" weight="bold" tone={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={14} tone={tone} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.row,
  },
  body: { flex: 1 },
  actionLabel: { flexShrink: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
