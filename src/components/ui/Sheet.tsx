import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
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
  const navigation = useContext(NavigationContext);

  // A Modal would stay above the screen that a notification or a link opens.
  useEffect(() => {
    if (isVisible) return navigation?.addListener('blur', onClose);
  }, [isVisible, navigation, onClose]);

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
      <View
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
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.xl },
});
