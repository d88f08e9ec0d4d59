import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { SPACE, useColors } from '../theme';

import { Icon } from './Icon';
import { Mark, type MarkLook } from './Mark';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends AccessibilityProps {
  title: string;
  detail?: string | null;
  mark?: MarkLook;
  /** A status or figures, stacked and right-aligned. */
  right?: ReactNode;
  /** Further lines under the detail. */
  children?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

export const ListRow = ({ title, detail, mark, right, children, chevron, onPress, disabled, ...props }: Props) => {
  const colors = useColors();
  const style = [styles.row, { borderBottomColor: colors.line }];

  const content = (
    <>
      {mark && <Mark {...mark} />}
      <View style={styles.body}>
        <Text variant="name" numberOfLines={3}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {right ? <View style={styles.right}>{right}</View> : null}
      {chevron && <Icon name="chevron-right" tone="muted" />}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} disabled={disabled} style={style} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={style} {...props}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  body: { flex: 1 },
  right: { alignItems: 'flex-end', gap: 2, maxWidth: '50%' },
});
