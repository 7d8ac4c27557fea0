import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme';
import { Icon, Text, Touchable, type IconName } from '../ui';

interface TabButtonProps {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({
  label,
  icon,
  selectedIcon,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const color = isSelected ? tones.self.text : colors.textSecondary;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      haptic="selection"
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
      <Text variant="micro" maxFontSizeMultiplier={1.15} numberOfLines={1} style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, minHeight: 50 },
});
