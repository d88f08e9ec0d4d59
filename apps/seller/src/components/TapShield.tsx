import { useEffect, useSyncExternalStore } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

// A tap often puts another control under the finger: a new screen, a dialog, or what lay behind one. So the spot that
// was tapped takes no touch for as long as a double tap lasts, whatever stands there by then.

const DOUBLE_TAP_MS = 500;
const REACH = 32;

interface Spot {
  x: number;
  y: number;
}

let shielded: Spot | null = null;
const listeners = new Set<() => void>();

const shield = (spot: Spot | null) => {
  shielded = spot;
  for (const listener of listeners) listener();
};

const subscribe = (listener: () => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** A keyboard or a screen reader presses at no spot. */
const spotOf = (event?: GestureResponderEvent): Spot | null => {
  const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
  return pageX || pageY ? { x: pageX, y: pageY } : null;
};

const isShielded = ({ x, y }: Spot) =>
  shielded !== null && Math.abs(x - shielded.x) < REACH && Math.abs(y - shielded.y) < REACH;

/** Makes a control's press the only one of its double tap. */
export const singleTap = (onPress: () => void) => (event?: GestureResponderEvent) => {
  const spot = spotOf(event);
  // On a busy phone the second tap can land before the shield is drawn.
  if (spot && isShielded(spot)) return;
  if (spot) shield(spot);
  onPress();
};

/** Lies last in the app, and in each dialog, since a dialog has a window of its own. */
export const TapShield = () => {
  const spot = useSyncExternalStore(subscribe, () => shielded);

  // Timed from when it is drawn, which is also when the new controls are.
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => shield(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  const place = spot ? { left: spot.x - REACH, top: spot.y - REACH } : styles.away;
  return (
    <View aria-hidden collapsable={false} style={styles.sheet}>
      <View collapsable={false} style={[styles.shield, place]} />
    </View>
  );
};

const styles = StyleSheet.create({
  sheet: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
  away: { display: 'none' },
});
