import type { Workspace } from '../workspace/types';

import { BLANK_LEDGER } from './selectors';
import type { Ledger } from './types';

export const changeLedger = (workspace: Workspace, changesFor: (ledger: Ledger) => Partial<Ledger>) =>
  workspace.change('ledger', BLANK_LEDGER.id, (stored) => {
    const current = stored ?? { ...BLANK_LEDGER, installId: workspace.newId() };
    return { ...current, ...changesFor(current) };
  });
