import { selectCompany, selectCustomer, selectOwnPayment, selectSellerCode } from '@sfr/offline';

import { Badge, Button, Card, Column, EmptyState, Figure, Notice, Row, Screen, Text } from '../../components';
import { useAppNavigation, useAppSelector, useCustomerReader, useFormats, useT } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';
import { paymentPage, paymentTitle, usePrinting } from '../../printing';

import { PaymentFacts } from './components/PaymentFacts';
import { paymentLook } from './paymentLooks';
import { collectWords, receiptWords } from './words';

export const ReceiptScreen = ({ route: { params } }: ScreenProps<'Receipt'>) => {
  const t = useT();
  const formats = useFormats();
  const reader = useCustomerReader();
  const navigation = useAppNavigation();
  const { print, sharePdf } = usePrinting();
  const company = useAppSelector(selectCompany);
  const sellerCode = useAppSelector(selectSellerCode) ?? '';
  const payment = useAppSelector((state) => selectOwnPayment(state, params.paymentId));
  const customer = useAppSelector((state) => payment && selectCustomer(state, payment.customerId));

  if (!payment) {
    return (
      <Screen title={t(collectWords.collect)}>
        <EmptyState icon="receipt-text-remove-outline" title={t(receiptWords.missing)} />
      </Screen>
    );
  }

  const look = paymentLook(payment);
  const page = () => paymentPage({ company, customer, sellerCode, payment }, reader);

  return (
    <Screen
      title={t(receiptWords.title, { number: payment.number })}
      subtitle={payment.customerName}
      actions={[
        payment.state === 'collected' && {
          icon: 'cancel',
          label: t(receiptWords.void),
          onPress: () => navigation.navigate('VoidPayment', params),
        },
      ]}
      scroll
      footer={
        <Row wrap>
          <Button grow mode="outlined" label={t(receiptWords.print)} onPress={() => void print(page())} />
          <Button
            grow
            mode="outlined"
            label={t(receiptWords.share)}
            onPress={() => void sharePdf(paymentTitle(payment, reader.t), page())}
          />
          <Button grow label={t(receiptWords.done)} onPress={() => navigation.goBack()} />
        </Row>
      }
    >
      <Column padded gap="sm">
        <Card tone={look.tone}>
          <Row spread wrap>
            <Figure total label={t(collectWords.amount)} value={formats.money(payment.amount)} />
            <Badge {...look} />
          </Row>
          <Text variant="detail">{formats.moment(payment.createdAt)}</Text>
          {payment.stateReason ? <Text>{payment.stateReason}</Text> : null}
        </Card>
        <Card>
          <PaymentFacts payment={payment} />
        </Card>
        {payment.flags.length > 0 && (
          <Notice
            tone="warning"
            title={t(receiptWords.flagged)}
            text={payment.flags.map((flag) => t(flag)).join('\n')}
          />
        )}
      </Column>
    </Screen>
  );
};
