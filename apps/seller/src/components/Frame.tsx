import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEarlierKeyboard } from '../hooks/useEarlierKeyboard';
import { useColors } from '../theme';

import { Footer } from './Footer';
import { MOST_GROWTH, TextGrowth } from './textSize';

export interface FrameProps {
  header?: ReactNode;
  /** Pinned under the header, on its white: a switch, a search field. */
  top?: ReactNode;
  /** Pinned to the bottom: totals and the main action. */
  footer?: ReactNode;
  /** Scrolls the children. Leave it off around a `List`. */
  scroll?: boolean;
  /** Floats over the foot of the content, clear of the footer. */
  overlay?: ReactNode;
  /** The tab bar keeps clear of the home bar itself. */
  aboveTabs?: boolean;
  children?: ReactNode;
}

/** Keeps a page clear of the status bar, the home bar and the keyboard. */
export const Frame = ({ header, top, footer, scroll, overlay, aboveTabs, children }: FrameProps) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboard = useEarlierKeyboard();
  const marginBottom = keyboard && keyboard + insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.page }]}>
      <View style={[styles.fill, { marginLeft: insets.left, marginRight: insets.right, marginBottom }]}>
        <View
          style={[
            { paddingTop: insets.top },
            header ? [styles.head, { backgroundColor: colors.surface, borderColor: colors.line }] : null,
          ]}
        >
          <TextGrowth value={MOST_GROWTH.pinned}>
            {header}
            {top}
          </TextGrowth>
        </View>
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {overlay}
        </View>
        {footer ? <Footer>{footer}</Footer> : null}
        {!aboveTabs && (
          <View style={{ height: insets.bottom, backgroundColor: footer ? colors.surface : colors.page }} />
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { borderBottomWidth: StyleSheet.hairlineWidth },
  content: { flexGrow: 1 },
});
