import { Button, Link, Typography } from '@mui/material';
import { apiKeysApi, type OfficeApiKey, openApiEndpoint } from '@sfr/contract';
import { useState } from 'react';

import { useDownloadUrl, useOfficeAction, useOfficeQuery } from '../../../api';
import {
  ConfirmDialog,
  DataTable,
  FormDialog,
  InputField,
  Loaded,
  SecretsDialog,
  Section,
  useColumns,
  validateWith,
} from '../../../components';

export const ApiKeysSection = () => {
  const keys = useOfficeQuery(apiKeysApi.list);
  const add = useOfficeAction(apiKeysApi.add);
  const revoke = useOfficeAction(apiKeysApi.revoke);
  const urlOf = useDownloadUrl();
  const column = useColumns<OfficeApiKey>();
  const [isAdding, setAdding] = useState(false);
  const [revoking, setRevoking] = useState<OfficeApiKey | null>(null);
  const [newKey, setNewKey] = useState<string | null>(null);

  const columns = [
    column.text('name', 'Name'),
    column.code('prefix', 'Starts with', { width: 140 }),
    column.moment('createdAt', 'Made'),
    column.text('createdBy', 'By'),
    column.code('actions', 'Actions', {
      sortable: false,
      renderCell: ({ row }) => (
        <Button color="error" onClick={() => setRevoking(row)}>
          Revoke
        </Button>
      ),
    }),
  ];

  return (
    <Section
      flush
      title="API keys"
      hint={
        <>
          For a portal or a billing job that uses the <Link href={urlOf(openApiEndpoint)}>office API</Link> of this
          company.
        </>
      }
      actions={
        <Button variant="outlined" onClick={() => setAdding(true)}>
          Add key
        </Button>
      }
    >
      <Loaded query={keys}>
        {(rows) => (
          <DataTable
            label="API keys"
            columns={columns}
            rows={rows}
            idOf={(key) => key.id}
            empty="No keys. The desk and the phones need none."
          />
        )}
      </Loaded>
      {isAdding && (
        <FormDialog
          title="Add API key"
          submitLabel="Add"
          initialValues={{ name: '' }}
          validate={validateWith(apiKeysApi.add.body)}
          onSubmit={(body) => add({ body }).then(({ key }) => setNewKey(key))}
          onClose={() => setAdding(false)}
        >
          <InputField name="name" label="Name" hint="What will use it, such as Portal." autoFocus />
        </FormDialog>
      )}
      {revoking && (
        <ConfirmDialog
          danger
          title={`Revoke ${revoking.name}?`}
          submitLabel="Revoke"
          onConfirm={() => revoke({ params: { id: revoking.id } })}
          onClose={() => setRevoking(null)}
        >
          <Typography>Whatever uses this key stops working at once.</Typography>
        </ConfirmDialog>
      )}
      {newKey && (
        <SecretsDialog
          title="Your new API key"
          values={{ 'API key': newKey }}
          advice="Copy it now: it is not shown again. Send it in the Authorization header, after the word Bearer."
          onClose={() => setNewKey(null)}
        />
      )}
    </Section>
  );
};
