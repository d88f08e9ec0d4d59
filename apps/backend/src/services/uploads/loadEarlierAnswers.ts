import type { Revised } from '@sfr/contract';
import { indexBy } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';

import type { Verdict } from './verdicts';

type Answer = Tables['uploadAnswers'];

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
    /** Undefined when the revision is new. */
    answerTo: (recordId: string, { installId = '', revision }: Revised): Verdict | 'overtaken' | undefined => {
      const key = keyOf({ recordId, installId });
      const earlier = added.get(key) ?? stored.get(key);
      if (!earlier || revision === undefined || revision > earlier.revision) return undefined;
      return revision === earlier.revision ? (JSON.parse(earlier.verdict) as Verdict) : 'overtaken';
    },

    add: (recordId: string, { installId = '', revision }: Revised, verdict: Verdict): void => {
      if (revision === undefined) return;
      added.set(keyOf({ recordId, installId }), {
        ...scope,
        recordId,
        installId,
        revision,
        verdict: JSON.stringify(verdict),
      });
    },

    store: (): Promise<void> =>
      insertRows(sql, 'uploadAnswers', [...added.values()], {
        key: ['companyId', 'sellerCode', 'kind', 'recordId', 'installId'],
        update: ['revision', 'verdict'],
      }),
  };
};
