import { Tab, Tabs } from '@mui/material';
import { BATCH_KINDS, type BatchKind } from '@sfr/domain';
import { Link, useSearchParams } from 'react-router';

import { useCompany, useT } from '../../../hooks';
import { batchKindWords, batchWords } from '../words';

export const useBatchKind = (): BatchKind => (useSearchParams()[0].get('kind') === 'payments' ? 'payments' : 'orders');

/** `kept` names the filters that mean the same for both kinds. */
export const KindTabs = ({ kept }: { kept?: Record<string, string> }) => {
  const t = useT();
  const kind = useBatchKind();
  if (!useCompany().collecting && kind === 'orders') return null;
  return (
    <Tabs value={kind} aria-label={t(batchWords.kinds)} sx={{ borderBottom: 1, borderColor: 'divider' }}>
      {BATCH_KINDS.map((each) => (
        <Tab
          key={each}
          value={each}
          label={t(batchKindWords[each])}
          component={Link}
          to={`?${new URLSearchParams({ ...kept, kind: each })}`}
        />
      ))}
    </Tabs>
  );
};
