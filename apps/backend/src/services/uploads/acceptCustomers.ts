import type { CustomerUpload } from '@sfr/contract';
import {
  changedFields,
  CUSTOMER_EDITABLE_FIELDS,
  type CustomerDetails,
  type CustomerField,
  customerProblems,
} from '@sfr/domain';
import { plainText } from '@sfr/messages';

import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import type { Tables } from '../../db/tables';
import { sellingState, type SellingState } from '../catalogue';
import type { SellerDay } from '../visits';

import { defineIntake, type VerdictOn } from './defineIntake';
import { findCustomers } from './findCustomers';
import { newCustomerCode } from './newCustomerCode';
import { resolveCustomerIds } from './resolveCustomerIds';
import { ACCEPTED, rejected } from './verdicts';

type Result = VerdictOn<'customers'>;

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

const accepted = (serverId: string): Result => ({ ...ACCEPTED, serverId });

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
  if (problem) return rejected(plainText(problem));

  const { companyId, sellerCode } = scope;
  const id = serverId ?? sentId;
  const code = await newCustomerCode(sql, companyId, id);
  const terms = {
    creditLimitCents: null,
    termsDays: 0,
    taxExempt: 0,
    shopName: '',
    email: '',
    status: 'active',
    sellerCode,
  } as const;
  const origin = { createdBy: sellerCode, unexportedFields: null, awaitsAccounting: 1 } as const;
  await insertRows(sql, 'customers', [{ companyId, id, code, ...details, ...terms, ...origin, ...stamp }]);
  return accepted(id);
};

const edit = async ({ sql, state, stamp }: Intake, upload: CustomerUpload, stored: Tables['customers']) => {
  const edited = { ...stored, ...pick(upload, upload.changed ?? CUSTOMER_EDITABLE_FIELDS) };
  const fields = changedFields(stored, edited);
  if (fields.length === 0) return accepted(stored.id);
  const problem = problemIn(edited, fields, state);
  if (problem) return rejected(plainText(problem));

  const unexported = new Set([...(JSON.parse(stored.unexportedFields ?? '[]') as CustomerField[]), ...fields]);
  await sql
    .updateTable('customers')
    .set({ ...pick(edited, fields), unexportedFields: JSON.stringify([...unexported]), ...stamp })
    .where('companyId', '=', stored.companyId)
    .where('id', '=', stored.id)
    .execute();
  return accepted(stored.id);
};

const sentIdOf = ({ id, serverId }: CustomerUpload) => serverId ?? id;

const take = async (intake: Intake, upload: CustomerUpload): Promise<Result> => {
  const sentId = sentIdOf(upload);
  // Looked up one at a time, since an earlier record of this request may have created it.
  const { customerOf, isSellers } = await findCustomers(intake.sql, intake.scope, [sentId]);
  const stored = customerOf(sentId);
  const isCreate = upload.serverId === null;

  if (!stored) {
    // After a restore, the phone may hold the only copy of a customer that we once had.
    if (isCreate || intake.state.restoredAt !== null) return create(intake, upload);
    return rejected({ code: 'upload_customer_gone' });
  }
  // A repeated create must not undo what the office has done since: a merge, or giving the customer to someone else.
  const wasMerged = stored.id !== sentId;
  const wasGivenAway = stored.createdBy === intake.scope.sellerCode && !isSellers(stored.id);
  if (isCreate && (wasMerged || wasGivenAway)) return accepted(stored.id);

  return isSellers(stored.id) ? edit(intake, upload, stored) : rejected({ code: 'upload_anothers_customer' });
};

export const acceptCustomers = defineIntake({
  name: 'customers',
  extras: { serverId: null },
  revised: 'at every upload',
  open: async ({ backend, sql, scope, writeNumber }, uploads) => {
    const state = await sellingState(backend.db, sql, scope.companyId);
    const intake: Intake = { sql, scope, state, stamp: { updatedAt: backend.now().toISOString(), writeNumber } };
    const presentIds = await resolveCustomerIds(sql, scope.companyId, uploads.map(sentIdOf));
    return {
      keyOf: (upload) => presentIds.get(sentIdOf(upload)) ?? sentIdOf(upload),
      take: (upload) => take(intake, upload),
    };
  },
});
