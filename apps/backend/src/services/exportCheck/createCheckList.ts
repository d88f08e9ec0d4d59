import { CHECK_LEVELS, type CheckItem } from '@sfr/contract';
import { inEnglish } from '@sfr/messages';

import type { Finding } from './Finding';

const ITEMS_PER_KIND = 200;
export const DOCUMENTS_NAMED = 20;

/** Gathers equal findings into one item with its orders. The list stays small however many orders there are. */
export const createCheckList = () => {
  const items = new Map<string, CheckItem & { lastDocument?: number }>();
  const itemsOfKind = new Map<string, number>();
  const leftOut = new Set<string>();

  const itemFor = ({ kind, level, why, fix }: Finding) => {
    const key = JSON.stringify([why, fix]);
    const count = itemsOfKind.get(kind) ?? 0;
    if (items.has(key)) return items.get(key);
    if (count === ITEMS_PER_KIND) {
      leftOut.add(key);
      return undefined;
    }
    itemsOfKind.set(kind, count + 1);
    return items.set(key, { kind, level, message: inEnglish(why), why, fix, orders: 0, documents: [] }).get(key);
  };

  return {
    /** Without a document, the finding is about the export as a whole. */
    add: (finding: Finding, document?: number) => {
      const item = itemFor(finding);
      if (!item || document === undefined || item.lastDocument === document) return;
      item.lastDocument = document;
      item.orders += 1;
      if (item.documents.length < DOCUMENTS_NAMED) item.documents.push(document);
    },
    /** The gravest first. */
    items: (): CheckItem[] =>
      [...items.values()]
        .map(({ lastDocument, ...item }) => item)
        .sort((a, b) => CHECK_LEVELS.indexOf(a.level) - CHECK_LEVELS.indexOf(b.level)),
    itemsLeftOut: () => leftOut.size,
  };
};
