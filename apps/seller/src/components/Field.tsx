import { useState } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { useT } from '../hooks/useLanguage';
import { SPACE, TARGET, useColors } from '../theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { kitWords } from './words';

type ThemedProps = 'style' | 'selectionColor' | 'cursorColor';

export interface FieldProps extends Omit<TextInputProps, ThemedProps> {
  label: string;
  error?: string | null;
  /** Shown under the field while it has no error. */
  hint?: string;
}

export const Field = ({ label, error, hint, secureTextEntry, ...input }: FieldProps) => {
  const t = useT();
  const colors = useColors();
  const [revealed, setRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <View>
        <TextInput
          mode="outlined"
          label={label}
          maxFontSizeMultiplier={1.3}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          error={Boolean(error)}
          outlineColor={input.readOnly ? colors.line : colors.muted}
          secureTextEntry={secureTextEntry && !revealed}
          contentStyle={[input.multiline && styles.multiline, secureTextEntry && styles.besideEye]}
          {...input}
        />
        {secureTextEntry && (
          <View style={styles.eye}>
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(revealed ? kitWords.hideTyped : kitWords.showTyped)}
              tone="muted"
              onPress={() => setRevealed(!revealed)}
            />
          </View>
        )}
      </View>
      {error ? (
        <Text role="alert" variant="detail" tone="danger" style={styles.under}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" style={styles.under}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  multiline: { minHeight: 2 * TARGET },
  besideEye: { paddingRight: TARGET },
  eye: { position: 'absolute', right: 0, bottom: 0, zIndex: 1 },
  under: { paddingHorizontal: SPACE.lg },
});
