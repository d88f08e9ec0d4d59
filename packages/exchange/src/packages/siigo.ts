import type { AccountingPackage } from './types';

const KIND_OF_PREFIX = new Map([
  ['RC-', 'payment'],
  ['NC-', 'credit_note'],
]);

export const siigo: AccountingPackage = {
  id: 'siigo',
  name: 'Siigo',
  format: 'siigo',
  dateOrder: 'dmy',
  files: [
    {
      kind: 'portfolio',
      title: 'Cuentas por cobrar detallada por documento',
      steps: {
        en: 'Reportes > Clientes y proveedores > Cuentas por cobrar detallada por documento, downloaded as Excel.',
        es: 'Reportes > Clientes y proveedores > Cuentas por cobrar detallada por documento, descargado en Excel.',
      },
      signs: 'Identificación, Documento, Saldo a favor, Total cartera',
      headings: { balance: 'Total cartera' },
      derived: { kind: (under) => KIND_OF_PREFIX.get(under('Documento').slice(0, 3)) ?? '' },
    },
    {
      kind: 'products',
      title: 'Productos y servicios',
      steps: {
        en: 'The workbook of products and services, in the layout of its import template.',
        es: 'El libro de productos y servicios, con el formato de su plantilla de importación.',
      },
      signs: 'Código del Producto, Código Impuesto Cargo, Precio de venta 1',
      headings: {
        name: 'Nombre del Producto / Servicio',
        category: 'Categoría de Inventarios / Servicios',
        tax_pct: 'Código Impuesto Cargo',
      },
      // It puts its own number before each name: "1-Productos".
      derived: { category: (under) => under('Categoría de Inventarios / Servicios').replace(/^\d+-/, '') },
      mainList: '1',
    },
  ],
};
