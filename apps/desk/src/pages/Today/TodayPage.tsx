import { Box, LinearProgress } from '@mui/material';
import { feedsApi, type SellerToday, todayApi } from '@sfr/contract';
import { sumOf } from '@sfr/domain';
import { columnWords } from '@sfr/messages';

import { useLiveQuery } from '../../api';
import { ChoiceFilter, DataTable, Loaded, Page, Section, Stat, StatRow, useColumns } from '../../components';
import { useCompany, useFilters, useFormats, useSellerChoices, useT } from '../../hooks';

import { TrackMap } from './components/TrackMap';
import { todayWords } from './words';

const Totals = ({ sellers }: { sellers: SellerToday[] }) => {
  const t = useT();
  const formats = useFormats();
  const count = (field: 'planned' | 'done' | 'noSales') => sellers.reduce((sum, seller) => sum + seller[field], 0);
  return (
    <StatRow>
      <Stat
        label={t(todayWords.progress)}
        value={t(todayWords.doneOf, { done: count('done'), planned: count('planned') })}
      />
      <Stat label={t(todayWords.sales)} value={formats.money(sumOf(sellers, ({ sales }) => sales))} />
      <Stat label={t(todayWords.noSales)} value={formats.number(count('noSales'))} />
      <Stat label={t(todayWords.collected)} value={formats.money(sumOf(sellers, ({ collected }) => collected))} />
    </StatRow>
  );
};

export const TodayPage = () => {
  const t = useT();
  const { trackingEnabled } = useCompany();
  const [{ seller }, setFilters] = useFilters({ seller: '' });
  const choices = useSellerChoices();
  const today = useLiveQuery(todayApi.get);
  const tracks = useLiveQuery(feedsApi.tracks, { query: { seller } });
  const column = useColumns<SellerToday>();

  const columns = [
    column.text('name', t(columnWords.seller), { minWidth: 140 }),
    column.text('done', t(todayWords.progress), {
      minWidth: 160,
      renderCell: ({ row: { done, planned } }) => (
        <Box sx={{ display: 'flex', alignItems: 'center', gap: 1.5 }}>
          <LinearProgress
            aria-hidden
            variant="determinate"
            value={planned && (100 * done) / planned}
            sx={{ width: 56 }}
          />
          {t(todayWords.doneOf, { done, planned })}
        </Box>
      ),
    }),
    column.number('orders', t(todayWords.orders)),
    column.money('sales', t(todayWords.sales), { width: 160 }),
    column.number('noSales', t(todayWords.noSales), { width: 100 }),
    column.money('collected', t(todayWords.collected)),
    column.moment('lastSyncAt', t(todayWords.lastSync), { width: 205 }),
  ];

  return (
    <Page title={t(todayWords.title)} purpose={t(todayWords.purpose)}>
      <Loaded query={today}>
        {({ date, sellers, stops }) => (
          <>
            <Totals sellers={sellers} />
            <Section flush title={t(todayWords.sellersOn, { date })}>
              <DataTable
                label={t(todayWords.sellers)}
                columns={columns}
                rows={sellers}
                idOf={({ code }) => code}
                onOpen={({ code }) => setFilters({ seller: code })}
                empty={t(todayWords.noSellers)}
              />
            </Section>
            <Section
              flush
              title={t(todayWords.map)}
              hint={trackingEnabled ? undefined : t(todayWords.trackingOff)}
              actions={
                <ChoiceFilter
                  label={t(columnWords.seller)}
                  value={seller}
                  choices={choices}
                  onChange={(code) => setFilters({ seller: code })}
                />
              }
            >
              <Loaded query={tracks}>
                {({ features }) => (
                  <TrackMap
                    key={`${date} ${seller}`}
                    tracks={features.filter(({ properties }) => seller === '' || properties.sellerCode === seller)}
                    stops={stops.filter((stop) => seller === '' || stop.seller === seller)}
                  />
                )}
              </Loaded>
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
};
