import {
  addDays,
  cleanNote,
  type Day,
  type NonSaleReason,
  noSaleFor,
  noSaleProblem,
  NOTHING_RECORDED,
  type Position,
  type Visit,
  type Which,
} from '@sfr/domain';

import { selectCustomer } from '../customers/selectors';
import { Refusal } from '../problems';
import type { Workspace } from '../workspace/types';
import { workspaceThunk } from '../workspace/workspaceThunk';

import { reviseVisit } from './reviseVisit';
import { selectReasonsById, selectVisitLookup } from './selectors';
import { pendingStopsOf, selectRouteDay } from './selectRouteDay';
import type { NoteRef, VisitRef } from './types';
import { noteKey, visitKey } from './visitKey';

export interface NoSaleInput {
  customerId: string;
  reasonId: string;
  which?: Which | null;
  note?: string | null;
  followUpOn?: Day | null;
  /** In place of a day: counted from the day on which the no-sale is saved. */
  followUpInDays?: number;
}

/** `before` is what `restoreVisits` needs to take the change back. */
export interface VisitChange {
  before: Visit;
  after: Visit;
}

const visitOf = (workspace: Workspace, ref: VisitRef) => selectVisitLookup(workspace.getState())(ref);

const reasonOf = (workspace: Workspace, reasonId: string): NonSaleReason => {
  const reason = selectReasonsById(workspace.getState()).get(reasonId);
  if (!reason) throw new Refusal({ code: 'reason_gone' });
  return reason;
};

const saveNoSale = async (workspace: Workspace, input: NoSaleInput): Promise<VisitChange> => {
  const ref = { customerId: input.customerId, date: workspace.today() };
  const choice = {
    reason: reasonOf(workspace, input.reasonId),
    which: input.which ?? null,
    note: input.note ?? null,
    followUpOn: input.followUpInDays ? addDays(ref.date, input.followUpInDays) : (input.followUpOn ?? null),
  };
  const before = visitOf(workspace, ref);
  await reviseVisit(workspace, ref, (visit) => {
    const problem = noSaleProblem(visit, choice);
    if (problem) throw new Refusal(problem);
    return noSaleFor(visit, choice, workspace.now().toISOString());
  });
  return { before, after: visitOf(workspace, ref) };
};

/** The no-sale is saved by now, so a draft that cannot be removed must not make it look lost. */
const discardNoteDrafts = async (workspace: Workspace, ref: VisitRef) => {
  const drafts = [...workspace.getState().owned.noteDrafts.values()].filter(
    (draft) => visitKey(draft) === visitKey(ref),
  );
  for (const { id } of drafts) await workspace.change('noteDrafts', id, () => undefined).catch(() => undefined);
};

/** Records today's no-sale with a customer, or changes it. The position follows through `stampVisitPosition`. */
export const recordNoSale = workspaceThunk(async (workspace, input: NoSaleInput) => {
  if (!selectCustomer(workspace.getState(), input.customerId)) {
    throw new Refusal({ code: 'visit_customer_gone' });
  }
  const change = await saveNoSale(workspace, input);
  await discardNoteDrafts(workspace, change.after);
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

/** Gives every stop and due follow-up that is still pending one reason, which must not count as a visit. */
export const closeDay = workspaceThunk(async (workspace, input: Omit<NoSaleInput, 'customerId'>) => {
  if (reasonOf(workspace, input.reasonId).countsAsVisited) {
    throw new Refusal({ code: 'reason_counts_as_visit' });
  }
  const changes: VisitChange[] = [];
  for (const { customer } of pendingStopsOf(selectRouteDay(workspace.getState(), workspace.today()))) {
    changes.push(await saveNoSale(workspace, { ...input, customerId: customer.id }));
  }
  return changes;
});

const restoreVisit = (workspace: Workspace, earlier: Visit) => {
  if (earlier.date !== workspace.today()) throw new Refusal({ code: 'no_sale_day_over' });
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
  async (workspace, { customerId, date, reasonId, text }: NoteRef & { text: string }) => {
    const id = noteKey({ customerId, date, reasonId });
    await workspace.change('noteDrafts', id, () =>
      cleanNote(text) === visitOf(workspace, { customerId, date }).note ? undefined : { id, customerId, date, text },
    );
  },
);
