import { isValidElement, type ReactNode, use } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { SPACE, TARGET, useColors } from '../theme';

import { Icon } from './Icon';
import { type IconAction, IconButton } from './IconButton';
import { Mark, type MarkLook } from './Mark';
import { Text } from './Text';
import { IsTextLarge } from './textSize';
import { Touchable } from './Touchable';

interface Props extends AccessibilityProps {
  title: string;
  detail?: string | null;
  mark?: MarkLook;
  /** A status or figures, stacked and right-aligned. With large text all but an icon go under the rest. */
  right?: ReactNode;
  /** Further lines under the detail. */
  children?: ReactNode;
  chevron?: boolean;
  /** A second thing to tap, at the row's end. */
  action?: IconAction | false;
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

const PlainRow = ({ title, detail, mark, right, children, chevron, onPress, disabled, action, ...props }: Props) => {
  const colors = useColors();
  const isTextLarge = use(IsTextLarge);
  const mostLines = isTextLarge ? undefined : 3;
  const isUnder = isTextLarge && !(isValidElement(right) && right.type === Icon);
  const style = [styles.row, { borderBottomColor: colors.line }, action && styles.besideAction];

  const content = (
    <>
      {mark && <Mark {...mark} />}
      <View style={styles.body}>
        <Text variant="name" numberOfLines={mostLines}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" numberOfLines={mostLines}>
            {detail}
          </Text>
        ) : null}
        {children}
        {right && isUnder ? <View style={styles.under}>{right}</View> : null}
      </View>
      {right && !isUnder ? <View style={styles.right}>{right}</View> : null}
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

/** The action lies over the row and not in it, since a screen reader cannot reach a button inside another. */
export const ListRow = (props: Props) =>
  props.action ? (
    <View>
      <PlainRow {...props} />
      <View style={styles.action}>
        <IconButton {...props.action} />
      </View>
    </View>
  ) : (
    <PlainRow {...props} />
  );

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
  besideAction: { paddingRight: TARGET, gap: SPACE.sm },
  action: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
  body: { flex: 1 },
  under: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  right: { alignItems: 'flex-end', gap: 2, maxWidth: '50%' },
});
