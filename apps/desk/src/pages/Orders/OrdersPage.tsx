import { Button } from '@mui/material';
import { type ListedOrder, type OfficeOrder, ordersApi } from '@sfr/contract';
import { countOf, ORDER_STATES } from '@sfr/domain';
import { useState } from 'react';
import { Link } from 'react-router';

import { useOfficeQuery } from '../../api';
import { DataTable, Loaded, Page, Section, useColumns } from '../../components';
import { useFilters, useFormats, usePaging } from '../../hooks';

import { OrderActionDialog } from './components/OrderActionDialog';
import { OrderDialog } from './components/OrderDialog';
import { NO_ORDER_FILTERS, OrderFilters } from './components/OrderFilters';
import { OrderStateChip } from './components/OrderStateChip';

const useOrderColumns = () => {
  const column = useColumns<ListedOrder>();
  return [
    column.code('documentLabel', 'Document', { width: 100 }),
    column.day('date', 'Date', { width: 115 }),
    column.text('customerName', 'Customer'),
    column.code('number', "Seller's no.", { width: 100 }),
    column.code('state', 'State', {
      width: 125,
      renderCell: ({ row }) => <OrderStateChip state={row.state} isBlocked={row.blocked} />,
    }),
    column.code('batch', 'Batch', { width: 70 }),
    column.number('lineCount', 'Lines', { width: 70 }),
    column.money('total', 'Total'),
  ];
};

export const OrdersPage = () => {
  const [{ order: opened, ...filters }, setFilters] = useFilters({ ...NO_ORDER_FILTERS, order: '' });
  const [paging, setPaging] = usePaging(filters);
  const [releasing, setReleasing] = useState<OfficeOrder[] | null>(null);
  const formats = useFormats();
  const columns = useOrderColumns();

  const state = ORDER_STATES.find((known) => known === filters.state);
  const query = useOfficeQuery(ordersApi.list, { query: { ...filters, ...paging, state } });
  const { data, failure, isFetching } = query;
  const rows = failure ? [] : (data?.rows ?? []);
  const isFiltered = Object.values(filters).some(Boolean);
  const noOrders = isFiltered
    ? 'No order matches. Try fewer filters.'
    : 'No orders yet. They appear when a seller uploads.';
  const canReleaseAll = state === 'held' && rows.length > 1 && !isFetching;

  const actions = (
    <>
      {canReleaseAll && (
        <Button variant="outlined" onClick={() => setReleasing(rows)}>
          Release these {countOf(rows.length, 'order')}
        </Button>
      )}
      <Button variant="contained" component={Link} to="/export">
        Export waiting orders
      </Button>
    </>
  );

  return (
    <Page title="Orders" purpose="Every order that sellers have uploaded, and where it stands." actions={actions}>
      {failure && <Loaded query={query}>{() => null}</Loaded>}
      <Section flush>
        <DataTable
          label="Orders"
          columns={columns}
          rows={rows}
          idOf={(order) => order.document}
          loading={isFetching}
          toolbar={<OrderFilters filters={filters} onChange={setFilters} />}
          empty={failure ? 'The orders could not be loaded.' : noOrders}
          server={{ count: data?.count ?? 0, paging, onPaging: setPaging }}
          onOpen={(order) => setFilters({ order: String(order.document) })}
          totals={
            data && [
              [
                data.totals.orders < data.count ? 'Without withdrawn and cancelled' : 'Orders',
                formats.number(data.totals.orders),
              ],
              ['Net', formats.money(data.totals.subtotal)],
              ['Tax', formats.money(data.totals.tax)],
              ['Total', formats.money(data.totals.total)],
            ]
          }
        />
      </Section>
      {opened && <OrderDialog key={opened} document={opened} onClose={() => setFilters({ order: '' })} />}
      {releasing && <OrderActionDialog action="release" orders={releasing} onClose={() => setReleasing(null)} />}
    </Page>
  );
};
