import { StyleSheet, View } from 'react-native';

import { useT } from '../../hooks';
import { useColors } from '../../theme';
import { mapWords } from '../words';

export const DeviceDot = () => {
  const t = useT();
  const { info, surface } = useColors();

  return (
    <View
      collapsable={false}
      accessible
      role="img"
      aria-label={t(mapWords.here)}
      style={[styles.halo, { backgroundColor: `${info}40` }]}
    >
      <View style={[styles.dot, { backgroundColor: info, borderColor: surface }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  halo: { padding: 6, borderRadius: 14 },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: 8 },
});
