import { defineWords } from '../wording';

/** What the reader finds wrong with a file, its headings or a cell. */
export const fileCodes = defineWords({
  file_empty: { en: 'The file is empty.', es: 'El archivo está vacío.' },
  file_too_large: {
    en: 'The file is larger than {megabytes} MB. Split it.',
    es: 'El archivo pesa más de {megabytes} MB. Divídalo.',
  },
  file_too_many_rows: {
    en: 'The file has more than {rows} rows. Split it.',
    es: 'El archivo tiene más de {rows} filas. Divídalo.',
  },
  file_too_many_cells: {
    en: 'The file has more than 5 million cells. Delete the columns that are not needed, or split it.',
    es: 'El archivo tiene más de 5 millones de celdas. Borre las columnas que no hacen falta o divídalo.',
  },
  file_other_encoding: {
    en: 'The text reads as "{garbled}", so it is in an encoding such as Windows-1251 or DOS. Save it as XLSX, or as "CSV UTF-8".',
    es: 'El texto se lee como “{garbled}”: usa una codificación como Windows-1251 o DOS. Guárdelo como XLSX o como “CSV UTF-8”.',
  },
  file_not_a_table: {
    en: 'The file reads as {mediaType}, not as a table. Save it as CSV or XLSX (in Excel, choose "CSV UTF-8").',
    es: 'El archivo se lee como {mediaType}, no como una tabla. Guárdelo como CSV o XLSX (en Excel, elija “CSV UTF-8”).',
  },
  file_open_quote: {
    en: 'Row {row} does not end properly. Look for a quotation mark that is not closed.',
    es: 'La fila {row} no termina bien. Busque unas comillas sin cerrar.',
  },
  workbook_unreadable: {
    en: 'The file cannot be read as an XLSX workbook. Open it, and save it again as XLSX or CSV.',
    es: 'El archivo no se puede leer como libro XLSX. Ábralo y guárdelo de nuevo como XLSX o CSV.',
  },
  workbook_too_large: {
    en: 'The workbook unpacks to more than {megabytes} MB. Save the one sheet as CSV.',
    es: 'El libro ocupa más de {megabytes} MB al descomprimirse. Guarde la hoja como CSV.',
  },
  workbook_far_cell: {
    en: 'A sheet reaches to cell {cell}. Clear what lies outside the table.',
    es: 'Una hoja llega hasta la celda {cell}. Borre lo que esté fuera de la tabla.',
  },
  workbook_no_such_sheet: {
    en: 'Sheet not found: "{sheet}". The sheets are {sheets}.',
    es: 'No existe la hoja “{sheet}”. Las hojas son {sheets}.',
  },
  workbook_other_sheets: {
    en: 'The workbook has {count, number} sheets with data, and only "{sheet}" was read.',
    es: 'El libro tiene {count, number} hojas con datos y solo se leyó “{sheet}”.',
  },

  /** English keeps the name that `--map` and JSON use. */
  column_name: {
    en: '{name}',
    es:
      '{name, select, code {código} name {nombre} customer {cliente} product {producto} seller {vendedor} ' +
      'price {precio} price_list {lista de precios} stock {existencias} date {fecha} weekday {día de la semana} ' +
      'label {motivo} balance {saldo} issue_date {fecha de emisión} due_date {vencimiento} order {pedido} ' +
      'qty {cantidad} kind {tipo} accounting_code {código contable} accounting_name {nombre contable} ' +
      'tax_pct {impuesto} tax_id {identificación} branch {sucursal} number {número} amount {valor} currency {moneda} ' +
      'as_of {fecha de corte} status {estado} active {activo} barcode {código de barras} credit_limit {cupo} ' +
      'terms_days {plazo} phone {teléfono} address {dirección} unit_price {precio} sequence {secuencia} other {otra columna}}',
  },
  either: { en: '{one} or {other}', es: '{one} o {other}' },
  both: { en: '{one}, {other}', es: '{one}, {other}' },
  some_of: {
    en: '{more, plural, =0 {{listed}} other {{listed} and # more}}',
    es: '{more, plural, =0 {{listed}} other {{listed} y # más}}',
  },
  heading_missing: {
    en: "No heading was found for {columns}. The file's headings are: {headings}",
    es: 'No se encontró un encabezado para {columns}. Los encabezados del archivo son: {headings}',
  },
  heading_unknown: {
    en: 'There is no heading "{heading}" for {column}. The file’s headings are: {headings}',
    es: 'No hay un encabezado “{heading}” para {column}. Los encabezados del archivo son: {headings}',
  },
  column_unknown: {
    en: 'There is no column "{column}". The columns are {columns}',
    es: 'No existe la columna “{column}”. Las columnas son {columns}',
  },
  row_too_wide: {
    en: 'This row has more cells than there are headings. Put quotes round a value that has the separator',
    es: 'Esta fila tiene más celdas que encabezados. Ponga entre comillas el valor que contiene el separador',
  },
  row_is_footer: {
    en: 'Row {row} ("{text}") was taken for a footer and left out.',
    es: 'La fila {row} (“{text}”) se tomó como pie de página y se omitió.',
  },
  row_names_no_customer: {
    en: 'This names no customer, in a column or on a line above it',
    es: 'No indica el cliente, ni en una columna ni en una línea anterior',
  },

  cell_empty: { en: 'This cannot be empty', es: 'No puede quedar vacío' },
  cell_not_a_number: { en: 'This is not a number', es: 'No es un número' },
  cell_not_a_date: { en: 'This is not a date', es: 'No es una fecha' },
  cell_not_a_flag: { en: 'Write yes or no', es: 'Escriba sí o no' },
  cell_not_a_weekday: {
    en: "Write the weekday's name, or 1 for Monday to 7 for Sunday",
    es: 'Escriba el nombre del día, o de 1 (lunes) a 7 (domingo)',
  },
  cell_not_a_kind: {
    en: 'Write invoice, credit_note or payment, or leave this column unread to let the sign decide',
    es: 'Escriba factura, nota crédito o pago, o deje la columna sin leer para que decida el signo',
  },
  cell_digits_lost: {
    en: 'A spreadsheet has shortened this code and lost its digits. Format the column as text and enter it again',
    es: 'Una hoja de cálculo acortó este código y perdió sus dígitos. Dé formato de texto a la columna y escríbalo de nuevo',
  },
  cell_failed_formula: { en: 'This is a formula that failed', es: 'Es una fórmula con error' },
  cell_uncalculated: {
    en: 'This formula was saved without its result. Open the workbook in a spreadsheet, and save it again',
    es: 'Esta fórmula se guardó sin su resultado. Abra el libro en una hoja de cálculo y guárdelo de nuevo',
  },
  cell_control_character: { en: 'This has a control character in it', es: 'Contiene un carácter de control' },
  cell_too_long: { en: 'Use at most {most} characters', es: 'Use como máximo {most} caracteres' },
  cell_too_small: { en: 'The least allowed is {least, number}', es: 'El mínimo permitido es {least, number}' },
  cell_too_large: { en: 'The most allowed is {most, number}', es: 'El máximo permitido es {most, number}' },
  cell_too_precise: {
    en: '{decimals, plural, =0 {Write a whole number} one {Use at most # decimal} other {Use at most # decimals}}',
    es: '{decimals, plural, =0 {Escriba un número entero} one {Use como máximo # decimal} other {Use como máximo # decimales}}',
  },
  cell_other_convention: {
    en: 'This is not written with {convention, select, dmy {the day first} mdy {the month first} point {a decimal point} other {a decimal comma}}',
    es:
      'No está escrito con {convention, select, dmy {el día primero} mdy {el mes primero} ' +
      'point {punto decimal} other {coma decimal}}',
  },
  cell_either_date: {
    en: 'This is {first, date, day} with the day first or {second, date, day} with the month first, and {cause}. Set the date order',
    es: 'Es {first, date, day} con el día primero o {second, date, day} con el mes primero, y {cause}. Elija el orden de las fechas',
  },
  cell_either_number: {
    en: 'This is {first} with a decimal point or {second} with a decimal comma, and {cause}. Set the decimal mark',
    es: 'Es {first} con punto decimal o {second} con coma decimal, y {cause}. Elija el separador decimal',
  },
  file_shows_neither: { en: 'nothing else in the file says which', es: 'nada más en el archivo lo aclara' },
  file_mixes_both: { en: 'the file mixes both', es: 'el archivo mezcla ambas formas' },
  cell_not_a_choice: { en: 'Write one of {choices}', es: 'Escriba uno de estos valores: {choices}' },
  cell_is_purchase: {
    en: 'This is a supplier’s document: the file lists what we owe. Save the report of receivables',
    es: 'Es un documento de proveedor: el archivo lista lo que debemos. Guarde el informe de cuentas por cobrar',
  },
  cell_blank_tax: {
    en: 'A blank here could be no tax, or the company’s rate. Say which a blank tax means',
    es: 'En blanco puede ser sin impuesto o la tarifa de la empresa. Indique qué significa un impuesto en blanco',
  },

  report_is_payables: {
    en: 'This report lists what we owe suppliers (payables). Save the report of receivables',
    es: 'Este informe lista lo que debemos a los proveedores. Guarde el informe de cuentas por cobrar',
  },
  report_is_summary: {
    en: 'This is a summary, with no documents. Save the detailed report, which has a row for each invoice',
    es: 'Es un resumen, sin documentos. Guarde el informe detallado, que trae una fila por factura',
  },
  report_day_unread: {
    en: 'The day of the balances cannot be read from this title. Give the day',
    es: 'No se puede leer la fecha de corte en este título. Indique la fecha',
  },
  report_number_unread: {
    en: 'No document has a number, but "{heading}" looks like their numbers. Read the number from that heading.',
    es: 'Ningún documento tiene número, pero “{heading}” parece contenerlo. Lea el número de ese encabezado.',
  },
  report_drafts_left_out: {
    en: '{count, plural, one {# draft or void document is no debt, and was left out: row} other {# draft or void documents are no debts, and were left out: rows}} {rows}.',
    es: '{count, plural, one {Se omitió # documento en borrador o anulado, que no es deuda: fila} other {Se omitieron # documentos en borrador o anulados, que no son deuda: filas}} {rows}.',
  },
  report_unknown_statuses: {
    en: 'Documents with these statuses count as debts: {statuses}. Delete the rows of any that are drafts or void.',
    es: 'Los documentos con estos estados cuentan como deuda: {statuses}. Borre las filas de los que sean borradores o anulados.',
  },
});
