import { Alert, type AlertColor, Button, Stack, Typography } from '@mui/material';
import type { CheckItem } from '@sfr/contract';
import { Link } from 'react-router';

import { DocumentLinks } from '../../Orders/components/DocumentLinks';

type Fix = NonNullable<CheckItem['fix']>;

const LEVELS: Record<CheckItem['level'], { word: string; severity: AlertColor }> = {
  blocking: { word: 'Blocked', severity: 'error' },
  warning: { word: 'Warning', severity: 'warning' },
  note: { word: 'Note', severity: 'info' },
};

const FIXES: Record<Fix['place'], { label: string; linkTo: (key: string) => string }> = {
  customer: { label: 'Open the customer', linkTo: (key) => `/profile?tab=customer&open=${key}` },
  customer_record: { label: 'Open the customer', linkTo: (key) => `/data/customers?search=${key}` },
  product: { label: 'Open the product', linkTo: (key) => `/profile?tab=product&open=${key}` },
  codes: { label: 'Open the codes', linkTo: (key) => `/profile?tab=codes&format=${key}` },
  numbering: { label: 'Open the numbering', linkTo: () => '/profile' },
  books: { label: 'Open the closed books', linkTo: () => '/profile' },
  layout: { label: 'Open the layout', linkTo: (key) => `/layouts?layout=${key}` },
};

const FixButton = ({ fix }: { fix: Fix }) => (
  <Button
    color="inherit"
    size="small"
    component={Link}
    to={FIXES[fix.place].linkTo(encodeURIComponent(fix.key))}
    sx={{ whiteSpace: 'nowrap', textDecoration: 'underline' }}
  >
    {FIXES[fix.place].label}
  </Button>
);

interface Props {
  items: readonly CheckItem[];
  documentPrefix?: string;
}

/** What the check found, each item with its orders and the way to its fix. */
export const CheckList = ({ items, documentPrefix = '' }: Props) => (
  <Stack component="ul" spacing={1} sx={{ m: 0, p: 0 }}>
    {items.map(({ level, message, fix, orders, documents }) => (
      <Alert
        key={`${message} ${fix?.key}`}
        component="li"
        role="listitem"
        severity={LEVELS[level].severity}
        action={fix && <FixButton fix={fix} />}
        sx={{ overflowWrap: 'anywhere' }}
      >
        <strong>{LEVELS[level].word}:</strong> {message}
        {orders > 0 && (
          <Typography variant="body2" sx={{ mt: 0.5 }}>
            <DocumentLinks documents={documents} count={orders} prefix={documentPrefix} />
          </Typography>
        )}
      </Alert>
    ))}
  </Stack>
);
