import { defineWords } from '@sfr/messages';

export const historyWords = defineWords({
  title: { en: 'History', es: 'Historial' },
  summary: {
    en: '{orders, plural, one {# order} other {# orders}}, {noSales, plural, one {# no-sale} other {# no-sales}}',
    es: '{orders, plural, one {# pedido} other {# pedidos}}, {noSales, plural, one {# no venta} other {# no ventas}}',
  },
  asOf: { en: 'As of {at, date, moment}', es: 'Al {at, date, moment}' },
  notFetched: { en: 'History not fetched yet', es: 'Aún no se descarga el historial' },
  empty: { en: 'No orders or visits yet', es: 'Aún no hay pedidos ni visitas' },
  fetchOnce: {
    en: 'Fetch history once, and past orders stay on this phone.',
    es: 'Descargue el historial una vez y los pedidos anteriores quedarán en este teléfono.',
  },
  again: { en: 'Order again', es: 'Repetir pedido' },
});
