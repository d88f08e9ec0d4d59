import { groupBy, type Instant } from '@sfr/domain';

import type { Backend } from '../../backend';
import { isAnyOf } from '../../db/isAnyOf';
import type { CompanyRef } from '../access';

export interface ListedSeller {
  code: string;
  name: string;
  disabled: boolean;
  lastSyncAt: Instant | null;
  /** Every company that the seller works for, also those that the reader may not see. */
  companyIds: string[];
  hasPassword: boolean;
  /** How many sign-ins are live. */
  signIns: number;
}

export const listSellers = (backend: Backend, company: CompanyRef): Promise<ListedSeller[]> =>
  backend.db.read(async (sql) => {
    const sellers = await sql
      .selectFrom('companySellers')
      .innerJoin('accounts', 'accounts.id', 'companySellers.sellerId')
      .select(['sellerId', 'code', 'name', 'disabled', 'lastSyncAt', 'passwordHash'])
      .select((eb) =>
        eb
          .selectFrom('sessions')
          .select(eb.fn.countAll<number>().as('count'))
          .whereRef('accountId', '=', 'sellerId')
          .where('expiresAt', '>', backend.now().toISOString())
          .as('signIns'),
      )
      .where('companyId', '=', company.id)
      .orderBy('code')
      .execute();

    const sellerIds = sellers.map((seller) => seller.sellerId);
    const places = await sql
      .selectFrom('companySellers')
      .select(['sellerId', 'companyId'])
      .where(isAnyOf(sql, 'sellerId', sellerIds))
      .orderBy('companyId')
      .execute();
    const placesBySeller = groupBy(places, (place) => place.sellerId);

    return sellers.map(({ sellerId, code, name, disabled, lastSyncAt, passwordHash, signIns }) => ({
      code,
      name,
      disabled: disabled === 1,
      lastSyncAt,
      companyIds: (placesBySeller.get(sellerId) ?? []).map((place) => place.companyId),
      hasPassword: passwordHash !== null,
      signIns: signIns ?? 0,
    }));
  });
