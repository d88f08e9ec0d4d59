import type { RawRow } from '../readLines';

const isCredit = ({ kind }: RawRow) => kind === 'credit_note' || kind === 'payment';

/** Some packages print credits as positive and leave it to the kind. A file that signs any credit signs them all. */
export const signCredits = (documents: RawRow[]): void => {
  const credits = documents.filter(isCredit);
  if (credits.some(({ balance }) => Number(balance) < 0)) return;
  for (const credit of credits) if (typeof credit.balance === 'number') credit.balance = 0 - credit.balance;
};
