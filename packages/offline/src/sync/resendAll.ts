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

const customerToResend = (change: CustomerChange): CustomerChange => {
  if (change.customer.serverId === null) return change;
  const customer = { ...change.customer, syncState: 'edited' } as const;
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
