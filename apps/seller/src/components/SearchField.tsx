import { LIMITS } from '@sfr/domain';
import { StyleSheet, TextInput, View } from 'react-native';

import { useSelectOnFocus } from '../device/useSelectOnFocus';
import { useT } from '../hooks/useLanguage';
import { CORNER, SPACE, TARGET, TYPE, useColors } from '../theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { kitWords } from './words';

export interface Search {
  /** Also the placeholder: "Search products". */
  label: string;
  value: string;
  onChange: (value: string) => void;
  /** Enter, which a hardware scanner sends after a barcode. */
  onSubmit?: (value: string) => void;
}

export const SearchField = ({ label, value, onChange, onSubmit, autoFocus }: Search & { autoFocus?: boolean }) => {
  const t = useT();
  const colors = useColors();
  const selectOnFocus = useSelectOnFocus(value);

  return (
    <View style={[styles.field, { backgroundColor: colors.page }]}>
      <Icon name="magnify" tone="muted" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={({ nativeEvent }) => onSubmit?.(nativeEvent.text)}
        autoFocus={autoFocus}
        blurOnSubmit={!onSubmit}
        {...selectOnFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.nameLength}
        maxFontSizeMultiplier={1.4}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton icon="close" label={t(kitWords.clearSearch)} tone="muted" onPress={() => onChange('')} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: CORNER,
  },
  // The caret shows the focus; the browser's ring would cut the field in two.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    fontSize: TYPE.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
