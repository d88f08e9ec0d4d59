import AddIcon from '@mui/icons-material/Add';
import { Button } from '@mui/material';
import { newSellerSchema, type OfficeSeller, type SellerCodes, sellersApi } from '@sfr/contract';
import { foldText } from '@sfr/domain';
import type { Translator } from '@sfr/messages';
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
import { useCan, useFilters, useT } from '../../hooks';

import { Phones } from './components/Phones';
import { SellerActions } from './components/SellerActions';
import { sellerWords } from './words';

const statusOf = ({ disabled, hasPassword, signIns }: OfficeSeller, t: Translator) => {
  if (disabled) return t(sellerWords.disabled);
  if (signIns > 0) return t(sellerWords.signedIn, { count: signIns });
  return hasPassword ? t(sellerWords.signedOut) : t(sellerWords.notSignedIn);
};

export const SellersPage = () => {
  const t = useT();
  const mayManage = useCan()(sellersApi.add);
  const sellers = useOfficeQuery(sellersApi.list);
  const addSeller = useOfficeAction(sellersApi.add);
  const column = useColumns<OfficeSeller>();
  const [{ search }, setFilters] = useFilters({ search: '' });
  const [isAdding, setAdding] = useState(false);
  const [codes, setCodes] = useState<SellerCodes | null>(null);
  const isShown = (code: string, name: string) => foldText(`${code} ${name}`).includes(foldText(search.trim()));

  const columns = [
    column.code('code', t(sellerWords.code)),
    column.text('name', t(sellerWords.name)),
    column.text('companyIds', t(sellerWords.companies), { valueGetter: (_, seller) => seller.companyIds.join(', ') }),
    column.text('status', t(sellerWords.status), { minWidth: 170, valueGetter: (_, seller) => statusOf(seller, t) }),
    column.moment('lastSyncAt', t(sellerWords.lastSync)),
  ];
  const actions = column.code('actions', t(sellerWords.actions), {
    width: 90,
    sortable: false,
    renderCell: ({ row }) => <SellerActions seller={row} onCodes={setCodes} />,
  });

  return (
    <Page
      title={t(sellerWords.title)}
      purpose={t(sellerWords.purpose)}
      actions={
        mayManage && (
          <Button variant="contained" startIcon={<AddIcon />} onClick={() => setAdding(true)}>
            {t(sellerWords.addSeller)}
          </Button>
        )
      }
    >
      <Loaded query={sellers}>
        {(rows) => (
          <Section flush>
            <DataTable
              label={t(sellerWords.title)}
              columns={mayManage ? [...columns, actions] : columns}
              rows={rows.filter(({ code, name }) => isShown(code, name))}
              idOf={(seller) => seller.code}
              empty={rows.length === 0 ? t(sellerWords.none) : t(sellerWords.noMatch)}
              toolbar={
                <SearchFilter
                  label={t(sellerWords.search)}
                  value={search}
                  onChange={(text) => setFilters({ search: text })}
                />
              }
            />
          </Section>
        )}
      </Loaded>
      <Phones isShown={isShown} />
      {isAdding && (
        <FormDialog
          title={t(sellerWords.addSeller)}
          submitLabel={t(sellerWords.add)}
          initialValues={{ code: '', name: '' }}
          validate={validateWith(newSellerSchema)}
          onSubmit={(body) => addSeller({ body }).then(setCodes)}
          onClose={() => setAdding(false)}
        >
          <InputField name="code" label={t(sellerWords.sellerCode)} hint={t(sellerWords.sellerCodeHint)} autoFocus />
          <InputField name="name" label={t(sellerWords.name)} />
        </FormDialog>
      )}
      {codes && (
        <SecretsDialog
          title={t(sellerWords.codesTitle)}
          values={{
            [t(sellerWords.server)]: window.location.origin,
            [t(sellerWords.accessCode)]: codes.accessCode,
            [t(sellerWords.oneTimeCode)]: codes.oneTimeCode,
          }}
          advice={t(sellerWords.giveNow)}
          onClose={() => setCodes(null)}
        />
      )}
    </Page>
  );
};
