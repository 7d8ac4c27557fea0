import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeInDown, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing, useTheme } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ isVisible, title, onClose, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          { backgroundColor: colors.backdrop, paddingTop: insets.top + spacing.xl },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          entering={FadeInDown.duration(220)}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.surface }]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" tone="neutral" onPress={onClose} />
          </Row>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: { paddingTop: spacing.lg, paddingLeft: spacing.xl, paddingRight: spacing.md },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.xl },
});
