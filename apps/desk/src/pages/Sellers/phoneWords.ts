import { defineWords } from '@sfr/messages';

export const phoneWords = defineWords({
  phones: { en: 'Phones', es: 'Teléfonos' },
  hint: {
    en: 'What each phone said at its last sync. Work done since then is not counted.',
    es: 'Lo que informó cada teléfono en su última sincronización. No incluye el trabajo hecho después.',
  },
  none: {
    en: 'A phone shows here after its first sync.',
    es: 'Cada teléfono aparece aquí después de su primera sincronización.',
  },
  seller: { en: 'Seller', es: 'Vendedor' },
  install: { en: 'Install', es: 'Instalación' },
  system: { en: 'System', es: 'Sistema' },
  version: { en: 'App version', es: 'Versión' },
  lastSync: { en: 'Last sync', es: 'Última sincronización' },
  unsent: { en: 'Unsent', es: 'Sin enviar' },
  nothing: { en: 'Nothing', es: 'Nada' },
  errors: { en: 'Phone errors', es: 'Errores de los teléfonos' },
  errorsHint: {
    en: 'They hold no customer data. Pass them on to whoever maintains the app.',
    es: 'No contienen datos de clientes. Envíelos a quien mantiene la aplicación.',
  },
  at: { en: 'When', es: 'Cuándo' },
  place: { en: 'Where', es: 'Dónde' },
  kind: { en: 'Error', es: 'Error' },
  frames: { en: 'In the code', es: 'En el código' },
});
