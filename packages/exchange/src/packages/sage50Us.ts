import type { AccountingPackage } from './types';

export const sage50Us: AccountingPackage = {
  id: 'sage50-us',
  name: 'Sage 50 US',
  dateOrder: 'mdy',
  files: [
    {
      kind: 'portfolio',
      title: 'Aged Receivables',
      steps: {
        en: 'Reports & Forms > Accounts Receivable > Aged Receivables. Under Columns add Date and Date Due, then Excel.',
        es: 'Reports & Forms > Accounts Receivable > Aged Receivables. En Columns agregue Date y Date Due, y pulse Excel.',
      },
      signs: 'Customer ID, Invoice/CM #, Amount Due',
      headings: { number: 'Invoice/CM #', order: 'P.O. No' },
      hasBareSubtotals: true,
    },
  ],
};
