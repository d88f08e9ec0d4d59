import type { SyncResult } from '@sfr/offline';

import type { StatusLook } from '../../../components';

export const OUTCOME_LOOKS: Record<SyncResult['outcome'], StatusLook> = {
  ok: { label: 'Done', icon: 'check-bold', tone: 'success' },
  partial: { label: 'Partial', icon: 'alert', tone: 'warning' },
  failed: { label: 'Failed', icon: 'close-thick', tone: 'danger' },
  unsupported: { label: 'Skipped', icon: 'minus-thick', tone: 'muted' },
};
