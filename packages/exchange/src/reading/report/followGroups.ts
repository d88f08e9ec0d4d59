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

export const isDebt = ({ status }: RawRow): boolean => status !== 'draft' && status !== 'void';

const centsOf = ({ balance }: RawRow) => toCents(Number(balance ?? 0));

const totalCentsOf = (documents: RawRow[]) => documents.reduce((cents, document) => cents + centsOf(document), 0);

/** A report's totals may count its drafts, or not. */
const addsUpTo = (documents: RawRow[], total: RawRow) =>
  [documents, documents.filter(isDebt)].some((counted) => totalCentsOf(counted) === centsOf(total));

/** A subtotal is right when it equals everything since some earlier break, which allows for groups within groups. */
class RunningTotal {
  private cents = 0;
  private readonly breaks = new Set([0]);

  constructor(private readonly counts: (document: RawRow) => boolean) {}

  add(document: RawRow, startsGroup: boolean): void {
    if (startsGroup) this.breaks.add(this.cents);
    if (this.counts(document)) this.cents += centsOf(document);
  }

  bearsOut(subtotal: RawRow): boolean {
    return this.breaks.has(this.cents - centsOf(subtotal));
  }
}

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

/**
 * A row with only a customer and a figure could be a debt that lacks its date. It is a subtotal when every customer's
 * documents end with one.
 */
const closesEachCustomer = (blocks: Block[]): boolean =>
  blocks.every(({ documents }, index) => {
    const closer = blocks[index + 1]?.opener;
    return documents.every(({ customer }) => closer?.role === 'sum' && closer.label === customer);
  }) && blocks.flatMap(({ documents }) => documents).length > 1;

/** A customer named on its first document only. Without a subtotal to close the group, a blank is just a blank. */
const fillDown = ([first, ...rest]: RawRow[]) => {
  if (!first || rest.some(({ customer }) => customer !== null)) return;
  for (const column of ['customer', 'tax_id', 'branch'].filter((name) => first[name])) {
    for (const document of rest) document[column] ??= first[column];
  }
};

/** Gives each document the customer of its group, and checks each total against the documents that it covers. */
export const followGroups = (entries: Entry[], hasBareSubtotals = false) => {
  const blocks = blocksOf(entries);
  const grandTotal = grandTotalOf(blocks);
  const areRepeatsSubtotals = hasBareSubtotals || closesEachCustomer(blocks);
  const wrongSubtotals: ReportFacts['wrongSubtotals'] = [];
  const undated: RawRow[] = [];

  const runningTotals = [new RunningTotal(isDebt), new RunningTotal(() => true)];
  let subtotalled = 0;
  let isEverythingSubtotalled = true;
  let above: RawRow[] = [];
  let groupAbove: string | undefined;

  const roleOf = ({ label, values }: Entry, below: RawRow[]) => {
    const isTotal = mentionsTotal(label) || label === '' || (areRepeatsSubtotals && label === above[0]?.customer);
    if ((isTotal || label === groupAbove) && runningTotals.some((total) => total.bearsOut(values))) return 'subtotal';
    const opensGroup = label !== '' && below.length > 0 && below.every(({ customer }) => !customer);
    if (opensGroup && addsUpTo(below, values)) return 'heading';
    return isTotal ? 'wrong subtotal' : 'document';
  };

  for (const { opener, documents } of blocks) {
    const role = opener?.role === 'sum' && opener !== grandTotal ? roleOf(opener, documents) : opener?.role;
    if (opener && (role === 'subtotal' || role === 'wrong subtotal')) {
      if (above.length > 0) subtotalled += centsOf(opener.values);
      if (role === 'subtotal' && addsUpTo(above, opener.values)) fillDown(above);
      if (role === 'wrong subtotal')
        wrongSubtotals.push({ row: opener.values.row, stated: Number(opener.values.balance) });
    } else if (above.length > 0) isEverythingSubtotalled = false;
    if (opener && role === 'document') undated.push(Object.assign(opener.values, { customer: opener.label }));

    const isGroup = (role === 'label' || role === 'heading') && documents.every(({ customer }) => !customer);
    let customer: RawRow['customer'];
    for (const document of documents) {
      if (isGroup) document.customer = opener?.label;
      const startsGroup = document === documents[0] || Boolean(document.customer && document.customer !== customer);
      for (const total of runningTotals) total.add(document, startsGroup);
      customer = document.customer;
    }
    above = documents;
    groupAbove = isGroup ? opener?.label : undefined;
  }

  const hasSubtotals = isEverythingSubtotalled && above.length === 0 && subtotalled !== 0;
  const stated = grandTotal ? centsOf(grandTotal.values) : hasSubtotals ? subtotalled : null;
  const all = blocks.flatMap(({ documents }) => documents);
  const total = stated === totalCentsOf(all) ? totalCentsOf(all.filter(isDebt)) : stated;
  return { undated, total: total === null ? null : fromCents(total), wrongSubtotals };
};
