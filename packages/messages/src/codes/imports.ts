import { defineWords } from '../wording';

/** What an import says about its rows, once they are compared with the stored data. */
export const importCodes = defineWords({
  job_starting: { en: 'Starting', es: 'Iniciando' },
  import_opening: { en: 'Opening the file', es: 'Abriendo el archivo' },
  import_reading: { en: 'Reading rows', es: 'Leyendo filas' },
  import_comparing: { en: 'Comparing with the stored data', es: 'Comparando con los datos guardados' },
  import_saving: { en: 'Saving', es: 'Guardando' },

  import_refused: {
    en: 'Nothing was imported: {count, plural, one {# problem} other {# problems}}.',
    es: 'No se importó nada: {count, plural, one {# problema} other {# problemas}}.',
  },
  import_unconfirmed: {
    en: 'Nothing was imported: this needs confirming.',
    es: 'No se importó nada: hay que confirmarlo.',
  },
  import_lines: { en: '{first}\n{rest}', es: '{first}\n{rest}' },
  import_more_problems: { en: '…and {count, number} more', es: '…y {count, number} más' },
  import_row: { en: 'Row {row}', es: 'Fila {row}' },
  import_problem_at: { en: '{place}: {why}', es: '{place}: {why}' },

  import_no_rows: { en: 'There are no rows under the headings.', es: 'No hay filas bajo los encabezados.' },
  import_contradiction: {
    en: 'Row {row} is the same record, with another {column}. Keep one of the two',
    es: 'La fila {row} es el mismo registro, con otro valor en {column}. Deje solo una de las dos',
  },
  import_unknown_code: {
    en: '{column, select, customer {No customer has this code. Import customers first} other {No product has this code. Import products first}}',
    es: '{column, select, customer {Ningún cliente tiene este código. Importe primero los clientes} other {Ningún producto tiene este código. Importe primero los productos}}',
  },
  import_unknown_sellers: {
    en: 'This names {count, plural, one {# seller} other {# sellers}} not added yet: {codes}. Those rows reach no phone until a seller with that very code is added.',
    es: 'Hay {count, plural, one {# vendedor} other {# vendedores}} sin agregar: {codes}. Esas filas no llegan a ningún teléfono hasta que se agregue un vendedor con ese mismo código.',
  },
  import_earlier_code: {
    en: 'Row {row} was left out: {earlier} is an earlier code of {code}, which has its own row.',
    es: 'Se omitió la fila {row}: {earlier} es un código anterior de {code}, que tiene su propia fila.',
  },
  import_edits_kept: {
    en: "Sellers' edits to {count, plural, one {# customer} other {# customers}} ({codes}) have not been exported yet, and were kept.",
    es: 'Los cambios de los vendedores a {count, plural, one {# cliente} other {# clientes}} ({codes}) aún no se han exportado y se conservaron.',
  },
  import_unpriced_lists: {
    en: 'Default prices apply until these lists have their own: {lists}.',
    es: 'Se aplican los precios predeterminados hasta que estas listas tengan los suyos: {lists}.',
  },
  import_small_discounts: {
    en: 'Every discount is under 1%. They are percentages: 5 is 5%.',
    es: 'Todos los descuentos son menores que 1 %. Son porcentajes: 5 es 5 %.',
  },
  import_order_differs: {
    en: 'Row {row} gives this order another customer or date',
    es: 'La fila {row} le da a este pedido otro cliente u otra fecha',
  },
  import_stop_needs_day: { en: 'Give a date or a weekday', es: 'Indique una fecha o un día de la semana' },

  subject_allowed: { en: '{product} for {seller}', es: '{product} para {seller}' },
  subject_price: { en: '{product} in {list}', es: '{product} en {list}' },
  subject_line: { en: '{product} on {order}', es: '{product} en {order}' },
  subject_stop: {
    en: "{customer} on {seller}'s {slot, select, 1 {Monday} 2 {Tuesday} 3 {Wednesday} 4 {Thursday} 5 {Friday} 6 {Saturday} 7 {Sunday} other {{slot}}}",
    es: '{customer} en la ruta de {seller} del {slot, select, 1 {lunes} 2 {martes} 3 {miércoles} 4 {jueves} 5 {viernes} 6 {sábado} 7 {domingo} other {{slot}}}',
  },
});
