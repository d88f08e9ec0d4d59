import { Link } from '@mui/material';
import { countOf, documentLabel } from '@sfr/domain';
import { Fragment } from 'react';
import { Link as RouterLink } from 'react-router';

interface Props {
  documents: readonly number[];
  /** How many orders there are, named or not. */
  count: number;
  prefix: string;
}

export const DocumentLinks = ({ documents, count, prefix }: Props) => (
  <>
    {countOf(count, 'order')}:{' '}
    {documents.map((document, index) => (
      <Fragment key={document}>
        {index > 0 && ', '}
        <Link component={RouterLink} to={`/orders?order=${document}`} color="inherit">
          {documentLabel(document, prefix)}
        </Link>
      </Fragment>
    ))}
    {count > documents.length && ` and ${count - documents.length} more`}
  </>
);
