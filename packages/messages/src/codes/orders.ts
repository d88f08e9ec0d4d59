import { defineWords } from '../wording';

export const orderCodes = defineWords({
  product_discontinued: { en: 'No longer in the catalogue', es: 'Ya no está en el catálogo' },
  product_restricted: { en: 'Not on your product list', es: 'No está en su lista de productos' },
  product_has_no_price: { en: 'Has no price', es: 'No tiene precio' },
  product_out_of_stock: { en: 'Out of stock', es: 'Agotado' },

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
