import { Page } from '../../components';
import { useCompany } from '../../hooks';

export const HomePage = () => (
  <Page title={useCompany().name} purpose="What needs attention today.">
    {null}
  </Page>
);
