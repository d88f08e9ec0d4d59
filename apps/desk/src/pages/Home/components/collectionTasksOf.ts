import type { CollectionsAttention } from '@sfr/contract';
import type { Translator } from '@sfr/messages';

import { collectionTaskWords } from './collectionTaskWords';
import type { Task } from './TaskRow';

const TASKS = [
  ['late', collectionTaskWords.late, collectionTaskWords.lateDetail, 'view=payments&show=late'],
  ['held', collectionTaskWords.held, collectionTaskWords.heldDetail, 'view=payments&show=held'],
  ['flagged', collectionTaskWords.flagged, collectionTaskWords.flaggedDetail, 'view=payments&show=flagged'],
  ['openDisputes', collectionTaskWords.disputes, collectionTaskWords.disputesDetail, 'view=disputes'],
  ['brokenPromises', collectionTaskWords.broken, collectionTaskWords.brokenDetail, 'view=promises&status=broken'],
] as const;

export const collectionTasksOf = (attention: CollectionsAttention, t: Translator): Task[] =>
  TASKS.flatMap(([name, title, detail, search]) => {
    const { count, amount } = attention[name];
    const action = t(collectionTaskWords.review);
    return count === 0
      ? []
      : { title: t(title, { count }), detail: t(detail, { amount }), action, to: `/collections?${search}` };
  });
