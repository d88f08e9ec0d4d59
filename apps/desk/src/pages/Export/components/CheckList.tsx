import { Alert, type AlertColor, Button, Stack, Typography } from '@mui/material';
import type { CheckItem } from '@sfr/contract';
import { Link } from 'react-router';

import { useT } from '../../../hooks';
import { DocumentLinks, type Naming } from '../../Batches/components/DocumentLinks';
import { levelWords, fixWords } from '../words';

type Fix = NonNullable<CheckItem['fix']>;

const LOOKS: Record<CheckItem['level'], { severity: AlertColor }> = {
  blocking: { severity: 'error' },
  warning: { severity: 'warning' },
  note: { severity: 'info' },
};

const FIX_LINKS: Record<Fix['place'], (key: string) => string> = {
  customer: (key) => `/profile?tab=customer&open=${key}`,
  customer_record: (key) => `/data/customers?search=${key}`,
  product: (key) => `/profile?tab=product&open=${key}`,
  codes: (key) => `/profile?tab=codes&format=${key}`,
  numbering: () => '/profile',
  books: () => '/profile',
  entered_payments: () => '/collections?show=entered',
  layout: (key) => `/layouts?layout=${key}`,
};

const FixButton = ({ fix }: { fix: Fix }) => {
  const t = useT();
  return (
    <Button
      color="inherit"
      size="small"
      component={Link}
      to={FIX_LINKS[fix.place](encodeURIComponent(fix.key))}
      sx={{ whiteSpace: 'nowrap', textDecoration: 'underline' }}
    >
      {t(fixWords[fix.place])}
    </Button>
  );
};

interface Props {
  items: readonly CheckItem[];
  /** Left out where the items are about one order, and name none. */
  naming?: Naming;
}

/** What the check found, each item with its orders and the way to its fix. */
export const CheckList = ({ items, naming }: Props) => {
  const t = useT();
  return (
    <Stack component="ul" spacing={1} sx={{ m: 0, p: 0 }}>
      {items.map(({ level, message, why, fix, orders, documents }) => (
        <Alert
          key={`${message} ${fix?.key}`}
          component="li"
          role="listitem"
          severity={LOOKS[level].severity}
          action={fix && <FixButton fix={fix} />}
          sx={{ overflowWrap: 'anywhere' }}
        >
          <strong>{t(levelWords[level])}:</strong> {t(why)}
          {naming && orders > 0 && (
            <Typography variant="body2" sx={{ mt: 0.5 }}>
              <DocumentLinks documents={documents} count={orders} naming={naming} />
            </Typography>
          )}
        </Alert>
      ))}
    </Stack>
  );
};
