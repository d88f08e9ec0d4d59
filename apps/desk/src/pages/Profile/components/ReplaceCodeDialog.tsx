import { Alert, Typography } from '@mui/material';
import { type AccountingRecord, codeReplacementSchema, profileApi } from '@sfr/contract';
import { useFormikContext } from 'formik';
import { useState } from 'react';

import { failureOf, useOfficeAction } from '../../../api';
import { CheckField, FormDialog, InputField, validateWith } from '../../../components';
import { useNotify, useT } from '../../../hooks';
import { profileWords } from '../words';

interface Props {
  customer: AccountingRecord;
  onClose: () => void;
}

const MergeConsent = ({ takenCode, name }: { takenCode: string | null; name: string }) => {
  const t = useT();
  return (
    useFormikContext<{ newCode: string }>().values.newCode === takenCode && (
      <Alert severity="warning">
        {t(profileWords.mergeEffect, { name })}
        <div>
          <CheckField name="merge" label={t(profileWords.merge)} />
        </div>
      </Alert>
    )
  );
};

export const ReplaceCodeDialog = ({ customer: { code, name }, onClose }: Props) => {
  const t = useT();
  const replaceCode = useOfficeAction(profileApi.replaceCustomerCode);
  const notify = useNotify();
  const [takenCode, setTakenCode] = useState<string | null>(null);

  // Consent counts only for the code that it was asked about.
  const submit = async ({ newCode, merge }: { newCode: string; merge: boolean }) => {
    try {
      const kept = await replaceCode({ body: { code, newCode, merge: merge && newCode === takenCode } });
      notify.success(t(kept.merged ? profileWords.merged : profileWords.recoded, { name, code: kept.code }));
    } catch (error) {
      if (failureOf(error).code === 'code_in_use') setTakenCode(newCode);
      throw error;
    }
  };

  return (
    <FormDialog
      title={t(profileWords.replaceTitle, { name })}
      submitLabel={t(profileWords.replace)}
      initialValues={{ code, newCode: '', merge: false }}
      validate={validateWith(codeReplacementSchema)}
      onSubmit={submit}
      onClose={onClose}
    >
      <Typography variant="body2">{t(profileWords.staysAlias, { code })}</Typography>
      <InputField name="newCode" label={t(profileWords.newCode)} autoFocus />
      <MergeConsent takenCode={takenCode} name={name} />
    </FormDialog>
  );
};
