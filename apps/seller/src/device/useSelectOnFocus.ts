import { useRef } from 'react';
import type { TextInput } from 'react-native';

/**
 * Props that select a field's text as it takes the focus. Android's `selectTextOnFocus` selects at the next layout
 * instead, which can come after the first letter is typed, and so loses that letter.
 */
export const useSelectOnFocus = (value: string) => {
  const ref = useRef<TextInput>(null);
  return { ref, onFocus: () => ref.current?.setSelection(0, value.length) };
};
