import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast, ToastProvider as BaseToastProvider } from 'react-native-toast-notifications';

import { radius, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const TOAST_ICONS = {
  info: 'information-circle',
  success: 'checkmark-circle',
  error: 'alert-circle',
} as const;

interface ToastMessageProps {
  icon: IconName;
  children: ReactNode;
}

function ToastMessage({ icon, children }: ToastMessageProps): ReactElement {
  const { colors, shadows } = useTheme();
  const width = useWindowDimensions().width - 2 * spacing.lg;
  return (
    <Row style={[styles.toast, { width, backgroundColor: colors.text, boxShadow: shadows.raised }]}>
      <Icon name={icon} color={colors.background} />
      <Text variant="callout" weight="medium" style={[styles.text, { color: colors.background }]}>
        {children}
      </Text>
    </Row>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <BaseToastProvider
      placement="top"
      offsetTop={insets.top + spacing.xs}
      duration={4000}
      animationDuration={isMotionReduced ? 0 : 200}
      swipeEnabled={false}
      renderToast={({ data, message }) => <ToastMessage icon={data.icon}>{message}</ToastMessage>}
    >
      {children}
    </BaseToastProvider>
  );
}

/** Replaces the visible toast, and announces `message` to screen readers. */
export function showToast(message: string, kind: keyof typeof TOAST_ICONS = 'info'): void {
  // The provider assigns `Toast` in its mount effect, which runs after those of its children.
  queueMicrotask(() => {
    Toast.hideAll();
    Toast.show(message, { data: { icon: TOAST_ICONS[kind] } });
  });
  AccessibilityInfo.announceForAccessibility(message);
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 52,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    // The controls underneath, Revoke among them, stay reachable.
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
