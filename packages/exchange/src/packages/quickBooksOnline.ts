import type { AccountingPackage } from './types';

export const quickBooksOnline: AccountingPackage = {
  id: 'quickbooks-online',
  name: 'QuickBooks Online',
  format: 'quickbooks-online',
  files: [
    {
      kind: 'portfolio',
      title: 'A/R Aging Detail',
      steps: {
        en: 'Reports > Accounts receivable aging detail > Export to Excel.',
        es: 'Reports > Accounts receivable aging detail > Export to Excel.',
      },
      signs: 'Transaction type, Num, Open balance',
    },
    {
      kind: 'products',
      title: 'Products and Services',
      steps: {
        en: 'Sales > Products & services > Export to Excel, then save it as XLSX. Every product needs a SKU.',
        es: 'Sales > Products & services > Export to Excel, y guárdelo como XLSX. Cada producto necesita un SKU.',
      },
      signs: 'Product/Service Name, SKU',
      headings: { name: 'Product/Service Name', tax_pct: 'Taxable' },
      // "Drinks:Cola" is the product Cola in the category Drinks.
      derived: {
        name: (under) => under('Product/Service Name').split(':').at(-1) ?? '',
        category: (under) => under('Product/Service Name').split(':').slice(0, -1).join(' / ') || under('Category'),
      },
    },
  ],
};
