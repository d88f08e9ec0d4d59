import { defineWords } from '../wording';

export const orderCodes = defineWords({
  product_discontinued: { en: 'No longer in the catalogue', es: 'Ya no está en el catálogo' },
  product_restricted: { en: 'Not on your product list', es: 'No está en su lista de productos' },
  product_has_no_price: { en: 'Has no price', es: 'No tiene precio' },
  product_out_of_stock: { en: 'Out of stock', es: 'Agotado' },
  cases_and_units: {
    en: '{cases, plural, one {# case} other {# cases}}{units, plural, =0 {} other { + #}}',
    es: '{cases, plural, one {# caja} other {# cajas}}{units, plural, =0 {} other { + #}}',
  },

  invalid_qty: {
    en: 'Quantity must be a whole number from 1 to {most}',
    es: 'La cantidad debe ser un número entero de 1 a {most}',
  },
  discounts_not_allowed: { en: 'Discounts are not allowed', es: 'No se permiten descuentos' },
  discount_out_of_range: {
    en: 'Discount must be from 0 to {most, number}%',
    es: 'El descuento debe estar entre 0 y {most, number}%',
  },
  discount_too_precise: { en: 'Discount can have two decimals at most', es: 'El descuento admite hasta dos decimales' },
  invalid_price: {
    en: 'Price must be from 0 to {most, number}, with four decimals at most',
    es: 'El precio debe estar entre 0 y {most, number}, con cuatro decimales como máximo',
  },
  order_is_empty: { en: 'Add at least one product', es: 'Agregue al menos un producto' },
  order_has_too_many_lines: {
    en: 'An order holds {most} lines at most; split it',
    es: 'Un pedido admite hasta {most} líneas; divídalo',
  },
  order_total_too_large: {
    en: 'The total is too large for one order; split it',
    es: 'El total es demasiado alto para un solo pedido; divídalo',
  },
  delivery_date_passed: {
    en: 'The delivery date, {date, date, day}, has passed. Choose another.',
    es: 'La fecha de entrega, {date, date, day}, ya pasó. Elija otra.',
  },

  unknown_customer: { en: 'This customer is no longer on your list.', es: 'Este cliente ya no está en su lista.' },
  unknown_barcode: { en: 'Product not in catalogue', es: 'El producto no está en el catálogo' },
  no_history: { en: 'No history for suggestion', es: 'No hay historial para sugerir' },
  nothing_to_suggest: {
    en: 'None of their usual products is available',
    es: 'Ninguno de sus productos habituales está disponible',
  },
  already_in_order: { en: 'Already in this order', es: 'Ya está en este pedido' },
  flagged_line: {
    en: '{product}: {problem}. Change or remove that line first.',
    es: '{product}: {problem}. Cambie o quite esa línea primero.',
  },
  prices_changed: {
    en: 'Prices have changed. Check them and confirm again.',
    es: 'Los precios cambiaron. Revíselos y confirme de nuevo.',
  },
  order_gone: { en: 'This order has been deleted.', es: 'Este pedido fue eliminado.' },
  order_confirmed: { en: 'A confirmed order cannot be changed.', es: 'Un pedido confirmado no se puede cambiar.' },
  order_sent: {
    en: 'A sent order cannot be deleted. Ring the office.',
    es: 'Un pedido enviado no se puede eliminar. Llame a la oficina.',
  },
  order_uploaded: {
    en: 'This order may have reached the office, so it cannot be reopened.',
    es: 'Este pedido pudo haber llegado a la oficina, así que no se puede reabrir.',
  },

  report_needs_batch: {
    en: 'A load list is for one batch. Give its number',
    es: 'La lista de carga es de un lote. Indique su número',
  },
  report_takes_no_batch: { en: 'The report "{name}" is not for a batch', es: 'El informe "{name}" no es de un lote' },
  report_takes_only_batch: {
    en: 'The report "{name}" is for a batch, and takes no days',
    es: 'El informe "{name}" es de un lote y no admite fechas',
  },
  batch_has_no_goods: {
    en: 'Batch {batch} holds payments, so there is nothing to load',
    es: 'El lote {batch} es de pagos, así que no hay nada que cargar',
  },
  bad_decimals: { en: 'Orders are rounded to 0 or 2 decimals', es: 'Los pedidos se redondean a 0 o 2 decimales' },
  subject_price_break: {
    en: '{product} in {list}, from {minQty, number}',
    es: '{product} en {list}, desde {minQty, number}',
  },
  idle_price_breaks: {
    en: 'A price from a quantity applies only below an ordinary price. These products have one that is not: {products}.',
    es: 'Un precio por cantidad solo se aplica si es menor que el precio normal. Estos productos tienen uno que no lo es: {products}.',
  },

  wrong_line_total: {
    en: 'The line total should be {total, number, money}',
    es: 'El total de la línea debe ser {total, number, money}',
  },
  wrong_order_totals: {
    en: 'The totals do not add up: the subtotal should be {subtotal, number, money}, the tax {tax, number, money} and the total {total, number, money}',
    es: 'Los totales no cuadran: el subtotal debe ser {subtotal, number, money}, el impuesto {tax, number, money} y el total {total, number, money}',
  },
  line_problem: { en: '{product}: {problem}', es: '{product}: {problem}' },
  line_problems: {
    en: '{problems}{more, plural, =0 {} other {; and # more}}',
    es: '{problems}{more, plural, =0 {} other {; y # más}}',
  },

  held_after_restore: {
    en: 'The server was restored from a backup, and this order may have been exported since. Look for it in accounting first',
    es: 'El servidor se restauró desde una copia de seguridad y este pedido pudo haberse exportado después. Búsquelo primero en contabilidad',
  },
  held_for_tax_rate: {
    en: "It was taken at a tax rate of {taken, number}, and the company's is {current, number}",
    es: 'Se tomó con un impuesto del {taken, number, percent}, y el de la empresa es del {current, number, percent}',
  },
  held_for_product_tax: {
    en: '{product} was taken at a tax of {taken, number, percent}, and its rate is {current, number, percent}',
    es: '{product} se tomó con un impuesto del {taken, number, percent}, y su tarifa es del {current, number, percent}',
  },
  held_for_exempt_customer: {
    en: 'It was taken with tax, and the customer is exempt',
    es: 'Se tomó con impuesto, y el cliente está exento',
  },
  held_for_rounding: {
    en: 'Its amounts are not rounded to the decimals that the company uses',
    es: 'Sus valores no están redondeados a los decimales que usa la empresa',
  },
  held_for_other_seller: {
    en: 'The customer now belongs to another seller',
    es: 'El cliente ahora es de otro vendedor',
  },
  held_for_future_date: {
    en: 'It is dated {date, date, day}, which was in the future when it arrived',
    es: 'Tiene fecha del {date, date, day}, posterior al día en que llegó',
  },
  held_for_both: { en: '{first}. {second}', es: '{first}. {second}' },
});
