import { Checkbox, FormControlLabel } from '@mui/material';
import { type AccountingNameKind, type AccountingRecord, profileApi } from '@sfr/contract';
import { useState } from 'react';

import { useOfficeQuery } from '../../../api';
import { DataTable, Loaded, SearchFilter, Section, useColumns } from '../../../components';
import { useFilters, usePaging, useT, useCan } from '../../../hooks';
import { profileWords } from '../words';

import { AccountingNameDialog } from './AccountingNameDialog';

const orSame = { valueFormatter: (text: string) => text || '–' };

/** Finds the record by itself, since a link from the check can name one that is on no loaded page. */
const OpenedRecord = ({ kind, code, onClose }: { kind: AccountingNameKind; code: string; onClose: () => void }) => {
  const { data, isFetching } = useOfficeQuery(profileApi.names, { query: { kind, search: code, pageSize: 1 } });
  const [record, setRecord] = useState<AccountingRecord>();
  const found = data?.rows.find((row) => row.code === code);
  if (!record && found && !isFetching) setRecord(found);
  return record && <AccountingNameDialog kind={kind} record={record} onClose={onClose} />;
};

export const AccountingNames = ({ kind }: { kind: AccountingNameKind }) => {
  const t = useT();
  const can = useCan();
  const [{ open, ...filters }, setFilters] = useFilters({ search: '', onlyDiffering: 'false', open: '' });
  const [paging, setPaging] = usePaging(filters);
  const query = useOfficeQuery(profileApi.names, { query: { kind, ...filters, ...paging } });
  const column = useColumns<AccountingRecord>();
  const columns = [
    column.code('code', t(profileWords.code)),
    column.text('name', t(profileWords.name)),
    column.code('accountingCode', t(profileWords.accountingCode), { width: 180, ...orSame }),
    column.text('accountingName', t(profileWords.accountingName), orSame),
    ...(kind === 'customer' ? [column.code('createdBy', t(profileWords.createdBy), { width: 180 })] : []),
  ];

  const toolbar = (
    <>
      <SearchFilter
        label={t(profileWords.search)}
        value={filters.search}
        onChange={(search) => setFilters({ search })}
      />
      <FormControlLabel
        label={t(profileWords.onlyDiffering)}
        control={
          <Checkbox
            checked={filters.onlyDiffering === 'true'}
            onChange={(_event, checked) => setFilters({ onlyDiffering: String(checked) })}
          />
        }
      />
    </>
  );

  return (
    <Loaded query={query}>
      {({ rows, count }) => (
        <Section flush title={t(profileWords.names, { kind })} hint={t(profileWords.namesHint)}>
          <DataTable
            label={t(profileWords.namesTable)}
            columns={columns}
            rows={rows}
            idOf={(record) => record.code}
            loading={query.isFetching}
            toolbar={toolbar}
            empty={t(profileWords.noMatch, { kind })}
            server={{ count, paging, onPaging: setPaging }}
            onOpen={can(profileApi.setName) ? (record) => setFilters({ open: record.code }) : undefined}
          />
          {open && can(profileApi.setName) && (
            <OpenedRecord key={open} kind={kind} code={open} onClose={() => setFilters({ open: '' })} />
          )}
        </Section>
      )}
    </Loaded>
  );
};
