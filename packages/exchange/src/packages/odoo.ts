import type { AccountingPackage } from './types';

export const odoo: AccountingPackage = {
  id: 'odoo',
  name: 'Odoo',
  format: 'odoo',
  files: [
    {
      kind: 'portfolio',
      title: 'Customer invoices',
      steps: {
        en: 'Accounting > Customers > Invoices. Show the Amount Due column, then Export All.',
        es: 'Contabilidad > Clientes > Facturas. Muestre la columna del importe adeudado y exporte todo.',
      },
      signs: 'Number, Amount Due Signed',
      // The signed figures are in the company's currency, and negative for credit notes.
      headings: { balance: 'Amount Due Signed', amount: 'Total Signed', status: 'Status' },
    },
    {
      kind: 'products',
      title: 'Products',
      steps: {
        en: 'Sales > Products, as a list > Export All. Every product needs an internal reference.',
        es: 'Ventas > Productos, en vista de lista > Exportar todo. Cada producto necesita una referencia interna.',
      },
      signs: 'Internal Reference, Name, Sales Price',
      headings: { code: 'Internal Reference', tax_pct: 'Customer Taxes, Sales Taxes' },
    },
  ],
};
