import { defineWords } from '@sfr/messages';

export const scannerWords = defineWords({
  title: { en: 'Scan', es: 'Escanear' },
  hint: { en: 'Hold a barcode inside the frame', es: 'Ponga el código dentro del recuadro' },
  barcode: { en: 'Barcode {barcode}', es: 'Código {barcode}' },
  inOrder: { en: '{qty, number} in this order', es: '{qty, number} en este pedido' },
  done: { en: 'Done', es: 'Listo' },
});
