import { Refusal } from '../problems';
import { sellerThunk } from '../sellerThunk';

import type { Workspace } from './types';

/** A thunk that works on the company that is open when it is dispatched. */
export const workspaceThunk = <Inputs extends unknown[], Value>(
  run: (workspace: Workspace, ...inputs: Inputs) => Promise<Value>,
) =>
  sellerThunk(async ({ runtime }, ...inputs: Inputs) => {
    if (!runtime.workspace) throw new Refusal({ code: 'no_company' });
    return run(runtime.workspace, ...inputs);
  });
