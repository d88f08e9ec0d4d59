import type { Revised } from '@sfr/contract';
import { indexBy } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';

type Answer = Tables['uploadAnswers'];

const OVERTAKEN = 'A later version of this has arrived already';

const keyOf = ({ recordId, installId }: Pick<Answer, 'recordId' | 'installId'>) =>
  JSON.stringify([recordId, installId]);

/**
 * A request can arrive after its sender gave up on it and sent the next. So once a revision has been answered, neither it
 * nor a lower one has any more effect. A record without a revision is always judged afresh.
 */
export const loadEarlierAnswers = async (
  sql: Sql,
  scope: Pick<Answer, 'companyId' | 'sellerCode' | 'kind'>,
  recordIds: readonly string[],
) => {
  const rows = await sql
    .selectFrom('uploadAnswers')
    .selectAll()
    .where((eb) => eb.and(scope))
    .where(isAnyOf(sql, 'recordId', recordIds))
    .execute();
  const stored = indexBy(rows, keyOf);
  const added = new Map<string, Answer>();

  return {
    /** Why it is refused, null if it was accepted, or undefined when it is new. */
    answerTo: (recordId: string, { installId = '', revision }: Revised): string | null | undefined => {
      const key = keyOf({ recordId, installId });
      const earlier = added.get(key) ?? stored.get(key);
      if (!earlier || revision === undefined || revision > earlier.revision) return undefined;
      return revision === earlier.revision ? earlier.reason : OVERTAKEN;
    },

    add: (recordId: string, { installId = '', revision }: Revised, reason: string | null): void => {
      if (revision === undefined) return;
      added.set(keyOf({ recordId, installId }), { ...scope, recordId, installId, revision, reason });
    },

    store: (): Promise<void> =>
      insertRows(sql, 'uploadAnswers', [...added.values()], {
        key: ['companyId', 'sellerCode', 'kind', 'recordId', 'installId'],
        update: ['revision', 'reason'],
      }),
  };
};
