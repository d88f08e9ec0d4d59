import { StyleSheet, View } from 'react-native';

import { type Action, Icon, type IconName, Text, Touchable } from '../../../components';
import { SPACE, useColors } from '../../../theme';

export type Shortcut = Action & { icon: IconName };

/** A bar of small actions at the head of a list. `false` entries are left out. */
export const Shortcuts = ({ shortcuts }: { shortcuts: readonly (Shortcut | false)[] }) => {
  const colors = useColors();

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.line }]}>
      {shortcuts.map(
        (shortcut) =>
          shortcut && (
            <Touchable
              key={shortcut.icon}
              aria-label={shortcut.label}
              onPress={shortcut.onPress}
              style={styles.shortcut}
            >
              <Icon name={shortcut.icon} size={20} />
              <Text variant="label" tone="primary" align="center" maxFontSizeMultiplier={1.3}>
                {shortcut.label}
              </Text>
            </Touchable>
          ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  shortcut: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xs },
});
