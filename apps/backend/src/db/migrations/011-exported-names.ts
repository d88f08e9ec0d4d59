import { type Kysely, sql } from 'kysely';

import { addColumns } from '../addColumns';

const prefixIn = (profile?: { documentPrefix?: string }) => profile?.documentPrefix ?? '';

/** An order takes the name that its last batch gave it. One that was in no batch takes today's. */
export const up = async (db: Kysely<unknown>): Promise<void> => {
  await addColumns(db, 'orders', { exportedName: 'text?' });
  const name = (prefix: string) => sql`update orders set "exportedName" = ${prefix} || cast(document as text)`;

  const batches = await sql<{ companyId: string; number: number }>`
    select "companyId", number from batches order by number`.execute(db);
  for (const { companyId, number } of batches.rows) {
    // One at a time, since each holds a copy of its products.
    const { rows } = await sql<{ settings: string }>`
      select settings from batches where "companyId" = ${companyId} and number = ${number}`.execute(db);
    await sql`${name(prefixIn(JSON.parse(rows[0]?.settings ?? '{}').profile))}
      where "companyId" = ${companyId} and document in (
        select document from "batchOrders" where "companyId" = ${companyId} and batch = ${number})`.execute(db);
  }

  const companies = await sql<{ id: string; profile: string | null }>`
    select id, profile from companies left join "exportProfiles" on "companyId" = id`.execute(db);
  for (const { id, profile } of companies.rows) {
    await sql`${name(prefixIn(JSON.parse(profile ?? '{}')))}
      where "companyId" = ${id} and "everExported" = 1 and "exportedName" is null`.execute(db);
  }
};
