import { defineWords } from '../wording';

export const reportWords = defineWords({
  total: { en: 'Total', es: 'Total' },
  sheet: { en: 'Report', es: 'Informe' },
  oneDay: { en: '{day, date, day}', es: '{day, date, day}' },
  fromTo: { en: '{from, date, day} to {to, date, day}', es: 'Del {from, date, day} al {to, date, day}' },
  from: { en: 'From {from, date, day}', es: 'Desde el {from, date, day}' },
  upTo: { en: 'Up to {to, date, day}', es: 'Hasta el {to, date, day}' },
  allDays: { en: 'All days', es: 'Todos los días' },

  code: { en: 'Code', es: 'Código' },
  quantity: { en: 'Quantity', es: 'Cantidad' },
  orders: { en: 'Orders', es: 'Pedidos' },
  net: { en: 'Net', es: 'Neto' },
  tax: { en: 'Tax', es: 'Impuesto' },
  amount: { en: 'Amount', es: 'Valor' },
  taxRate: { en: 'Tax rate', es: 'Tarifa' },
  document: { en: 'Document', es: 'Documento' },

  sales: { en: 'Sales', es: 'Ventas' },
  salesAbout: {
    en: 'What was sold. Withdrawn and cancelled orders are left out.',
    es: 'Lo que se vendió, sin los pedidos retirados ni los cancelados.',
  },
  salesBy: { en: 'Sales by {by}', es: 'Ventas por {by}' },
  noSupplier: { en: 'No supplier', es: 'Sin proveedor' },
  taxSummary: { en: 'Tax summary', es: 'Resumen de impuestos' },
  taxAbout: {
    en: 'The taxable base and the tax charged, at each rate.',
    es: 'La base gravable y el impuesto cobrado, por tarifa.',
  },
  taxBy: { en: 'Tax by {by}', es: 'Impuesto por {by}' },

  ageing: { en: 'Ageing', es: 'Cartera por edades' },
  ageingAbout: {
    en: 'What customers owe, by how long it is overdue.',
    es: 'Lo que deben los clientes, según los días de vencido.',
  },
  ageingBy: { en: 'Ageing by {by}', es: 'Cartera por {by}' },
  overdue: { en: 'Overdue', es: 'Vencido' },
  credits: { en: 'Credits', es: 'A favor' },
  totalDue: { en: 'Total due', es: 'Saldo total' },

  noSales: { en: 'No-sales', es: 'No ventas' },
  noSalesAbout: {
    en: 'Visits that ended without an order, and the share that each group has of them.',
    es: 'Visitas que terminaron sin pedido, y la parte que le corresponde a cada grupo.',
  },
  noSalesBy: { en: 'No-sales by {by}', es: 'No ventas por {by}' },
  shareOfNoSales: { en: 'Share of all no-sales', es: 'Parte de las no ventas' },
  visits: { en: 'Visits', es: 'Visitas' },
  visitsAbout: {
    en: 'Visits planned, made and missed, with strike rate, compliance and coverage.',
    es: 'Visitas programadas, hechas y no hechas, con efectividad, cumplimiento y cobertura.',
  },
  visitsBy: { en: 'Visits by {by}', es: 'Visitas por {by}' },
  planned: { en: 'Planned', es: 'Programadas' },
  made: { en: 'Made', es: 'Hechas' },
  visited: { en: 'Visited', es: 'Visitados' },
  ordered: { en: 'Ordered', es: 'Con pedido' },
  noSale: { en: 'No sale', es: 'Sin venta' },
  missed: { en: 'Missed', es: 'No hechas' },
  notSynced: { en: 'Not synced', es: 'Sin sincronizar' },
  strikeRate: { en: 'Strike rate (of visits made)', es: 'Efectividad (de las hechas)' },
  strikeRateOfVisited: { en: 'Strike rate (of visited)', es: 'Efectividad (de los visitados)' },
  compliance: { en: 'Compliance (of visits planned)', es: 'Cumplimiento (de las programadas)' },
  coverage: { en: 'Coverage (of assigned customers)', es: 'Cobertura (de los clientes asignados)' },
  dailySummary: { en: 'Daily summary', es: 'Resumen diario' },
  reasons: { en: 'Reasons', es: 'Motivos' },
  reconciliation: { en: 'Reconciliation', es: 'Conciliación' },
  reconciliationAbout: {
    en: 'Received orders = exported + waiting + held + withdrawn + cancelled, in count and money.',
    es: 'Pedidos recibidos = exportados + en espera + retenidos + retirados + cancelados, en cantidad y en valor.',
  },
});

/** What a report can be grouped by. Each is also the heading of its first column. */
export const groupingWords = defineWords({
  product: { en: 'Product', es: 'Producto' },
  supplier: { en: 'Supplier', es: 'Proveedor' },
  date: { en: 'Date', es: 'Fecha' },
  seller: { en: 'Seller', es: 'Vendedor' },
  customer: { en: 'Customer', es: 'Cliente' },
  area: { en: 'Area', es: 'Zona' },
  rate: { en: 'Rate', es: 'Tarifa' },
  reason: { en: 'Reason', es: 'Motivo' },
  category: { en: 'Category', es: 'Categoría' },
  state: { en: 'State', es: 'Estado' },
  batch: { en: 'Batch', es: 'Lote' },
  order: { en: 'Order', es: 'Pedido' },
  uninvoiced: { en: 'Uninvoiced', es: 'Sin facturar' },
});
