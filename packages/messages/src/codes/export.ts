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
    es: 'El informe {name} es a una fecha de corte y no admite un período',
  },
  report_takes_no_day: {
    en: 'The {name} report takes a period, and no as-of day',
    es: 'El informe {name} admite un período, no una fecha de corte',
  },
  report_takes_no_seller: {
    en: 'The {name} report covers all sellers, and takes none',
    es: 'El informe {name} abarca a todos los vendedores y no admite uno solo',
  },
  period_reversed: {
    en: 'The period starts on {from, date, day}, after its end on {to, date, day}',
    es: 'El período empieza el {from, date, day}, después de su fin el {to, date, day}',
  },
  no_such_format: {
    en: 'There is no format "{name}". Choose one of: {known}',
    es: 'No existe el formato "{name}". Elija entre: {known}',
  },
  no_such_payment_format: {
    en: 'There is no format "{name}" for payments. Choose one of: {known}',
    es: 'No existe el formato "{name}" para abonos. Elija entre: {known}',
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
    es: 'Una plantilla no puede pasar de pedidos a abonos, ni al revés. Cree una nueva',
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
});
