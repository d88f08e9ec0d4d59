import type { CustomerUpload } from '@sfr/contract';
import type { CustomerDetails, CustomerField } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import type { SellerDay } from '../visits';

interface ReceivedEdit {
  details: Partial<CustomerDetails>;
  clashes: CustomerField[];
}

/** A customer is created only once, so that needs no `editId`. Of any other edit without one, nothing is kept. */
const keyOf = ({ companyId, sellerCode }: SellerDay, { id, serverId, editId }: CustomerUpload) =>
  editId || serverId === null ? { companyId, recordId: id, sellerCode, editId: editId ?? '' } : null;

export const loadReceivedEdit = async (sql: Sql, scope: SellerDay, upload: CustomerUpload): Promise<ReceivedEdit> => {
  const key = keyOf(scope, upload);
  const row =
    key &&
    (await sql
      .selectFrom('receivedEdits')
      .selectAll()
      .where((eb) => eb.and(key))
      .executeTakeFirst());
  return { details: JSON.parse(row?.details ?? '{}'), clashes: JSON.parse(row?.clashes ?? '[]') };
};

export const storeReceivedEdit = async (sql: Sql, scope: SellerDay, upload: CustomerUpload, edit: ReceivedEdit) => {
  const key = keyOf(scope, upload);
  if (!key) return;
  const row = { ...key, details: JSON.stringify(edit.details), clashes: JSON.stringify(edit.clashes) };
  await insertRows(sql, 'receivedEdits', [row], {
    key: ['companyId', 'recordId', 'sellerCode', 'editId'],
    update: ['details', 'clashes'],
  });
};
