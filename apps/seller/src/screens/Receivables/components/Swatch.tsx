import type { Band } from '@sfr/domain';
import { StyleSheet, View } from 'react-native';

import { useBandColors } from '../useBandColors';

/** Ties a label or a document to its part of the ageing bar. */
export const Swatch = ({ band }: { band: Band }) => {
  const colorOf = useBandColors();
  return <View style={[styles.swatch, { backgroundColor: colorOf(band) }]} />;
};

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
