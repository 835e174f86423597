import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../theme/palette-context';
import { MAX_TEXT_SCALE, MIN_HEIGHT, RADIUS, SPACE, TYPE } from '../theme/tokens';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

interface FieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  error?: string;
}

export function Field({ label, hint, error, style, ...input }: FieldProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const restingEdge = isFocused ? palette.action : palette.outline;
  const colors = {
    color: palette.text,
    backgroundColor: palette.panel,
    borderColor: error ? palette.alarm : restingEdge,
  };

  return (
    <View style={styles.field}>
      <Text variant="capitals" tone="secondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.secondary}
        selectionColor={palette.action}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE.content}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, colors, style]}
      />
      <ErrorText message={error} />
      {hint !== undefined && !error && (
        <Text variant="detail" tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  input: {
    ...TYPE.body,
    minHeight: MIN_HEIGHT.button,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
