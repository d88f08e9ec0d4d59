import { fromCents, toCents } from '@sfr/domain';

import type { RawRow } from '../readLines';
import type { ReportFacts } from '../table';
import { isBareTotal, isGrandTotal, mentionsTotal } from '../totalWords';

import type { ReportLine } from './classifyLines';

export interface Entry extends Pick<ReportLine, 'role' | 'label'> {
  values: RawRow;
}

/** A label or a sum, and the documents that follow it without a break. */
interface Block {
  opener: Entry | undefined;
  documents: RawRow[];
}

const centsOf = ({ balance }: RawRow) => toCents(Number(balance ?? 0));

const totalCentsOf = (documents: RawRow[]) => documents.reduce((cents, document) => cents + centsOf(document), 0);

const blocksOf = (entries: Entry[]): Block[] => {
  let block: Block = { opener: undefined, documents: [] };
  const blocks = [block];
  for (const entry of entries) {
    if (entry.role === 'document') block.documents.push(entry.values);
    else blocks.push((block = { opener: entry, documents: [] }));
  }
  return blocks;
};

/** The line that totals the whole report: one that says so, or a plain "Total" that closes no group of its own. */
const grandTotalOf = (blocks: Block[]): Entry | undefined => {
  const filled = blocks.flatMap((block, index) => (block.documents.length > 0 ? [index] : []));
  const sumsIn = (some: Block[]) => some.flatMap(({ opener }) => (opener?.role === 'sum' ? [opener] : []));
  const isPlain = ({ label }: Entry) => label === '' || isBareTotal(label);
  const below = sumsIn(blocks.slice((filled.at(-1) ?? 0) + 1));
  const above = sumsIn(blocks.slice(0, (filled[0] ?? 0) + 1));

  const stated = [...below, ...above].find(({ label }) => isGrandTotal(label));
  if (stated) return stated;
  const plain = sumsIn(blocks).filter(isPlain);
  const last = below.filter(isPlain).at(-1);
  if (plain.length === 1) return last ?? above.find(isPlain);
  return last === below[0] ? undefined : last;
};

/** A customer named on its first document only. Without a subtotal to close the group, a blank is just a blank. */
const fillDown = (documents: RawRow[]) => {
  const [first, ...rest] = documents;
  if (rest.every(({ customer }) => customer === null)) for (const document of rest) document.customer = first?.customer;
};

/** Gives each document the customer of its group, and checks each total against the documents that it covers. */
export const followGroups = (entries: Entry[]) => {
  const blocks = blocksOf(entries);
  const grandTotal = grandTotalOf(blocks);
  const wrongSubtotals: ReportFacts['wrongSubtotals'] = [];
  const undated: RawRow[] = [];

  // A subtotal is right when it equals everything since some earlier break, which allows for groups within groups.
  const breaks = new Set([0]);
  let running = 0;
  let subtotalled = 0;
  let isEverythingSubtotalled = true;
  let above: RawRow[] = [];
  let groupAbove: string | undefined;

  const roleOf = ({ label, values }: Entry, below: RawRow[]) => {
    const closesGroup = mentionsTotal(label) || label === '' || label === groupAbove;
    if (closesGroup && breaks.has(running - centsOf(values))) return 'subtotal';
    const opensGroup = label !== '' && below.length > 0 && below.every(({ customer }) => !customer);
    if (opensGroup && totalCentsOf(below) === centsOf(values)) return 'heading';
    return mentionsTotal(label) ? 'wrong subtotal' : 'document';
  };

  for (const { opener, documents } of blocks) {
    const role = opener?.role === 'sum' && opener !== grandTotal ? roleOf(opener, documents) : opener?.role;
    if (opener && (role === 'subtotal' || role === 'wrong subtotal')) {
      if (above.length > 0) subtotalled += centsOf(opener.values);
      if (role === 'subtotal' && totalCentsOf(above) === centsOf(opener.values)) fillDown(above);
      if (role === 'wrong subtotal')
        wrongSubtotals.push({ row: opener.values.row, stated: Number(opener.values.balance) });
    } else if (above.length > 0) isEverythingSubtotalled = false;
    if (opener && role === 'document') undated.push(Object.assign(opener.values, { customer: opener.label || null }));

    const isGroup = (role === 'label' || role === 'heading') && documents.every(({ customer }) => !customer);
    let customer: RawRow['customer'];
    for (const document of documents) {
      if (isGroup) document.customer = opener?.label;
      if (document.customer && document.customer !== customer) breaks.add(running);
      customer = document.customer;
      running += centsOf(document);
    }
    if (documents.length > 0) breaks.add(running - totalCentsOf(documents));
    above = documents;
    groupAbove = isGroup ? opener?.label : undefined;
  }

  const hasSubtotals = isEverythingSubtotalled && above.length === 0 && blocks.length > 1;
  const totalOfSubtotals = hasSubtotals && subtotalled !== 0 ? fromCents(subtotalled) : null;
  const total = grandTotal ? fromCents(centsOf(grandTotal.values)) : totalOfSubtotals;
  return { undated, total, wrongSubtotals };
};
