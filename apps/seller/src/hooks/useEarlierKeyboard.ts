import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const CHANGES = ['keyboardWillShow', 'keyboardDidShow', 'keyboardWillHide', 'keyboardDidHide'] as const;

/**
 * The room taken by a keyboard that was open before this page was, or else 0. KeyboardAvoidingView knows only of a
 * keyboard that it has seen open, and Android does not announce one twice.
 */
export const useEarlierKeyboard = (): number => {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(() => (Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0));

  useEffect(() => {
    if (height === 0) return undefined;
    const forget = () => setHeight(0);
    const subscriptions = CHANGES.map((change) => Keyboard.addListener(change, forget));
    if (!Keyboard.isVisible()) forget();
    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  }, [height]);

  // Android's height leaves out the navigation bar.
  return height > 0 && Platform.OS === 'android' ? height + insets.bottom : height;
};
