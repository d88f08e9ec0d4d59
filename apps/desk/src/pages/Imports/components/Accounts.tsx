import { Button } from '@mui/material';
import { type AccountChoice, importsApi, type PortfolioAccount } from '@sfr/contract';
import { useState } from 'react';
import * as yup from 'yup';

import { useOfficeAction } from '../../../api';
import { DataTable, FormDialog, Section, useColumns } from '../../../components';
import { useNotify } from '../../../hooks';
import { CodeField } from '../../MasterData/components/CodeField';

const MATCH_SCHEMA = yup.object({ customer: yup.string().required('Choose a customer') });

const isOpen = ({ state }: PortfolioAccount) => state === 'unknown' || state === 'ambiguous';

const stateText = ({ state, customers }: PortfolioAccount): string => {
  const names = customers.map(({ code, name }) => `${code} ${name}`).join(', ');
  return {
    unknown: 'No such customer',
    ambiguous: `Could be ${names}`,
    match: `Matched to ${names}`,
    create: 'Becomes a new customer',
    ignore: 'Ignored',
  }[state];
};

/** The file's accounts that name no single customer, and what is to be done with each. */
export const Accounts = ({ accounts, onChosen }: { accounts: PortfolioAccount[]; onChosen: () => void }) => {
  const column = useColumns<PortfolioAccount>();
  const saveChoices = useOfficeAction(importsApi.chooseAccounts);
  const notify = useNotify();
  const [matching, setMatching] = useState<PortfolioAccount | null>(null);
  if (accounts.length === 0) return null;

  const choose = (choices: AccountChoice[]) => saveChoices({ body: { accounts: choices } }).then(onChosen);
  const open = accounts.filter(isOpen);

  const button = (label: string, action: 'create' | 'ignore', chosen: PortfolioAccount[]) => (
    <Button
      size="small"
      disabled={chosen.every(({ state }) => state === action)}
      onClick={() => choose(chosen.map(({ account }) => ({ account, action }))).catch(notify.failure)}
    >
      {label}
    </Button>
  );

  const columns = [
    column.text('account', 'Account in the file'),
    column.number('documents', 'Documents', { width: 110 }),
    column.money('balance', 'Balance'),
    column.text('state', 'What happens', { valueGetter: (_state, row) => stateText(row), flex: 1.5 }),
    column.text('choice', 'Choose', {
      flex: 0,
      width: 230,
      sortable: false,
      renderCell: ({ row }) => (
        <>
          <Button size="small" onClick={() => setMatching(row)}>
            Match
          </Button>
          {button('Create', 'create', [row])}
          {button('Ignore', 'ignore', [row])}
        </>
      ),
    }),
  ];

  const chooseForAll = open.length > 1 && (
    <>
      {button(`Create all ${open.length}`, 'create', open)}
      {button(`Ignore all ${open.length}`, 'ignore', open)}
    </>
  );

  return (
    <Section
      flush
      title="Accounts"
      hint="These name no single customer. Each choice is remembered."
      actions={chooseForAll}
    >
      <DataTable
        label="Accounts"
        columns={columns}
        rows={[...open, ...accounts.filter((account) => !isOpen(account))]}
        idOf={({ account }) => account}
        empty={null}
      />
      {matching && (
        <FormDialog
          title={`Match “${matching.account}”`}
          submitLabel="Match"
          initialValues={{ customer: '' }}
          validationSchema={MATCH_SCHEMA}
          onSubmit={({ customer }) => choose([{ account: matching.account, action: 'match', customer }])}
          onClose={() => setMatching(null)}
        >
          <CodeField kind="customers" name="customer" label="Customer" hint={stateText(matching)} />
        </FormDialog>
      )}
    </Section>
  );
};
