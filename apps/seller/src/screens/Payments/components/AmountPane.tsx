import { LIMITS, PAYMENT_METHODS } from '@sfr/domain';
import { paymentMethodWords } from '@sfr/messages';
import { StyleSheet } from 'react-native';

import { Chips, Column, EntryBox, Field, Row } from '../../../components';
import { useT } from '../../../hooks';
import { SPACE } from '../../../theme';
import type { PaymentDraft } from '../usePaymentDraft';
import { collectWords } from '../words';

import { AmountKeypad } from './AmountKeypad';

export const AmountPane = ({ draft }: { draft: PaymentDraft }) => {
  const t = useT();
  const { payment, share, toCollect } = draft;
  const { overdue, total } = toCollect;
  const usual = [
    { value: overdue, label: t(collectWords.allOverdue, { amount: overdue }) },
    { value: total, label: t(collectWords.allDue, { amount: total }) },
  ];
  const methods = PAYMENT_METHODS.map((value) => ({ value, label: t(paymentMethodWords[value]) }));

  return (
    <Column gap="xs" style={styles.pane}>
      <Row role="radiogroup" aria-label={t(collectWords.typeInto)} style={styles.inset}>
        <EntryBox
          label={t(collectWords.amount)}
          entry={draft.entry}
          active={!share}
          amount={share ? 'narrow' : 'wide'}
          onPress={() => draft.typeInto(null)}
        />
        {share && (
          <EntryBox
            amount="narrow"
            label={t(collectWords.toInvoice, { number: share.number })}
            entry={share.entry}
            onPress={() => undefined}
          />
        )}
      </Row>
      {overdue > 0 && total > overdue && !share && (
        <Chips label={t(collectWords.quickAmounts)} options={usual} value={payment.amount} onChange={draft.setAmount} />
      )}
      <Chips label={t(collectWords.method)} options={methods} value={payment.method} onChange={draft.setMethod} />
      <Column gap="xs" style={[styles.inset, styles.fill]}>
        {payment.method !== 'cash' && (
          <Field
            label={t(payment.method === 'cheque' ? collectWords.chequeNumber : collectWords.reference)}
            value={draft.reference}
            onChangeText={draft.setReference}
            maxLength={LIMITS.codeLength}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
        <AmountKeypad onChange={draft.type} />
      </Column>
    </Column>
  );
};

const styles = StyleSheet.create({
  pane: { flexGrow: 1, paddingVertical: SPACE.sm },
  inset: { paddingHorizontal: SPACE.md },
  fill: { flexGrow: 1 },
});
