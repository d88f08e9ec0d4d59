import { type CheckIn, type CheckInAnswer, type OfficePhone, PHONE_ERRORS_KEPT, type PhoneError } from '@sfr/contract';
import { indexBy } from '@sfr/domain';

import type { Backend } from '../../backend';
import { insertRows } from '../../db/insertRows';
import { isAnyOf } from '../../db/isAnyOf';
import { type CompanyRef, placesOfSeller } from '../access';

import { getSeller } from './getSeller';
import { markCaughtUp, markSynced } from './markSynced';

/** For each seller. Every reinstall counts as another phone. */
const PHONES_KEPT = 5;

/** Records what a phone says of itself, and tells it what it must know before it uploads. */
export const checkInPhone = (
  backend: Backend,
  { id: companyId }: CompanyRef,
  sellerCode: string,
  { installId, appVersion, system, unsent, errors, clock }: CheckIn,
): Promise<CheckInAnswer> =>
  backend.db.write(companyId, async (sql) => {
    const seller = { companyId, sellerCode };
    const phones = await sql
      .selectFrom('phones')
      .select(['installId', 'errors'])
      .where((eb) => eb.and(seller))
      .orderBy('seenAt', 'desc')
      .execute();

    // A phone that got no answer sends the same errors again.
    const earlier = JSON.parse(phones.find((phone) => phone.installId === installId)?.errors ?? '[]') as PhoneError[];
    const latest = [...indexBy([...errors, ...earlier], ({ id }) => id).values()].slice(0, PHONE_ERRORS_KEPT);
    const said = { appVersion, system, unsent: JSON.stringify(unsent), errors: JSON.stringify(latest) };
    const now = backend.now();
    const sureAt = new Date(Math.min(now.getTime(), clock ? Date.parse(clock) : Infinity)).toISOString();
    await insertRows(sql, 'phones', [{ ...seller, installId, ...said, seenAt: now.toISOString(), sureAt }], {
      key: ['companyId', 'sellerCode', 'installId'],
      update: ['appVersion', 'system', 'unsent', 'errors', 'seenAt', 'sureAt'],
    });

    const others = phones.map((phone) => phone.installId).filter((id) => id !== installId);
    await sql
      .deleteFrom('phones')
      .where((eb) => eb.and(seller))
      .where(isAnyOf(sql, 'installId', others.slice(PHONES_KEPT - 1)))
      .execute();
    await markSynced(sql, companyId, sellerCode, backend.now());
    if (!unsent.orders && !unsent.visits) await markCaughtUp(sql, companyId, sellerCode, backend.now());

    const { sellerId } = await getSeller(sql, companyId, sellerCode);
    const { epoch } = await sql
      .selectFrom('companies')
      .select('epoch')
      .where('id', '=', companyId)
      .executeTakeFirstOrThrow();
    return { epoch, companies: (await placesOfSeller(sql, sellerId)).map(({ company }) => company) };
  });

export const listPhones = async (backend: Backend, company: CompanyRef): Promise<OfficePhone[]> => {
  const rows = await backend.db.read((sql) =>
    sql
      .selectFrom('phones')
      .innerJoin('companySellers', (join) =>
        join.onRef('companySellers.companyId', '=', 'phones.companyId').onRef('code', '=', 'sellerCode'),
      )
      .select(['sellerCode', 'name as sellerName', 'installId', 'appVersion', 'system', 'unsent', 'errors', 'seenAt'])
      .where('phones.companyId', '=', company.id)
      .orderBy('sellerCode')
      .orderBy('seenAt', 'desc')
      .execute(),
  );
  return rows.map(({ unsent, errors, seenAt, ...phone }) => ({
    ...phone,
    lastSyncAt: seenAt,
    unsent: JSON.parse(unsent) as OfficePhone['unsent'],
    errors: JSON.parse(errors) as PhoneError[],
  }));
};
