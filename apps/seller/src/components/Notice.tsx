import { StyleSheet, View } from 'react-native';

import { CORNER, SPACE, tintOf, useColors } from '../theme';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

interface Props {
  tone?: keyof typeof ICONS;
  icon?: IconName;
  title?: string;
  text: string;
  action?: Action;
}

export const Notice = ({ tone = 'info', icon, title, text, action }: Props) => {
  const colors = useColors();

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'note'}
      style={[styles.notice, { backgroundColor: tintOf(colors[tone]) }]}
    >
      <Icon name={icon ?? ICONS[tone]} tone={tone} size={20} />
      <View style={styles.words}>
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="detail" tone="text">
          {text}
        </Text>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" tone={tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md, borderRadius: CORNER },
  words: { flex: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  action: { justifyContent: 'center', maxWidth: '40%', paddingHorizontal: SPACE.md, borderRadius: CORNER },
});
