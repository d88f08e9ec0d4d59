import type { AccountingPackage } from './types';

export const businessCentral: AccountingPackage = {
  id: 'business-central',
  name: 'Business Central',
  files: [
    {
      kind: 'portfolio',
      title: 'Customer Ledger Entries',
      steps: {
        en: 'Customer Ledger Entries, filtered to Open > Share > Open in Excel.',
        es: 'Customer Ledger Entries, con el filtro Open > Share > Open in Excel.',
      },
      signs: 'Document No., Customer No., Remaining Amount',
      headings: {
        balance: 'Remaining Amt. (LCY), Remaining Amount',
        amount: 'Original Amt. (LCY), Original Amount',
        order: 'External Document No.',
      },
    },
    {
      kind: 'portfolio',
      title: 'Aged Accounts Receivable',
      steps: {
        en: 'Aged Accounts Receivable, with Print Details and Print Amounts in LCY, saved as Excel.',
        es: 'Aged Accounts Receivable, con Print Details y Print Amounts in LCY, guardado en Excel.',
      },
      signs: 'Posting Date, Document Type, Document No., Original Amount, Balance',
    },
  ],
};
