import type { Band } from '@sfr/domain';
import { selectAgeingEdges } from '@sfr/offline';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../../hooks';
import { useBandColors } from '../../../theme/useBandColors';

/** Ties a label or a document to its part of the ageing bar. */
export const Swatch = ({ band }: { band: Band }) => {
  const colorOf = useBandColors(useAppSelector(selectAgeingEdges));
  return <View style={[styles.swatch, { backgroundColor: colorOf(band) }]} />;
};

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
