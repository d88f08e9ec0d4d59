import { type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog as PaperDialog, Modal as Backdrop } from 'react-native-paper';

import { useT } from '../hooks/useLanguage';
import { CORNER, SPACE, type Tone, TYPE, useColors } from '../theme';

import { type Action, Button } from './Button';
import { singleTap, TapShield } from './TapShield';
import { Text } from './Text';
import { MOST_GROWTH, TextGrowth } from './textSize';
import { kitWords } from './words';

const MAX_WIDTH = 420;
const MAX_HEIGHT_SHARE = 0.85;

interface Props {
  title: string;
  message?: string;
  /** Without it the dialog only informs. */
  confirm?: Action & { tone?: Tone; busy?: boolean };
  dismissLabel?: string;
  onDismiss: () => void;
  /** No text fields: a dialog does not move for the keyboard. */
  children?: ReactNode;
}

/**
 * Shown for as long as it is rendered. It stands in the system's modal, not in Paper's Portal, which would leave the
 * screen behind within reach of the keyboard and of Android's screen reader. Paper's Dialog names its backdrop
 * in English, so only its parts are used.
 */
export const Dialog = ({ title, message, confirm, dismissLabel, onDismiss, children }: Props) => {
  const t = useT();
  const colors = useColors();
  // On iOS Paper wraps the dialog in shadow layers, which a percentage would be measured against.
  const { width, height } = useWindowDimensions();
  const size = { width: Math.min(width - 2 * SPACE.lg, MAX_WIDTH), maxHeight: height * MAX_HEIGHT_SHARE };
  // A field behind would keep its keyboard over the buttons, and take the first tap on the content.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <TextGrowth value={MOST_GROWTH.scrolling}>
        <Backdrop
          visible
          overlayAccessibilityLabel={t(kitWords.closeDialog)}
          onDismiss={singleTap(onDismiss)}
          contentContainerStyle={[styles.dialog, size, { backgroundColor: colors.surface, borderColor: colors.line }]}
        >
          <PaperDialog.Title
            aria-level={2}
            maxFontSizeMultiplier={MOST_GROWTH.pinned}
            style={[styles.title, { color: colors.primary }]}
          >
            {title}
          </PaperDialog.Title>
          <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.content}>
            {message ? <Text>{message}</Text> : null}
            {children}
          </ScrollView>
          <PaperDialog.Actions style={styles.actions}>
            <Button
              mode="text"
              label={dismissLabel ?? t(confirm ? kitWords.cancel : kitWords.close)}
              onPress={onDismiss}
            />
            {confirm && <Button {...confirm} />}
          </PaperDialog.Actions>
        </Backdrop>
      </TextGrowth>
      <TapShield />
    </Modal>
  );
};

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', justifyContent: 'flex-start', borderWidth: 1, borderRadius: CORNER },
  title: { ...TYPE.title, marginTop: SPACE.lg, marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
  scroll: { flexGrow: 0, outlineStyle: 'solid', outlineWidth: 0 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  actions: {
    flexGrow: 0,
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.lg,
    paddingHorizontal: SPACE.lg,
  },
});
