import {
  BLANK_CUSTOMER,
  type Customer,
  CUSTOMER_EDITABLE_FIELDS,
  type CustomerDetails,
  type CustomerField,
  detailsOf,
  editBetween,
  isSameValue,
  localDay,
  pickDetails,
  problemsInEdit,
  withWholePosition,
} from '@sfr/domain';

import { selectMasterDownload } from '../cached/selectors';
import { repriceDrafts } from '../orders/repriceDrafts';
import { selectCustomerOrders } from '../orders/selectors';
import { isInDownload } from '../owned/isInDownload';
import { Refusal } from '../problems';
import { selectDownloadCounter } from '../syncNotes/selectors';
import type { Workspace } from '../workspace/types';
import { workspaceThunk } from '../workspace/workspaceThunk';

import { NEW_CUSTOMER, selectCustomer, selectCustomerDraft } from './selectors';
import { type CustomerChange, type CustomerDraft } from './types';

const UNSENT = { waiting: [], rejectReason: null, acknowledgedAtDownload: null };

const union = <Item>(a: readonly Item[], b: readonly Item[]) => [...new Set([...a, ...b])];

const tidied = (details: Partial<CustomerDetails>) =>
  Object.fromEntries(
    Object.entries(detailsOf(details)).map(([field, value]) => [
      field,
      typeof value === 'string' && field !== 'priceListId' ? value.trim() : value,
    ]),
  ) as CustomerDetails;

interface CustomerForm {
  /** Left out for a new customer. */
  id?: string;
  details: Partial<CustomerDetails>;
  /** What the form opened with, where a download may have changed the customer since. */
  start?: CustomerDetails;
}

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
  return {
    id,
    customer,
    hasServerAlias: false,
    changed: [...CUSTOMER_EDITABLE_FIELDS],
    unsent: [],
    base: BLANK_CUSTOMER,
    editId: workspace.newUuid(),
    ...UNSENT,
  };
};

const edited = (
  workspace: Workspace,
  id: string,
  { details, start }: CustomerForm,
  earlier: CustomerChange | undefined,
) => {
  const state = workspace.getState();
  const shown = selectCustomer(state, id);
  if (!shown) throw new Refusal({ code: 'unknown_customer' });
  const opened = start ?? detailsOf(shown);
  const fields = withWholePosition(Object.keys(editBetween(tidied(opened), details).changes) as CustomerField[]);
  if (fields.length === 0) return earlier;

  const serverId = earlier ? earlier.customer.serverId : shown.serverId;
  const syncState = serverId === null ? 'new' : 'edited';
  const isEarlierShown = earlier && !isInDownload(earlier, selectMasterDownload(state));
  const going = earlier?.acknowledgedAtDownload === null ? earlier : undefined;
  const begun = fields.filter((field) => !going?.unsent.includes(field));
  return {
    id,
    customer: {
      ...shown,
      ...pickDetails(details, fields),
      serverId,
      syncState,
      updatedAt: workspace.now().toISOString(),
    },
    hasServerAlias: earlier?.hasServerAlias ?? false,
    changed: union(isEarlierShown ? earlier.changed : [], fields),
    unsent: union(earlier?.unsent ?? [], fields),
    base: { ...earlier?.base, ...pickDetails(opened, begun) },
    editId: going ? going.editId : workspace.newUuid(),
    ...UNSENT,
  } satisfies CustomerChange;
};

/** Creates a customer, or edits the one with this id. Resolves to its id. */
export const saveCustomer = workspaceThunk(async (workspace, input: CustomerForm) => {
  const details = tidied(input.details);
  const opened = input.id === undefined ? undefined : (input.start ?? selectCustomer(workspace.getState(), input.id));
  const [problem] = Object.values(problemsInEdit(details, opened));
  if (problem !== undefined) throw new Refusal({ code: 'invalid_customer', params: { problem } });

  const id = input.id ?? selectCustomerDraft(workspace.getState())?.customerId ?? workspace.newUuid();
  await workspace.change('customers', id, (earlier) =>
    input.id === undefined ? created(workspace, id, details) : edited(workspace, id, { ...input, details }, earlier),
  );
  // The customer is saved whatever happens to these. Its price list may have changed, and Confirm reprices too.
  await workspace.change('customerDrafts', input.id ?? NEW_CUSTOMER, () => undefined).catch(() => undefined);
  await repriceDrafts(workspace).catch(() => undefined);
  return id;
});

/** Keeps a half-typed form through a kill. One that holds no change is dropped. */
export const saveCustomerDraft = workspaceThunk(
  async (workspace, { id, start, details }: Pick<CustomerDraft, 'start' | 'details'> & { id?: string }) => {
    const draftId = id ?? NEW_CUSTOMER;
    await workspace.change('customerDrafts', draftId, () => {
      if (isSameValue(start, details)) return undefined;
      const customerId = id ?? selectCustomerDraft(workspace.getState())?.customerId ?? workspace.newUuid();
      return { id: draftId, customerId, start, details, date: localDay(workspace.now()) };
    });
  },
);

/** Gives up a new customer or an edit that the server refused. */
export const discardCustomerChange = workspaceThunk(async (workspace, id: string) => {
  await workspace.change('customers', id, (change): CustomerChange | undefined => {
    if (!change?.rejectReason) return change;
    const state = workspace.getState();
    if (change.customer.serverId === null) {
      // They cannot be deleted, and could never go up without their customer.
      const money = [...state.owned.payments.values(), ...state.owned.promises.values()];
      if (money.some(({ customerId }) => customerId === id)) throw new Refusal({ code: 'customer_has_payments' });
      if (selectCustomerOrders(state, id).length === 0) return undefined;
      throw new Refusal({ code: 'customer_has_orders' });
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
