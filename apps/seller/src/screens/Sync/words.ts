import { defineWords } from '@sfr/messages';

export const syncWords = defineWords({
  title: { en: 'Sync', es: 'Sincronizar' },
  syncAll: { en: 'Sync all', es: 'Sincronizar todo' },
  finished: { en: 'Sync finished', es: 'Sincronización terminada' },
  finishedWithNews: {
    en: 'Sync finished. The office has news: see the results.',
    es: 'Sincronización terminada. Hay novedades de la oficina: vea los resultados.',
  },
  notAllWentUp: {
    en: 'Some records did not go up. See the results.',
    es: 'Algunos registros no se enviaron. Vea los resultados.',
  },
  expired: { en: 'Your sign-in has expired', es: 'Su sesión venció' },
  expiredAdvice: {
    en: 'You can keep working. Sign in again to sync.',
    es: 'Puede seguir trabajando. Ingrese de nuevo para sincronizar.',
  },
  signIn: { en: 'Sign in', es: 'Ingresar' },
  parts: { en: 'One part at a time', es: 'Por partes' },
  downloadMaster: { en: 'Download master data', es: 'Descargar datos maestros' },
  upload: { en: 'Upload orders', es: 'Enviar pedidos' },
  fetchHistory: { en: 'Fetch history', es: 'Descargar historial' },
  last: { en: 'Last: {at, date, moment}', es: 'Última vez: {at, date, moment}' },
  never: { en: 'Never done', es: 'Nunca' },
  recent: { en: 'Recent syncs', es: 'Sincronizaciones recientes' },
  results: { en: 'Results of the last sync', es: 'Resultados de la última sincronización' },
  doing: { en: '{activity}…', es: '{activity}…' },
  doingOf: { en: '{activity}: {done, number} of {total, number}', es: '{activity}: {done, number} de {total, number}' },
  noMasterData: { en: 'No master data', es: 'Sin datos maestros' },
  noMasterDataAdvice: {
    en: 'Download it to get your route, customers, products and debts.',
    es: 'Descárguelos para tener su ruta, clientes, productos y cartera.',
  },
  pending: {
    en: '{count, plural, one {# order pending upload} other {# orders pending upload}}',
    es: '{count, plural, one {# pedido por enviar} other {# pedidos por enviar}}',
  },
  alsoWaiting: { en: 'Also waiting: {work}', es: 'También por enviar: {work}' },
  drafts: {
    en: '{count, plural, one {# draft} other {# drafts}} will not go up until confirmed',
    es: '{count, plural, one {# borrador no se enviará hasta que lo confirme} other {# borradores no se enviarán hasta que los confirme}}',
  },
  toCorrect: { en: '{work} to correct', es: 'Por corregir: {work}' },
  online: { en: 'Online', es: 'Con conexión' },
  offline: { en: 'No connection', es: 'Sin conexión' },
  connectionUnknown: { en: 'Connection unknown', es: 'Conexión desconocida' },
  seeOrders: { en: 'See orders', es: 'Ver pedidos' },
  done: { en: 'Done', es: 'Listo' },
  partial: { en: 'Partial', es: 'Parcial' },
  failed: { en: 'Failed', es: 'Falló' },
  skipped: { en: 'Skipped', es: 'Omitido' },
});

export const syncLogWords = defineWords({
  master: { en: 'Master data', es: 'Datos maestros' },
  upload: { en: 'Upload', es: 'Envío' },
  history: { en: 'History', es: 'Historial' },
  debts: { en: 'Debts', es: 'Cartera' },
});
