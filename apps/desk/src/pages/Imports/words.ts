import { defineWords } from '@sfr/messages';

export const importWords = defineWords({
  title: { en: 'Imports', es: 'Importaciones' },
  purpose: {
    en: 'Load a CSV file or an Excel workbook. You see what it changes first, and it goes in whole or not at all.',
    es: 'Cargue un archivo CSV o un libro de Excel. Primero verá qué cambia, y entra completo o no entra.',
  },
  whatToImport: { en: 'What to import', es: 'Qué importar' },
  template: { en: 'Template', es: 'Plantilla' },
  currentData: { en: 'Current data', es: 'Datos actuales' },
  fileToImport: { en: 'File to import', es: 'Archivo para importar' },
  chooseFile: { en: 'Choose a file', es: 'Elegir un archivo' },
  chooseAgain: { en: 'Choose again', es: 'Elegir de nuevo' },
  dropIt: { en: 'Or drop it here. Your own headings will do.', es: 'O suéltelo aquí. Sirven sus propios encabezados.' },
  needs: { en: 'It needs: {columns}.', es: 'Debe traer: {columns}.' },
  mayHave: { en: 'It may have: {columns}.', es: 'Puede traer: {columns}.' },
  package: { en: 'Your accounting package', es: 'Su programa contable' },
  otherPackage: { en: 'Another, or none', es: 'Otro o ninguno' },
  howToSave: { en: '{title}: {steps}', es: '{title}: {steps}' },
  noPackageFile: {
    en: 'We know no {name} file of this kind. Try yours: most load as they are.',
    es: 'No conocemos un archivo de {name} de este tipo. Pruebe el suyo: casi todos cargan tal cual.',
  },
  anyPackage: {
    en: 'Choose it once, to see how to save its files.',
    es: 'Elíjalo una vez para ver cómo guardar sus archivos.',
  },
  useFormat: { en: 'Export orders for {name}', es: 'Exportar los pedidos para {name}' },
  formatUsed: {
    en: 'Orders now go out for {name}. Confirm its codes on the export profile.',
    es: 'Los pedidos ya salen para {name}. Confirme sus códigos en el perfil de exportación.',
  },
  imported: { en: '{kind} imported', es: 'Importación terminada: {kind}' },
  importedCounts: {
    en: '{added, number} added, {changed, number} changed, {removed, number} removed. Phones get this at their next download.',
    es: 'Agregados: {added, number}. Cambiados: {changed, number}. Eliminados: {removed, number}. Los teléfonos lo reciben en su próxima descarga.',
  },
  toSettle: {
    en: '{count, plural, one {# problem} other {# problems}} to settle first. Nothing has been imported.',
    es: '{count, plural, one {Falta resolver # problema} other {Falta resolver # problemas}}. No se ha importado nada.',
  },
  rowsRead: {
    en: '{rows, plural, one {# row} other {# rows}} read: {added, number} to add, {changed, number} to change, {removed, number} to remove.',
    es: '{rows, plural, one {# fila leída} other {# filas leídas}}: {added, number} por agregar, {changed, number} por cambiar, {removed, number} por eliminar.',
  },
  readAs: { en: 'Read as {title}, from {name}.', es: 'Se leyó como {title}, de {name}.' },
  import: { en: 'Import', es: 'Importar' },
  checked: { en: 'I have checked, and this is the right file', es: 'Ya lo revisé y este es el archivo correcto' },
  problems: { en: 'Problems', es: 'Problemas' },
  problemsHint: {
    en: 'Change how the file is read, or correct it and choose it again.',
    es: 'Cambie cómo se lee el archivo, o corríjalo y elíjalo de nuevo.',
  },
  firstProblems: {
    en: 'These are the first {count, number}. Change how the file is read, or correct it and choose it again.',
    es: 'Estos son los primeros {count, number}. Cambie cómo se lee el archivo, o corríjalo y elíjalo de nuevo.',
  },
  row: { en: 'Row', es: 'Fila' },
  column: { en: 'Column', es: 'Columna' },
  value: { en: 'Value', es: 'Valor' },
  whatIsWrong: { en: 'What is wrong', es: 'Qué está mal' },
  whatChanges: { en: 'What changes', es: 'Qué cambia' },
  changes: { en: 'Changes', es: 'Cambios' },
  firstChanges: { en: 'The first of each kind of change.', es: 'Los primeros de cada tipo de cambio.' },
  noChanges: {
    en: 'Nothing. The file says what is stored already.',
    es: 'Nada. El archivo dice lo que ya está guardado.',
  },
  change: { en: 'Change', es: 'Cambio' },
  record: { en: 'Record', es: 'Registro' },
  details: { en: 'Details', es: 'Detalles' },
  blank: { en: 'blank', es: 'en blanco' },
});

export const changeWords = defineWords({
  removed: { en: 'Removed', es: 'Eliminado' },
  changed: { en: 'Changed', es: 'Cambiado' },
  added: { en: 'Added', es: 'Agregado' },
});

export const effectWords = defineWords({
  customers: {
    en: 'Adds new customers and updates the others, by code.',
    es: 'Agrega los clientes nuevos y actualiza los demás, por código.',
  },
  products: {
    en: 'Adds new products and updates the others, with their stock and prices.',
    es: 'Agrega los productos nuevos y actualiza los demás, con sus existencias y precios.',
  },
  prices: {
    en: 'Adds and updates prices. A new list starts with its first price.',
    es: 'Agrega y actualiza precios. Una lista nueva se crea con su primer precio.',
  },
  stock: {
    en: 'Updates the stock of the products in the file.',
    es: 'Actualiza las existencias de los productos del archivo.',
  },
  sellers: {
    en: 'Adds new sellers and renames the others, by code.',
    es: 'Agrega los vendedores nuevos y actualiza el nombre de los demás, por código.',
  },
  allowed: {
    en: 'Replaces the lists of the sellers in the file.',
    es: 'Reemplaza las listas de los vendedores del archivo.',
  },
  routes: {
    en: "Replaces the days in the file. A date's route beats its weekday's.",
    es: 'Reemplaza los días del archivo. La ruta de una fecha prevalece sobre la semanal.',
  },
  portfolio: {
    en: "Replaces all open documents. Accounting's own report will do, with its titles, groups and totals.",
    es: 'Reemplaza todos los documentos pendientes. Sirve el informe de contabilidad, con sus títulos, grupos y totales.',
  },
  history: {
    en: 'Replaces the past orders in the file. Suggested orders come from these.',
    es: 'Reemplaza los pedidos anteriores del archivo. De ellos salen los pedidos sugeridos.',
  },
  reasons: {
    en: 'Adds new reasons and updates the others, by code.',
    es: 'Agrega los motivos nuevos y actualiza los demás, por código.',
  },
  accounting_codes: {
    en: 'Sets what accounting calls a customer or a product, where that is not our code and name.',
    es: 'Indica cómo llama contabilidad a un cliente o producto, cuando no usa nuestro código y nombre.',
  },
});
