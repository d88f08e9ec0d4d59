import { Typography } from '@mui/material';
import { type CollectionDay, collectionsApi } from '@sfr/contract';
import {
  type Amount,
  AMOUNT_DECIMALS,
  LIMITS,
  PAYMENT_METHODS,
  type PaymentMethod,
  subtractAmounts,
} from '@sfr/domain';
import { paymentMethodWords } from '@sfr/messages';
import { useField } from 'formik';

import { useOfficeAction } from '../../../api';
import { FormDialog, InputField, NumberField, validateWith } from '../../../components';
import { useNotify, useT } from '../../../hooks';
import { handoverWords } from '../words';

import { Differences } from './Differences';

/** These are counted by hand, so their fields start empty. The others reach the bank by themselves. */
const COUNTED: readonly PaymentMethod[] = ['cash', 'cheque'];

const AmountField = ({ method, collected }: { method: PaymentMethod; collected: Amount }) => {
  const t = useT();
  const name = `amounts.${method}`;
  const [{ value }] = useField<Amount | null>(name);
  const counted = value !== null &&
    Number.isFinite(value) &&
    value <= LIMITS.amount && { method, collected, handedOver: value, difference: subtractAmounts(value, collected) };
  return (
    <NumberField
      name={name}
      label={t(paymentMethodWords[method])}
      min={0}
      max={LIMITS.amount}
      decimals={AMOUNT_DECIMALS}
      hint={
        <>
          {t(handoverWords.collectedHint, { collected })} {counted && <Differences differences={[counted]} />}
        </>
      }
    />
  );
};

export const HandoverDialog = ({ day, onClose }: { day: CollectionDay; onClose: () => void }) => {
  const t = useT();
  const notify = useNotify();
  const handOver = useOfficeAction(collectionsApi.handOver);
  const { date, sellerCode, sellerName, byMethod, handovers } = day;
  const before = (method: PaymentMethod) =>
    handovers.at(-1)?.methods.find((counted) => counted.method === method)?.handedOver;
  const methods = PAYMENT_METHODS.filter((method) => method === 'cash' || byMethod[method] > 0 || before(method));
  const startOf = (method: PaymentMethod) =>
    before(method) ?? (COUNTED.includes(method) && byMethod[method] > 0 ? null : byMethod[method]);
  const start = { amounts: Object.fromEntries(methods.map((method) => [method, startOf(method)])), note: '' };

  // A refusal because somebody else counted first refreshes the day, so that saving again is a deliberate recount.
  const bodyOf = (values: typeof start) => ({ ...values, date, sellerCode, earlier: handovers.length });

  return (
    <FormDialog
      title={t(handoverWords.dayTitle, { seller: sellerName, date })}
      submitLabel={t(handoverWords.record)}
      initialValues={start}
      validate={validateWith(collectionsApi.handOver.body, bodyOf)}
      onSubmit={async (values) => {
        const recorded = await handOver({ body: collectionsApi.handOver.body.parse(bodyOf(values)) });
        const agrees = recorded.methods.every(({ difference }) => difference === 0);
        notify.success(t(agrees ? handoverWords.recorded : handoverWords.recordedWithDifference));
      }}
      onClose={onClose}
    >
      <Typography>{t(handovers.length > 0 ? handoverWords.recountAdvice : handoverWords.advice)}</Typography>
      {methods.map((method) => (
        <AmountField key={method} method={method} collected={byMethod[method]} />
      ))}
      <InputField name="note" label={t(handoverWords.note)} hint={t(handoverWords.noteHint)} />
    </FormDialog>
  );
};
