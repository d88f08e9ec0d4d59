import { plainText } from '@sfr/messages';

/** A record as an earlier release stored it. */
export type Loose = Record<string, unknown>;

export interface Located {
  collection: string;
  record: Loose;
}

const withCodedRejection = ({ rejectReason, ...record }: Loose): Loose => ({
  ...record,
  rejectReason: typeof rejectReason === 'string' ? plainText(rejectReason) : null,
});

/** Sentences became messages, each line got a tax rate, and outcomes began to take their revisions from the upload counter. */
const toFormat2 = ({ collection, record }: Located): Located => {
  if (collection === 'orders') {
    const lines = (record.lines as Loose[]).map((line) => ({ ...line, taxRate: record.taxRate }));
    return { collection, record: { ...withCodedRejection(record), lines } };
  }
  if (collection === 'customers') return { collection, record: withCodedRejection(record) };
  if (collection === 'visits') return { collection, record: { ...withCodedRejection(record), revision: null } };
  if (collection !== 'ledger') return { collection, record };

  const log = (record.log as Loose[]).map((entry) => ({ ...entry, steps: [plainText(String(entry.message))] }));
  // Revisions compare within one install, and the counter may be below those that outcomes have been sent with.
  const installId = `${String(record.installId)}-2`;
  return { collection: 'syncNotes', record: { ...record, id: 'notes', installId, log } };
};

/**
 * The first leads from format 1 to 2, and so on. A release that changes any stored shape adds one, and a released one
 * never changes. It need not fill in a new field that has a default: the schemas run after the last.
 */
const MIGRATIONS = [toFormat2];

/** The version of everything that is stored. Each stored value says which it has, so a kill can leave any mixture. */
export const FORMAT = MIGRATIONS.length + 1;

export const migrated = (stored: Located, format: number): Located =>
  MIGRATIONS.slice(format - 1).reduce((located, migrate) => migrate(located), stored);
