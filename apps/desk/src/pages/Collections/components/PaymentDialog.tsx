import { Alert, Button, Table, TableBody, TableCell, TableRow, Typography } from '@mui/material';
import type { OfficePayment } from '@sfr/contract';
import type { PaymentAction } from '@sfr/domain';
import { paymentMethodWords, paymentStateWords } from '@sfr/messages';

import { DetailDialog } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import { actionWords, collectionsWords, paymentListWords } from '../words';

interface Props {
  payment: OfficePayment;
  onAct?: (action: PaymentAction) => void;
  onClose: () => void;
}

export const PaymentDialog = ({ payment, onAct, onClose }: Props) => {
  const t = useT();
  const formats = useFormats();
  const { number, state, marked, allocations, onAccount } = payment;
  const facts: [string, string][] = [
    [t(collectionsWords.customer), `${payment.customerName} (${payment.customerCode})`],
    [t(collectionsWords.seller), payment.sellerCode],
    [t(paymentListWords.taken), formats.moment(payment.createdAt)],
    [
      t(paymentListWords.method),
      [t(paymentMethodWords[payment.method]), payment.reference].filter(Boolean).join(' · '),
    ],
    [t(paymentListWords.state), t(paymentStateWords[state])],
    [t(paymentListWords.batch), payment.batch === null ? '' : String(payment.batch)],
    ...allocations.map((part): [string, string] => [
      t(paymentListWords.toInvoice, { number: part.number }),
      formats.money(part.amount),
    ]),
    [t(paymentListWords.onAccount), onAccount > 0 ? formats.money(onAccount) : ''],
    [t(collectionsWords.amount), formats.money(payment.amount)],
  ];
  const isUndone = state === 'voided' || state === 'bounced';

  return (
    <DetailDialog
      width="sm"
      title={t(paymentListWords.receiptTitle, { number })}
      onClose={onClose}
      actions={
        onAct &&
        payment.actions.map((action) => (
          <Button key={action} color={action === 'bounced' ? 'error' : 'primary'} onClick={() => onAct(action)}>
            {t(actionWords[action])}
          </Button>
        ))
      }
    >
      {payment.flags.map((flag, index) => (
        <Alert key={index} severity="warning">
          {t(flag)}
        </Alert>
      ))}
      {payment.held && state === 'collected' && <Alert severity="warning">{t(paymentListWords.heldWhy)}</Alert>}
      {isUndone && payment.batch !== null && (
        <Alert severity="error">{t(paymentListWords.undoInBooks, { batch: String(payment.batch) })}</Alert>
      )}
      <Table size="small">
        <TableBody>
          {facts
            .filter(([, value]) => value !== '')
            .map(([label, value], index) => (
              <TableRow key={index}>
                <TableCell component="th" scope="row">
                  {label}
                </TableCell>
                <TableCell align="right" sx={{ overflowWrap: 'anywhere' }}>
                  {value}
                </TableCell>
              </TableRow>
            ))}
        </TableBody>
      </Table>
      {marked && (
        <Typography variant="body2" sx={{ overflowWrap: 'anywhere' }}>
          {t(state === 'voided' ? paymentListWords.voidedBy : paymentListWords.markedBy, {
            at: marked.at,
            by: marked.by,
          })}{' '}
          {marked.reason}
        </Typography>
      )}
    </DetailDialog>
  );
};
