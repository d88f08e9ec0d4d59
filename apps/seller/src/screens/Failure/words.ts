import { defineWords } from '@sfr/messages';

export const failureWords = defineWords({
  crashed: { en: 'This screen could not be shown', es: 'No se pudo mostrar esta pantalla' },
  workIsSaved: {
    en: 'Your orders and visits are saved on this phone.',
    es: 'Sus pedidos y visitas están guardados en este teléfono.',
  },
  tryAgain: { en: 'Try again', es: 'Reintentar' },
  goBack: { en: 'Go back', es: 'Volver' },
  unopened: { en: 'Your saved data could not be opened', es: 'No se pudieron abrir sus datos guardados' },
  doNotUninstall: {
    en: 'Do not uninstall the app: that would erase orders that are not uploaded yet.',
    es: 'No desinstale la aplicación: se borrarían los pedidos que aún no se han enviado.',
  },
});
