import type { Wording } from '@sfr/messages';
import { StyleSheet, View } from 'react-native';

import { useT } from '../hooks/useLanguage';
import { CORNER, SPACE, tintOf, type Tone, useColors } from '../theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string | Wording;
  tone: Tone;
  icon?: IconName;
}

export const Badge = ({ label, tone, icon }: Props) => {
  const t = useT();
  const colors = useColors();

  return (
    <View style={[styles.badge, { backgroundColor: tintOf(colors[tone]) }]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="caption" tone={tone} style={styles.label}>
        {typeof label === 'string' ? label : t(label)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: CORNER,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});
