import { paymentMethodWords } from '@sfr/messages';
import { selectCompany, selectHandover, selectOwnPayments, selectSellerCode } from '@sfr/offline';
import { useState } from 'react';

import { Button, Chips, EmptyState, Fact, List, Screen } from '../../components';
import { useAppSelector, useFormats, useT, useToday } from '../../hooks';
import { handoverPage, usePrinting } from '../../printing';

import { PaymentRow } from './components/PaymentRow';
import { receiptWords } from './words';

const DAYS_OFFERED = 7;

export const HandoverScreen = () => {
  const t = useT();
  const formats = useFormats();
  const today = useToday();
  const { print } = usePrinting();
  const [day, setDay] = useState(today);
  const company = useAppSelector(selectCompany);
  const sellerCode = useAppSelector(selectSellerCode) ?? '';
  const handover = useAppSelector((state) => selectHandover(state, day));
  const days = [...new Set([today, ...useAppSelector(selectOwnPayments).map(({ date }) => date)])].slice(
    0,
    DAYS_OFFERED,
  );
  const options = days.map((value) => ({ value, label: value === today ? t(receiptWords.today) : formats.day(value) }));

  return (
    <Screen
      title={t(receiptWords.handover)}
      subtitle={formats.longDay(day)}
      top={days.length > 1 && <Chips label={t(receiptWords.day)} options={options} value={day} onChange={setDay} />}
      footer={
        handover.payments.length > 0 && (
          <>
            {handover.byMethod.map(({ method, count, amount }) => (
              <Fact
                key={method}
                label={t(receiptWords.methodCount, { method: t(paymentMethodWords[method]), count })}
                value={formats.money(amount)}
              />
            ))}
            <Fact total label={t(receiptWords.total)} value={formats.money(handover.total)} />
            <Button
              icon="printer-outline"
              label={t(receiptWords.print)}
              onPress={() => void print(handoverPage({ company, sellerCode, handover }, { t, formats }))}
            />
          </>
        )
      }
    >
      <List
        items={handover.payments}
        keyOf={({ id }) => id}
        renderItem={(payment) => <PaymentRow payment={payment} title={payment.customerName} />}
        empty={
          <EmptyState icon="cash-multiple" title={t(receiptWords.noPayments)} text={t(receiptWords.noPaymentsHelp)} />
        }
        resetKey={day}
      />
    </Screen>
  );
};
