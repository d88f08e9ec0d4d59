import type { AccountingPackage } from './types';

export const sage50Uk: AccountingPackage = {
  id: 'sage50-uk',
  name: 'Sage 50 UK',
  format: 'sage50',
  dateOrder: 'dmy',
  files: [
    {
      kind: 'portfolio',
      title: 'Aged Debtors Analysis (Detailed)',
      steps: {
        en: 'Customers > Reports > Aged debtors > Aged Debtors Analysis (Detailed) > Export as CSV or Excel.',
        es: 'Customers > Reports > Aged debtors > Aged Debtors Analysis (Detailed) > Export, como CSV o Excel.',
      },
      signs: 'Type, Ref, Balance, Future, Period 1',
      // "No" is the ledger's own count, and "Ref" the number that the customer knows.
      headings: { number: 'Ref' },
    },
  ],
};
