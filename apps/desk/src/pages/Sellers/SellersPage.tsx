import AddIcon from '@mui/icons-material/Add';
import { Button } from '@mui/material';
import { newSellerSchema, type OfficeSeller, type SellerCodes, sellersApi } from '@sfr/contract';
import { countOf, foldText } from '@sfr/domain';
import { useState } from 'react';

import { useOfficeAction, useOfficeQuery } from '../../api';
import {
  DataTable,
  FormDialog,
  InputField,
  Loaded,
  Page,
  SearchFilter,
  SecretsDialog,
  Section,
  useColumns,
  validateWith,
} from '../../components';
import { useFilters } from '../../hooks';

import { SellerActions } from './components/SellerActions';

const statusOf = ({ disabled, hasPassword, signIns }: OfficeSeller) => {
  if (disabled) return 'Disabled';
  if (signIns > 0) return `Signed in on ${countOf(signIns, 'phone')}`;
  return hasPassword ? 'Signed out' : 'Has not signed in yet';
};

export const SellersPage = () => {
  const sellers = useOfficeQuery(sellersApi.list);
  const addSeller = useOfficeAction(sellersApi.add);
  const column = useColumns<OfficeSeller>();
  const [{ search }, setFilters] = useFilters({ search: '' });
  const [isAdding, setAdding] = useState(false);
  const [codes, setCodes] = useState<SellerCodes | null>(null);

  const columns = [
    column.code('code', 'Code'),
    column.text('name', 'Name'),
    column.text('companyIds', 'Companies', { valueGetter: (_, seller) => seller.companyIds.join(', ') }),
    column.text('status', 'Status', { minWidth: 170, valueGetter: (_, seller) => statusOf(seller) }),
    column.moment('lastSyncAt', 'Last sync'),
    column.code('actions', 'Actions', {
      width: 90,
      sortable: false,
      renderCell: ({ row }) => <SellerActions seller={row} onCodes={setCodes} />,
    }),
  ];

  return (
    <Page
      title="Sellers"
      purpose="Who can sign in on the phone app, and when each last synced."
      actions={
        <Button variant="contained" startIcon={<AddIcon />} onClick={() => setAdding(true)}>
          Add seller
        </Button>
      }
    >
      <Loaded query={sellers}>
        {(rows) => (
          <Section flush>
            <DataTable
              label="Sellers"
              columns={columns}
              rows={rows.filter(({ code, name }) => foldText(`${code} ${name}`).includes(foldText(search.trim())))}
              idOf={(seller) => seller.code}
              empty={
                rows.length === 0 ? 'No sellers yet. Add one to get the codes for the phone app.' : 'No seller matches.'
              }
              toolbar={<SearchFilter label="Search" value={search} onChange={(text) => setFilters({ search: text })} />}
            />
          </Section>
        )}
      </Loaded>
      {isAdding && (
        <FormDialog
          title="Add seller"
          submitLabel="Add"
          initialValues={{ code: '', name: '' }}
          validate={validateWith(newSellerSchema)}
          onSubmit={(body) => addSeller({ body }).then(setCodes)}
          onClose={() => setAdding(false)}
        >
          <InputField
            name="code"
            label="Seller code"
            hint="As your customer and route files name the seller. It starts each order number."
            autoFocus
          />
          <InputField name="name" label="Name" />
        </FormDialog>
      )}
      {codes && (
        <SecretsDialog
          title="Codes for the phone app"
          values={{
            Server: window.location.origin,
            'Access code': codes.accessCode,
            'One-time code': codes.oneTimeCode ?? '',
          }}
          advice="Give these to the seller now: the one-time code is not shown again. It works once, and the seller then chooses a password."
          onClose={() => setCodes(null)}
        />
      )}
    </Page>
  );
};
