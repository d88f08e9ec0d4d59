import { type Kysely, sql } from 'kysely';

import { addColumns } from '../addColumns';

type Codes = Record<string, string | object[]>;

interface Profile {
  codes?: Codes[];
  layouts?: { name: string; basedOn: string }[];
}

const without = (own: Codes[string], inherited: Codes[string] | undefined) => {
  if (typeof own === 'string') return own === inherited ? '' : own;
  const copies = new Set([inherited].flat().map((entry) => JSON.stringify(entry)));
  return own.filter((entry) => !copies.has(JSON.stringify(entry)));
};

/** The first release gave each layout a copy of its base's codes. It now keeps only those that differ. */
const withoutCopies = ({ codes = [], layouts = [] }: Profile) =>
  codes.map((own) => {
    const basedOn = layouts.find(({ name }) => name === own.format)?.basedOn;
    const base = codes.find(({ format }) => format === basedOn) ?? {};
    return Object.fromEntries(Object.entries(own).map(([name, code]) => [name, without(code, base[name])]));
  });

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await addColumns(db, 'companies', { lastLostDocument: ['int', 0] });
  await sql`update companies set "lastLostDocument" = "lastDocument" where "restoredAt" is not null`.execute(db);

  const { rows } = await sql<{ companyId: string; profile: string }>`select * from "exportProfiles"`.execute(db);
  for (const row of rows) {
    const profile: Profile = JSON.parse(row.profile);
    const stored = JSON.stringify({ ...profile, codes: withoutCopies(profile) });
    await sql`update "exportProfiles" set profile = ${stored} where "companyId" = ${row.companyId}`.execute(db);
  }
};
