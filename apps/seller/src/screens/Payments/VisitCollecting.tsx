import { disputeCauseWords } from '@sfr/messages';
import {
  selectCollecting,
  selectCustomerDisputes,
  selectCustomerPayments,
  selectCustomerPromises,
  selectIsCollecting,
} from '@sfr/offline';

import { Button, Group, Notice, Row } from '../../components';
import { useAppNavigation, useAppSelector, useFormats, useT, useToday } from '../../hooks';

import { PaymentRow } from './components/PaymentRow';
import { PromiseNotice } from './components/PromiseNotice';
import { collectWords, disputeWords, promiseWords, receiptWords } from './words';

/** What a seller can do about the debt, and what came of it last time. */
export const VisitCollecting = ({ customerId }: { customerId: string }) => {
  const t = useT();
  const today = useToday();
  const navigation = useAppNavigation();
  const isCollecting = useAppSelector(selectIsCollecting);
  const { toCollect } = useAppSelector((state) => selectCollecting(state, customerId, today));
  const [promise] = useAppSelector((state) => selectCustomerPromises(state, customerId));
  const disputes = useAppSelector((state) => selectCustomerDisputes(state, customerId));

  return (
    <>
      {isCollecting && (
        <Row wrap>
          <Button
            grow
            mode="outlined"
            icon="cash"
            label={t(collectWords.collect)}
            onPress={() => navigation.navigate('Collect', { customerId })}
          />
          {toCollect.total > 0 && (
            <Button
              grow
              mode="outlined"
              label={t(promiseWords.title)}
              onPress={() => navigation.navigate('Promise', { customerId })}
            />
          )}
        </Row>
      )}
      {promise && <PromiseNotice promise={promise} />}
      {disputes.map(({ id, number, cause, answer }) =>
        answer === null ? (
          <Notice
            key={id}
            tone="warning"
            icon="comment-question-outline"
            text={t(disputeWords.waiting, { number, cause: t(disputeCauseWords[cause]) })}
          />
        ) : (
          <Notice key={id} icon="comment-check-outline" title={t(disputeWords.answered, { number })} text={answer} />
        ),
      )}
    </>
  );
};

/** Today's receipts, and earlier ones that are not in the books or have bounced. */
export const VisitPayments = ({ customerId }: { customerId: string }) => {
  const t = useT();
  const { day } = useFormats();
  const today = useToday();
  const payments = useAppSelector((state) => selectCustomerPayments(state, customerId)).filter(
    ({ date, state }) => date === today || state === 'collected' || state === 'bounced',
  );
  if (payments.length === 0) return null;

  return (
    <Group title={t({ code: 'sync_payments' })}>
      {payments.map((payment) => (
        <PaymentRow
          key={payment.id}
          payment={payment}
          title={payment.date === today ? t(receiptWords.today) : day(payment.date)}
        />
      ))}
    </Group>
  );
};
