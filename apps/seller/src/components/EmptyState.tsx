import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, tintOf, type Tone, useColors } from '../theme';

import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What to do next. */
  text?: string;
  action?: Action;
  children?: ReactNode;
}

export const EmptyState = ({ icon, tone = 'primary', title, text, action, children }: Props) => {
  const colors = useColors();

  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: tintOf(colors[tone]) }]}>
        <Icon name={icon} tone={tone} size={36} />
      </View>
      <Text variant="name" align="center">
        {title}
      </Text>
      {text ? (
        <Text variant="detail" align="center">
          {text}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.xl },
  disc: { padding: SPACE.lg, borderRadius: 40, marginVertical: SPACE.sm },
  actions: { gap: SPACE.sm, marginTop: SPACE.sm },
});
