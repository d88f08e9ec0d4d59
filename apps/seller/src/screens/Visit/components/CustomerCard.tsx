import { type Customer, shopNameOf, type Visit } from '@sfr/domain';
import { selectCustomerRejection, selectCustomerTimeline } from '@sfr/offline';
import { use } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Fact, IsTextLarge, Row, STATUS_LOOKS, Text } from '../../../components';
import { useAppSelector, useFormats, useT } from '../../../hooks';
import { visitScreenWords } from '../words';

const joined = (...parts: string[]) => parts.filter(Boolean).join(' · ');

export const CustomerCard = ({ customer, visit }: { customer: Customer; visit: Visit }) => {
  const t = useT();
  const formats = useFormats();
  const rejection = useAppSelector((state) => selectCustomerRejection(state, customer.id));
  const lastOrder = useAppSelector((state) =>
    selectCustomerTimeline(state, customer.id).find((entry) => entry.kind === 'order'),
  );
  const look = STATUS_LOOKS[visit.status];
  const terms = customer.termsDays > 0 ? t(visitScreenWords.terms, { days: customer.termsDays }) : '';
  const details = [
    customer.shopName ? customer.name : '',
    joined(customer.address, customer.area),
    joined(customer.contact, customer.phone, customer.email ?? ''),
    joined(customer.code, terms),
  ];

  return (
    <Card tone={visit.status === 'pending' ? 'primary' : look.tone}>
      <Row spread wrap={use(IsTextLarge)} style={styles.head}>
        <Text role="heading" aria-level={2} variant="title" style={styles.name}>
          {shopNameOf(customer)}
        </Text>
        <Badge {...look} />
      </Row>
      <Text variant="detail">{details.filter(Boolean).join('\n')}</Text>
      {(customer.status ?? 'active') !== 'active' && (
        <Text variant="detail" tone="warning">
          {t(customer.status === 'blocked' ? visitScreenWords.customerBlocked : visitScreenWords.customerInactive)}
        </Text>
      )}
      {rejection !== null && (
        <Text variant="detail" tone="danger">
          {t(visitScreenWords.customerRefused, { why: rejection })}
        </Text>
      )}
      <Fact
        label={t(visitScreenWords.lastOrder)}
        value={lastOrder ? formats.day(lastOrder.date) : t(visitScreenWords.noLastOrder)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  head: { alignItems: 'flex-start' },
  name: { flexShrink: 1 },
});
