import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { fontFamilies, radius, spacing, typography, useTheme } from '../../theme';
import { FieldMessage } from './FieldMessage';
import { Row } from './Row';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  suffix?: string;
  size?: 'regular' | 'large';
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  size = 'regular',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, tones } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.text : colors.border;

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="callout" weight="semibold">
        {label}
      </Text>
      <Row
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: error ? tones.danger.text : validBorderColor,
          },
        ]}
      >
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={size === 'large' ? 1.5 : 2}
          placeholderTextColor={colors.textSecondary}
          selectionColor={tones.self.graphic}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, styles[size], { color: colors.text }]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text variant="callout" color="textSecondary">
            {suffix}
          </Text>
        )}
      </Row>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: { paddingHorizontal: spacing.lg, borderWidth: 1.5, borderRadius: radius.row },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingVertical: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  regular: { fontFamily: fontFamilies.medium, fontSize: typography.body.fontSize },
  large: { fontFamily: fontFamilies.bold, fontSize: typography.title.fontSize },
});
