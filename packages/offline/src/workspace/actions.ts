import { createAction } from '@reduxjs/toolkit';

import type { CachedState } from '../cached/types';
import type { OwnedState } from '../owned/types';

export const workspaceOpened = createAction<{ companyId: string; owned: OwnedState; cached: CachedState }>(
  'workspace/opened',
);

export const workspaceClosed = createAction('workspace/closed');
