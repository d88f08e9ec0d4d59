import { type OfficeCompany, pingUploadSchema } from '@sfr/contract';

import type { Backend } from '../../backend';
import { insertRows } from '../../db/insertRows';
import { daysFromNow } from '../daysFromNow';

/**
 * Returns how many are now stored. None is while tracking is off. One that cannot be read is dropped, and so is one from a
 * clock more than a day ahead, which would pass for the latest position and outlast the retention.
 */
export const acceptPings = async (
  backend: Backend,
  company: OfficeCompany,
  sellerCode: string,
  records: readonly unknown[],
): Promise<number> => {
  if (!company.trackingEnabled) return 0;
  const latest = Date.parse(daysFromNow(backend, 1));
  const rows = records
    .flatMap((record) => pingUploadSchema.safeParse(record).data ?? [])
    .filter((ping) => Date.parse(ping.at) <= latest)
    .map((ping) => ({ ...ping, companyId: company.id, sellerCode, at: new Date(ping.at).toISOString() }));

  await backend.db.write(company.id, (sql) =>
    insertRows(sql, 'pings', rows, { key: ['companyId', 'sellerCode', 'id'] }),
  );
  return rows.length;
};
