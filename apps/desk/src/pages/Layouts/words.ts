import { defineWords } from '@sfr/messages';

export const layoutWords = defineWords({
  title: { en: 'Layouts', es: 'Plantillas' },
  purpose: {
    en: 'Describe the file that your billing system imports, when no built-in format fits.',
    es: 'Describa el archivo que importa su sistema de facturación, si ningún formato incluido le sirve.',
  },
  yours: { en: 'Your layouts', es: 'Sus plantillas' },
  yoursHint: {
    en: 'Each is offered as a format in Export and in the export profile.',
    es: 'Cada una aparece como formato en Exportar y en el perfil de exportación.',
  },
  none: {
    en: 'There are none yet. Start from the closest format below.',
    es: 'Aún no hay ninguna. Empiece por el formato más parecido de abajo.',
  },
  removeNamed: { en: 'Remove {name}', es: 'Eliminar {name}' },
  removeTitle: { en: 'Remove {name}?', es: '¿Eliminar {name}?' },
  remove: { en: 'Remove', es: 'Eliminar' },
  removeEffect: {
    en: 'Batches that were made with it keep their files.',
    es: 'Los lotes que se hicieron con ella conservan sus archivos.',
  },
  start: { en: 'Start a new layout', es: 'Crear una plantilla' },
  startForPayments: { en: 'Start a layout of payments', es: 'Crear una plantilla de pagos' },
  startHint: {
    en: "You get a copy to change, which keeps that format's codes and checks.",
    es: 'Recibe una copia para modificar, que sigue los códigos y las revisiones de ese formato.',
  },
  described: {
    en: '{file}, {count, plural, one {# column} other {# columns}}, a row per {row}',
    es: '{file}, {count, plural, one {# columna} other {# columnas}}, una fila por {row}',
  },

  newLayout: { en: 'New layout', es: 'Plantilla nueva' },
  basedOn: {
    en: 'Based on {format}. The preview follows every change.',
    es: 'Basada en {format}. La vista previa sigue cada cambio.',
  },
  cancel: { en: 'Cancel', es: 'Cancelar' },
  save: { en: 'Save layout', es: 'Guardar la plantilla' },
  saved: { en: 'Saved {name}', es: 'Se guardó {name}' },
  file: { en: 'File', es: 'Archivo' },
  name: { en: 'Name', es: 'Nombre' },
  kindOfFile: { en: 'Kind of file', es: 'Tipo de archivo' },
  delimiter: { en: 'Delimiter', es: 'Separador' },
  encoding: { en: 'Encoding', es: 'Codificación' },
  withMark: { en: 'UTF-8 with a byte order mark', es: 'UTF-8 con marca BOM' },
  rowPer: { en: 'One row per', es: 'Una fila por' },
  orderCells: { en: "An order's cells", es: 'Las celdas del pedido' },
  paymentCells: { en: "A payment's cells", es: 'Las celdas del pago' },
  dates: { en: 'Dates', es: 'Fechas' },
  decimals: { en: 'Decimals', es: 'Decimales' },
  mostRows: { en: 'Most rows in a file', es: 'Máx. filas por archivo' },
  mostOrders: { en: 'Most orders in a file', es: 'Máx. pedidos por archivo' },
  mostPayments: { en: 'Most payments in a file', es: 'Máx. pagos por archivo' },
  sheet: { en: 'Sheet name', es: 'Nombre de la hoja' },
  headingRow: { en: 'Heading row', es: 'Fila de encabezados' },
  guard: { en: 'Guard against formulas', es: 'Proteger contra fórmulas' },
  guardHint: {
    en: 'Turn it off if no spreadsheet opens the file.',
    es: 'Quítelo si el archivo no se abre en hojas de cálculo.',
  },

  columns: { en: 'Columns', es: 'Columnas' },
  columnsHint: {
    en: 'Free text is shortened to its width; a code never is. Tick Matched where accounting looks the value up: an order then waits if the value is blank or would be changed.',
    es: 'El texto libre se recorta a su ancho; un código, nunca. Marque Coincide donde contabilidad busca el valor: el pedido espera si el valor falta o fuera a cambiar.',
  },
  number: { en: 'No.', es: 'N.º' },
  heading: { en: 'Heading', es: 'Encabezado' },
  holds: { en: 'Holds', es: 'Contiene' },
  value: { en: 'Value', es: 'Valor' },
  constant: { en: 'Constant', es: 'Constante' },
  width: { en: 'Width', es: 'Ancho' },
  matched: { en: 'Matched', es: 'Coincide' },
  arrange: { en: 'Arrange', es: 'Ordenar' },
  addColumn: { en: 'Add a column', es: 'Agregar una columna' },
  ofColumn: { en: '{label} of column {place}', es: '{label} de la columna {place}' },
  matchesOn: { en: 'Accounting matches on column {place}', es: 'Contabilidad busca por la columna {place}' },
  moveUp: { en: 'Move column {place} up', es: 'Subir la columna {place}' },
  moveDown: { en: 'Move column {place} down', es: 'Bajar la columna {place}' },
  removeColumn: { en: 'Remove column {place}', es: 'Eliminar la columna {place}' },

  preview: { en: 'Preview', es: 'Vista previa' },
  previewOf: { en: 'File and findings', es: 'Archivo y observaciones' },
  unnamed: { en: 'This layout', es: 'Esta plantilla' },
  madeUp: {
    en: 'Made-up orders, since none have arrived yet.',
    es: 'Pedidos de ejemplo, porque aún no ha llegado ninguno.',
  },
  madeUpPayments: { en: 'Made-up payments.', es: 'Pagos de ejemplo.' },
  latest: { en: 'The first lines of your latest orders.', es: 'Las primeras líneas de sus últimos pedidos.' },
  behind: {
    en: 'Correct the marked fields to bring it up to date.',
    es: 'Corrija los campos marcados para actualizarla.',
  },
});

export const fileWords = defineWords({
  delimited: { en: 'Delimited text', es: 'Texto delimitado' },
  'fixed-width': { en: 'Fixed-width text', es: 'Texto de ancho fijo' },
  workbook: { en: 'Excel workbook', es: 'Libro de Excel' },
});

export const delimiterWords = defineWords({
  ',': { en: 'Comma', es: 'Coma' },
  ';': { en: 'Semicolon', es: 'Punto y coma' },
  '\t': { en: 'Tab', es: 'Tabulador' },
  '|': { en: 'Bar', es: 'Barra' },
});

export const repeatWords = defineWords({
  repeated: { en: 'On every row', es: 'En todas las filas' },
  blank: { en: 'On its first row only', es: 'Solo en su primera fila' },
});

/** By what a layout holds, and what its rows are. */
export const rowWords = defineWords({
  orders_line: { en: 'Line', es: 'Línea' },
  orders_order: { en: 'Order', es: 'Pedido' },
  orders_rate: { en: 'Tax rate', es: 'Tarifa de impuesto' },
  payments_line: { en: 'Invoice', es: 'Factura' },
  payments_order: { en: 'Payment', es: 'Pago' },
});

export const fieldGroupWords = defineWords({
  orders_document: { en: 'The order', es: 'El pedido' },
  orders_line: { en: 'The line', es: 'La línea' },
  orders_row: { en: 'Every row', es: 'Todas las filas' },
  payments_document: { en: 'The payment', es: 'El pago' },
  payments_line: { en: 'The invoice', es: 'La factura' },
  payments_row: { en: 'Every row', es: 'Todas las filas' },
});
