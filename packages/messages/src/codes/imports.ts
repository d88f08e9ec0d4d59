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
  import_from_api: { en: 'Office API', es: 'API de la oficina' },
  import_from_file: { en: 'A file', es: 'Un archivo' },
  import_from_reasons_page: { en: 'Reasons page', es: 'Página de motivos' },
  import_by_hand: { en: 'Edited by hand', es: 'Editado a mano' },
  import_removed_by_hand: { en: 'Removed by hand', es: 'Eliminado a mano' },
  import_no_such_file: { en: 'There is no file "{file}"', es: 'No existe el archivo “{file}”' },
  record_already_removed: {
    en: 'There is no such record. It may have been removed already.',
    es: 'Ese registro no existe. Puede que ya se haya eliminado.',
  },

  import_several_customers: {
    en: 'This could be any of {codes}. Write the code of one',
    es: 'Puede ser cualquiera de {codes}. Escriba el código de uno',
  },
  import_codes_given: {
    en: '{count, plural, one {# new customer has no code, and gets one} other {# new customers have no code, and each gets one}} from its tax ID or name: {customers}.',
    es: '{count, plural, one {# cliente nuevo no tiene código y recibe uno} other {# clientes nuevos no tienen código y cada uno recibe uno}} según su identificación o nombre: {customers}.',
  },
  import_shared_barcodes: {
    en: 'Products share {count, plural, one {a barcode} other {# barcodes}}, so a scan cannot tell them apart: {barcodes}.',
    es: 'Hay productos que comparten {count, plural, one {un código} other {# códigos}} de barras, y al escanear no se distinguen: {barcodes}.',
  },
  import_small_taxes: {
    en: 'Every tax is under 1%. They are percentages: write 19 for 19%, not 0.19.',
    es: 'Todos los impuestos son menores que 1 %. Son porcentajes: escriba 19 para 19 %, no 0,19.',
  },
  import_new_lists: {
    en: 'This starts {count, plural, one {a price list} other {# price lists}}: {lists}.',
    es: 'Se {count, plural, one {crea una lista} other {crean # listas}} de precios: {lists}.',
  },
  import_which_default: {
    en: 'The file has the price lists {lists}. Say which is the default, for customers with no list of their own',
    es: 'El archivo trae las listas de precios {lists}. Indique cuál es la predeterminada, para los clientes sin lista propia',
  },
  import_new_default: {
    en: '{list} becomes the company’s default price list.',
    es: '{list} pasa a ser la lista de precios predeterminada de la empresa.',
  },
  import_no_default_price: {
    en: '{count, plural, one {# product has} other {# products have}} no price in the default list, so customers outside these lists see "No price": {products}. Name one of the lists as the default, or import default prices.',
    es: '{count, plural, one {# producto no tiene} other {# productos no tienen}} precio en la lista predeterminada, y los clientes de otras listas verán “Sin precio”: {products}. Elija una de estas listas como predeterminada o importe sus precios.',
  },
  import_sellers_need_codes: {
    en: '{count, plural, one {# new seller} other {# new sellers}} cannot sign in yet. Give each a one-time code on the Sellers page.',
    es: '{count, plural, one {# vendedor nuevo aún no puede} other {# vendedores nuevos aún no pueden}} ingresar. Dé a cada uno un código de un solo uso en la página Vendedores.',
  },
  import_customer_or_product: {
    en: 'Give a customer or a product, not both',
    es: 'Indique un cliente o un producto, no ambos',
  },
  import_shared_accounting_codes: {
    en: 'These accounting codes stand for several of ours: {codes}.',
    es: 'Estos códigos contables corresponden a varios de los nuestros: {codes}.',
  },

  account_with_balance: { en: '{account} ({balance, number, money})', es: '{account} ({balance, number, money})' },
  portfolio_parked: {
    en: 'Parked until they are matched, created or ignored: {accounts}.',
    es: 'Cuentas apartadas hasta que se asocien, se creen o se ignoren: {accounts}.',
  },
  portfolio_other_currency: {
    en: 'This balance is in {currency}, and the company’s currency is {ours}. Save the report with its amounts in {ours}',
    es: 'Este saldo está en {currency} y la moneda de la empresa es {ours}. Guarde el informe con los valores en {ours}',
  },
  import_into_default_list: {
    en: 'Prices that name no list go in the default one.',
    es: 'Los precios que no indican lista van a la predeterminada.',
  },
});
