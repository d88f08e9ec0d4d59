import { Box, Button, Typography } from '@mui/material';
import { accountingNameChangeSchema, type AccountingNameKind, type AccountingRecord, profileApi } from '@sfr/contract';
import { useState } from 'react';

import { useOfficeAction } from '../../../api';
import { FormDialog, InputField, validateWith } from '../../../components';
import { useNotify } from '../../../hooks';

import { ReplaceCodeDialog } from './ReplaceCodeDialog';

interface Props {
  kind: AccountingNameKind;
  record: AccountingRecord;
  onClose: () => void;
}

export const AccountingNameDialog = ({ kind, record, onClose }: Props) => {
  const setName = useOfficeAction(profileApi.setName);
  const notify = useNotify();
  const [isReplacing, setReplacing] = useState(false);
  const { code, name, accountingCode, accountingName, aliases } = record;
  if (isReplacing) return <ReplaceCodeDialog customer={record} onClose={onClose} />;

  return (
    <FormDialog
      title={`${name} (${code})`}
      submitLabel="Save"
      initialValues={{ kind, code, accountingCode, accountingName }}
      validate={validateWith(accountingNameChangeSchema)}
      onSubmit={async (_values, edit) => {
        await setName({ body: { ...edit, kind, code } });
        notify.success(`Saved what accounting calls ${name}`);
      }}
      onClose={onClose}
    >
      <Typography variant="body2">Exported files use these. Sellers still see the {kind} as it is.</Typography>
      <InputField name="accountingCode" label="Code in accounting" hint={`Leave blank to use ${code}.`} autoFocus />
      <InputField name="accountingName" label="Name in accounting" hint="Leave blank to use the same name." />
      {aliases.length > 0 && <Typography variant="body2">Earlier codes: {aliases.join(', ')}</Typography>}
      {kind === 'customer' && (
        <Box>
          <Button variant="outlined" onClick={() => setReplacing(true)}>
            Replace the code everywhere, or merge
          </Button>
        </Box>
      )}
    </FormDialog>
  );
};
