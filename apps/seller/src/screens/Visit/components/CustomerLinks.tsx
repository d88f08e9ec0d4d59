import { StyleSheet } from 'react-native';

import { Icon, type IconName, Row, Text, Touchable } from '../../../components';
import { useAppNavigation } from '../../../hooks';
import { CORNER, SPACE, useColors } from '../../../theme';

const LINKS = [
  { screen: 'Portfolio', label: 'Portfolio', icon: 'wallet-outline' },
  { screen: 'History', label: 'History', icon: 'history' },
  { screen: 'CustomerForm', label: 'Edit customer', icon: 'store-edit-outline' },
] as const satisfies { screen: string; label: string; icon: IconName }[];

export const CustomerLinks = ({ customerId }: { customerId: string }) => {
  const navigation = useAppNavigation();
  const colors = useColors();

  return (
    <Row style={styles.row}>
      {LINKS.map(({ screen, label, icon }) => (
        <Touchable
          key={screen}
          onPress={() => navigation.navigate(screen, { customerId })}
          style={[styles.link, { backgroundColor: colors.surface }]}
        >
          <Icon name={icon} />
          <Text variant="detail" tone="primary" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  link: { flex: 1, alignItems: 'center', paddingVertical: SPACE.sm, borderRadius: CORNER },
});
