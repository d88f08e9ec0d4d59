import { Button } from '@mui/material';
import { type Batch, batchesApi } from '@sfr/contract';
import { formatLabel } from '@sfr/exchange/portable';
import { Link } from 'react-router';

import { useOfficeQuery } from '../../api';
import { DataTable, Loaded, Page, Section, useColumns } from '../../components';
import { useFilters, usePaging, useT } from '../../hooks';

import { BatchDialog } from './components/BatchDialog';
import { BatchStatusChip } from './components/BatchStatusChip';
import { KindTabs, useBatchKind } from './components/KindTabs';
import { batchWords, batchKindWords } from './words';

export const BatchesPage = () => {
  const t = useT();
  const [{ batch: opened }, setFilters] = useFilters({ batch: '' });
  const kind = useBatchKind();
  const [paging, setPaging] = usePaging(kind);
  const query = useOfficeQuery(batchesApi.list, { query: { kind, ...paging } });
  const column = useColumns<Batch>();
  const columns = [
    column.code('number', t(batchWords.batch), { width: 70 }),
    column.moment('createdAt', t(batchWords.made)),
    column.text('format', t(batchWords.format), {
      minWidth: 80,
      valueFormatter: (format: string) => t(formatLabel(format)),
    }),
    column.code('status', t(batchWords.status), {
      width: 160,
      renderCell: ({ row }) => <BatchStatusChip status={row.status} />,
    }),
    column.number('orders', t(batchKindWords[kind]), { width: 90 }),
    ...(kind === 'orders' ? [column.money('subtotal', t(batchWords.net))] : []),
    column.money('total', t(batchWords.total)),
  ];

  return (
    <Page
      title={t(batchWords.title)}
      purpose={t(batchWords.purpose)}
      actions={
        <Button variant="contained" component={Link} to={`/export?kind=${kind}`}>
          {t(batchWords.newExport)}
        </Button>
      }
    >
      <KindTabs />
      <Loaded query={query}>
        {({ rows, count }) => (
          <Section flush>
            <DataTable
              label={t(batchWords.title)}
              columns={columns}
              rows={rows}
              idOf={(batch) => batch.number}
              empty={t(batchWords.none)}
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
