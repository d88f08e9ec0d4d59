import { selectCustomerChanges } from '../customers/selectors';
import type { CustomerChange } from '../customers/types';
import { selectOrderRecords } from '../orders/selectors';
import type { LocalOrder } from '../orders/types';
import { resendVisits } from '../visits/lifecycle';
import type { Workspace } from '../workspace/types';

const orderToResend = (order: LocalOrder): LocalOrder => {
  if (order.withdrawal === 'done') return { ...order, withdrawal: 'pending' };
  return order.status === 'sent' && order.cancelReason === null ? { ...order, resend: true } : order;
};

/** A customer created here goes up as new again, which the server takes as an update if it still has it. */
const customerToResend = (change: CustomerChange): CustomerChange => {
  if (!change.wasCreatedHere && change.changed.length === 0) return change;
  const customer: CustomerChange['customer'] = change.wasCreatedHere
    ? { ...change.customer, serverId: null, syncState: 'new' }
    : { ...change.customer, syncState: 'edited' };
  return { ...change, customer, unsent: change.changed, acknowledgedAtDownload: null };
};

/** The server was restored from a backup, and may have lost anything that it had acknowledged. */
export const resendAll = async (workspace: Workspace) => {
  for (const id of selectCustomerChanges(workspace.getState()).keys()) {
    await workspace.change('customers', id, (change) => change && customerToResend(change));
  }
  for (const id of selectOrderRecords(workspace.getState()).keys()) {
    await workspace.change('orders', id, (order) => order && orderToResend(order));
  }
  await resendVisits(workspace);
};
