import type { AccountingPackage } from './types';

export const erpNext: AccountingPackage = {
  id: 'erpnext',
  name: 'ERPNext',
  format: 'erpnext',
  files: [
    {
      kind: 'portfolio',
      title: 'Accounts Receivable',
      steps: {
        en: 'Accounting > Accounts Receivable > Menu > Export.',
        es: 'Contabilidad > Cuentas por cobrar > Menú > Exportar.',
      },
      signs: 'Voucher Type, Voucher No, Outstanding Amount',
      headings: { customer: 'Party, Customer', order: 'Customer LPO' },
    },
  ],
};
