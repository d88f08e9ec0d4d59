import { Alert, AlertTitle, Typography } from '@mui/material';
import { batchesApi, type VoidRequest, voidRequestSchema } from '@sfr/contract';
import { formatLabel } from '@sfr/exchange/portable';

import { useOfficeAction, useOfficeQuery } from '../../../api';
import { FormDialog, InputField, Loaded, validateWith } from '../../../components';
import { useNotify, useT } from '../../../hooks';
import { batchWords, countWords } from '../words';

interface Props {
  batch: number;
  /** What is voided, in words. */
  subject: string;
  /** Without them, the whole batch. */
  parts?: Omit<VoidRequest, 'reason'>;
  onClose: () => void;
}

export const VoidDialog = ({ batch, subject, parts, onClose }: Props) => {
  const t = useT();
  const detail = useOfficeQuery(batchesApi.get, { params: { batch } });
  const voidParts = useOfficeAction(batchesApi.void);
  const notify = useNotify();

  return (
    <FormDialog
      title={t(batchWords.voidTitle, { subject })}
      submitLabel={t(batchWords.void)}
      danger
      initialValues={{ reason: '' }}
      validate={validateWith(voidRequestSchema)}
      onSubmit={async ({ reason }) => {
        const { freed } = await voidParts({ params: { batch }, body: { reason, ...parts } });
        notify.success(
          t(batchWords.voided, {
            subject,
            what: t(countWords[detail.data?.kind ?? 'orders'], { count: freed.orders }),
          }),
        );
      }}
      onClose={onClose}
    >
      <Typography>{t(batchWords.voidEffect)}</Typography>
      <Loaded query={detail}>
        {({ format, secondImportWhy }) => (
          <Alert severity="warning">
            <AlertTitle>{t(batchWords.ifImported, { format: formatLabel(format) })}</AlertTitle>
            {t(secondImportWhy)}
          </Alert>
        )}
      </Loaded>
      <InputField name="reason" label={t(batchWords.reason)} autoFocus />
    </FormDialog>
  );
};
