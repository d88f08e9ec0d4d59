import { Page } from '../../components';

import { ApiKeysSection } from './components/ApiKeysSection';
import { CompanySection } from './components/CompanySection';
import { UsersSection } from './components/UsersSection';

export const SettingsPage = () => (
  <Page title="Settings" purpose="The company's rules, and who can reach its data.">
    <CompanySection />
    <UsersSection />
    <ApiKeysSection />
  </Page>
);
