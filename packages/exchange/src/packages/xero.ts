import type { AccountingPackage } from './types';

export const xero: AccountingPackage = {
  id: 'xero',
  name: 'Xero',
  format: 'xero',
  files: [
    {
      kind: 'portfolio',
      title: 'Aged Receivables Detail',
      steps: {
        en: 'Reporting > Aged Receivables Detail > Export > Excel.',
        es: 'Reporting > Aged Receivables Detail > Export > Excel.',
      },
      signs: 'Invoice Number, Due Date, Older, Total',
      headings: { customer: 'Contact Account Number, Contact', balance: 'Total', order: 'Invoice Reference' },
    },
    {
      kind: 'portfolio',
      title: 'Sales invoices',
      steps: {
        en: 'Sales > Invoices > Export. It has a row for each line, so count repeated rows once.',
        es: 'Sales > Invoices > Export. Trae una fila por línea: cuente una sola vez las filas repetidas.',
      },
      signs: 'ContactName, InvoiceNumber, InvoiceAmountDue',
      headings: { balance: 'InvoiceAmountDue', amount: 'Total', order: 'Reference' },
      statuses: { draft: 'Submitted' },
    },
    {
      kind: 'customers',
      title: 'Contacts',
      steps: { en: 'Contacts > Customers > Export.', es: 'Contacts > Customers > Export.' },
      signs: 'ContactName, AccountNumber, POAddressLine1',
      headings: { name: 'ContactName', address: 'SAAddressLine1', area: 'SACity', terms_days: 'DueDateSalesDay' },
      derived: {
        address: (under) => under('SAAddressLine1') || under('POAddressLine1'),
        area: (under) => under('SACity') || under('POCity'),
        phone: (under) => under('PhoneNumber') || under('MobileNumber'),
        // "The 20th of the following month" is no number of days, and is left as words to be refused.
        terms_days: (under) =>
          `${under('DueDateSalesDay')} ${under('DueDateSalesTerm').replace('DAYSAFTERBILLDATE', '')}`,
      },
    },
    {
      kind: 'products',
      title: 'Products and services',
      steps: {
        en: 'Sales > Products and services > Export > CSV.',
        es: 'Sales > Products and services > Export > CSV.',
      },
      signs: 'ItemCode, ItemName, SalesUnitPrice',
      headings: { stock: 'Quantity', tax_pct: 'SalesTaxRate' },
    },
  ],
};
