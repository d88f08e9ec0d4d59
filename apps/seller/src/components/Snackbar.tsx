import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { TARGET } from '../theme';

import type { Action } from './Button';
import { singleTap } from './TapShield';
import { Text } from './Text';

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
  const message = use(MessageContext);
  const show = useSnackbar();
  if (!message) return null;

  const { text, action } = message;
  return (
    <Snackbar
      visible
      role="status"
      duration={Infinity}
      elevation={0}
      action={action && { label: action.label, onPress: singleTap(action.onPress), contentStyle: styles.action }}
      onDismiss={() => show(null)}
      wrapperStyle={styles.wrapper}
      style={styles.bar}
      contentStyle={styles.text}
    >
      <Text variant="detail" tone="onFill">
        {text}
      </Text>
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  app: { flex: 1 },
  // The frame already keeps clear of the home bar.
  wrapper: { paddingBottom: 0, paddingHorizontal: 0 },
  // It grows into view without fading, so it can be read at once.
  bar: { opacity: 1 },
  text: { pointerEvents: 'none' },
  action: { minHeight: TARGET },
});
