import { Alert, AlertTitle, Button } from '@mui/material';
import { billingMessages, type BillingSummary } from '@sfr/domain';

import { useCompany, useT } from '../../../hooks';

import { billingWords } from './billingWords';

interface Props {
  billing: BillingSummary;
  /** Whether the office has called batches posted for this import. */
  isPosting: boolean;
  disabled: boolean;
  onPost: (throughBatch: number | undefined) => void;
}

/** Which exported orders the file bills, with one click for those that accounting has entered all the same. */
export const Billing = ({ billing, isPosting, disabled, onPost }: Props) => {
  const t = useT();
  const { unbilledDays } = useCompany();
  const [headline, ...details] = billingMessages(billing);
  if (!headline) return null;

  const { postableBatch } = billing;
  const canPost = postableBatch !== null && !isPosting;
  const action = (canPost || isPosting) && (
    <Button
      variant="outlined"
      size="small"
      disabled={disabled}
      onClick={() => onPost(canPost ? postableBatch : undefined)}
    >
      {canPost ? t(billingWords.post, { batch: String(postableBatch) }) : t(billingWords.takeBack)}
    </Button>
  );

  return (
    <Alert severity={billing.counting > 0 ? 'info' : 'success'} action={action}>
      <AlertTitle>{t(headline)}</AlertTitle>
      {[
        ...details.map((message) => t(message)),
        ...(canPost ? [t(billingWords.hint, { days: unbilledDays })] : []),
      ].join(' ')}
    </Alert>
  );
};
