import type { Sql } from '../../db/database';
import { notFound } from '../../errors';
import { type Authority, requireAuthority } from '../access';

export const getSeller = async (sql: Sql, companyId: string, code: string) => {
  const seller = await sql
    .selectFrom('companySellers')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('code', '=', code)
    .executeTakeFirst();
  if (!seller) throw notFound({ code: 'no_such_seller_in_company', params: { code, companyId } });
  return seller;
};

/** The seller, for a change that reaches into every company that they work for. */
export const getSellerUnder = async (sql: Sql, companyId: string, code: string, authority: Authority) => {
  const seller = await getSeller(sql, companyId, code);
  const places = await sql
    .selectFrom('companySellers')
    .select('companyId')
    .where('sellerId', '=', seller.sellerId)
    .execute();
  const companyIds = places.map((place) => place.companyId);
  await requireAuthority(sql, authority, 'office', companyIds, { code: 'seller_also_elsewhere', params: { code } });
  return seller;
};
