import type { AccountingPackage } from './types';

export const quickBooksDesktop: AccountingPackage = {
  id: 'quickbooks-desktop',
  name: 'QuickBooks Desktop',
  format: 'quickbooks-iif',
  files: [
    {
      kind: 'portfolio',
      title: 'A/R Aging Detail',
      steps: {
        en: 'Reports > Customers & Receivables > A/R Aging Detail > Excel.',
        es: 'Reports > Customers & Receivables > A/R Aging Detail > Excel.',
      },
      signs: 'Type, Num, Name, Aging, Open Balance',
      headings: { customer: 'Name', order: 'P. O. #' },
    },
  ],
};
