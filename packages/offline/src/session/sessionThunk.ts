import type { StoreContext } from '../runtime';
import { sellerThunk } from '../sellerThunk';

/** A thunk that changes who is signed in or which company is open. They run one after another. */
export const sessionThunk = <Inputs extends unknown[], Value>(
  run: (context: StoreContext, ...inputs: Inputs) => Promise<Value>,
) => sellerThunk((context, ...inputs: Inputs) => context.runtime.sessionQueue(() => run(context, ...inputs)));
