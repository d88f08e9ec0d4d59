import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { changeSeller } from '../sellers';

/** A way into a company: a desk user by email, a seller by code, or a key by name. */
export interface WayIn {
  company: string;
  kind: 'user' | 'seller' | 'key';
  name: string;
}

export interface Revocations {
  /** In the backup, and ended since. They stay ended. */
  stillEnded: WayIn[];
  /** Whether these were ended since is not known. The keys among them are switched off. */
  review: WayIn[];
}

/** Who may get in. */
export const readAccess = async (sql: Sql) => ({
  companies: await sql.selectFrom('companies').selectAll().execute(),
  accounts: await sql.selectFrom('accounts').select(['id', 'login', 'passwordHash']).execute(),
  users: await sql.selectFrom('companyUsers').selectAll().execute(),
  sellers: await sql.selectFrom('companySellers').select(['companyId', 'code', 'sellerId', 'disabled']).execute(),
  keys: await sql.selectFrom('apiKeys').select(['companyId', 'id', 'name', 'switchedOff']).execute(),
});

export type Access = Awaited<ReturnType<typeof readAccess>>;

export const UNKNOWN_ACCESS: Access = { companies: [], accounts: [], users: [], sellers: [], keys: [] };

/** Takes from the backup whatever access has ended in the data that it replaces. */
export const carryRevocations = async (backup: Backend, replaced: Access): Promise<Revocations> => {
  const restored = await backup.db.read(readAccess);
  const found: Revocations = { stillEnded: [], review: [] };
  // A company that was made anew under the same id knows nothing of the old one.
  const isKnown = (companyId: string) => {
    const madeAt = (access: Access) => access.companies.find(({ id }) => id === companyId)?.createdAt;
    return madeAt(replaced) === madeAt(restored);
  };

  await backup.db.writeShared(async (sql) => {
    // A password is often changed because it leaked.
    for (const { id, passwordHash } of replaced.accounts) {
      await sql.updateTable('accounts').set({ passwordHash }).where('id', '=', id).execute();
    }

    for (const { companyId, userId } of restored.users) {
      const user: WayIn = {
        company: companyId,
        kind: 'user',
        name: restored.accounts.find(({ id }) => id === userId)?.login ?? userId,
      };
      const since = replaced.users.find((other) => other.companyId === companyId && other.userId === userId);
      if (!isKnown(companyId)) {
        found.review.push(user);
      } else if (since) {
        await sql
          .updateTable('companyUsers')
          .set({ role: since.role })
          .where((eb) => eb.and({ companyId, userId }))
          .execute();
      } else {
        await sql
          .deleteFrom('companyUsers')
          .where((eb) => eb.and({ companyId, userId }))
          .execute();
        found.stillEnded.push(user);
      }
    }
    await sql
      .deleteFrom('accounts')
      .where('kind', '=', 'user')
      .where('id', 'not in', sql.selectFrom('companyUsers').select('userId'))
      .execute();

    for (const { companyId, id, name } of restored.keys) {
      const key: WayIn = { company: companyId, kind: 'key', name };
      const since = replaced.keys.find((other) => other.id === id);
      if (isKnown(companyId) && !since) {
        await sql
          .deleteFrom('apiKeys')
          .where((eb) => eb.and({ companyId, id }))
          .execute();
        found.stillEnded.push(key);
      } else {
        const switchedOff = since?.switchedOff ?? 1;
        await sql
          .updateTable('apiKeys')
          .set({ switchedOff })
          .where((eb) => eb.and({ companyId, id }))
          .execute();
        if (switchedOff === 1) found.review.push(key);
      }
    }
  });

  for (const { companyId, code, sellerId } of restored.sellers.filter(({ disabled }) => disabled === 0)) {
    const seller: WayIn = { company: companyId, kind: 'seller', name: code };
    const since = replaced.sellers.find((other) => other.companyId === companyId && other.sellerId === sellerId);
    if (!since) {
      found.review.push(seller);
    } else if (since.disabled === 1) {
      await changeSeller(backup, { id: companyId }, code, { disabled: true });
      found.stillEnded.push(seller);
    }
  }
  return found;
};
