import {
  changedFields,
  type Customer,
  CUSTOMER_EDITABLE_FIELDS,
  type CustomerDetails,
  customerProblems,
} from '@sfr/domain';

import { selectMasterDownload } from '../cached/selectors';
import { repriceDrafts } from '../orders/repriceDrafts';
import { selectCustomerOrders } from '../orders/selectors';
import { isInDownload } from '../owned/isInDownload';
import { Refusal } from '../problems';
import { selectDownloadCounter } from '../syncNotes/selectors';
import type { Workspace } from '../workspace/types';
import { workspaceThunk } from '../workspace/workspaceThunk';

import { selectCustomer } from './selectors';
import type { CustomerChange } from './types';

const UNSENT = { rejectReason: null, acknowledgedAtDownload: null };

const union = <Item>(a: readonly Item[], b: readonly Item[]) => [...new Set([...a, ...b])];

/** Only the fields that a seller may set, whatever else the form holds. */
const tidied = ({ taxId, name, contact, phone, address, area, priceListId, lat, lng }: CustomerDetails) => ({
  taxId: taxId.trim(),
  name: name.trim(),
  contact: contact.trim(),
  phone: phone.trim(),
  address: address.trim(),
  area: area.trim(),
  priceListId,
  lat,
  lng,
});

const created = (workspace: Workspace, id: string, details: CustomerDetails): CustomerChange => {
  const customer: Customer = {
    ...details,
    id,
    serverId: null,
    code: '',
    creditLimit: null,
    termsDays: 0,
    syncState: 'new',
    updatedAt: workspace.now().toISOString(),
  };
  return { id, customer, hasServerAlias: false, changed: [...CUSTOMER_EDITABLE_FIELDS], unsent: [], ...UNSENT };
};

const edited = (workspace: Workspace, id: string, details: CustomerDetails, earlier: CustomerChange | undefined) => {
  const state = workspace.getState();
  const shown = selectCustomer(state, id);
  if (!shown) throw new Refusal('unknown_customer', 'This customer is no longer on your list.');
  const fields = changedFields(tidied(shown), details);
  if (fields.length === 0) return earlier;

  const serverId = earlier ? earlier.customer.serverId : shown.serverId;
  const syncState = serverId === null ? 'new' : 'edited';
  const isEarlierShown = earlier && !isInDownload(earlier, selectMasterDownload(state));
  return {
    id,
    customer: { ...shown, ...details, serverId, syncState, updatedAt: workspace.now().toISOString() },
    hasServerAlias: earlier?.hasServerAlias ?? false,
    changed: union(isEarlierShown ? earlier.changed : [], fields),
    unsent: union(earlier?.unsent ?? [], fields),
    ...UNSENT,
  } satisfies CustomerChange;
};

/** Creates a customer, or edits the one with this id. Resolves to its id. */
export const saveCustomer = workspaceThunk(async (workspace, input: { id?: string; details: CustomerDetails }) => {
  const details = tidied(input.details);
  const [problem] = Object.values(customerProblems(details));
  if (problem !== undefined) throw new Refusal('invalid_customer', problem);

  const id = input.id ?? workspace.newUuid();
  await workspace.change('customers', id, (earlier) =>
    input.id === undefined ? created(workspace, id, details) : edited(workspace, id, details, earlier),
  );
  // Its price list may have changed. The customer is saved either way, and Confirm reprices too.
  await repriceDrafts(workspace).catch(() => undefined);
  return id;
});

/** Gives up a new customer or an edit that the server refused. */
export const discardCustomerChange = workspaceThunk(async (workspace, id: string) => {
  await workspace.change('customers', id, (change): CustomerChange | undefined => {
    if (!change?.rejectReason) return change;
    const state = workspace.getState();
    if (change.customer.serverId === null) {
      if (selectCustomerOrders(state, id).length === 0) return undefined;
      throw new Refusal('customer_has_orders', 'Delete the orders of this customer first.');
    }
    return {
      ...change,
      customer: { ...change.customer, syncState: 'synced' },
      changed: change.changed.filter((field) => !change.unsent.includes(field)),
      unsent: [],
      rejectReason: null,
      acknowledgedAtDownload: selectDownloadCounter(state),
    };
  });
});
