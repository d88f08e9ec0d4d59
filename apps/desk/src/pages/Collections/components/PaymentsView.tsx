import FlagIcon from '@mui/icons-material/Flag';
import { Button, Chip, Stack } from '@mui/material';
import { collectionsApi, type OfficePayment, PAYMENT_STANDINGS, PAYMENT_VIEWS, type PaymentView } from '@sfr/contract';
import { PAYMENT_METHODS, type PaymentAction } from '@sfr/domain';
import { exportStandingWords, paymentMethodWords, paymentStateWords } from '@sfr/messages';
import { useState } from 'react';

import { useOfficeQuery } from '../../../api';
import { ChoiceFilter, DataTable, FilterBar, Loaded, PeriodFilters, Section, useColumns } from '../../../components';
import { useCan, useFilters, useFormats, usePaging, useT } from '../../../hooks';
import { collectionsWords, paymentListWords, showWords, viewWords } from '../words';

import { PaymentActionDialog } from './PaymentActionDialog';
import { PaymentDialog } from './PaymentDialog';
import { SellerFilter } from './SellerFilter';

const ACTION_FOR_ALL: Partial<Record<PaymentView, PaymentAction>> = {
  late: 'posted',
  entered: 'posted',
  held: 'release',
};

export const PaymentsView = () => {
  const t = useT();
  const formats = useFormats();
  const mayAct = useCan()(collectionsApi.act);
  const [filters, setFilters] = useFilters({
    from: '',
    to: '',
    seller: '',
    method: '',
    show: '',
    batch: '',
    payment: '',
    standing: '',
  });
  const [paging, setPaging] = usePaging(filters);
  const method = PAYMENT_METHODS.find((known) => known === filters.method);
  const show = PAYMENT_VIEWS.find((known) => known === filters.show);
  const standing = PAYMENT_STANDINGS.find((known) => known === filters.standing);
  const query = useOfficeQuery(collectionsApi.payments, { query: { ...filters, ...paging, method, show, standing } });
  const column = useColumns<OfficePayment>();
  const [openedId, setOpenedId] = useState<string | null>(null);
  const [acting, setActing] = useState<{ action: PaymentAction; payments: OfficePayment[] } | null>(null);
  const opened = query.data?.rows.find(({ id }) => id === openedId);
  const forAll = mayAct && show && ACTION_FOR_ALL[show];

  const columns = [
    column.code('number', t(paymentListWords.receipt), { width: 110 }),
    column.day('date', t(collectionsWords.date)),
    column.text('customerName', t(collectionsWords.customer)),
    column.code('method', t(paymentListWords.method), {
      width: 120,
      valueGetter: (_, row) => t(paymentMethodWords[row.method]),
    }),
    column.code('state', t(paymentListWords.state), {
      width: 200,
      renderCell: ({ row }) => (
        <Stack direction="row" spacing={0.5} sx={{ alignItems: 'center' }}>
          <span>{t(row.held && row.state === 'collected' ? paymentListWords.held : paymentStateWords[row.state])}</span>
          {row.flags.length > 0 && <FlagIcon color="warning" fontSize="small" titleAccess={t(showWords.flagged)} />}
        </Stack>
      ),
    }),
    column.code('batch', t(paymentListWords.batch), { width: 70 }),
    column.money('amount', t(collectionsWords.amount)),
  ];

  return (
    <>
      <FilterBar>
        <ChoiceFilter
          label={t(paymentListWords.show)}
          value={filters.show}
          onChange={(value) => setFilters({ show: value })}
          choices={[
            { value: '', label: t(paymentListWords.all) },
            ...PAYMENT_VIEWS.map((value) => ({ value, label: t(showWords[value]) })),
          ]}
        />
        <SellerFilter />
        <ChoiceFilter
          label={t(paymentListWords.method)}
          value={filters.method}
          onChange={(value) => setFilters({ method: value })}
          choices={[
            { value: '', label: t(paymentListWords.anyMethod) },
            ...PAYMENT_METHODS.map((value) => ({ value, label: t(paymentMethodWords[value]) })),
          ]}
        />
        <PeriodFilters openEnded from={filters.from} to={filters.to} onChange={setFilters} />
        {filters.batch && (
          <Chip
            label={t(paymentListWords.ofBatch, { batch: filters.batch })}
            onDelete={() => setFilters({ batch: '' })}
          />
        )}
        {filters.payment && (
          <Chip
            label={t(paymentListWords.ofDocument, { document: filters.payment })}
            onDelete={() => setFilters({ payment: '' })}
          />
        )}
        {standing && (
          <Chip
            label={t(standing === 'unshown' ? paymentListWords.exportedUnshown : exportStandingWords[standing])}
            onDelete={() => setFilters({ standing: '' })}
          />
        )}
      </FilterBar>
      <Loaded query={query}>
        {({ rows, count, amount }) => (
          <Section flush>
            <DataTable
              label={t(viewWords.payments)}
              columns={columns}
              rows={rows}
              idOf={({ id }) => id}
              loading={query.isFetching}
              toolbar={
                forAll &&
                rows.length > 1 && (
                  <Button
                    variant="outlined"
                    disabled={query.isFetching}
                    onClick={() => setActing({ action: forAll, payments: rows })}
                  >
                    {t(forAll === 'posted' ? paymentListWords.postAll : paymentListWords.releaseAll, {
                      count: rows.length,
                    })}
                  </Button>
                )
              }
              empty={t(Object.values(filters).some(Boolean) ? paymentListWords.noMatch : paymentListWords.none)}
              server={{ count, paging, onPaging: setPaging }}
              onOpen={({ id }) => setOpenedId(id)}
              totals={[
                [
                  t(show || standing || filters.batch ? paymentListWords.total : paymentListWords.liveTotal),
                  formats.money(amount),
                ],
              ]}
            />
          </Section>
        )}
      </Loaded>
      {opened && !acting && (
        <PaymentDialog
          payment={opened}
          onAct={mayAct ? (action) => setActing({ action, payments: [opened] }) : undefined}
          onClose={() => setOpenedId(null)}
        />
      )}
      {acting && <PaymentActionDialog {...acting} onClose={() => setActing(null)} />}
    </>
  );
};
