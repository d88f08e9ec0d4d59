import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ViewProps } from 'react-native';

// On a phone the navigators put a covered screen away by themselves.

export const COVERING_OPTIONS: StackNavigationOptions = {};

export const COVERED_PROPS: ViewProps = {};
