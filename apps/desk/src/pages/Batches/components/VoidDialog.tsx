import { Alert, AlertTitle, Typography } from '@mui/material';
import { batchesApi, type VoidRequest } from '@sfr/contract';
import { countOf, LIMITS } from '@sfr/domain';
import * as yup from 'yup';

import { useOfficeAction, useOfficeQuery } from '../../../api';
import { FormDialog, InputField, Loaded } from '../../../components';
import { useNotify } from '../../../hooks';

const schema = yup.object({
  reason: yup
    .string()
    .trim()
    .required('Give the reason')
    .max(LIMITS.noteLength, `Use at most ${LIMITS.noteLength} characters`),
});

interface Props {
  batch: number;
  /** What is voided, in words. */
  subject: string;
  /** Without them, the whole batch. */
  parts?: Omit<VoidRequest, 'reason'>;
  onClose: () => void;
}

export const VoidDialog = ({ batch, subject, parts, onClose }: Props) => {
  const detail = useOfficeQuery(batchesApi.get, { params: { batch } });
  const voidParts = useOfficeAction(batchesApi.void);
  const notify = useNotify();

  return (
    <FormDialog
      title={`Void ${subject}?`}
      submitLabel="Void"
      danger
      initialValues={{ reason: '' }}
      validationSchema={schema}
      onSubmit={async ({ reason }) => {
        const { freed } = await voidParts({ params: { batch }, body: { reason, ...parts } });
        notify.success(`Voided ${subject}: ${countOf(freed.orders, 'order')} back in waiting`);
      }}
      onClose={onClose}
    >
      <Typography>
        What is voided goes out again with the next export. Nothing is removed from your accounting system, and the void
        stays on record.
      </Typography>
      <Loaded query={detail}>
        {({ formatLabel, secondImport }) => (
          <Alert severity="warning">
            <AlertTitle>If it is already imported ({formatLabel})</AlertTitle>
            {secondImport}
          </Alert>
        )}
      </Loaded>
      <InputField name="reason" label="Reason" autoFocus />
    </FormDialog>
  );
};
