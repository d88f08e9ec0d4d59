import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { CORNER, SPACE, TARGET, TYPE, useColors } from '../theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
  /** Shown under the field while it has no error. */
  hint?: string;
}

/** The label stays above the field, where it can be read in sunlight and at any text size. */
export const Field = ({ label, error, hint, secureTextEntry, onFocus, onBlur, ...input }: FieldProps) => {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const restingBorder = input.readOnly ? colors.line : colors.muted;
  const border = focused ? colors.primary : restingBorder;

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" tone={error ? 'danger' : 'primary'}>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          { borderColor: error ? colors.danger : border, backgroundColor: colors[input.readOnly ? 'page' : 'surface'] },
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={1.6}
          secureTextEntry={secureTextEntry && !revealed}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, { color: colors.text }]}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what is typed' : 'Show what is typed'}
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {error ? (
        <Text role="alert" variant="detail" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  box: { flexDirection: 'row', padding: 1, borderWidth: 1, borderRadius: CORNER },
  focused: { padding: 0, borderWidth: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: SPACE.md,
    fontSize: TYPE.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * TARGET, paddingVertical: SPACE.md, textAlignVertical: 'top' },
});
