import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme';

export const DeviceDot = () => {
  const { info, surface } = useColors();

  return (
    <View accessible role="img" aria-label="You are here" style={[styles.halo, { backgroundColor: `${info}40` }]}>
      <View style={[styles.dot, { backgroundColor: info, borderColor: surface }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  halo: { padding: 6, borderRadius: 14 },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: 8 },
});
