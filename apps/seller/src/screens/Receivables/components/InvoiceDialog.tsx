import type { AgedDocument } from '@sfr/domain';
import { debtWords, disputeCauseWords } from '@sfr/messages';
import type { Collecting } from '@sfr/offline';

import { Button, Dialog, Fact, Notice } from '../../../components';
import { useAppNavigation, useFormats, useT } from '../../../hooks';
import { receivableWords } from '../words';

import { CollectedLine } from './CollectedLine';

interface Props {
  invoice: AgedDocument;
  collecting: Collecting;
  onDismiss: () => void;
}

/** What a seller can do about one invoice. */
export const InvoiceDialog = ({
  invoice: { id: invoiceId, customerId, number, balance },
  collecting,
  onDismiss,
}: Props) => {
  const t = useT();
  const { money } = useFormats();
  const navigation = useAppNavigation();
  const dispute = collecting.disputeOn.get(invoiceId);
  const open = (screen: 'Collect' | 'Dispute') => () => {
    onDismiss();
    navigation.navigate(screen, { customerId, invoiceId, number });
  };

  return (
    <Dialog title={number || t(receivableWords.noNumber)} onDismiss={onDismiss}>
      <Fact label={t(debtWords.balance)} value={money(balance)} />
      <CollectedLine amount={collecting.collectedOn.get(invoiceId) ?? 0} />
      {dispute?.answer && <Notice title={t(receivableWords.disputeAnswered)} text={dispute.answer} />}
      {collecting.payables.some((payable) => payable.invoiceId === invoiceId) && (
        <Button icon="cash" label={t(receivableWords.collect)} onPress={open('Collect')} />
      )}
      {dispute?.answer === null ? (
        <Notice
          tone="warning"
          title={t(receivableWords.disputed)}
          text={[t(disputeCauseWords[dispute.cause]), dispute.note].filter(Boolean).join(': ')}
        />
      ) : (
        <Button mode="outlined" label={t(receivableWords.dispute)} onPress={open('Dispute')} />
      )}
    </Dialog>
  );
};
