import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

const SCREEN = { x: 0, y: 0, width: 390, height: 844 };
export const KEYBOARD_HEIGHT = 300;

/** Each is said once, and not again when the focus moves to another field. Only iOS says it beforehand too. */
const announce = (change: 'Show' | 'Hide', height: number) =>
  act(async () => {
    const endCoordinates = { screenX: 0, screenY: SCREEN.height - height, width: SCREEN.width, height };
    for (const when of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'])
      DeviceEventEmitter.emit(`keyboard${when}${change}`, { endCoordinates, duration: 0 });
  });

export const showKeyboard = () => announce('Show', KEYBOARD_HEIGHT);
export const hideKeyboard = () => announce('Hide', 0);

/** Lays the screens out, and gives the room that is kept free under an element. */
export const roomUnder = async (element): Promise<number> => {
  for (const { instance } of screen.UNSAFE_getAllByType(KeyboardAvoidingView))
    await act(() => instance._onLayout({ nativeEvent: { layout: SCREEN }, persist: () => {} }));
  let room = 0;
  for (let view = element; view; view = view.parent) {
    const { flex, paddingBottom = 0, marginBottom = 0 } = StyleSheet.flatten(view.props.style) ?? {};
    if (view.type === 'View' && flex) room += paddingBottom + marginBottom;
  }
  return room;
};

/** Focuses a field and types a key at a time. Each key may cause a layout, as the Clear button's coming does. */
export const typeKeys = async (field, keys: string) => {
  const input = field.parent.instance;
  await act(async () => fireEvent(field, 'focus', { nativeEvent: {} }));
  for (const key of keys) {
    await act(async () => fireEvent.changeText(field, input.textAfter(key)));
    input.layOut();
  }
};
