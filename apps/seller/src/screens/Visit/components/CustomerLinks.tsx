import type { Wording } from '@sfr/messages';
import { StyleSheet } from 'react-native';

import { Icon, type IconName, Row, Text, Touchable } from '../../../components';
import { useAppNavigation, useT } from '../../../hooks';
import { CORNER, SPACE, useColors } from '../../../theme';
import { visitScreenWords } from '../words';

const LINKS = [
  { screen: 'Portfolio', label: visitScreenWords.portfolio, icon: 'wallet-outline' },
  { screen: 'History', label: visitScreenWords.history, icon: 'history' },
  { screen: 'CustomerForm', label: visitScreenWords.editCustomer, icon: 'store-edit-outline' },
] as const satisfies { screen: string; label: Wording; icon: IconName }[];

export const CustomerLinks = ({ customerId }: { customerId: string }) => {
  const t = useT();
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
            {t(label)}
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
