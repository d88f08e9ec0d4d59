import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Box, Button, Checkbox, FormControlLabel } from '@mui/material';
import { masterDataApi, type MasterRecord, REMOVABLE_KINDS } from '@sfr/contract';
import { useState } from 'react';

import { useDownloadUrl, useOfficeQuery } from '../../../api';
import { DataTable, Loaded, SearchFilter } from '../../../components';
import { useCan, useFilters, usePaging, useT } from '../../../hooks';
import { isAmong, type ViewKind, VIEWS } from '../views';
import { dataWords } from '../words';

import { RemoveDialog } from './RemoveDialog';
import { useRecordColumns } from './useRecordColumns';

export const RecordTable = ({ kind, onOpen }: { kind: ViewKind; onOpen?: (record: MasterRecord) => void }) => {
  const t = useT();
  const [filters, setFilters] = useFilters({ search: '', createdBySellers: 'false' });
  const [paging, setPaging] = usePaging(filters);
  const records = useOfficeQuery(masterDataApi.list, { params: { kind }, query: { ...filters, ...paging } });
  const [removing, setRemoving] = useState<MasterRecord | null>(null);
  const can = useCan();
  const isRemovable = isAmong(REMOVABLE_KINDS, kind) && can(masterDataApi.remove, { kind });
  const columns = useRecordColumns(kind, isRemovable ? setRemoving : undefined);
  const downloadUrl = useDownloadUrl();
  const onlySellers = filters.createdBySellers === 'true';

  const toolbar = (
    <>
      <SearchFilter label={t(dataWords.search)} value={filters.search} onChange={(search) => setFilters({ search })} />
      {kind === 'customers' && (
        <FormControlLabel
          label={t(dataWords.bySellers)}
          control={
            <Checkbox checked={onlySellers} onChange={(_event, on) => setFilters({ createdBySellers: String(on) })} />
          }
        />
      )}
      <Box sx={{ flex: 1 }} />
      {(['csv', 'xlsx'] as const).map((format) => (
        <Button
          key={format}
          startIcon={<DownloadIcon />}
          href={downloadUrl(masterDataApi.download, { params: { kind }, query: { format } })}
        >
          {format === 'csv' ? t(dataWords.csv) : t(dataWords.excel)}
        </Button>
      ))}
    </>
  );

  return (
    <Loaded query={records}>
      {({ rows, count }) => (
        <>
          <DataTable
            label={t(dataWords.records)}
            columns={columns}
            rows={rows.map((record, index) => ({ id: index, record }))}
            idOf={({ id }) => id}
            loading={records.isFetching}
            toolbar={toolbar}
            server={{ count, paging, onPaging: setPaging }}
            onOpen={onOpen && (({ record }) => onOpen(record))}
            empty={
              filters.search || onlySellers
                ? t(dataWords.noMatch)
                : `${t(VIEWS[kind].empty)} ${t(dataWords.importToStart)}`
            }
          />
          {isRemovable && removing && <RemoveDialog kind={kind} record={removing} onClose={() => setRemoving(null)} />}
        </>
      )}
    </Loaded>
  );
};
