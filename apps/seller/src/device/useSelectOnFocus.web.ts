import { useRef } from 'react';
import type { TextInput } from 'react-native';

export const useSelectOnFocus = () => ({ ref: useRef<TextInput>(null), selectTextOnFocus: true });
