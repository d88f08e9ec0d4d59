import { defineWords } from '@sfr/messages';

export const letterheadWords = defineWords({
  account: { en: 'Account {code}', es: 'Cuenta {code}' },
  taxId: { en: 'Tax ID {taxId}', es: 'Identificación {taxId}' },
});

export const receiptWords = defineWords({
  title: { en: 'Order {number}', es: 'Pedido {number}' },
  date: { en: 'Date', es: 'Fecha' },
  lines: { en: 'Lines', es: 'Líneas' },
  delivery: { en: 'Delivery', es: 'Entrega' },
  poNumber: { en: 'PO number', es: 'Orden de compra' },
  note: { en: 'Note', es: 'Nota' },
  // Alone on a receipt, “cancelado” reads as “paid” in much of Latin America.
  cancelled: { en: 'Cancelled.', es: 'Pedido cancelado: no se entregará.' },
  product: { en: 'Product', es: 'Producto' },
  qty: { en: 'Qty', es: 'Cant.' },
  price: { en: 'Price', es: 'Precio' },
  discount: { en: 'Discount', es: 'Descuento' },
  taxRate: { en: 'Tax', es: 'Impuesto' },
  amount: { en: 'Amount', es: 'Valor' },
  subtotal: { en: 'Subtotal', es: 'Subtotal' },
  tax: { en: 'Tax {taxRate, number, percent}', es: 'Impuesto {taxRate, number, percent}' },
  taxOn: {
    en: 'Tax {taxRate, number, percent} on {net, number, money}',
    es: 'Impuesto {taxRate, number, percent} sobre {net, number, money}',
  },
  total: { en: 'Total', es: 'Total' },
  off: { en: 'less {discount, number}%', es: 'menos {discount, number}%' },
  noInvoice: {
    en: 'This confirms order {number}. It is not an invoice.',
    es: 'Esto confirma el pedido {number}. No es una factura.',
  },
});

export const printingWords = defineWords({
  notPrinted: { en: 'Could not print. Try again.', es: 'No se pudo imprimir. Inténtelo de nuevo.' },
  notShared: { en: 'Could not share it. Try again.', es: 'No se pudo compartir. Inténtelo de nuevo.' },
  copied: { en: 'Copied. Paste it into the chat.', es: 'Copiado. Péguelo en el chat.' },
});
