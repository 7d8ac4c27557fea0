import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import { applyCodeEdit, CODE_LENGTH } from '../../domain/codes';
import { radius, spacing, useTheme } from '../../theme';
import { FieldMessage } from './FieldMessage';
import { Row } from './Row';
import { Text } from './Text';

interface CodeFieldProps {
  label: string;
  kind: 'numeric' | 'alphanumeric';
  value: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
  error?: string;
  hint?: string;
  autoFocus?: boolean;
}

/** The library's types exclude the platform-specific Latin keyboards. */
const LATIN_KEYBOARD_TYPE = 'email-address';

/**
 * One invisible input lies over the drawn cells, because one input per cell truncates paste and
 * autofill and gives a screen reader six fields with the same label.
 */
export function CodeField({
  label,
  kind,
  value,
  onChange,
  onSubmit,
  error,
  hint,
  autoFocus = false,
}: CodeFieldProps): ReactElement {
  const { colors, tones } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): string {
    if (error) return tones.danger.text;
    const cursorIndex = Math.min(value.length, CODE_LENGTH - 1);
    return isFocused && index === cursorIndex ? colors.text : colors.border;
  }

  return (
    <View style={styles.field}>
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                {
                  backgroundColor: index < value.length ? colors.surface : colors.surfaceAlt,
                  borderColor: getBorderColor(index),
                },
              ]}
            >
              <Text variant="stat">{value[index]}</Text>
            </View>
          ))}
        </Row>
        {/* The library's own handler and maxLength would reject a pasted code with spaces. */}
        <OtpTextInput
          aria-label={label}
          inputCount={1}
          inputCellLength={CODE_LENGTH}
          maxLength={undefined}
          value={value}
          onChangeText={(text) => onChange(applyCodeEdit(value, text))}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoComplete={kind === 'numeric' ? 'one-time-code' : 'off'}
          keyboardType={kind === 'numeric' ? 'number-pad' : LATIN_KEYBOARD_TYPE}
          caretHidden
          containerStyle={styles.inputContainer}
          textInputStyle={styles.input}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 60,
    borderWidth: 1.5,
    borderRadius: radius.row,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  inputContainer: { position: 'absolute', inset: 0, opacity: 0.02 },
  // Tiny left-aligned text makes any tap put the cursor at the end of the code.
  input: {
    fontSize: 1,
    textAlign: 'left',
    width: '100%',
    height: '100%',
    margin: 0,
    borderBottomWidth: 0,
    color: 'transparent',
  },
});
