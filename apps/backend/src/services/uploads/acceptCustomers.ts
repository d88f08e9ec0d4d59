import { type CustomersAnswer, type CustomerUpload, customerUploadSchema, type OfficeCompany } from '@sfr/contract';
import {
  changedFields,
  CUSTOMER_EDITABLE_FIELDS,
  type CustomerDetails,
  type CustomerField,
  customerProblems,
} from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import type { Tables } from '../../db/tables';
import { sellingState, type SellingState } from '../catalogue';
import { companyToday } from '../companies';
import type { SellerDay } from '../visits';

import { findCustomers } from './findCustomers';
import { loadEarlierAnswers } from './loadEarlierAnswers';
import { newCustomerCode } from './newCustomerCode';
import { parseRecords, resultOf } from './parseRecords';

type Result = CustomersAnswer['results'][number];

type Found = Awaited<ReturnType<typeof findCustomers>>;

interface Intake {
  sql: Sql;
  scope: SellerDay;
  state: SellingState;
  stamp: Pick<Tables['customers'], 'updatedAt' | 'writeNumber'>;
}

const FIELD_NAMES: Record<CustomerField, string> = {
  taxId: 'Tax ID',
  name: 'Business name',
  contact: 'Contact name',
  phone: 'Phone',
  address: 'Address',
  area: 'Area',
  priceListId: 'Price list',
  lat: 'Latitude',
  lng: 'Longitude',
};

const accepted = ({ id }: CustomerUpload, serverId: string): Result => ({ ...resultOf(id, null), serverId });

const rejected = ({ id }: CustomerUpload, reason: string): Result => ({ ...resultOf(id, reason), serverId: null });

const pick = (details: CustomerDetails, fields: readonly CustomerField[]): Partial<CustomerDetails> =>
  Object.fromEntries(fields.map((field) => [field, details[field]]));

/** Only the given fields are judged: a seller is not asked to fix what the office imported. */
const problemIn = (details: CustomerDetails, fields: readonly CustomerField[], { catalogue }: SellingState) => {
  const problems = customerProblems(details);
  if (details.priceListId !== null && !catalogue.priceListIds.has(details.priceListId)) {
    problems.priceListId = 'The office no longer has this list. Download master data and choose another';
  }
  return fields.flatMap((field) => (problems[field] ? [`${FIELD_NAMES[field]}: ${problems[field]}`] : [])).join('; ');
};

const create = async ({ sql, scope, state, stamp }: Intake, upload: CustomerUpload): Promise<Result> => {
  const { id: sentId, serverId, changed, installId, revision, ...details } = upload;
  const problem = problemIn(details, CUSTOMER_EDITABLE_FIELDS, state);
  if (problem) return rejected(upload, problem);

  const { companyId, sellerCode } = scope;
  const id = serverId ?? sentId;
  const code = await newCustomerCode(sql, companyId, id);
  const terms = { creditLimitCents: null, termsDays: 0, taxExempt: 0 as const, sellerCode };
  const origin = { createdBy: sellerCode, unexportedFields: null, awaitsAccounting: 1 } as const;
  await insertRows(sql, 'customers', [{ companyId, id, code, ...details, ...terms, ...origin, ...stamp }]);
  return accepted(upload, id);
};

const edit = async ({ sql, state, stamp }: Intake, upload: CustomerUpload, stored: Tables['customers']) => {
  const edited = { ...stored, ...pick(upload, upload.changed ?? CUSTOMER_EDITABLE_FIELDS) };
  const fields = changedFields(stored, edited);
  if (fields.length === 0) return accepted(upload, stored.id);
  const problem = problemIn(edited, fields, state);
  if (problem) return rejected(upload, problem);

  const unexported = new Set([...(JSON.parse(stored.unexportedFields ?? '[]') as CustomerField[]), ...fields]);
  await sql
    .updateTable('customers')
    .set({ ...pick(edited, fields), unexportedFields: JSON.stringify([...unexported]), ...stamp })
    .where('companyId', '=', stored.companyId)
    .where('id', '=', stored.id)
    .execute();
  return accepted(upload, stored.id);
};

const judge = async (intake: Intake, upload: CustomerUpload, { customerOf, isSellers }: Found): Promise<Result> => {
  const sentId = upload.serverId ?? upload.id;
  const stored = customerOf(sentId);
  const isCreate = upload.serverId === null;

  if (!stored) {
    // After a restore, the phone may hold the only copy of a customer that we once had.
    if (isCreate || intake.state.restoredAt !== null) return create(intake, upload);
    return rejected(upload, 'The office does not have this customer. Download master data');
  }
  // A repeated create must not undo what the office has done since: a merge, or giving the customer to someone else.
  const wasMerged = stored.id !== sentId;
  const wasGivenAway = stored.createdBy === intake.scope.sellerCode && !isSellers(stored.id);
  if (isCreate && (wasMerged || wasGivenAway)) return accepted(upload, stored.id);

  return isSellers(stored.id)
    ? edit(intake, upload, stored)
    : rejected(upload, 'This customer belongs to another seller');
};

const take = async (intake: Intake, upload: CustomerUpload): Promise<Result> => {
  const { sql, scope } = intake;
  const sentId = upload.serverId ?? upload.id;
  const found = await findCustomers(sql, scope, [sentId]);
  const id = found.customerOf(sentId)?.id ?? sentId;

  const { companyId, sellerCode } = scope;
  const answers = await loadEarlierAnswers(sql, { companyId, sellerCode, kind: 'customer' }, [id]);
  const earlier = answers.answerTo(id, upload);
  if (earlier !== undefined) return earlier === null ? accepted(upload, id) : rejected(upload, earlier);

  const result = await judge(intake, upload, found);
  answers.add(id, upload, result.reason);
  await answers.store();
  return result;
};

export const acceptCustomers = (
  backend: Backend,
  company: OfficeCompany,
  sellerCode: string,
  records: readonly unknown[],
): Promise<Result[]> => {
  const parsed = parseRecords(records, customerUploadSchema);

  const takeAll = async (sql: Sql, writeNumber: number) => {
    const intake: Intake = {
      sql,
      scope: { companyId: company.id, sellerCode, today: companyToday(backend, company) },
      state: await sellingState(backend.db, sql, company.id),
      stamp: { updatedAt: backend.now().toISOString(), writeNumber },
    };
    const results: Result[] = [];
    for (const entry of parsed) {
      results.push('record' in entry ? await take(intake, entry.record) : { ...entry, serverId: null });
    }
    return results;
  };
  return backend.db.write(company.id, takeAll, { routine: true });
};
