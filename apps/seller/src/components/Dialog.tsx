import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { CORNER, SPACE, type Tone, useAppTheme } from '../theme';

import { type Action, Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';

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

/** Shown for as long as it is rendered. The system's modal keeps focus and screen readers inside it. */
export const Dialog = ({ title, message, confirm, dismissLabel, onDismiss, children }: Props) => {
  const { colors, paper } = useAppTheme();

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <View style={[styles.backdrop, { backgroundColor: paper.colors.backdrop }]}>
        <View style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.line }]}>
          <Text role="heading" aria-level={2} variant="title" tone="primary" style={styles.title}>
            {title}
          </Text>
          <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.content}>
            {message ? <Text>{message}</Text> : null}
            {children}
          </ScrollView>
          <Row wrap style={styles.actions}>
            <Button mode="text" label={dismissLabel ?? (confirm ? 'Cancel' : 'Close')} onPress={onDismiss} />
            {confirm && <Button {...confirm} />}
          </Row>
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '85%',
    borderWidth: 1,
    borderRadius: CORNER,
    boxShadow: '0 8px 24px #0000004D',
  },
  title: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  scroll: { flexGrow: 0, outlineStyle: 'solid', outlineWidth: 0 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  actions: { justifyContent: 'flex-end', padding: SPACE.lg },
});
