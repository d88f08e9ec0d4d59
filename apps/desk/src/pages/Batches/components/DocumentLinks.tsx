import { Link } from '@mui/material';
import type { BatchKind } from '@sfr/domain';
import { Fragment } from 'react';
import { Link as RouterLink } from 'react-router';

import { useT } from '../../../hooks';
import { batchWords, countWords } from '../words';

/** What the documents that an answer mentions are, and what each is called. */
export interface Naming {
  kind: BatchKind;
  names: Partial<Record<number, string>>;
}

interface Props {
  documents: readonly number[];
  /** How many there are, named or not. */
  count: number;
  naming: Naming;
}

export const DocumentLinks = ({ documents, count, naming: { kind, names } }: Props) => {
  const t = useT();
  return (
    <>
      {t(countWords[kind], { count })}:{' '}
      {documents.map((document, index) => (
        <Fragment key={document}>
          {index > 0 && ', '}
          <Link
            component={RouterLink}
            to={kind === 'orders' ? `/orders?order=${document}` : `/collections?view=payments&payment=${document}`}
            color="inherit"
          >
            {names[document] ?? document}
          </Link>
        </Fragment>
      ))}
      {count > documents.length && ` ${t(batchWords.andMore, { count: count - documents.length })}`}
    </>
  );
};
