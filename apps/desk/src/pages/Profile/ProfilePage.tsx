import { Button, Stack, Tab, Tabs } from '@mui/material';
import { profileApi, type SavedProfile } from '@sfr/contract';
import { listFormats } from '@sfr/exchange/portable';
import { Link } from 'react-router';

import { useOfficeQuery } from '../../api';
import { ChoiceFilter, Loaded, Page, Section } from '../../components';
import { useFilters } from '../../hooks';

import { AccountingNames } from './components/AccountingNames';
import { CodesForm } from './components/CodesForm';
import { GeneralForm } from './components/GeneralForm';
import { formatChoices } from './formatChoices';

const TABS = [
  { value: 'general', label: 'General' },
  { value: 'codes', label: 'Accounts and tax' },
  { value: 'customer', label: 'Customers' },
  { value: 'product', label: 'Products' },
] as const;

const Codes = ({ saved }: { saved: SavedProfile }) => {
  const [filters, setFilters] = useFilters({ format: saved.profile.format });
  const format = listFormats(saved.profile).find(({ name }) => name === filters.format);
  return (
    <Section title="Account and tax codes" hint="Each format has its own.">
      <Stack spacing={2} sx={{ maxWidth: 560, pt: 1 }}>
        <ChoiceFilter
          label="Format"
          value={filters.format}
          choices={formatChoices(saved.profile)}
          onChange={(name) => setFilters({ format: name })}
        />
        {format && <CodesForm key={format.name} format={format} saved={saved} />}
      </Stack>
    </Section>
  );
};

export const ProfilePage = () => {
  const [filters] = useFilters({ tab: '' });
  const { value: tab } = TABS.find(({ value }) => value === filters.tab) ?? TABS[0];
  const query = useOfficeQuery(profileApi.get);

  return (
    <Page
      title="Export profile"
      purpose="How orders are written for your accounting system. Batches already made never change."
      actions={
        <Button variant="outlined" component={Link} to="/export">
          Go to the export
        </Button>
      }
    >
      <Tabs value={tab} aria-label="Parts of the profile" sx={{ borderBottom: 1, borderColor: 'divider' }}>
        {TABS.map(({ value, label }) => (
          <Tab key={value} value={value} label={label} component={Link} to={`?tab=${value}`} />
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
