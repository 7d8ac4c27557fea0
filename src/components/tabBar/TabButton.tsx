import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../../theme';
import { Icon, Text, Touchable, type IconName } from '../ui';

interface TabButtonProps {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

/** iOS has no trait for the tab role, so VoiceOver would not announce a control. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabButton({
  label,
  icon,
  selectedIcon,
  isSelected,
  unreadCount,
  onPress,
}: TabButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const color = isSelected ? tones.self.text : colors.textSecondary;
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} new` : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      haptic="selection"
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
        {unreadCount > 0 && (
          <View
            style={[
              styles.dot,
              { backgroundColor: tones.partner.graphic, borderColor: colors.surface },
            ]}
          />
        )}
      </View>
      <Text variant="micro" maxFontSizeMultiplier={1.15} numberOfLines={1} style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, minHeight: 50 },
  dot: {
    position: 'absolute',
    top: -1,
    right: -4,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
