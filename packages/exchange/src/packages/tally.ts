import type { AccountingPackage } from './types';

export const tally: AccountingPackage = {
  id: 'tally',
  name: 'Tally',
  dateOrder: 'dmy',
  files: [
    {
      kind: 'portfolio',
      title: 'Bills Receivable',
      steps: {
        en: 'Display More Reports > Statements of Accounts > Outstandings > Receivables > Export.',
        es: 'Display More Reports > Statements of Accounts > Outstandings > Receivables > Export.',
      },
      signs: "Ref. No., Party's Name, Pending Amount",
      derived: {
        kind: (under) => (under('Ref. No.') === 'On Account' && /cr$/i.test(under('Pending Amount')) ? 'payment' : ''),
      },
    },
  ],
};
