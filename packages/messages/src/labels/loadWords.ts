import { defineWords } from '../wording';

export const loadWords = defineWords({
  title: { en: 'Load list', es: 'Lista de carga' },
  about: {
    en: 'What the warehouse loads for a batch, in cases and units.',
    es: 'Lo que la bodega carga para un lote, en cajas y unidades.',
  },
  listOf: { en: 'Load list, batch {batch}', es: 'Lista de carga, lote {batch}' },
  sheets: { en: 'A sheet for each shop', es: 'Una hoja por cliente' },
  sheetsOf: { en: 'Load by customer, batch {batch}', es: 'Carga por cliente, lote {batch}' },
  sheetOf: { en: '{name} ({code}), batch {batch}', es: '{name} ({code}), lote {batch}' },
  products: {
    en: '{count, plural, one {# product} other {# products}}',
    es: '{count, plural, one {# producto} other {# productos}}',
  },
  shops: {
    en: '{count, plural, one {# shop} other {# shops}}',
    es: '{count, plural, one {# cliente} other {# clientes}}',
  },
  caseQty: { en: 'In a case', es: 'Por caja' },
  cases: { en: 'Cases', es: 'Cajas' },
  units: { en: 'Loose units', es: 'Unidades sueltas' },
  order: { en: 'Order {name}', es: 'Pedido {name}' },
  deliverOn: { en: 'Deliver on {day, date, day}', es: 'Entregar el {day, date, day}' },
  poNumber: { en: 'PO {number}', es: 'Orden de compra {number}' },
  warehouse: { en: 'For the warehouse', es: 'Para la bodega' },
});
