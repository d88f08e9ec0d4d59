import type { Backend } from '../../backend';
import { type Authority, type CompanyRef, dashedCode, endSessions, newOneTimeCode, saveOneTimeCode } from '../access';

import type { SellerCodes } from './addSeller';
import { getSellerUnder } from './getSeller';

/** For a forgotten password or a new phone. It replaces any earlier code; the access code stays. */
export const issueSellerCode = async (
  backend: Backend,
  company: CompanyRef,
  code: string,
  authority: Authority,
): Promise<SellerCodes> => {
  const { oneTimeCode, codeColumns } = await newOneTimeCode(backend, authority);
  return backend.db.writeShared(async (sql) => {
    const { sellerId } = await getSellerUnder(sql, company.id, code, authority);
    const { login } = await saveOneTimeCode(sql, sellerId, codeColumns);
    return { accessCode: dashedCode(login), oneTimeCode };
  });
};

/** For a lost phone. */
export const endSellerSignIns = (
  backend: Backend,
  company: CompanyRef,
  code: string,
  authority: Authority,
): Promise<void> =>
  backend.db.writeShared(async (sql) => {
    const { sellerId } = await getSellerUnder(sql, company.id, code, authority);
    await endSessions(sql, sellerId);
  });
