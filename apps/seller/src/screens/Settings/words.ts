import { defineWords } from '@sfr/messages';

export const settingsWords = defineWords({
  title: { en: 'Settings', es: 'Ajustes' },
  about: { en: 'Sales Force Route {version} · {serverAddress}', es: 'Sales Force Route {version} · {serverAddress}' },
  company: { en: 'Company', es: 'Empresa' },
  companyNote: { en: 'Unsent orders stay with their company', es: 'Los pedidos sin enviar quedan en su empresa' },
  thisPhone: { en: 'This phone', es: 'Este teléfono' },
  language: { en: 'Language', es: 'Idioma' },
  sameAsPhone: { en: 'Same as the phone', es: 'El mismo del teléfono' },
  languageNotSaved: {
    en: 'The language could not be saved. Try again.',
    es: 'No se pudo guardar el idioma. Inténtelo de nuevo.',
  },
  printer: { en: 'Printer', es: 'Impresora' },
  pairPrinter: {
    en: 'Pair it in the phone’s settings, then pick it in the print dialog.',
    es: 'Vincúlela en los ajustes del teléfono y elíjala al imprimir.',
  },
  printerAsks: { en: 'Asks each time. Tap to choose one.', es: 'Pregunta cada vez. Toque para elegir una.' },
  forgetPrinter: { en: 'Forget this printer', es: 'Olvidar esta impresora' },
  printerNotChanged: {
    en: 'The printer could not be changed. Try again.',
    es: 'No se pudo cambiar la impresora. Inténtelo de nuevo.',
  },
  printerUnreadable: {
    en: 'The saved printer could not be read. Choose it again.',
    es: 'No se pudo leer la impresora guardada. Elíjala de nuevo.',
  },
  tracking: { en: 'GPS tracking', es: 'Registro de ubicación' },
  trackingOn: {
    en: 'Company policy: your position is sent while the app is open.',
    es: 'Política de la empresa: su ubicación se envía mientras la aplicación está abierta.',
  },
  trackingOff: {
    en: 'Company policy: your movements are not recorded.',
    es: 'Política de la empresa: no se registran sus recorridos.',
  },
  on: { en: 'On', es: 'Activo' },
  off: { en: 'Off', es: 'Inactivo' },
  data: { en: 'Data on this phone', es: 'Datos en este teléfono' },
  purge: { en: 'Purge uploaded orders', es: 'Depurar pedidos enviados' },
  purgeDetail: {
    en: 'Those older than {days, number} days, or as many as you choose.',
    es: 'Los de hace más de {days, number} días, o los días que usted elija.',
  },
  purgeAdvice: {
    en: 'The office keeps these orders, but the reports on this phone will no longer count them. Drafts, ready and rejected orders are never purged.',
    es: 'La oficina conserva estos pedidos, pero los informes de este teléfono dejarán de contarlos. Los borradores y los pedidos listos o rechazados nunca se depuran.',
  },
  purgeDays: { en: 'Older than, in days', es: 'Con más de (días)' },
  purgeNow: { en: 'Purge', es: 'Depurar' },
  purged: {
    en: '{count, plural, =0 {There was nothing to purge} one {# order purged} other {# orders purged}}',
    es: '{count, plural, =0 {No había nada que depurar} one {# pedido depurado} other {# pedidos depurados}}',
  },
  clearCache: { en: 'Clear cache and download again', es: 'Borrar la caché y descargar de nuevo' },
  clearCacheDetail: {
    en: 'Your orders and visits stay. It needs a connection.',
    es: 'Sus pedidos y visitas se conservan. Necesita conexión.',
  },
  reset: { en: 'Reset company data', es: 'Restablecer datos de la empresa' },
  resetDetail: {
    en: 'Erases everything that this phone holds for this company.',
    es: 'Borra todo lo que este teléfono guarda de esta empresa.',
  },
  resetBlocked: { en: 'Reset is not possible yet', es: 'Aún no se puede restablecer' },
  resetBlockedAdvice: {
    en: 'The office does not have this work. Upload or delete it first.',
    es: 'La oficina no tiene este trabajo. Envíelo o elimínelo primero.',
  },
  goToSync: { en: 'Go to Sync', es: 'Ir a Sincronizar' },
  resetQuestion: { en: 'Reset company data?', es: '¿Restablecer los datos de la empresa?' },
  resetAdvice: {
    en: 'This erases the downloads and sent orders of {company} from this phone. The office keeps its copy.',
    es: 'Se borrarán de este teléfono las descargas y los pedidos enviados de {company}. La oficina conserva su copia.',
  },
  resetLoses: { en: '{work} will be lost.', es: 'Se perderá: {work}.' },
  resetNow: { en: 'Reset', es: 'Restablecer' },
  resetDone: {
    en: 'The data of {company} was erased from this phone',
    es: 'Los datos de {company} se borraron de este teléfono',
  },
  account: { en: 'Account', es: 'Cuenta' },
  seller: { en: 'Seller {code}', es: 'Vendedor {code}' },
  changePassword: { en: 'Change password', es: 'Cambiar contraseña' },
  signOut: { en: 'Sign out', es: 'Cerrar sesión' },
  signOutQuestion: { en: 'Sign out?', es: '¿Cerrar sesión?' },
  signOutAdvice: {
    en: 'Your work stays on this phone, and is there when you sign in again.',
    es: 'Su trabajo queda en este teléfono y estará ahí cuando vuelva a ingresar.',
  },
  ordersUnsent: {
    en: 'Some orders have not reached the office yet.',
    es: 'Algunos pedidos aún no han llegado a la oficina.',
  },
  workUnsent: {
    en: 'Some work has not reached the office yet.',
    es: 'Parte de su trabajo aún no ha llegado a la oficina.',
  },
});
