import { Button, Typography } from '@mui/material';
import { emailSchema, type OfficeUser, usersApi } from '@sfr/contract';
import { useState } from 'react';
import * as z from 'zod';

import { useOfficeAction, useOfficeQuery } from '../../../api';
import {
  ConfirmDialog,
  DataTable,
  FormDialog,
  InputField,
  Loaded,
  type Secrets,
  SecretsDialog,
  Section,
  useColumns,
  validateWith,
} from '../../../components';
import { useNotify } from '../../../hooks';

export const UsersSection = () => {
  const users = useOfficeQuery(usersApi.list);
  const add = useOfficeAction(usersApi.add);
  const issueCode = useOfficeAction(usersApi.issueCode);
  const remove = useOfficeAction(usersApi.remove);
  const notify = useNotify();
  const column = useColumns<OfficeUser>();
  const [isAdding, setAdding] = useState(false);
  const [leaving, setLeaving] = useState<OfficeUser | null>(null);
  const [secrets, setSecrets] = useState<Secrets | null>(null);

  const showCode = ({ email, oneTimeCode }: { email: string; oneTimeCode: string | null }) => {
    if (oneTimeCode === null) return notify.success(`${email} can now open this company with their own password.`);
    setSecrets({
      title: `Sign-in for ${email}`,
      values: { 'One-time code': oneTimeCode },
      advice: 'Pass it on now: it is not shown again. It works once, and they then choose a password.',
    });
  };

  const columns = [
    column.text('email', 'Email'),
    column.text('status', 'Status', {
      valueGetter: (_, user) => (user.hasPassword ? 'Active' : 'Has not signed in yet'),
    }),
    column.code('actions', 'Actions', {
      width: 260,
      sortable: false,
      renderCell: ({ row }) => (
        <>
          <Button onClick={() => issueCode({ params: { id: row.id } }).then(showCode, notify.failure)}>
            Issue a one-time code
          </Button>
          <Button color="error" onClick={() => setLeaving(row)}>
            Remove
          </Button>
        </>
      ),
    }),
  ];

  return (
    <Section
      flush
      title="Desk users"
      hint="Each can do everything on this desk for this company."
      actions={
        <Button variant="outlined" onClick={() => setAdding(true)}>
          Add user
        </Button>
      }
    >
      <Loaded query={users}>
        {(rows) => (
          <DataTable label="Desk users" columns={columns} rows={rows} idOf={(user) => user.id} empty="No desk users." />
        )}
      </Loaded>
      {isAdding && (
        <FormDialog
          title="Add desk user"
          submitLabel="Add"
          initialValues={{ email: '' }}
          validate={validateWith(z.object({ email: emailSchema }))}
          onSubmit={(body) => add({ body }).then(showCode)}
          onClose={() => setAdding(false)}
        >
          <InputField
            name="email"
            label="Email"
            type="email"
            hint="No mail is sent. You get a code to pass on."
            autoFocus
          />
        </FormDialog>
      )}
      {leaving && (
        <ConfirmDialog
          danger
          title={`Remove ${leaving.email}?`}
          submitLabel="Remove"
          onConfirm={() => remove({ params: { id: leaving.id } })}
          onClose={() => setLeaving(null)}
        >
          <Typography>They lose access to this company at once.</Typography>
        </ConfirmDialog>
      )}
      {secrets && <SecretsDialog {...secrets} onClose={() => setSecrets(null)} />}
    </Section>
  );
};
