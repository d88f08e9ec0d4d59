import { Button } from '@mui/material';
import { Link } from 'react-router';

import { Page } from '../components/Page';
import { useT } from '../hooks';

import { shellWords } from './words';

export const MissingPage = () => {
  const t = useT();
  return (
    <Page title={t(shellWords.missing)} purpose={t(shellWords.missingWhy)}>
      <Button component={Link} to="/" sx={{ alignSelf: 'start' }}>
        {t(shellWords.goHome)}
      </Button>
    </Page>
  );
};

export const PageCrash = () => {
  const t = useT();
  return (
    <Page title={t(shellWords.crashed)} purpose={t(shellWords.nothingLost)}>
      <Button variant="contained" onClick={() => window.location.reload()} sx={{ alignSelf: 'start' }}>
        {t(shellWords.reload)}
      </Button>
    </Page>
  );
};
