import { Button, Typography } from '@mui/material';
import { type CollectionDay, collectionsApi } from '@sfr/contract';
import { addDays, PAYMENT_METHODS, sumOf } from '@sfr/domain';
import { paymentMethodWords } from '@sfr/messages';
import { useState } from 'react';

import { useOfficeQuery } from '../../../api';
import { DataTable, FilterBar, Loaded, PeriodFilters, Section, Stat, StatRow, useColumns } from '../../../components';
import { useCan, useFilters, useFormats, useT, useToday } from '../../../hooks';
import { collectionsWords, handoverWords, viewWords } from '../words';

import { DayDialog } from './DayDialog';
import { Differences } from './Differences';
import { HandoverDialog } from './HandoverDialog';
import { SellerFilter } from './SellerFilter';

const DAYS_SHOWN = 14;

const idOf = ({ date, sellerCode }: CollectionDay) => `${date} ${sellerCode}`;

const DayTotals = ({ days }: { days: CollectionDay[] }) => {
  const t = useT();
  const formats = useFormats();
  const differences = days.flatMap((day) => day.differences ?? []).map(({ difference }) => difference);
  const short = Math.abs(sumOf(differences, (difference) => Math.min(0, difference)));
  const over = sumOf(differences, (difference) => Math.max(0, difference));
  return (
    <StatRow>
      <Stat label={t(handoverWords.collected)} value={formats.money(sumOf(days, ({ collected }) => collected))} />
      <Stat
        label={t(handoverWords.handedOver)}
        value={formats.money(sumOf(days, ({ handedOver }) => handedOver ?? 0))}
      />
      <Stat
        label={t(handoverWords.notCounted)}
        value={formats.money(sumOf(days, ({ collected, handedOver }) => (handedOver === null ? collected : 0)))}
      />
      <Stat
        label={t(handoverWords.missing)}
        value={formats.money(short)}
        tone={short > 0 ? 'error' : undefined}
        hint={over > 0 && t(handoverWords.alsoOver, { amount: over })}
      />
    </StatRow>
  );
};

export const DaysView = () => {
  const t = useT();
  const today = useToday();
  const mayCount = useCan()(collectionsApi.handOver);
  const [filters, setFilters] = useFilters({ from: addDays(today, 1 - DAYS_SHOWN), to: today, seller: '' });
  const query = useOfficeQuery(collectionsApi.days, { query: filters });
  const column = useColumns<CollectionDay>();
  const [openedId, setOpenedId] = useState<string | null>(null);
  const [countingId, setCountingId] = useState<string | null>(null);
  const [opened, counting] = [openedId, countingId].map((id) => query.data?.find((day) => idOf(day) === id));

  const columnsFor = (days: CollectionDay[]) => [
    column.day('date', t(collectionsWords.date)),
    column.text('sellerName', t(collectionsWords.seller)),
    ...PAYMENT_METHODS.filter((method) => days.some(({ byMethod }) => byMethod[method] > 0)).map((method) =>
      column.money(method, t(paymentMethodWords[method]), {
        width: 110,
        valueGetter: (_, day) => day.byMethod[method] || null,
      }),
    ),
    column.money('collected', t(handoverWords.collected), { width: 110 }),
    column.code('differences', t(handoverWords.handover), {
      width: 160,
      sortable: false,
      renderCell: ({ row }) => {
        if (row.differences) return <Differences differences={row.differences} />;
        return mayCount && row.count > 0 ? (
          <Button
            onClick={(event) => {
              event.stopPropagation();
              setCountingId(idOf(row));
            }}
          >
            {t(handoverWords.record)}
          </Button>
        ) : (
          <Typography variant="inherit" color="textSecondary">
            {t(row.count > 0 ? handoverWords.notCounted : handoverWords.allVoided)}
          </Typography>
        );
      },
    }),
  ];

  return (
    <>
      <FilterBar>
        <PeriodFilters
          from={filters.from}
          to={filters.to}
          onChange={({ from, to }) => setFilters({ from: from || filters.from, to: to || filters.to })}
        />
        <SellerFilter />
      </FilterBar>
      <Loaded query={query}>
        {(days) => (
          <>
            {days.length > 0 && <DayTotals days={days} />}
            <Section flush>
              <DataTable
                label={t(viewWords.days)}
                columns={columnsFor(days)}
                rows={days}
                idOf={idOf}
                loading={query.isFetching}
                empty={t(handoverWords.none)}
                onOpen={(day) => setOpenedId(idOf(day))}
              />
            </Section>
          </>
        )}
      </Loaded>
      {opened && !counting && (
        <DayDialog
          day={opened}
          onCount={mayCount ? () => setCountingId(openedId) : undefined}
          onClose={() => setOpenedId(null)}
        />
      )}
      {counting && <HandoverDialog day={counting} onClose={() => setCountingId(null)} />}
    </>
  );
};
