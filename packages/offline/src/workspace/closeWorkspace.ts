import type { StoreContext } from '../runtime';

import { workspaceClosed } from './actions';

export const closeWorkspace = async ({ dispatch, runtime }: StoreContext) => {
  const { workspace, sideWorkspace } = runtime;
  runtime.workspace = null;
  runtime.sideWorkspace = null;
  await Promise.all([workspace?.close(), sideWorkspace?.close()]);
  dispatch(workspaceClosed());
};
