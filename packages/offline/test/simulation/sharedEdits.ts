import assert from 'node:assert/strict';

import { detailsOf } from '@sfr/domain';

import { decideWaitingEdit, listWaitingEdits } from '../../../../apps/backend/src/services/customers/sellersEdits';
import { listRecords, saveRecord } from '../../../../apps/backend/src/services/imports';
import { saveCustomer, selectCustomer } from '../../src';

import { note } from './happenings';
import type { Company, History, Seat } from './types';

// The office and both phones fight over one customer's address. Every value that anyone writes is unique.

const CUSTOMER = 'C2';
const EVERYTHING = { page: 0, pageSize: 1_000 };

const newAddress = ({ events }: History) => `Street ${events.length}`;

const storedAddress = async ({ world }: History, company: Company) => {
  const { rows } = await world.backend.db.read((sql) => listRecords(sql, company, 'customers', EVERYTHING));
  return String(rows.find(({ code }) => code === CUSTOMER)!.address);
};

const waitingEdits = async ({ world }: History, company: Company) =>
  (await world.backend.db.read((sql) => listWaitingEdits(sql, company.id, EVERYTHING))).rows;

/** The form may have been open since the seller's last edit, through any number of syncs. */
export const sellerEditsAddress = async (history: History, seat: Seat) => {
  const { phone } = seat.handset;
  const shown = () => selectCustomer(phone.state, CUSTOMER);
  if (!shown()) return;
  const start = seat.openForm ?? detailsOf(shown()!);
  const address = newAddress(history);
  const result = await phone.attempt(saveCustomer({ id: CUSTOMER, start, details: { ...start, address } }));
  seat.openForm = result.ok && history.random.chance(30) ? detailsOf(shown()!) : undefined;
  if (!result.ok && result.error.code !== 'killed') return;

  const { written, seen } = seat.company.addresses;
  if (result.ok) written.add(address);
  // A seller's newer word replaces their own older one.
  for (const replaced of [start.address, ...seat.addresses]) seen.add(replaced);
  seat.addresses.push(address);
};

/** The page may have been open since the office's last edit. */
export const officeEditsAddress = async (history: History, company: Company) => {
  const { addresses } = company;
  const address = newAddress(history);
  const save = async (base: string) => {
    const edit = { record: { code: CUSTOMER, address }, base: { address: base }, isNew: false, by: 'simulation' };
    await saveRecord(history.world.backend, company, 'customers', edit);
    addresses.written.add(address);
    addresses.seen.add(base);
  };
  await save(addresses.onOpenPage ?? (await storedAddress(history, company))).catch(async (error) => {
    if (error.code !== 'edit_clash') throw error;
    note(history, 'office', 'sees a clash');
    if (history.random.chance(50)) await save(error.details.stored.address);
  });
  addresses.onOpenPage = history.random.chance(60) ? await storedAddress(history, company) : undefined;
};

export const officeDecidesEdit = async (history: History, company: Company) => {
  const [edit] = await waitingEdits(history, company);
  if (!edit) return;
  const action = history.random.pick(['take', 'drop'] as const);
  note(history, 'office', 'decides a waiting edit', action);
  await decideWaitingEdit(history.world.backend, company, edit.id, { action, base: edit.stored });
  company.addresses.seen.add(String((action === 'take' ? edit.stored : edit.values).address));
};

/** Each address is stored, waits for the office, or was replaced or dropped by somebody who saw it. */
export const checkAddresses = async (history: History, company: Company) => {
  const waiting = await waitingEdits(history, company);
  const { written, seen } = company.addresses;
  const known = new Set([
    await storedAddress(history, company),
    ...waiting.map(({ values }) => values.address),
    ...seen,
  ]);
  for (const address of written) assert.ok(known.has(address), `The address ${address} is lost unseen`);
  for (const { values } of waiting) assert.ok('address' in values, `${JSON.stringify(values)} clashed with nobody`);
};
