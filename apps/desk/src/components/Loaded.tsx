import { Alert, Button, LinearProgress } from '@mui/material';
import type { ReactNode } from 'react';

import type { OfficeQuery } from '../api';

interface Props<Answer> {
  query: OfficeQuery<Answer>;
  children: (answer: Answer) => ReactNode;
}

/** Shows a query's wait or failure until it has an answer. */
export const Loaded = <Answer,>({ query: { data, failure, refetch }, children }: Props<Answer>) => {
  if (failure) {
    const retry = (
      <Button color="inherit" size="small" onClick={refetch}>
        Try again
      </Button>
    );
    return (
      <Alert severity="error" action={retry}>
        {failure.message}
      </Alert>
    );
  }
  return data === undefined ? <LinearProgress aria-label="Loading" /> : children(data);
};
