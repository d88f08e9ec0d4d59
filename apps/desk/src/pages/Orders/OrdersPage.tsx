import { Button } from '@mui/material';
import { type ListedOrder, type OfficeOrder, ordersApi } from '@sfr/contract';
import { ORDER_STATES } from '@sfr/domain';
import { useState } from 'react';
import { Link } from 'react-router';

import { useOfficeQuery } from '../../api';
import { DataTable, Loaded, Page, Section, useColumns } from '../../components';
import { useFilters, useFormats, usePaging, useT, useCan } from '../../hooks';

import { creditWords } from './components/creditWords';
import { DebtCell } from './components/CustomerCredit';
import { OrderActionDialog } from './components/OrderActionDialog';
import { OrderDialog } from './components/OrderDialog';
import { billingIn, NO_ORDER_FILTERS, OrderFilters } from './components/OrderFilters';
import { OrderStateChip } from './components/OrderStateChip';
import { ReleaseButton } from './components/ReleaseButton';
import { ordersWords } from './words';

const useOrderColumns = () => {
  const t = useT();
  const mayRelease = useCan()(ordersApi.act);
  const column = useColumns<ListedOrder>();
  return [
    column.code('documentLabel', t(ordersWords.document), { width: 100 }),
    column.day('date', t(ordersWords.date)),
    column.text('customerName', t(ordersWords.customer)),
    column.code('number', t(ordersWords.sellersNo), { width: 90 }),
    column.code('state', t(ordersWords.state), {
      width: 130,
      renderCell: ({ row }) => <OrderStateChip state={row.state} isBlocked={row.blocked} />,
    }),
    column.code('batch', t(ordersWords.batch), {
      width: 90,
      // One that accounting may have already needs the warning in its dialog.
      renderCell: ({ row, formattedValue }) =>
        mayRelease && row.state === 'held' && !row.everExported ? <ReleaseButton order={row} /> : formattedValue,
    }),
    column.number('lineCount', t(ordersWords.lines), { width: 70 }),
    column.money('total', t(ordersWords.total), { width: 120 }),
    column.money('credit', t(creditWords.owes), {
      minWidth: 145,
      valueGetter: (_, row) => row.credit?.totalDue,
      renderCell: ({ row, formattedValue }) => (row.credit ? <DebtCell credit={row.credit} /> : formattedValue),
    }),
  ];
};

export const OrdersPage = () => {
  const t = useT();
  const can = useCan();
  const [{ order: opened, ...filters }, setFilters] = useFilters({ ...NO_ORDER_FILTERS, order: '' });
  const [paging, setPaging] = usePaging(filters);
  const [releasing, setReleasing] = useState<OfficeOrder[] | null>(null);
  const formats = useFormats();
  const columns = useOrderColumns();

  const state = ORDER_STATES.find((known) => known === filters.state);
  const query = useOfficeQuery(ordersApi.list, {
    query: { ...filters, ...paging, state, billing: billingIn(filters) },
  });
  const { data, failure, isFetching } = query;
  const rows = failure ? [] : (data?.rows ?? []);
  const isFiltered = Object.values(filters).some(Boolean);
  const noOrders = isFiltered ? t(ordersWords.noMatch) : t(ordersWords.none);
  const canReleaseAll = state === 'held' && rows.length > 1 && !isFetching && can(ordersApi.act);

  const actions = (
    <>
      {canReleaseAll && (
        <Button variant="outlined" onClick={() => setReleasing(rows)}>
          {t(ordersWords.releaseThese, { count: rows.length })}
        </Button>
      )}
      <Button variant="contained" component={Link} to="/export">
        {t(ordersWords.exportWaiting)}
      </Button>
    </>
  );

  return (
    <Page title={t(ordersWords.title)} purpose={t(ordersWords.purpose)} actions={actions}>
      {failure && <Loaded query={query}>{() => null}</Loaded>}
      <Section flush>
        <DataTable
          label={t(ordersWords.title)}
          columns={columns}
          rows={rows}
          idOf={(order) => order.document}
          loading={isFetching}
          toolbar={<OrderFilters filters={filters} onChange={setFilters} />}
          empty={failure ? t(ordersWords.notLoaded) : noOrders}
          server={{ count: data?.count ?? 0, paging, onPaging: setPaging }}
          onOpen={(order) => setFilters({ order: String(order.document) })}
          totals={
            data && [
              [
                data.totals.orders < data.count ? t(ordersWords.liveOnly) : t(ordersWords.title),
                formats.number(data.totals.orders),
              ],
              [t(ordersWords.net), formats.money(data.totals.subtotal)],
              [t(ordersWords.tax), formats.money(data.totals.tax)],
              [t(ordersWords.total), formats.money(data.totals.total)],
            ]
          }
        />
      </Section>
      {opened && <OrderDialog key={opened} document={opened} onClose={() => setFilters({ order: '' })} />}
      {releasing && <OrderActionDialog action="release" orders={releasing} onClose={() => setReleasing(null)} />}
    </Page>
  );
};
