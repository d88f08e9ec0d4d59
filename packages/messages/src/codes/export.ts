import { defineWords } from '../wording';

export const exportCodes = defineWords({
  no_such_report: {
    en: 'There is no report "{name}". Choose {known}',
    es: 'No existe el informe "{name}". Elija entre {known}',
  },
  report_grouping: {
    en: 'The {name} report is grouped by {groupings}; not by "{by}"',
    es: 'El informe {name} se agrupa por {groupings}; no por "{by}"',
  },
  report_takes_no_period: {
    en: 'The {name} report is as of one day, and takes no period',
    es: 'El informe {name} es a una fecha de corte y no admite un periodo',
  },
  report_takes_no_day: {
    en: 'The {name} report takes a period, and no as-of day',
    es: 'El informe {name} admite un periodo, no una fecha de corte',
  },
  report_takes_no_seller: {
    en: 'The {name} report covers all sellers, and takes none',
    es: 'El informe {name} abarca a todos los vendedores y no admite uno solo',
  },
  period_reversed: {
    en: 'The period starts on {from, date, day}, after its end on {to, date, day}',
    es: 'El periodo empieza el {from, date, day}, después de su fin el {to, date, day}',
  },
  no_such_format: {
    en: 'There is no format "{name}". Choose one of: {known}',
    es: 'No existe el formato "{name}". Elija entre: {known}',
  },
  no_such_payment_format: {
    en: 'There is no format "{name}" for payments. Choose one of: {known}',
    es: 'No existe el formato "{name}" para pagos. Elija entre: {known}',
  },
  no_such_layout: { en: 'There is no layout "{name}"', es: 'No existe la plantilla "{name}"' },
  no_seller_to_export: { en: 'There is no seller "{code}"', es: 'No existe el vendedor "{code}"' },
  no_such_coded_record: {
    en: 'There is no {kind} "{code}"',
    es: 'No existe el {kind, select, customer {cliente} other {producto}} "{code}"',
  },
  format_name_taken: {
    en: 'There is already a format called "{name}". Choose another name',
    es: 'Ya hay un formato llamado "{name}". Elija otro nombre',
  },
  layout_in_use: {
    en: 'The export profile uses "{name}". Choose another format there first',
    es: 'El perfil de exportación usa "{name}". Elija primero otro formato allí',
  },
  layout_keeps_kind: {
    en: 'A layout cannot change from orders to payments, or back. Start a new one',
    es: 'Una plantilla no puede pasar de pedidos a pagos, ni al revés. Cree una nueva',
  },
  closed_in_future: {
    en: 'The books cannot be closed through a day that has not come yet',
    es: 'La contabilidad no se puede cerrar hasta un día que aún no llega',
  },
  document_used: {
    en: 'Numbers up to {last} are used, and none is used twice. Start at {first} or higher',
    es: 'Los números hasta el {last} ya se usaron y ninguno se repite. Empiece en {first} o más',
  },
  code_in_use: { en: '{code} belongs to {name}', es: '{code} pertenece a {name}' },

  order_already_invoiced: {
    en: 'An imported invoice already names the order. Exporting it may bill it twice.',
    es: 'Una factura importada ya menciona el pedido. Si lo exporta, puede facturarse dos veces.',
  },
  order_exported_before: {
    en: 'Accounting may have the order from an earlier batch. {secondImport}',
    es: 'Contabilidad puede tener el pedido de un lote anterior. {secondImport}',
  },
  order_in_closed_books: {
    en: 'The books are closed through {closed, date, day}. The order keeps its date and is posted on {posted, date, day}.',
    es: 'La contabilidad está cerrada hasta el {closed, date, day}. El pedido conserva su fecha y se contabiliza el {posted, date, day}.',
  },
  order_price_differs: {
    en: 'A price differs from the list price on the day that the order arrived.',
    es: 'Un precio es distinto del que tenía la lista el día en que llegó el pedido.',
  },
  export_new_customer: {
    en: '{name} ({code}) is a new customer. Import the customers file first, or give it the code that it has in accounting.',
    es: '{name} ({code}) es un cliente nuevo. Importe primero el archivo de clientes, o asígnele el código que tiene en contabilidad.',
  },
  customers_share_name: {
    en: 'Customers {code} and {other} are both called "{name}", so {format} would bill them as one. Give {code} the name that it has in accounting',
    es: 'Los clientes {code} y {other} se llaman "{name}", así que {format} los facturaría como uno solo. Asígnele a {code} el nombre que tiene en contabilidad',
  },
  products_share_name: {
    en: 'Product {code} is not the only one called "{name}", so {format} would take them for one item. Give it the name that it has in accounting',
    es: 'El producto {code} no es el único que se llama "{name}", así que {format} los tomaría por un solo artículo. Asígnele el nombre que tiene en contabilidad',
  },
  customers_share_code: {
    en: 'Customers {code} and {other} both go out under the code "{shared}", so accounting keeps them as one account',
    es: 'Los clientes {code} y {other} salen con el código "{shared}", así que contabilidad los lleva en una sola cuenta',
  },
  payment_already_shown: {
    en: 'The imported books already show the payment, so an export would enter it twice. Mark it as posted, or release it if accounting does not have it.',
    es: 'La cartera importada ya muestra el pago, así que exportarlo lo registraría dos veces. Márquelo como contabilizado, o libérelo si contabilidad no lo tiene.',
  },
  payment_exported_before: {
    en: 'Accounting may have the payment from an earlier batch. {secondImport}',
    es: 'Contabilidad puede tener el pago de un lote anterior. {secondImport}',
  },
  payment_in_closed_books: {
    en: 'The books are closed through {closed, date, day}. The payment keeps its date and is posted on {posted, date, day}.',
    es: 'La contabilidad está cerrada hasta el {closed, date, day}. El pago conserva su fecha y se contabiliza el {posted, date, day}.',
  },
  payment_of_new_customer: {
    en: '{name} ({code}) is a new customer that accounting does not have yet. Export the orders first: the customers file goes with them.',
    es: '{name} ({code}) es un cliente nuevo que contabilidad aún no tiene. Exporte primero los pedidos: con ellos va el archivo de clientes.',
  },
  customer_kept_back: {
    en: 'Customer {code} stays out of the customers file. {why}',
    es: 'El cliente {code} queda fuera del archivo de clientes. {why}',
  },

  export_checking: { en: 'Checking {kind}', es: 'Revisando los {kind, select, orders {pedidos} other {pagos}}' },
  export_writing: { en: 'Writing {kind}', es: 'Escribiendo los {kind, select, orders {pedidos} other {pagos}}' },
  export_waiting: { en: 'Waiting for the export of batch {batch}', es: 'Esperando la exportación del lote {batch}' },
  export_downloading: { en: 'Downloading', es: 'Descargando' },
  no_such_batch: { en: 'There is no batch {batch}', es: 'No existe el lote {batch}' },
  no_such_batch_file: { en: 'Batch {batch} has no file {file}', es: 'El lote {batch} no tiene el archivo {file}' },
  no_such_order: {
    en: 'There is no order with the document number {document}',
    es: 'No existe un pedido con el número de documento {document}',
  },
  batch_was_voided: {
    en: 'Batch {batch} was voided, and its {kind} will come in another batch',
    es: 'El lote {batch} se anuló, y sus {kind, select, orders {pedidos} other {pagos}} saldrán en otro lote',
  },
  batch_already_voided: { en: 'Batch {batch} is already voided', es: 'El lote {batch} ya está anulado' },
  files_already_voided: { en: 'Those files are already voided', es: 'Esos archivos ya están anulados' },
  batch_not_delivered: {
    en: 'Batch {batch} has not been delivered, so it can only be voided whole',
    es: 'El lote {batch} no se ha entregado, así que solo se puede anular completo',
  },
  not_in_batch: {
    en: '{kind, select, orders {Order} other {Payment}} {document} is not in batch {batch}',
    es: 'El {kind, select, orders {pedido} other {pago}} {document} no está en el lote {batch}',
  },
  batch_in_use: {
    en: 'An export is working on batch {batch}. Try again when it has finished',
    es: 'Una exportación está trabajando en el lote {batch}. Inténtelo de nuevo cuando termine',
  },
  batch_taken_over: {
    en: 'Batch {batch} was taken over or voided while this export was stalled',
    es: 'Otra exportación tomó el lote {batch}, o se anuló, mientras esta estaba detenida',
  },
  batch_too_large_to_zip: {
    en: 'Batch {batch} is too large for one zip. Write it to a folder with "sfr export again"',
    es: 'El lote {batch} es demasiado grande para un zip. Escríbalo en una carpeta con "sfr export again"',
  },
  batch_too_large_to_take: {
    en: 'Batch {batch} is undelivered and has {count} {kind}. Download its files, or void it to take its {kind} in smaller batches',
    es: 'El lote {batch} no se ha entregado y tiene {count} {kind, select, orders {pedidos} other {pagos}}. Descargue sus archivos, o anúlelo para tomarlos en lotes más pequeños',
  },
  voided_by_restore: {
    en: 'Not delivered when the backup was made. Its {kind} are held, since it may have been since',
    es: 'No se había entregado cuando se hizo la copia de seguridad. Sus {kind, select, orders {pedidos} other {pagos}} quedan retenidos, porque pudo entregarse después',
  },
  cancel_needs_reason: {
    en: 'Give the reason for cancelling: the seller sees it',
    es: 'Indique el motivo de la cancelación: el vendedor lo verá',
  },
  order_never_exported: {
    en: 'Order {name} was never exported, so accounting cannot have it',
    es: 'El pedido {name} nunca se exportó, así que contabilidad no puede tenerlo',
  },
  order_in_batch: {
    en: 'Order {name} is in batch {batch}. Void it there before it is {done}',
    es: 'El pedido {name} está en el lote {batch}. Anúlelo allí para que pueda quedar {done}',
  },
  order_already_so: { en: 'Order {name} is already {state}', es: 'El pedido {name} ya está {state}' },
  order_in_other_state: {
    en: 'Order {name} is {state}, so it cannot be {done}',
    es: 'El pedido {name} está {state}, así que no puede quedar {done}',
  },
  being_waiting: { en: 'waiting', es: 'en espera' },
  being_held: { en: 'held', es: 'retenido' },
  being_exported: { en: 'exported', es: 'exportado' },
  being_withdrawn: { en: 'withdrawn', es: 'retirado' },
  being_cancelled: { en: 'cancelled', es: 'cancelado' },
  being_released: { en: 'released', es: 'liberado' },
  being_billed: { en: 'marked as billed', es: 'marcado como facturado' },
});
