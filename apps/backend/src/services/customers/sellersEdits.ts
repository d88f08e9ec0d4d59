import { randomUUID } from 'node:crypto';

import type { EditDecision, OfficeCompany, WaitingEdit } from '@sfr/contract';
import { type CustomerDetails, type CustomerField, groupFields, mergeEdit, pickDetails } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import type { Tables } from '../../db/tables';
import { conflict, notFound } from '../../errors';

import { type Stamp, unexportedFieldsOf } from './customerRows';

type Author = Pick<Tables['waitingEdits'], 'companyId' | 'customerId' | 'sellerCode' | 'installId'>;

/** Stores a seller's values, and marks their fields until accounting has had them. */
export const writeSellersValues = async (
  sql: Sql,
  stored: Tables['customers'],
  values: Partial<CustomerDetails>,
  stamp: Stamp,
) => {
  const fields = Object.keys(values);
  if (fields.length === 0) return;
  const unexportedFields = JSON.stringify([...new Set([...unexportedFieldsOf(stored), ...fields])]);
  await sql
    .updateTable('customers')
    .set({ ...values, unexportedFields, ...stamp })
    .where((eb) => eb.and({ companyId: stored.companyId, id: stored.id }))
    .execute();
};

/** A phone's newer word on a field replaces its older one, whether it was taken or has to wait too. */
export const replaceWaitingEdits = async (
  sql: Sql,
  author: Author,
  { changes, clashes, receivedAt }: { changes: Partial<CustomerDetails>; clashes: CustomerField[]; receivedAt: string },
) => {
  const spoken = groupFields(Object.keys(changes) as CustomerField[]).map((fields) => fields.join(' '));
  if (spoken.length === 0) return;
  await sql
    .deleteFrom('waitingEdits')
    .where((eb) => eb.and(author))
    .where('fields', 'in', spoken)
    .execute();
  const rows = groupFields(clashes).map((fields) => ({
    ...author,
    id: randomUUID(),
    fields: fields.join(' '),
    details: JSON.stringify(pickDetails(changes, fields)),
    receivedAt,
  }));
  await insertRows(sql, 'waitingEdits', rows);
};

const waitingWithCustomers = (sql: Sql, companyId: string) =>
  sql
    .selectFrom('waitingEdits as edits')
    .innerJoin('customers', (join) =>
      join.onRef('customers.companyId', '=', 'edits.companyId').onRef('customers.id', '=', 'edits.customerId'),
    )
    .selectAll('customers')
    .select(['edits.id as editId', 'edits.sellerCode as editedBy', 'details', 'receivedAt'])
    .where('edits.companyId', '=', companyId);

export const listWaitingEdits = async (
  sql: Sql,
  companyId: string,
  { page, pageSize }: { page: number; pageSize: number },
) => {
  const found = await waitingWithCustomers(sql, companyId)
    .orderBy('receivedAt')
    .orderBy('edits.id')
    .limit(pageSize)
    .offset(page * pageSize)
    .execute();
  const { count } = await sql
    .selectFrom('waitingEdits')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();

  const rows = found.map(({ editId, editedBy, details, receivedAt, ...customer }): WaitingEdit => {
    const values = JSON.parse(details) as WaitingEdit['values'];
    const stored = pickDetails(customer, Object.keys(values) as CustomerField[]);
    return {
      id: editId,
      customer: customer.code,
      customerName: customer.name,
      seller: editedBy,
      receivedAt,
      values,
      stored,
    };
  });
  return { rows, count };
};

export const decideWaitingEdit = (
  backend: Backend,
  company: OfficeCompany,
  id: string,
  { action, base }: EditDecision,
) =>
  backend.db.write(company.id, async (sql, writeNumber) => {
    const edit = await waitingWithCustomers(sql, company.id).where('edits.id', '=', id).executeTakeFirst();
    if (!edit) throw notFound({ code: 'waiting_edit_gone' });
    if (action === 'take') {
      const { taken, clashes } = mergeEdit<CustomerDetails>(edit, JSON.parse(edit.details), base);
      if (clashes.length > 0) throw conflict('outdated', { code: 'waiting_edit_outdated' });
      await writeSellersValues(sql, edit, taken, { updatedAt: backend.now().toISOString(), writeNumber });
    }
    await sql
      .deleteFrom('waitingEdits')
      .where((eb) => eb.and({ companyId: company.id, id }))
      .execute();
  });
