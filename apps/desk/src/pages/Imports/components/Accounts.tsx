import { Button } from '@mui/material';
import { type AccountChoice, importsApi, type PortfolioAccount } from '@sfr/contract';
import { useState } from 'react';
import * as yup from 'yup';

import { useOfficeAction, useOfficeQuery } from '../../../api';
import { CodeField, DataTable, FormDialog, Section, useColumns } from '../../../components';
import { useNotify, useT } from '../../../hooks';

import { accountStateWords, portfolioWords } from './portfolioWords';
import { WrappedText } from './WrappedText';

const isOpen = ({ state }: PortfolioAccount) => ['unknown', 'ambiguous', 'parked'].includes(state);

interface Props {
  accounts: PortfolioAccount[];
  /** Those of the stored portfolio, not of a file in hand. */
  areParked?: boolean;
  onChosen?: () => void;
}

/** The file's accounts that name no single customer, and what is to be done with each. */
export const Accounts = ({ accounts, areParked = false, onChosen }: Props) => {
  const t = useT();
  const column = useColumns<PortfolioAccount>();
  const saveChoices = useOfficeAction(importsApi.chooseAccounts);
  const notify = useNotify();
  const [matching, setMatching] = useState<PortfolioAccount | null>(null);
  if (accounts.length === 0) return null;

  const choose = (choices: AccountChoice[]) => saveChoices({ body: { accounts: choices } }).then(onChosen);
  const title = t(areParked ? portfolioWords.parkedAccounts : portfolioWords.accounts);
  const stateText = ({ state, customers }: PortfolioAccount) =>
    t(accountStateWords[state], { names: customers.map(({ code, name }) => `${code} ${name}`.trim()) });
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
    column.text('account', t(portfolioWords.account), {
      flex: 1.5,
      renderCell: ({ row }) => <WrappedText text={row.account} />,
    }),
    column.number('documents', t(portfolioWords.documents), { width: 110 }),
    column.money('balance', t(portfolioWords.balance), { width: 150 }),
    column.text('state', t(portfolioWords.whatHappens), {
      renderCell: ({ row }) => <WrappedText text={stateText(row)} />,
    }),
    column.text('choice', t(portfolioWords.choose), {
      flex: 0,
      width: 250,
      sortable: false,
      renderCell: ({ row }) => (
        <>
          <Button size="small" onClick={() => setMatching(row)}>
            {t(portfolioWords.match)}
          </Button>
          {button(t(portfolioWords.create), 'create', [row])}
          {button(t(portfolioWords.ignore), 'ignore', [row])}
        </>
      ),
    }),
  ];

  const chooseForAll = open.length > 1 && (
    <>
      {button(t(portfolioWords.createAll, { count: open.length }), 'create', open)}
      {button(t(portfolioWords.ignoreAll, { count: open.length }), 'ignore', open)}
    </>
  );

  return (
    <Section
      flush
      title={title}
      hint={t(areParked ? portfolioWords.parkedHint : portfolioWords.accountsHint)}
      actions={chooseForAll}
    >
      <DataTable
        label={title}
        columns={columns}
        rows={[...open, ...accounts.filter((account) => !isOpen(account))]}
        idOf={({ account }) => account}
        empty={null}
      />
      {matching && (
        <FormDialog
          title={t(portfolioWords.matchTitle, { account: matching.account })}
          submitLabel={t(portfolioWords.match)}
          initialValues={{ customer: '' }}
          validationSchema={yup.object({ customer: yup.string().required(t(portfolioWords.chooseCustomer)) })}
          onSubmit={({ customer }) => choose([{ account: matching.account, action: 'match', customer }])}
          onClose={() => setMatching(null)}
        >
          <CodeField kind="customers" name="customer" label={t(portfolioWords.customer)} hint={stateText(matching)} />
        </FormDialog>
      )}
    </Section>
  );
};

export const ParkedAccounts = () => {
  const { data } = useOfficeQuery(importsApi.parkedAccounts);
  return data ? <Accounts areParked accounts={data.accounts} /> : null;
};
