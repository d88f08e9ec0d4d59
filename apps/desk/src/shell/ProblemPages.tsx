import { Button } from '@mui/material';
import { Link } from 'react-router';

import { Page } from '../components/Page';

export const MissingPage = () => (
  <Page title="No such page" purpose="The address may be mistyped or out of date.">
    <Button component={Link} to="/" sx={{ alignSelf: 'start' }}>
      Go to Home
    </Button>
  </Page>
);

export const PageCrash = () => (
  <Page title="This page stopped working" purpose="Nothing that was saved is lost.">
    <Button variant="contained" onClick={() => window.location.reload()} sx={{ alignSelf: 'start' }}>
      Reload
    </Button>
  </Page>
);
