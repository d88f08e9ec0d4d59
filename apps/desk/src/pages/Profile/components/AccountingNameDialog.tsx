import { Box, Button, Typography, Alert } from '@mui/material';
import { accountingNameChangeSchema, type AccountingNameKind, type AccountingRecord, profileApi } from '@sfr/contract';
import { useFormikContext } from 'formik';
import { useState, useDeferredValue } from 'react';

import { useOfficeAction, useOfficeQuery } from '../../../api';
import { FormDialog, InputField, validateWith } from '../../../components';
import { useNotify, useT, useCan } from '../../../hooks';
import { profileWords } from '../words';

import { ReplaceCodeDialog } from './ReplaceCodeDialog';

interface Props {
  kind: AccountingNameKind;
  record: AccountingRecord;
  onClose: () => void;
}

const SharedCode = ({ ownCode }: { ownCode: string }) => {
  const t = useT();
  const typed = useFormikContext<{ accountingCode: string }>().values.accountingCode.trim();
  const search = useDeferredValue(typed);
  const { data } = useOfficeQuery(profileApi.names, search ? { query: { kind: 'customer', search } } : null);
  const other = data?.rows.find(({ code, accountingCode }) => code !== ownCode && (accountingCode || code) === typed);
  return other && <Alert severity="info">{t(profileWords.sharesCode, { name: other.name, code: other.code })}</Alert>;
};

export const AccountingNameDialog = ({ kind, record, onClose }: Props) => {
  const t = useT();
  const can = useCan();
  const setName = useOfficeAction(profileApi.setName);
  const notify = useNotify();
  const [isReplacing, setReplacing] = useState(false);
  const { code, name, accountingCode, accountingName, aliases } = record;
  if (isReplacing) return <ReplaceCodeDialog customer={record} onClose={onClose} />;

  return (
    <FormDialog
      title={`${name} (${code})`}
      submitLabel={t(profileWords.save)}
      initialValues={{ kind, code, accountingCode, accountingName }}
      validate={validateWith(accountingNameChangeSchema)}
      onSubmit={async (_values, edit) => {
        await setName({ body: { ...edit, kind, code } });
        notify.success(t(profileWords.nameSaved, { name }));
      }}
      onClose={onClose}
    >
      <Typography variant="body2">{t(profileWords.nameUse, { kind })}</Typography>
      <InputField
        name="accountingCode"
        label={t(profileWords.accountingCode)}
        hint={t(profileWords.codeHint, { code })}
        autoFocus
      />
      {kind === 'customer' && <SharedCode ownCode={code} />}
      <InputField name="accountingName" label={t(profileWords.accountingName)} hint={t(profileWords.nameHint)} />
      {aliases.length > 0 && (
        <Typography variant="body2">{t(profileWords.earlierCodes, { codes: aliases })}</Typography>
      )}
      {kind === 'customer' && can(profileApi.replaceCustomerCode) && (
        <Box>
          <Button variant="outlined" onClick={() => setReplacing(true)}>
            {t(profileWords.replaceOrMerge)}
          </Button>
        </Box>
      )}
    </FormDialog>
  );
};
