import {
  cleanNote,
  type Day,
  type NonSaleReason,
  noSaleFor,
  noSaleProblem,
  NOTHING_RECORDED,
  type Position,
  type Visit,
} from '@sfr/domain';

import { selectCustomer } from '../customers/selectors';
import { Refusal } from '../problems';
import type { Workspace } from '../workspace/types';
import { workspaceThunk } from '../workspace/workspaceThunk';

import { reviseVisit } from './reviseVisit';
import { selectReasonsById, selectVisitLookup } from './selectors';
import { selectRouteDay } from './selectRouteDay';
import type { VisitRef } from './types';
import { visitKey } from './visitKey';

export interface NoSaleInput {
  customerId: string;
  reasonId: string;
  note?: string | null;
  followUpOn?: Day | null;
}

/** `before` is what `restoreVisits` needs to take the change back. */
export interface VisitChange {
  before: Visit;
  after: Visit;
}

const visitOf = (workspace: Workspace, ref: VisitRef) => selectVisitLookup(workspace.getState())(ref);

const reasonOf = (workspace: Workspace, reasonId: string): NonSaleReason => {
  const reason = selectReasonsById(workspace.getState()).get(reasonId);
  if (!reason) throw new Refusal('invalid', 'This reason is no longer on the list. Choose another');
  return reason;
};

const saveNoSale = async (workspace: Workspace, input: NoSaleInput): Promise<VisitChange> => {
  const ref = { customerId: input.customerId, date: workspace.today() };
  const choice = {
    reason: reasonOf(workspace, input.reasonId),
    note: input.note ?? null,
    followUpOn: input.followUpOn ?? null,
  };
  const before = visitOf(workspace, ref);
  await reviseVisit(workspace, ref, (visit) => {
    const problem = noSaleProblem(visit, choice);
    if (problem) throw new Refusal('invalid', problem);
    return noSaleFor(visit, choice, workspace.now().toISOString());
  });
  return { before, after: visitOf(workspace, ref) };
};

/** Records today's no-sale with a customer, or changes it. The position follows through `stampVisitPosition`. */
export const recordNoSale = workspaceThunk(async (workspace, input: NoSaleInput) => {
  if (!selectCustomer(workspace.getState(), input.customerId)) {
    throw new Refusal('invalid', 'This customer is no longer on your list');
  }
  const change = await saveNoSale(workspace, input);
  // The no-sale is saved by now, so a draft that cannot be removed must not make it look lost.
  await workspace.change('noteDrafts', visitKey(change.after), () => undefined).catch(() => undefined);
  return change;
});

/** Adds the position once GPS has answered, unless that no-sale has been taken back or stamped meanwhile. */
export const stampVisitPosition = workspaceThunk(
  (workspace, { visit: saved, position }: { visit: Visit; position: Position }) =>
    reviseVisit(workspace, saved, (visit) => {
      const isWaiting = visit.status === 'no_sale' && visit.made && visit.lat === null;
      return isWaiting && visit.visitedAt === saved.visitedAt
        ? { ...visit, lat: position.lat, lng: position.lng }
        : null;
    }),
);

/** Gives every stop of today's route that is still pending one reason, which must not count as a visit. */
export const closeDay = workspaceThunk(async (workspace, input: Omit<NoSaleInput, 'customerId'>) => {
  if (reasonOf(workspace, input.reasonId).countsAsVisited) {
    throw new Refusal('invalid', 'That reason counts as a visit, so give it to each stop on its own');
  }
  const changes: VisitChange[] = [];
  for (const { visit } of selectRouteDay(workspace.getState(), workspace.today()).planned) {
    if (visit.status === 'pending')
      changes.push(await saveNoSale(workspace, { ...input, customerId: visit.customerId }));
  }
  return changes;
});

const restoreVisit = (workspace: Workspace, earlier: Visit) => {
  if (earlier.date !== workspace.today()) throw new Refusal('invalid', 'A no-sale can be changed only on its own day');
  return reviseVisit(workspace, earlier, (visit) => (visit.status === 'ordered' ? null : earlier));
};

/** Undo: puts visits back as they were. One that has an order by now stays ordered. */
export const restoreVisits = workspaceThunk(async (workspace, visits: readonly Visit[]) => {
  for (const visit of visits) await restoreVisit(workspace, visit);
});

/** Makes the visit pending again. */
export const removeNoSale = workspaceThunk(async (workspace, ref: VisitRef): Promise<VisitChange> => {
  const before = visitOf(workspace, ref);
  if (before.status === 'no_sale') await restoreVisit(workspace, { ...before, ...NOTHING_RECORDED });
  return { before, after: visitOf(workspace, ref) };
});

/** Whose draft the note for closing a day is: it belongs to no one customer. */
export const everyStopOn = (date: Day): VisitRef => ({ customerId: '', date });

/** Keeps a half-typed note. One that says no more than the saved note needs no draft. */
export const saveNoteDraft = workspaceThunk(
  async (workspace, { customerId, date, text }: VisitRef & { text: string }) => {
    const id = visitKey({ customerId, date });
    await workspace.change('noteDrafts', id, () =>
      cleanNote(text) === visitOf(workspace, { customerId, date }).note ? undefined : { id, customerId, date, text },
    );
  },
);
