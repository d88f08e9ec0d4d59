import { Button, Typography } from '@mui/material';
import { apiKeysApi, type OfficeUser, type Role, ROLES, usersApi } from '@sfr/contract';
import { useField } from 'formik';
import { useState } from 'react';

import { useOfficeAction, useOfficeQuery } from '../../../api';
import {
  CheckField,
  ChoiceField,
  DataTable,
  FormDialog,
  InputField,
  Loaded,
  SecretsDialog,
  Section,
  useColumns,
  validateWith,
} from '../../../components';
import { useNotify, useT } from '../../../hooks';

import { roleHints, roleWords, userWords } from './accessWords';

const NEW_USER: { email: string; role: Role } = { email: '', role: 'office' };

const RoleField = () => {
  const t = useT();
  const [{ value }] = useField<Role>('role');
  const choices = ROLES.map((role) => ({ value: role, label: t(roleWords[role]) }));
  return <ChoiceField name="role" label={t(userWords.role)} choices={choices} hint={t(roleHints[value])} />;
};

const RemoveDialog = ({ user, onClose }: { user: OfficeUser; onClose: () => void }) => {
  const t = useT();
  const remove = useOfficeAction(usersApi.remove);
  const keys = useOfficeQuery(apiKeysApi.list).data ?? [];
  const names = keys.filter(({ createdBy }) => createdBy === user.email).map(({ name }) => name);

  return (
    <FormDialog
      danger
      title={t(userWords.removeTitle, { email: user.email })}
      submitLabel={t(userWords.remove)}
      initialValues={{ revokeKeys: true }}
      onSubmit={({ revokeKeys }) => remove({ params: { id: user.id }, query: { keepKeys: !revokeKeys } })}
      onClose={onClose}
    >
      <Typography>{t(userWords.removeEffect)}</Typography>
      {names.length > 0 && (
        <CheckField name="revokeKeys" label={t(userWords.revokeKeys, { names })} hint={t(userWords.revokeKeysHint)} />
      )}
    </FormDialog>
  );
};

export const UsersSection = () => {
  const t = useT();
  const users = useOfficeQuery(usersApi.list);
  const add = useOfficeAction(usersApi.add);
  const change = useOfficeAction(usersApi.change);
  const issueCode = useOfficeAction(usersApi.issueCode);
  const notify = useNotify();
  const column = useColumns<OfficeUser>();
  const [isAdding, setAdding] = useState(false);
  const [changing, setChanging] = useState<OfficeUser | null>(null);
  const [leaving, setLeaving] = useState<OfficeUser | null>(null);
  const [issued, setIssued] = useState<{ email: string; oneTimeCode: string } | null>(null);

  const columns = [
    column.text('email', t(userWords.email)),
    column.code('role', t(userWords.role), { width: 130, valueGetter: (_, user) => t(roleWords[user.role]) }),
    column.code('status', t(userWords.status), {
      width: 170,
      valueGetter: (_, user) => t(user.hasPassword ? userWords.active : userWords.notSignedIn),
    }),
    column.code('actions', t(userWords.actions), {
      width: 400,
      sortable: false,
      renderCell: ({ row }) => (
        <>
          <Button onClick={() => setChanging(row)}>{t(userWords.changeRole)}</Button>
          <Button onClick={() => void issueCode({ params: { id: row.id } }).then(setIssued, notify.failure)}>
            {t(userWords.issueCode)}
          </Button>
          <Button color="error" onClick={() => setLeaving(row)}>
            {t(userWords.remove)}
          </Button>
        </>
      ),
    }),
  ];

  return (
    <Section
      flush
      title={t(userWords.title)}
      hint={t(userWords.hint)}
      actions={
        <Button variant="outlined" onClick={() => setAdding(true)}>
          {t(userWords.addUser)}
        </Button>
      }
    >
      <Loaded query={users}>
        {(rows) => (
          <DataTable
            label={t(userWords.title)}
            columns={columns}
            rows={rows}
            idOf={(user) => user.id}
            empty={t(userWords.none)}
          />
        )}
      </Loaded>
      {isAdding && (
        <FormDialog
          title={t(userWords.addTitle)}
          submitLabel={t(userWords.add)}
          initialValues={NEW_USER}
          validate={validateWith(usersApi.add.body)}
          onSubmit={(body) => add({ body }).then(setIssued)}
          onClose={() => setAdding(false)}
        >
          <InputField name="email" label={t(userWords.email)} type="email" hint={t(userWords.emailHint)} autoFocus />
          <RoleField />
        </FormDialog>
      )}
      {changing && (
        <FormDialog
          title={t(userWords.roleTitle, { email: changing.email })}
          submitLabel={t(userWords.save)}
          initialValues={{ role: changing.role }}
          onSubmit={(_values, edit) => change({ params: { id: changing.id }, body: edit })}
          onClose={() => setChanging(null)}
        >
          <RoleField />
        </FormDialog>
      )}
      {leaving && <RemoveDialog user={leaving} onClose={() => setLeaving(null)} />}
      {issued && (
        <SecretsDialog
          title={t(userWords.codeTitle, { email: issued.email })}
          values={{ [t(userWords.oneTimeCode)]: issued.oneTimeCode }}
          advice={t(userWords.passOnNow)}
          onClose={() => setIssued(null)}
        />
      )}
    </Section>
  );
};
