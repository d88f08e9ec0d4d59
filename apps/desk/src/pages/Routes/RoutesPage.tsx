import PreviousIcon from '@mui/icons-material/ChevronLeft';
import NextIcon from '@mui/icons-material/ChevronRight';
import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import UploadIcon from '@mui/icons-material/UploadFileOutlined';
import { Alert, Button, IconButton, Tab, Tabs, Typography } from '@mui/material';
import { companyApi, importsApi, masterDataApi, plannerApi } from '@sfr/contract';
import { addDays, isDay, mondayOf, weekdayOf } from '@sfr/domain';
import { columnWords, weekdayWords } from '@sfr/messages';
import { Link } from 'react-router';

import { useDownloadUrl, useOfficeQuery } from '../../api';
import { ChoiceFilter, FilterBar, Loaded, Page, Section } from '../../components';
import { useCan, useFilters, useSellerChoices, useT, useToday } from '../../hooks';

import { DayRoute } from './components/DayRoute';
import { routeWords } from './words';

/** A file can give routes to a seller who has not been added yet. */
const useRouteOwners = () => {
  const sellers = useSellerChoices().slice(1);
  const missing = useOfficeQuery(companyApi.overview).data?.missingSellers ?? [];
  const others = missing.filter((code) => !sellers.some(({ value }) => value === code));
  return [...sellers, ...others.map((code) => ({ value: code, label: code }))];
};

export const RoutesPage = () => {
  const t = useT();
  const can = useCan();
  const today = useToday();
  const downloadUrl = useDownloadUrl();
  const owners = useRouteOwners();
  const [filters, setFilters] = useFilters({ seller: '', date: today });
  const seller = filters.seller || owners[0]?.value;
  // Routes are shown as they stand now, which says nothing of earlier weeks.
  const date = isDay(filters.date) && filters.date >= mondayOf(today) ? filters.date : today;
  const monday = mondayOf(date);
  const week = useOfficeQuery(plannerApi.week, seller ? { params: { seller }, query: { date: monday } } : null);
  const params = { kind: 'routes' } as const;

  const actions = (
    <>
      <Button
        startIcon={<DownloadIcon />}
        href={downloadUrl(masterDataApi.download, { params, query: { format: 'xlsx' } })}
      >
        {t(routeWords.download)}
      </Button>
      {can(importsApi.importFile, params) && (
        <Button variant="outlined" startIcon={<UploadIcon />} component={Link} to="/imports?kind=routes">
          {t(routeWords.importFile)}
        </Button>
      )}
    </>
  );

  return (
    <Page title={t(routeWords.title)} purpose={t(routeWords.purpose)} actions={actions}>
      {seller === undefined ? (
        <Alert severity="info">{t(routeWords.noSellers)}</Alert>
      ) : (
        <>
          <FilterBar>
            <ChoiceFilter
              label={t(columnWords.seller)}
              value={seller}
              choices={owners}
              onChange={(code) => setFilters({ seller: code })}
            />
            <IconButton
              aria-label={t(routeWords.previousWeek)}
              disabled={monday <= today}
              onClick={() => setFilters({ date: addDays(date, -7) })}
            >
              <PreviousIcon />
            </IconButton>
            <Typography>{t(routeWords.weekOf, { monday })}</Typography>
            <IconButton aria-label={t(routeWords.nextWeek)} onClick={() => setFilters({ date: addDays(date, 7) })}>
              <NextIcon />
            </IconButton>
          </FilterBar>
          <Loaded query={week}>
            {(days) => {
              const day = days[weekdayOf(date) - 1];
              return (
                <Section flush>
                  <Tabs
                    value={weekdayOf(date)}
                    aria-label={t(routeWords.days)}
                    sx={{ borderBottom: 1, borderColor: 'divider' }}
                  >
                    {days.map(({ date: each, stops }, index) => (
                      <Tab
                        key={index}
                        value={weekdayOf(each)}
                        label={`${t(weekdayWords[weekdayOf(each)])} (${stops.filter(({ isDue }) => isDue).length})`}
                        onClick={() => setFilters({ date: addDays(monday, index) })}
                      />
                    ))}
                  </Tabs>
                  {day && <DayRoute seller={seller} day={day} isLoading={week.isFetching} />}
                </Section>
              );
            }}
          </Loaded>
        </>
      )}
    </Page>
  );
};
