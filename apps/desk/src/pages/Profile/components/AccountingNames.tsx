import { Checkbox, FormControlLabel } from '@mui/material';
import { type AccountingNameKind, type AccountingRecord, profileApi } from '@sfr/contract';
import { useState } from 'react';

import { useOfficeQuery } from '../../../api';
import { DataTable, Loaded, SearchFilter, Section, useColumns } from '../../../components';
import { useFilters, usePaging } from '../../../hooks';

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
  const [{ open, ...filters }, setFilters] = useFilters({ search: '', onlyDiffering: 'false', open: '' });
  const [paging, setPaging] = usePaging(filters);
  const query = useOfficeQuery(profileApi.names, { query: { kind, ...filters, ...paging } });
  const column = useColumns<AccountingRecord>();
  const columns = [
    column.code('code', 'Code'),
    column.text('name', 'Name'),
    column.code('accountingCode', 'Code in accounting', { width: 160, ...orSame }),
    column.text('accountingName', 'Name in accounting', orSame),
    ...(kind === 'customer' ? [column.code('createdBy', 'Created by seller', { width: 140 })] : []),
  ];

  const toolbar = (
    <>
      <SearchFilter label="Name or code" value={filters.search} onChange={(search) => setFilters({ search })} />
      <FormControlLabel
        label="Only those that differ"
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
        <Section flush title={`What accounting calls each ${kind}`} hint="Open one whose code or name differs there.">
          <DataTable
            label="Accounting codes and names"
            columns={columns}
            rows={rows}
            idOf={(record) => record.code}
            loading={query.isFetching}
            toolbar={toolbar}
            empty={`No ${kind} matches.`}
            server={{ count, paging, onPaging: setPaging }}
            onOpen={(record) => setFilters({ open: record.code })}
          />
          {open && <OpenedRecord key={open} kind={kind} code={open} onClose={() => setFilters({ open: '' })} />}
        </Section>
      )}
    </Loaded>
  );
};
