import type { CustomerUpload } from '@sfr/contract';
import {
  type Base,
  BLANK_CUSTOMER,
  CUSTOMER_EDITABLE_FIELDS,
  type CustomerDetails,
  type CustomerField,
  customerProblems,
  detailsOf,
  isSameValue,
  mergeEdit,
  nameOfField,
  pickDetails,
  withWholePosition,
} from '@sfr/domain';
import { type Message } from '@sfr/messages';

import type { Sql } from '../../db/database';
import type { Tables } from '../../db/tables';
import { hasPrices } from '../catalogue';
import { addCustomers, type Stamp } from '../customers/customerRows';
import { replaceWaitingEdits, writeSellersValues } from '../customers/sellersEdits';
import type { SellerDay } from '../visits';

import { defineIntake, type VerdictOn } from './defineIntake';
import { findCustomers } from './findCustomers';
import { newCustomerCode } from './newCustomerCode';
import { loadReceivedEdit, storeReceivedEdit } from './receivedEdits';
import { resolveCustomerIds } from './resolveCustomerIds';
import { ACCEPTED, rejected } from './verdicts';

type Result = VerdictOn<'customers'>;

interface Intake {
  sql: Sql;
  scope: SellerDay;
  /** Those of the lists that the request names which exist. */
  priceListIds: ReadonlySet<string>;
  isRestored: boolean;
  stamp: Stamp;
}

const sentIdOf = ({ id, serverId }: CustomerUpload) => serverId ?? id;

const accepted = (serverId: string): Result => ({ ...ACCEPTED, serverId });

/** Only the given fields are judged: a seller is not asked to fix what the office imported. */
const refusalOf = (
  details: CustomerDetails,
  fields: readonly CustomerField[],
  priceListIds: Intake['priceListIds'],
) => {
  const found = customerProblems(details);
  if (details.priceListId !== null && !priceListIds.has(details.priceListId)) {
    found.priceListId = { code: 'price_list_gone' };
  }
  const problems = fields.flatMap((field): Message[] => {
    const problem = found[field];
    return problem ? [{ code: 'field_problem', params: { field: nameOfField(field), problem } }] : [];
  });
  return problems.length > 0 ? rejected({ code: 'field_problems', params: { problems } }) : null;
};

/** The values that the upload speaks of. A phone that does not know a field says nothing of it. */
const valuesIn = (upload: CustomerUpload, fields: readonly CustomerField[] = CUSTOMER_EDITABLE_FIELDS) =>
  pickDetails(
    upload as Partial<CustomerDetails>,
    fields.filter((field) => upload[field] !== undefined),
  );

const create = async ({ sql, scope, priceListIds, stamp }: Intake, upload: CustomerUpload): Promise<Result> => {
  const details = detailsOf(valuesIn(upload));
  const refusal = refusalOf(details, CUSTOMER_EDITABLE_FIELDS, priceListIds);
  if (refusal) return refusal;

  const { companyId, sellerCode } = scope;
  const id = sentIdOf(upload);
  const code = await newCustomerCode(sql, companyId, id);
  const terms = {
    creditLimitCents: null,
    termsDays: 0,
    taxExempt: 0,
    branch: '',
    status: 'active',
    sellerCode,
  } as const;
  const origin = { createdBy: sellerCode, unexportedFields: null, awaitsAccounting: 1 } as const;
  await addCustomers(sql, [{ companyId, id, code, ...details, ...terms, ...origin, ...stamp }]);
  await storeReceivedEdit(sql, scope, upload, { details, clashes: [] });
  return accepted(id);
};

const edit = async (
  { sql, scope, priceListIds, stamp }: Intake,
  upload: CustomerUpload,
  stored: Tables['customers'],
): Promise<Result> => {
  const isCreate = upload.serverId === null;
  const sent = valuesIn(upload, upload.changed ?? undefined);
  // A repeat starts from what we have had of this edit already, so it writes only what the seller has changed since.
  const earlier = await loadReceivedEdit(sql, scope, upload);
  const base: Base = { ...(isCreate ? BLANK_CUSTOMER : upload.base), ...earlier.details };
  const isChanged = (field: CustomerField) =>
    field in sent && !(field in base && isSameValue(base[field], sent[field]));
  const changes = valuesIn(
    upload,
    withWholePosition(CUSTOMER_EDITABLE_FIELDS.filter(isChanged)).filter((field) => field in sent),
  );

  const merged = mergeEdit<CustomerDetails>(stored, changes, base);
  const clashes = withWholePosition(merged.clashes).filter((field) => field in changes);
  const takenFields = (Object.keys(merged.taken) as CustomerField[]).filter((field) => !clashes.includes(field));
  const refusal = refusalOf({ ...stored, ...changes }, [...takenFields, ...clashes], priceListIds);
  if (refusal) return refusal;

  const { companyId, sellerCode } = scope;
  const author = { companyId, sellerCode, customerId: stored.id, installId: upload.installId ?? '' };
  const standing = [...earlier.clashes.filter((field) => !(field in changes)), ...clashes];
  await writeSellersValues(sql, stored, pickDetails(changes, takenFields), stamp);
  await replaceWaitingEdits(sql, author, { changes, clashes, receivedAt: stamp.updatedAt });
  await storeReceivedEdit(sql, scope, upload, { details: { ...earlier.details, ...sent }, clashes: standing });
  return { ...accepted(stored.id), ...(standing.length > 0 && { standing: pickDetails(stored, standing) }) };
};

const take = async (intake: Intake, upload: CustomerUpload): Promise<Result> => {
  const sentId = sentIdOf(upload);
  // Looked up one at a time, since an earlier record of this request may have created it.
  const { customerOf, isSellers } = await findCustomers(intake.sql, intake.scope, [sentId]);
  const stored = customerOf(sentId);
  const isCreate = upload.serverId === null;

  if (!stored) {
    // After a restore, the phone may hold the only copy of a customer that we once had.
    if (isCreate || intake.isRestored) return create(intake, upload);
    return rejected({ code: 'upload_customer_gone' });
  }
  // A repeated create must not undo what the office has done since: a merge, or giving the customer to someone else.
  // What the seller has changed since still counts, where we have the first copy to tell it by.
  const wasMerged = stored.id !== sentId;
  const wasGivenAway = stored.createdBy === intake.scope.sellerCode && !isSellers(stored.id);
  if (isCreate && (wasMerged || wasGivenAway)) {
    const { details } = await loadReceivedEdit(intake.sql, intake.scope, upload);
    return 'name' in details ? edit(intake, upload, stored) : accepted(stored.id);
  }

  return isSellers(stored.id) ? edit(intake, upload, stored) : rejected({ code: 'upload_anothers_customer' });
};

export const acceptCustomers = defineIntake({
  name: 'customers',
  extras: { serverId: null },
  revised: 'perUpload',
  open: async ({ backend, sql, company, scope, writeNumber }, uploads) => {
    const priceListIds = new Set([company.defaultPriceListId]);
    for (const id of new Set(uploads.flatMap(({ priceListId }) => priceListId ?? []))) {
      if (!priceListIds.has(id) && (await hasPrices(sql, company.id, id))) priceListIds.add(id);
    }
    const { restoredAt } = await sql
      .selectFrom('companies')
      .select('restoredAt')
      .where('id', '=', company.id)
      .executeTakeFirstOrThrow();
    const intake: Intake = {
      sql,
      scope,
      priceListIds,
      isRestored: restoredAt !== null,
      stamp: { updatedAt: backend.now().toISOString(), writeNumber },
    };
    const presentIds = await resolveCustomerIds(sql, scope.companyId, uploads.map(sentIdOf));
    return {
      keyOf: (upload) => presentIds.get(sentIdOf(upload)) ?? sentIdOf(upload),
      take: (upload) => take(intake, upload),
    };
  },
});
