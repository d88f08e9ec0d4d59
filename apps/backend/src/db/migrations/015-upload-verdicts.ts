import { chunksOf } from '@sfr/domain';
import type { Kysely } from 'kysely';

import { addColumns } from '../addColumns';

interface Answer {
  companyId: string;
  sellerCode: string;
  kind: string;
  recordId: string;
  installId: string;
  revision: number;
}

interface Before {
  uploadAnswers: Answer & { reason: string | null; verdict: string };
  visits: { companyId: string; sellerCode: string; date: string; customerId: string; revisions: string };
}

const ROWS_PER_INSERT = 500;
/** No copy of an older visit's upload can still be on its way. */
const RECENT_VISITS = 20_000;

const verdictOf = ({ kind, recordId, reason }: Before['uploadAnswers']) => ({
  status: reason === null ? 'accepted' : 'rejected',
  reason,
  ...(kind === 'customer' && reason === null && { serverId: recordId }),
});

/** Answers keep their whole verdict, and visits' revisions join them. */
export const up = async (untyped: Kysely<unknown>) => {
  const db = untyped as Kysely<Before>;
  await addColumns(untyped, 'uploadAnswers', { verdict: ['text', ''] });
  const answers = await db.deleteFrom('uploadAnswers').returningAll().execute();
  const visits = await db
    .selectFrom('visits')
    .select(['companyId', 'sellerCode', 'date', 'customerId', 'revisions'])
    .where('revisions', '!=', '[]')
    .orderBy('date', 'desc')
    .limit(RECENT_VISITS)
    .execute();

  const ofVisits = visits.flatMap(({ date, customerId, revisions, ...seller }) =>
    (JSON.parse(revisions) as [string, number][]).map(([installId, revision]) => {
      const recordId = `${date}:${customerId}`;
      return { ...seller, kind: 'visit', recordId, installId, revision, reason: null, verdict: '' };
    }),
  );
  const rows = [...answers, ...ofVisits].map((answer) => ({
    ...answer,
    kind: `${answer.kind}s`,
    verdict: JSON.stringify(verdictOf(answer)),
  }));
  for (const chunk of chunksOf(rows, ROWS_PER_INSERT)) await db.insertInto('uploadAnswers').values(chunk).execute();

  await db.schema.alterTable('uploadAnswers').dropColumn('reason').execute();
  await db.schema.alterTable('visits').dropColumn('revisions').execute();
};
