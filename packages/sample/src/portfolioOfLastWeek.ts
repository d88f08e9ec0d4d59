import { addDays } from '@sfr/domain';

import type { SampleCompany } from './types';

/** The company a week ago, before the part payments came in and with a few invoices that have been settled since. */
export const portfolioOfLastWeek = (sample: SampleCompany): SampleCompany => {
  const today = addDays(sample.today, -7);
  const open = sample.invoices
    .filter(({ issueDate }) => issueDate !== null && issueDate <= today)
    .map((invoice) => ({ ...invoice, balance: invoice.amount ?? invoice.balance }));
  const settled = open
    .filter(({ kind }, index) => kind === 'invoice' && index % 5 === 0)
    .map((invoice, index) => ({ ...invoice, number: `INV-${9_001 + index}` }));
  return { ...sample, today, invoices: [...open, ...settled] };
};
