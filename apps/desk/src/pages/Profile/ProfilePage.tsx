import { Button, Stack, Tab, Tabs } from '@mui/material';
import { profileApi, type SavedProfile } from '@sfr/contract';
import { listFormats } from '@sfr/exchange/portable';
import { Link } from 'react-router';

import { useOfficeQuery } from '../../api';
import { ChoiceFilter, Loaded, Page, Section } from '../../components';
import { useFilters, useT } from '../../hooks';
import { useLastExport } from '../Export/lastExport';

import { AccountingNames } from './components/AccountingNames';
import { CodesForm } from './components/CodesForm';
import { GeneralForm } from './components/GeneralForm';
import { formatChoices } from './formatChoices';
import { profileWords, tabWords } from './words';

const TABS = ['general', 'codes', 'customer', 'product'] as const;

const Codes = ({ saved }: { saved: SavedProfile }) => {
  const t = useT();
  const [filters, setFilters] = useFilters({ format: saved.profile.format });
  const format = listFormats(saved.profile).find(({ name }) => name === filters.format);
  return (
    <Section title={t(profileWords.codes)} hint={t(profileWords.codesHint)}>
      <Stack spacing={2} sx={{ maxWidth: 560, pt: 1 }}>
        <ChoiceFilter
          label={t(profileWords.format)}
          value={filters.format}
          choices={formatChoices(t, saved.profile)}
          onChange={(name) => setFilters({ format: name })}
        />
        {format && <CodesForm key={format.name} format={format.name} saved={saved} />}
      </Stack>
    </Section>
  );
};

export const ProfilePage = () => {
  const t = useT();
  const [filters] = useFilters({ tab: '' });
  const lastExport = useLastExport();
  const tab = TABS.find((value) => value === filters.tab) ?? TABS[0];
  const query = useOfficeQuery(profileApi.get);

  return (
    <Page
      title={t(profileWords.title)}
      purpose={t(profileWords.purpose)}
      actions={
        <Button variant="outlined" component={Link} to={lastExport}>
          {t(profileWords.toExport)}
        </Button>
      }
    >
      <Tabs value={tab} aria-label={t(profileWords.parts)} sx={{ borderBottom: 1, borderColor: 'divider' }}>
        {TABS.map((value) => (
          <Tab key={value} value={value} label={t(tabWords[value])} component={Link} to={`?tab=${value}`} />
        ))}
      </Tabs>
      {tab === 'customer' || tab === 'product' ? (
        <AccountingNames key={tab} kind={tab} />
      ) : (
        <Loaded query={query}>
          {(saved) => (tab === 'codes' ? <Codes saved={saved} /> : <GeneralForm saved={saved} />)}
        </Loaded>
      )}
    </Page>
  );
};
