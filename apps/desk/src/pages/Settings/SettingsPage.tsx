import { apiKeysApi, usersApi } from '@sfr/contract';

import { Page } from '../../components';
import { useCan, useT } from '../../hooks';

import { ApiKeysSection } from './components/ApiKeysSection';
import { CompanySection } from './components/CompanySection';
import { companyWords } from './components/companyWords';
import { LanguageSection } from './components/LanguageSection';
import { UsersSection } from './components/UsersSection';

export const SettingsPage = () => {
  const t = useT();
  const can = useCan();
  return (
    <Page title={t(companyWords.pageTitle)} purpose={t(companyWords.purpose)}>
      <CompanySection />
      <LanguageSection />
      {can(usersApi.list) && <UsersSection />}
      {can(apiKeysApi.list) && <ApiKeysSection />}
    </Page>
  );
};
