import { Alert, Button, LinearProgress } from '@mui/material';
import type { ReactNode } from 'react';

import type { OfficeQuery } from '../api';
import { useT } from '../hooks';

import { kitWords } from './words';

interface Props<Answer> {
  query: OfficeQuery<Answer>;
  children: (answer: Answer) => ReactNode;
}

/** Shows a query's wait or failure. An answer outlives a failed refresh, and so does whatever was typed into it. */
export const Loaded = <Answer,>({ query: { data, failure, refetch }, children }: Props<Answer>) => {
  const t = useT();
  const retry = (
    <Button color="inherit" size="small" onClick={refetch} sx={{ whiteSpace: 'nowrap' }}>
      {t(kitWords.tryAgain)}
    </Button>
  );
  return (
    <>
      {failure && (
        <Alert severity="error" action={retry}>
          {t(failure.why)}
        </Alert>
      )}
      {data === undefined ? !failure && <LinearProgress aria-label={t(kitWords.loading)} /> : children(data)}
    </>
  );
};
