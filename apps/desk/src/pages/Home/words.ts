import { defineWords } from '@sfr/messages';

export const homeWords = defineWords({
  soldToday: { en: 'Sold today', es: 'Vendido hoy' },
  waiting: { en: 'Waiting for export', es: 'Por exportar' },
  portfolioAsOf: { en: 'Portfolio as of', es: 'Cartera con corte al' },
  notLoaded: { en: 'Not loaded', es: 'Sin cargar' },
  portfolioHint: { en: 'The debts that sellers see', es: 'Las deudas que ven los vendedores' },
  uploaded: {
    en: '{count, plural, one {# order} other {# orders}} uploaded so far',
    es: '{count, plural, one {# pedido recibido} other {# pedidos recibidos}} hasta ahora',
  },
  orders: {
    en: '{count, plural, one {# order} other {# orders}}',
    es: '{count, plural, one {# pedido} other {# pedidos}}',
  },
  attention: { en: 'Needs attention', es: 'Requiere atención' },
  nothing: {
    en: 'Nothing. Every order has gone to accounting.',
    es: 'Nada. Todos los pedidos ya pasaron a contabilidad.',
  },
  undeliveredDetail: {
    en: 'Accounting does not have those orders yet.',
    es: 'Contabilidad aún no tiene esos pedidos.',
  },
  download: { en: 'Download', es: 'Descargar' },
  export: { en: 'Export', es: 'Exportar' },
  review: { en: 'Review', es: 'Revisar' },
  oldPortfolioDetail: {
    en: 'Sellers may be asking for money that has been paid.',
    es: 'Los vendedores pueden estar cobrando dinero que ya se pagó.',
  },
  importPortfolio: { en: 'Import portfolio', es: 'Importar cartera' },
  seeSellers: { en: 'See sellers', es: 'Ver vendedores' },
  newCustomersDetail: {
    en: 'They go to accounting with the next batch. Check them for duplicates first.',
    es: 'Pasan a contabilidad con el próximo lote. Revise antes que no estén duplicados.',
  },
  seeCustomers: { en: 'See customers', es: 'Ver clientes' },
  never: { en: 'never', es: 'nunca' },
  undelivered: {
    en: '{count, plural, one {# batch} other {# batches}} never downloaded',
    es: '{count, plural, one {# lote} other {# lotes}} sin descargar',
  },
  waitingOrders: {
    en: '{count, plural, one {# order} other {# orders}} waiting for export',
    es: '{count, plural, one {# pedido} other {# pedidos}} por exportar',
  },
  withTax: { en: '{total, number, money} with tax.', es: '{total, number, money} con impuestos.' },
  held: {
    en: '{count, plural, one {# order} other {# orders}} on hold',
    es: '{count, plural, one {# pedido retenido} other {# pedidos retenidos}}',
  },
  heldDetail: {
    en: '{total, number, money} stays out of every batch until you release or cancel it.',
    es: '{total, number, money} queda fuera de los lotes hasta que usted lo libere o lo cancele.',
  },
  oldPortfolio: { en: 'The portfolio is {days} days old', es: 'La cartera tiene {days} días de antigüedad' },
  unsynced: {
    en: '{count, plural, one {# seller} other {# sellers}} not synced since before yesterday',
    es: '{count, plural, one {# vendedor} other {# vendedores}} sin sincronizar desde antes de ayer',
  },
  missingSellers: {
    en: 'Customers or routes name {count, plural, one {# seller} other {# sellers}} who cannot sign in',
    es: 'Hay clientes o rutas de {count, plural, one {# vendedor que no puede} other {# vendedores que no pueden}} ingresar',
  },
  missingSellersDetail: {
    en: 'Add or enable {codes}, or give their customers and routes to another seller.',
    es: 'Agregue o habilite a {codes}, o pase sus clientes y rutas a otro vendedor.',
  },
  openTasks: {
    en: '{count, plural, one {# task from a visit waits} other {# tasks from visits wait}} for an answer',
    es: '{count, plural, one {# tarea de una visita espera} other {# tareas de visitas esperan}} respuesta',
  },
  openTasksDetail: {
    en: 'Complaints, and shops that have closed for good.',
    es: 'Quejas y negocios que cerraron definitivamente.',
  },
  seeTasks: { en: 'See tasks', es: 'Ver tareas' },
  newCustomers: {
    en: '{count, plural, one {# new customer} other {# new customers}} from sellers',
    es: '{count, plural, one {# cliente nuevo} other {# clientes nuevos}} de los vendedores',
  },
  importCustomers: { en: 'Import customers', es: 'Importar clientes' },
  customersStep: {
    en: 'The customer list of your accounting system, as CSV or Excel.',
    es: 'La lista de clientes de su sistema contable, en CSV o Excel.',
  },
  importProducts: { en: 'Import products', es: 'Importar productos' },
  productsStep: {
    en: 'The same file can carry their prices and stock.',
    es: 'El mismo archivo puede traer sus precios y existencias.',
  },
  importPrices: { en: 'Import prices', es: 'Importar precios' },
  pricesStep: { en: 'A product with no price cannot be ordered.', es: 'Un producto sin precio no se puede pedir.' },
  addSeller: { en: 'Add a seller', es: 'Agregar un vendedor' },
  sellers: { en: 'Sellers', es: 'Vendedores' },
  sellersStep: {
    en: 'Each gets codes to sign in on the phone.',
    es: 'Cada uno recibe códigos para ingresar en el teléfono.',
  },
  importRoutes: { en: 'Import routes', es: 'Importar rutas' },
  routesStep: {
    en: 'Without one, sellers pick customers from the list.',
    es: 'Sin ruta, los vendedores eligen clientes de la lista.',
  },
  portfolioStep: {
    en: "Your accounting system's report of open invoices, as it saves it.",
    es: 'El informe de facturas pendientes de su sistema contable, tal como lo guarda.',
  },
  stepsDone: { en: '{done} of {all} done', es: '{done} de {all} listos' },
  setUp: { en: 'Get your sellers working', es: 'Ponga a trabajar a sus vendedores' },
  done: { en: 'Done', es: 'Listo' },
  toDo: { en: 'To do', es: 'Pendiente' },
  unbilledBatch: { en: 'Batch {batch} has no invoice yet', es: 'El lote {batch} aún no tiene facturas' },
  unbilledBatchDetail: {
    en: 'It was delivered on {day, date, day}. Ask accounting, and if it is posted, say so at the next portfolio import.',
    es: 'Se entregó el {day, date, day}. Consulte a contabilidad y, si ya lo registró, indíquelo en la próxima importación de cartera.',
  },
  drop: { en: 'Drop', es: 'Descartar' },
  take: { en: 'Take', es: 'Aceptar' },
  waitingEdits: {
    en: '{count, plural, one {# seller’s edit} other {# sellers’ edits}} to decide',
    es: '{count, plural, one {# cambio de un vendedor} other {# cambios de vendedores}} por decidir',
  },
  field: { en: 'Field', es: 'Campo' },
  storedValue: { en: 'Stored now', es: 'Guardado ahora' },
  sellersValue: { en: 'The seller’s', es: 'El del vendedor' },
  decision: { en: 'Decision', es: 'Decisión' },
  waitingEditsHint: {
    en: 'Someone else changed the same field first. The stored value stands until you take the seller’s.',
    es: 'Otra persona cambió antes el mismo campo. El valor guardado se mantiene hasta que usted acepte el del vendedor.',
  },
});
