import { type OfficeCompany, type VoidRequest, voidRequestSchema } from '@sfr/contract';
import { batchStatusOf, indexBy } from '@sfr/domain';
import { inEnglish, type Message } from '@sfr/messages';

import type { Backend } from '../../backend';
import { toFlag } from '../../db/columns';
import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import { conflict, notFound } from '../../errors';
import { parseInput } from '../../parseInput';
import { toControlTotals } from '../orders/controlTotals';
import { requireFormat } from '../profile/requireFormat';

import { type BatchRow, getBatchRow, readBatchSettings } from './batchRows';
import { CONTENTS, sumWritten } from './contents';
import { handBackCustomers } from './handBackCustomers';
import { isLeased } from './lease';

const standingIn = (sql: Sql, { companyId, kind, number }: BatchRow) =>
  sql
    .selectFrom(CONTENTS[kind].taken)
    .select('document')
    .where((eb) => eb.and({ companyId, batch: number }))
    .where('voiding', 'is', null);

const chosenFiles = async (sql: Sql, batch: BatchRow, numbers: readonly number[]) => {
  const rows = await sql
    .selectFrom('batchFiles')
    .select(['number', 'kind', 'firstDocument', 'lastDocument'])
    .where((eb) => eb.and({ companyId: batch.companyId, batch: batch.number }))
    .execute();
  const files = indexBy(rows, (file) => file.number);
  return numbers.map((number) => {
    const file = files.get(number);
    if (!file) throw notFound({ code: 'no_such_batch_file', params: { batch: batch.number, file: number } });
    return file;
  });
};

/** What the request frees: orders that still stand in the batch, and whether the customers file too. */
const chooseParts = async (sql: Sql, batch: BatchRow, request: VoidRequest) => {
  const standing = new Set((await standingIn(sql, batch).execute()).map((order) => order.document));
  if (!request.files && !request.documents) return { documents: standing, customers: true };

  // Its files would still go out whole, with orders that the next batch has too.
  if (batch.deliveredAt === null) {
    throw conflict('not_delivered', { code: 'batch_not_delivered', params: { batch: batch.number } });
  }
  const documents = new Set(request.documents);
  for (const document of documents) {
    if (!standing.has(document))
      throw conflict('not_in_batch', {
        code: 'not_in_batch',
        params: { kind: batch.kind, document, batch: batch.number },
      });
  }
  const files = await chosenFiles(sql, batch, request.files ?? []);
  for (const { firstDocument, lastDocument } of files) {
    const inFile = await standingIn(sql, batch)
      .where((eb) => eb.between('document', firstDocument ?? 0, lastDocument ?? 0))
      .execute();
    for (const order of inFile) documents.add(order.document);
  }
  return { documents, customers: files.some((file) => file.kind === 'customers') };
};

const refuseUnlessVoidable = (backend: Backend, batch: BatchRow) => {
  if (batchStatusOf(batch) === 'voided')
    throw conflict('batch_voided', { code: 'batch_already_voided', params: { batch: batch.number } });
  if (isLeased(backend, batch)) {
    throw conflict('batch_in_use', { code: 'batch_in_use', params: { batch: batch.number } });
  }
};

/** Frees orders or payments to be exported anew. The batch, its files and the void all stay on record. */
export const voidBatch = (
  backend: Backend,
  company: OfficeCompany,
  number: number,
  input: VoidRequest & { why?: Message },
  by: string,
) =>
  backend.db.write(company.id, async (sql, writeNumber) => {
    const request = parseInput(voidRequestSchema, input);
    const companyId = company.id;
    const ofBatch = { companyId, batch: number };
    const batch = await getBatchRow(sql, companyId, number);
    refuseUnlessVoidable(backend, batch);

    const { documents, customers } = await chooseParts(sql, batch, request);
    const handedBack = customers ? await handBackCustomers(sql, batch) : 0;
    if (documents.size + handedBack === 0 && batch.orders > 0)
      throw conflict('batch_voided', { code: 'files_already_voided' });

    await CONTENTS[batch.kind].free(sql, { ...ofBatch, writeNumber }, documents);
    const freed = await sumWritten(sql, batch.kind, companyId, writeNumber);

    const earlier = await sql
      .selectFrom('batchVoids')
      .select('number')
      .where((eb) => eb.and(ofBatch))
      .execute();
    const voiding = earlier.length + 1;
    const record = {
      at: backend.now().toISOString(),
      by,
      reason: request.reason,
      why: input.why ? JSON.stringify(input.why) : null,
    };
    await sql
      .insertInto('batchVoids')
      .values({ ...ofBatch, number: voiding, ...record, orders: freed.orders, totalCents: freed.totalCents })
      .execute();
    // eslint-disable-next-line no-restricted-syntax -- batchOrders or batchPayments, both this room's
    await sql
      .updateTable(CONTENTS[batch.kind].taken)
      .set({ voiding })
      .where((eb) => eb.and(ofBatch))
      .where(isAnyOf(sql, 'document', documents))
      .execute();
    await sql
      .updateTable('batches')
      .set({ voidedOrders: batch.voidedOrders + freed.orders, voidedCents: batch.voidedCents + freed.totalCents })
      .set({ voided: toFlag(batch.voidedOrders + freed.orders === batch.orders), leaseId: null, leasedUntil: null })
      .where((eb) => eb.and({ companyId, number }))
      .execute();

    const format = requireFormat(batch.kind, batch.format, await readBatchSettings(sql, batch));
    return { freed: toControlTotals(freed), warning: inEnglish(format.secondImport), why: format.secondImport };
  });
