import { defineWords } from '@sfr/messages';

export const todayWords = defineWords({
  progress: { en: 'Stops done', es: 'Paradas hechas' },
  sales: { en: 'Sales with tax', es: 'Ventas con impuestos' },
  noSales: { en: 'No-sales', es: 'No ventas' },
  collected: { en: 'Collected', es: 'Recaudado' },
  orders: { en: 'Orders', es: 'Pedidos' },
  lastSync: { en: 'Last sync', es: 'Última sincronización' },
  title: { en: 'Today', es: 'Hoy' },
  purpose: {
    en: 'What each seller has uploaded so far. The page refreshes itself.',
    es: 'Lo que cada vendedor ha enviado hasta ahora. La página se actualiza sola.',
  },
  sellersOn: { en: 'Sellers, {date, date, longDay}', es: 'Vendedores, {date, date, longDay}' },
  sellers: { en: 'Sellers', es: 'Vendedores' },
  noSellers: {
    en: 'There are no sellers yet. Add one on the Sellers page.',
    es: 'Aún no hay vendedores. Agregue uno en la página Vendedores.',
  },
  map: { en: 'Tracks and stops', es: 'Recorridos y paradas' },
  trackingOff: {
    en: 'Tracking is off in Settings, so phones send no positions.',
    es: 'El registro de ubicación está apagado en Ajustes, así que los teléfonos no envían ubicaciones.',
  },
  doneOf: { en: '{done, number} of {planned, number}', es: '{done, number} de {planned, number}' },
  lastSeen: { en: '{name}, {at, date, time}', es: '{name}, {at, date, time}' },
  mapbox: { en: '© Mapbox', es: '© Mapbox' },
  openStreetMap: { en: '© OpenStreetMap', es: '© OpenStreetMap' },
  improveMap: { en: 'Improve this map', es: 'Mejorar este mapa' },
  zoomIn: { en: 'Zoom in', es: 'Acercar' },
  zoomOut: { en: 'Zoom out', es: 'Alejar' },
  nothingToDraw: {
    en: 'Nothing to draw yet. Tracks show as phones send positions, and stops once their customers have one.',
    es: 'Aún no hay nada que dibujar. Los recorridos aparecen cuando los teléfonos envían su ubicación, y las paradas cuando sus clientes tienen una.',
  },
});

export const stopStatusWords = defineWords({
  pending: { en: 'Pending', es: 'Pendiente' },
  ordered: { en: 'Ordered', es: 'Con pedido' },
  no_sale: { en: 'No sale', es: 'No venta' },
});
