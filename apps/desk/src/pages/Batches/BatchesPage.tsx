import { Button } from '@mui/material';
import { type Batch, batchesApi } from '@sfr/contract';
import { formatLabel } from '@sfr/exchange/portable';
import { Link } from 'react-router';

import { useOfficeQuery } from '../../api';
import { DataTable, Loaded, Page, Section, useColumns } from '../../components';
import { useFilters, usePaging, useT } from '../../hooks';

import { BatchDialog } from './components/BatchDialog';
import { BatchStatusChip } from './components/BatchStatusChip';

export const BatchesPage = () => {
  const t = useT();
  const [{ batch: opened }, setFilters] = useFilters({ batch: '' });
  const [paging, setPaging] = usePaging(null);
  const query = useOfficeQuery(batchesApi.list, { query: paging });
  const column = useColumns<Batch>();
  const columns = [
    column.code('number', 'Batch', { width: 70 }),
    column.moment('createdAt', 'Made'),
    column.text('format', 'Format', { minWidth: 80, valueFormatter: (format: string) => t(formatLabel(format)) }),
    column.code('status', 'Status', { width: 145, renderCell: ({ row }) => <BatchStatusChip status={row.status} /> }),
    column.number('orders', 'Orders', { width: 80 }),
    column.money('subtotal', 'Net'),
    column.money('tax', 'Tax'),
    column.money('total', 'Total'),
  ];

  return (
    <Page
      title="Batches"
      purpose="Each export, frozen with its control totals. A batch downloads again byte for byte."
      actions={
        <Button variant="contained" component={Link} to="/export">
          New export
        </Button>
      }
    >
      <Loaded query={query}>
        {({ rows, count }) => (
          <Section flush>
            <DataTable
              label="Batches"
              columns={columns}
              rows={rows}
              idOf={(batch) => batch.number}
              empty="No batches yet. The first export makes batch 1."
              server={{ count, paging, onPaging: setPaging }}
              onOpen={(batch) => setFilters({ batch: String(batch.number) })}
            />
          </Section>
        )}
      </Loaded>
      {opened && <BatchDialog key={opened} batch={opened} onClose={() => setFilters({ batch: '' })} />}
    </Page>
  );
};
