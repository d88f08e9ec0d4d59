import { Button, Tab, Tabs } from '@mui/material';
import { Link, useSearchParams } from 'react-router';

import { Page } from '../../components';
import { useFilters, useT } from '../../hooks';

import { DaysView } from './components/DaysView';
import { DisputesView } from './components/DisputesView';
import { PaymentsView } from './components/PaymentsView';
import { PromisesView } from './components/PromisesView';
import { collectionsWords, viewWords } from './words';

const VIEWS = { days: DaysView, payments: PaymentsView, promises: PromisesView, disputes: DisputesView };

const VIEW_NAMES = Object.keys(VIEWS) as (keyof typeof VIEWS)[];

export const CollectionsPage = () => {
  const t = useT();
  const [filters] = useFilters({ view: '', seller: '' });
  const [, setSearch] = useSearchParams();
  const view = VIEW_NAMES.find((name) => name === filters.view) ?? 'days';
  const View = VIEWS[view];
  // The seller means the same in every view, and the other filters do not.
  const ofSeller = filters.seller === '' ? undefined : { seller: filters.seller };

  return (
    <Page
      title={t(collectionsWords.title)}
      purpose={t(collectionsWords.purpose)}
      actions={
        <Button
          variant="outlined"
          component={Link}
          to={`/reports?${new URLSearchParams({ name: 'collection-sheet', ...ofSeller })}`}
        >
          {t(collectionsWords.sheet)}
        </Button>
      }
    >
      <Tabs
        aria-label={t(collectionsWords.title)}
        value={view}
        onChange={(_event, name: string) => setSearch({ view: name, ...ofSeller }, { replace: true })}
      >
        {VIEW_NAMES.map((name) => (
          <Tab key={name} value={name} label={t(viewWords[name])} />
        ))}
      </Tabs>
      <View />
    </Page>
  );
};
