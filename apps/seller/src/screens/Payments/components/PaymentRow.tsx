import { paymentMethodWords } from '@sfr/messages';
import type { OwnPayment } from '@sfr/offline';
import { StyleSheet } from 'react-native';

import { Badge, ListRow, Row, Text } from '../../../components';
import { useAppNavigation, useFormats, useT } from '../../../hooks';
import { paymentLook } from '../paymentLooks';

export const PaymentRow = ({ payment, title }: { payment: OwnPayment; title: string }) => {
  const t = useT();
  const { money } = useFormats();
  const navigation = useAppNavigation();
  const look = paymentLook(payment);

  return (
    <ListRow
      testID="payment"
      mark={{ icon: 'cash', tone: look.tone }}
      title={title}
      detail={[payment.number, t(paymentMethodWords[payment.method]), payment.reference].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Receipt', { paymentId: payment.id })}
    >
      <Row spread wrap gap="xs">
        <Badge {...look} />
        <Text variant="name" style={payment.state === 'voided' && styles.voided}>
          {money(payment.amount)}
        </Text>
      </Row>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});
