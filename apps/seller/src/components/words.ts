import { defineWords } from '@sfr/messages';

export const kitWords = defineWords({
  keepEditing: { en: 'Keep editing', es: 'Seguir editando' },
  discard: { en: 'Discard', es: 'Descartar' },
  notSavedYet: { en: 'What you typed is not saved yet.', es: 'Lo que escribió aún no está guardado.' },
  discardTitle: { en: 'Discard your changes?', es: '¿Descartar los cambios?' },
  back: { en: 'Back', es: 'Volver' },
  cancel: { en: 'Cancel', es: 'Cancelar' },
  closeDialog: { en: 'Dismiss', es: 'Salir de la ventana' },
  close: { en: 'Close', es: 'Cerrar' },
  settings: { en: 'Settings', es: 'Ajustes' },
  closeSearch: { en: 'Close search', es: 'Cerrar la búsqueda' },
  clearSearch: { en: 'Clear search', es: 'Borrar la búsqueda' },
  showTyped: { en: 'Show what is typed', es: 'Mostrar lo escrito' },
  hideTyped: { en: 'Hide what is typed', es: 'Ocultar lo escrito' },
  downloadOnce: {
    en: 'Download master data once, and it stays on this phone.',
    es: 'Descargue los datos maestros una vez y quedarán en este teléfono.',
  },
  typedCases: {
    en: '{cases, plural, one {# case} other {# cases}} + {units}',
    es: '{cases, plural, one {# caja} other {# cajas}} + {units}',
  },
  keypad: { en: 'Keypad', es: 'Teclado' },
  goToSync: { en: 'Go to Sync', es: 'Ir a Sincronizar' },
  lines: {
    en: '{count, plural, one {# line} other {# lines}}',
    es: '{count, plural, one {# línea} other {# líneas}}',
  },
});

export const missingWords = defineWords({
  customers: { en: 'No customers yet', es: 'Aún no hay clientes' },
  products: { en: 'No products yet', es: 'Aún no hay productos' },
  route: { en: 'No route yet', es: 'Aún no hay ruta' },
});

export const statusWords = defineWords({
  draft: { en: 'Draft', es: 'Borrador' },
  ready: { en: 'Ready', es: 'Listo' },
  sent: { en: 'Sent', es: 'Enviado' },
  rejected: { en: 'Rejected', es: 'Rechazado' },
  held: { en: 'Held', es: 'Retenido' },
  cancelled: { en: 'Cancelled', es: 'Cancelado' },
  pending: { en: 'Pending', es: 'Pendiente' },
  ordered: { en: 'Ordered', es: 'Con pedido' },
  noSale: { en: 'No sale', es: 'No venta' },
});

export const keyWords = defineWords({
  point: { en: 'Decimal point', es: 'Separador decimal' },
  erase: { en: 'Erase', es: 'Borrar' },
  cases: { en: 'Cases', es: 'Cajas' },
  hide: { en: 'Hide the keypad', es: 'Ocultar el teclado' },
  previous: { en: 'Previous product', es: 'Producto anterior' },
  next: { en: 'Next product', es: 'Producto siguiente' },
});
