import type { StackNavigationOptions } from '@react-navigation/stack';

/** A detached screen has no size in a browser, so its list would draw thousands of rows to fill it. */
export const COVERING_OPTIONS: StackNavigationOptions = { detachPreviousScreen: false };

/** It keeps its size instead, out of sight and out of the Tab key's reach. */
export const COVERED_PROPS = { inert: true, style: { visibility: 'hidden' } };
