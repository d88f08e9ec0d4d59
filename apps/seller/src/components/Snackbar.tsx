import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { CORNER, SPACE, TARGET, useAppTheme } from '../theme';

import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

const READING_MS = 5_000;
const DECIDING_MS = 8_000;

interface Message {
  text: string;
  action?: Action;
}

/** Null takes the message away. */
type ShowMessage = (text: string | null, action?: Action) => void;

const MessageContext = createContext<Message | null>(null);
const ShowContext = createContext<ShowMessage>(() => undefined);

/** Holds the message above the navigators, so that it outlives the screen that showed it. */
export const SnackbarProvider = ({ children }: { children: ReactNode }) => {
  const [message, setMessage] = useState<Message | null>(null);
  const show = useCallback<ShowMessage>((text, action) => setMessage(text === null ? null : { text, action }), []);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), message.action ? DECIDING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [message]);

  // The next touch clears a plain message out of the way. One with an action waits for its time to run out.
  const noticeTouch = () => {
    if (message && !message.action) setMessage(null);
    return false;
  };

  return (
    <ShowContext value={show}>
      <MessageContext value={message}>
        <View style={styles.app} onStartShouldSetResponderCapture={noticeTouch}>
          {children}
        </View>
      </MessageContext>
    </ShowContext>
  );
};

export const useSnackbar = (): ShowMessage => use(ShowContext);

/** Drawn by the screen in view, so that it never covers a footer or the tab bar. */
export const SnackbarOutlet = () => {
  const { colors, paper } = useAppTheme();
  const message = use(MessageContext);
  const show = useSnackbar();
  if (!message) return null;

  const { text, action } = message;
  const act = () => {
    show(null);
    action?.onPress();
  };

  return (
    <View role="status" style={[styles.bar, { backgroundColor: colors.text }]}>
      <Text variant="detail" tone="onFill" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable onPress={act} style={styles.action}>
          <Text variant="label" style={{ color: paper.colors.inversePrimary }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  app: { flex: 1 },
  bar: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    bottom: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    borderRadius: CORNER,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, pointerEvents: 'none' },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.lg, borderRadius: CORNER },
});
