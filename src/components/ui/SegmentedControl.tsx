import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceAlt }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <Text
              variant="callout"
              weight="semibold"
              align="center"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderRadius: radius.button },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.row,
  },
});
