import type { SyncResult } from '@sfr/offline';

import type { StatusLook } from '../../../components';
import { syncWords } from '../words';

export const OUTCOME_LOOKS: Record<SyncResult['outcome'], StatusLook> = {
  ok: { label: syncWords.done, icon: 'check-bold', tone: 'success' },
  partial: { label: syncWords.partial, icon: 'alert', tone: 'warning' },
  failed: { label: syncWords.failed, icon: 'close-thick', tone: 'danger' },
  unsupported: { label: syncWords.skipped, icon: 'minus-thick', tone: 'muted' },
};
