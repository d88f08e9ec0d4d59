import { Alert, Typography } from '@mui/material';
import { type AccountingRecord, codeReplacementSchema, profileApi } from '@sfr/contract';
import { useFormikContext } from 'formik';
import { useState } from 'react';

import { failureOf, useOfficeAction } from '../../../api';
import { CheckField, FormDialog, InputField, validateWith } from '../../../components';
import { useNotify } from '../../../hooks';

interface Props {
  customer: AccountingRecord;
  onClose: () => void;
}

const MergeConsent = ({ takenCode, name }: { takenCode: string | null; name: string }) =>
  useFormikContext<{ newCode: string }>().values.newCode === takenCode && (
    <Alert severity="warning">
      Merging gives the orders, debts, visits and route stops of {name} to the customer who has that code, and removes{' '}
      {name}. It cannot be undone.
      <div>
        <CheckField name="merge" label="Merge the two customers" />
      </div>
    </Alert>
  );

export const ReplaceCodeDialog = ({ customer: { code, name }, onClose }: Props) => {
  const replaceCode = useOfficeAction(profileApi.replaceCustomerCode);
  const notify = useNotify();
  const [takenCode, setTakenCode] = useState<string | null>(null);

  // Consent counts only for the code that it was asked about.
  const submit = async ({ newCode, merge }: { newCode: string; merge: boolean }) => {
    try {
      const kept = await replaceCode({ body: { code, newCode, merge: merge && newCode === takenCode } });
      notify.success(kept.merged ? `Merged ${name} into ${kept.code}` : `${name} is now ${kept.code}`);
    } catch (error) {
      if (failureOf(error).code === 'code_in_use') setTakenCode(newCode);
      throw error;
    }
  };

  return (
    <FormDialog
      title={`Replace the code of ${name}`}
      submitLabel="Replace"
      initialValues={{ code, newCode: '', merge: false }}
      validate={validateWith(codeReplacementSchema)}
      onSubmit={submit}
      onClose={onClose}
    >
      <Typography variant="body2">{code} stays as an alias, so files that still use it find this customer.</Typography>
      <InputField name="newCode" label="New code" autoFocus />
      <MergeConsent takenCode={takenCode} name={name} />
    </FormDialog>
  );
};
