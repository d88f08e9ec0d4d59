import type { Workspace } from '../workspace/types';

import { selectUnsentOrders } from './selectors';
import type { LocalOrder } from './types';

const isBlankDraft = ({ status, lines, note, deliveryDate, poNumber }: LocalOrder) =>
  status === 'draft' && lines.length === 0 && (note ?? deliveryDate ?? poNumber) === null;

export const discardIfBlank = (workspace: Workspace, orderId: string) =>
  workspace.change('orders', orderId, (order) => (order && isBlankDraft(order) ? undefined : order));

/** An editor discards its own as it closes, unless the app is killed first. One that stays does no harm. */
export const discardBlankDrafts = async (workspace: Workspace) => {
  const blank = selectUnsentOrders(workspace.getState()).filter(isBlankDraft);
  await Promise.allSettled(blank.map(({ id }) => discardIfBlank(workspace, id)));
};
