import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SPACE, useColors } from '../theme';

import { Text } from './Text';

export const Loading = ({ label }: { label: string }) => {
  const colors = useColors();

  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      <ActivityIndicator aria-label={label} />
      <Text variant="detail">{label}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md },
});
