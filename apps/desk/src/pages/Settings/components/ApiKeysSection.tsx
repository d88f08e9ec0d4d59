import { Alert, Button, FormHelperText, Link, Typography } from '@mui/material';
import {
  apiKeyNameSchema,
  apiKeysApi,
  DEFAULT_SCOPES,
  type OfficeApiKey,
  openApiEndpoint,
  type Scope,
  SCOPES,
} from '@sfr/contract';
import { saying } from '@sfr/messages';
import { useState } from 'react';
import * as z from 'zod';

import { useDownloadUrl, useOfficeAction, useOfficeQuery } from '../../../api';
import {
  CheckField,
  ConfirmDialog,
  DataTable,
  FormDialog,
  InputField,
  Loaded,
  SecretsDialog,
  Section,
  useColumns,
  useFieldProblem,
  validateWith,
} from '../../../components';
import { useNotify, useT } from '../../../hooks';

import { keyWords, scopeHints, scopeWords } from './accessWords';

const NEW_KEY = {
  name: '',
  may: Object.fromEntries(SCOPES.map((scope) => [scope, DEFAULT_SCOPES.includes(scope)])) as Record<Scope, boolean>,
};

const newKeySchema = z.object({
  name: apiKeyNameSchema,
  may: z
    .record(z.string(), z.boolean())
    .refine((may) => Object.values(may).includes(true), saying({ code: 'choose_a_scope' })),
});

const ScopeFields = () => {
  const t = useT();
  const problem = useFieldProblem('may');
  return (
    <>
      <Typography variant="subtitle2" component="p">
        {t(keyWords.whatFor)}
      </Typography>
      {SCOPES.map((scope) => (
        <CheckField key={scope} name={`may.${scope}`} label={t(scopeWords[scope])} hint={t(scopeHints[scope])} />
      ))}
      {problem && <FormHelperText error>{problem}</FormHelperText>}
    </>
  );
};

const warningOf = ({ switchedOff, makerHasLeft }: OfficeApiKey) =>
  switchedOff ? keyWords.switchedOff : makerHasLeft && keyWords.makerHasLeft;

export const ApiKeysSection = () => {
  const t = useT();
  const keys = useOfficeQuery(apiKeysApi.list);
  const add = useOfficeAction(apiKeysApi.add);
  const revoke = useOfficeAction(apiKeysApi.revoke);
  const switchOn = useOfficeAction(apiKeysApi.switchOn);
  const notify = useNotify();
  const urlOf = useDownloadUrl();
  const column = useColumns<OfficeApiKey>();
  const [isAdding, setAdding] = useState(false);
  const [revoking, setRevoking] = useState<OfficeApiKey | null>(null);
  const [newKey, setNewKey] = useState<string | null>(null);

  const columns = [
    column.text('name', t(keyWords.name)),
    column.code('prefix', t(keyWords.prefix), { width: 130 }),
    column.text('scopes', t(keyWords.scopes), {
      minWidth: 210,
      valueGetter: (_, key) => key.scopes.map((scope) => t(scopeWords[scope])).join(', '),
    }),
    column.moment('createdAt', t(keyWords.made)),
    column.text('createdBy', t(keyWords.by)),
    column.code('actions', t(keyWords.actions), {
      width: keys.data?.some(({ switchedOff }) => switchedOff) ? 190 : 110,
      sortable: false,
      renderCell: ({ row }) => (
        <>
          {row.switchedOff && (
            <Button onClick={() => void switchOn({ params: { id: row.id } }).catch(notify.failure)}>
              {t(keyWords.switchOn)}
            </Button>
          )}
          <Button color="error" onClick={() => setRevoking(row)}>
            {t(keyWords.revoke)}
          </Button>
        </>
      ),
    }),
  ];

  return (
    <Section
      flush
      title={t(keyWords.title)}
      hint={
        <>
          {t(keyWords.hint)} <Link href={urlOf(openApiEndpoint)}>{t(keyWords.reference)}</Link>
        </>
      }
      actions={
        <Button variant="outlined" onClick={() => setAdding(true)}>
          {t(keyWords.addKey)}
        </Button>
      }
    >
      <Loaded query={keys}>
        {(rows) => (
          <>
            {rows.map((key) => {
              const warning = warningOf(key);
              return (
                warning && (
                  <Alert key={key.id} severity="warning" sx={{ mx: 2, mb: 1 }}>
                    {t(warning, { name: key.name, maker: key.createdBy })}
                  </Alert>
                )
              );
            })}
            <DataTable
              label={t(keyWords.title)}
              columns={columns}
              rows={rows}
              idOf={(key) => key.id}
              empty={t(keyWords.none)}
            />
          </>
        )}
      </Loaded>
      {isAdding && (
        <FormDialog
          title={t(keyWords.addTitle)}
          submitLabel={t(keyWords.add)}
          initialValues={NEW_KEY}
          validate={validateWith(newKeySchema)}
          onSubmit={async ({ name, may }) => {
            const { key } = await add({ body: { name, scopes: SCOPES.filter((scope) => may[scope]) } });
            setNewKey(key);
          }}
          onClose={() => setAdding(false)}
        >
          <InputField name="name" label={t(keyWords.name)} hint={t(keyWords.nameHint)} autoFocus />
          <ScopeFields />
        </FormDialog>
      )}
      {revoking && (
        <ConfirmDialog
          danger
          title={t(keyWords.revokeTitle, { name: revoking.name })}
          submitLabel={t(keyWords.revoke)}
          onConfirm={() => revoke({ params: { id: revoking.id } })}
          onClose={() => setRevoking(null)}
        >
          <Typography>{t(keyWords.revokeEffect)}</Typography>
        </ConfirmDialog>
      )}
      {newKey && (
        <SecretsDialog
          title={t(keyWords.newKey)}
          values={{ [t(keyWords.key)]: newKey }}
          advice={t(keyWords.copyNow)}
          onClose={() => setNewKey(null)}
        />
      )}
    </Section>
  );
};
