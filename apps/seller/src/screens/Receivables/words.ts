import { defineWords } from '@sfr/messages';

export const receivableWords = defineWords({
  noPortfolio: { en: 'No portfolio loaded', es: 'No hay cartera cargada' },
  noPortfolioUncounted: {
    en: 'No portfolio loaded, so debts are not counted',
    es: 'No hay cartera cargada: no se cuentan las deudas',
  },
  noPortfolioUnknown: {
    en: 'No portfolio loaded: debts are unknown',
    es: 'No hay cartera cargada: se desconocen las deudas',
  },
  noPortfolioHelp: {
    en: 'Debts are unknown, which does not mean that nothing is owed. Ask the office to load them, then refresh.',
    es: 'Se desconocen las deudas, lo que no significa que no haya. Pida a la oficina que cargue la cartera y actualice.',
  },
  debtUnknown: { en: 'What this customer owes is unknown.', es: 'No se sabe cuánto debe este cliente.' },
  refresh: { en: 'Refresh', es: 'Actualizar' },
  refreshDebts: { en: 'Refresh debts', es: 'Actualizar cartera' },
  refreshing: { en: 'Refreshing debts…', es: 'Actualizando la cartera…' },
  creditLeft: { en: 'Credit left', es: 'Cupo disponible' },
  overLimit: { en: 'Over the limit', es: 'Sobre el cupo' },
  creditLeftWithOrder: { en: 'Credit left with this order', es: 'Cupo con este pedido' },
  overLimitWithOrder: { en: 'Over the limit with this order', es: 'Sobre el cupo con este pedido' },
  withUnseenOrders: {
    en: 'Includes {amount, number, money} of earlier orders not invoiced yet',
    es: 'Incluye {amount, number, money} de pedidos sin facturar',
  },
  credit: { en: 'Credit', es: 'Cupo' },
  creditLimit: { en: 'Credit limit', es: 'Cupo de crédito' },
  noLimit: { en: 'No limit', es: 'Sin límite' },
  unseenOrders: { en: 'Orders not invoiced yet', es: 'Pedidos sin facturar' },
  lessCredits: {
    en: 'Less credits of {amount, number, money} not yet applied',
    es: 'Menos {amount, number, money} a favor, aún sin aplicar',
  },
  days: { en: '{count, plural, one {# day} other {# days}}', es: '{count, plural, one {# día} other {# días}}' },
  daysOld: {
    en: '{count, plural, one {# day} other {# days}} old',
    es: 'Hace {count, plural, one {# día} other {# días}}',
  },
  oldestInvoice: { en: 'Oldest invoice', es: 'Más antigua' },
  worstOverdue: { en: 'Worst overdue', es: 'Mayor mora' },
  overdueFor: {
    en: '{amount, number, money} overdue · {count, plural, one {# day} other {# days}}',
    es: '{amount, number, money} vencido · {count, plural, one {# día} other {# días}}',
  },
  routeOverdue: {
    en: '{amount, number, money} overdue at {count, plural, one {# stop} other {# stops}}',
    es: '{amount, number, money} vencido en {count, plural, one {# parada} other {# paradas}}',
  },
  routeNotOverdue: { en: 'Nothing overdue on this route', es: 'Nada vencido en esta ruta' },
  synced: { en: 'Synced {at, date, moment}', es: 'Sincronizado: {at, date, moment}' },
  booksOf: {
    en: 'Books of {asOf, date, day} · synced {at, date, moment}',
    es: 'Corte al {asOf, date, day} · sincronizado: {at, date, moment}',
  },
  oldBooks: {
    en: '{count, plural, one {# day} other {# days}} old. {age}',
    es: 'De hace {count, plural, one {# día} other {# días}}. {age}',
  },
  staleTitle: {
    en: 'These debts are {count, plural, one {# day} other {# days}} old',
    es: 'Esta cartera es de hace {count, plural, one {# día} other {# días}}',
  },
  ageingBar: { en: 'Ageing. {bands}', es: 'Edades de cartera. {bands}' },
  sortDebtors: { en: 'Sort debtors by', es: 'Ordenar deudores por' },
  showDebtors: { en: 'Show debtors', es: 'Mostrar deudores' },
  noDebtorMatches: { en: 'No debtor matches', es: 'Ningún deudor coincide' },
  searchHint: {
    en: 'Try a name, code, tax ID or invoice number.',
    es: 'Pruebe con un nombre, código, identificación o número de factura.',
  },
  hasNumber: { en: 'has {number}', es: 'tiene {number}' },
  reducedNumber: { en: '{number} was reduced', es: '{number} bajó' },
  overLimitBadge: { en: 'Over limit', es: 'Sobre el cupo' },
  portfolio: { en: 'Portfolio', es: 'Cartera' },
  notYours: { en: 'This customer is no longer yours', es: 'Este cliente ya no es suyo' },
  open: { en: 'Open', es: 'Pendientes' },
  reduced: { en: 'Recently reduced', es: 'Abonos recientes' },
  findInvoice: { en: 'Find an invoice', es: 'Buscar una factura' },
  documents: { en: 'Documents', es: 'Documentos' },
  print: { en: 'Print', es: 'Imprimir' },
  shareStatement: { en: 'Share statement', es: 'Compartir' },
  onlyNumbers: { en: 'Only numbers with “{text}”', es: 'Solo números con “{text}”' },
  showAll: { en: 'Show all', es: 'Ver todo' },
  filterByAge: { en: 'Filter by age', es: 'Filtrar por edad' },
  items: {
    en: '{count, plural, one {# item} other {# items}}',
    es: '{count, plural, one {# documento} other {# documentos}}',
  },
  someItems: { en: '{shown, number} of {count, number}', es: '{shown, number} de {count, number}' },
  sortDocuments: { en: 'Sort documents by', es: 'Ordenar documentos por' },
  noSuchNumber: { en: 'No open document has that number', es: 'Ningún documento pendiente tiene ese número' },
  lookUnderReduced: { en: 'Look under Recently reduced.', es: 'Busque en Abonos recientes.' },
  owesNothing: { en: 'Owes nothing', es: 'No debe nada' },
  noneOfThatAge: { en: 'Nothing of that age', es: 'Nada de esa edad' },
  noNumber: { en: 'No number', es: 'Sin número' },
  documentOf: { en: '{kind} of {amount, number, money}', es: '{kind} de {amount, number, money}' },
  issuedOn: { en: 'issued {day, date, day}', es: 'del {day, date, day}' },
  paidPart: { en: '{amount, number, money}\u00a0paid', es: '{amount, number, money}\u00a0abonado' },
  usedPart: { en: '{amount, number, money}\u00a0used', es: '{amount, number, money}\u00a0aplicado' },
  daysOverdue: {
    en: '{count, plural, one {# day} other {# days}} overdue',
    es: '{count, plural, one {# día} other {# días}} de mora',
  },
  dueIn: {
    en: '{count, plural, =0 {Due today} one {Due in # day} other {Due in # days}}',
    es: '{count, plural, =0 {Vence hoy} one {Vence en # día} other {Vence en # días}}',
  },
  fellDueOn: { en: 'Due {day, date, day}', es: 'Venció el {day, date, day}' },
  dueOn: { en: 'Due {day, date, day}', es: 'Vence el {day, date, day}' },
  inFavour: { en: 'In the customer’s favour', es: 'A favor del cliente' },
  noDueDate: { en: 'No due date', es: 'Sin vencimiento' },
  reducedAbout: {
    en: 'Invoices that accounting reduced or stopped listing in the last {count, number} days.',
    es: 'Facturas que contabilidad redujo o dejó de listar en los últimos {count, number} días.',
  },
  noReduction: { en: 'No reduction found', es: 'No hay abonos recientes' },
  noReductionHelp: {
    en: 'A payment shows here once accounting has entered it and the debts are refreshed.',
    es: 'Un pago aparece aquí cuando contabilidad lo registra y se actualiza la cartera.',
  },
  was: { en: 'Was {before, number, money}', es: 'Era {before, number, money}' },
  fellTo: {
    en: 'From {before, number, money} to {after, number, money}',
    es: 'De {before, number, money} a {after, number, money}',
  },
  wasDue: { en: 'due {day, date, day}', es: 'vencía el {day, date, day}' },
  seenOn: { en: 'Seen {day, date, day}', es: 'Visto el {day, date, day}' },
  noLongerListed: { en: 'No longer listed', es: 'Ya no figura' },
  fell: { en: 'Reduced', es: 'Reducida' },
  collectedNote: {
    en: '{amount, number, money} collected, not yet in the books',
    es: '{amount, number, money} recaudado, aún sin contabilizar',
  },
  disputed: { en: 'In dispute', es: 'En reclamo' },
  disputeAnswered: { en: 'Dispute answered', es: 'Reclamo respondido' },
  collect: { en: 'Collect', es: 'Cobrar' },
  dispute: { en: 'Dispute', es: 'Reclamar' },
  cashSale: { en: 'Cash sale, to pay on delivery', es: 'De contado, contra entrega' },
});

export const staleAdviceWords = defineWords({
  notSynced: { en: 'Payments since then are missing.', es: 'Faltan los pagos hechos desde entonces.' },
  notImported: {
    en: 'At the last sync the office had loaded nothing newer.',
    es: 'En la última sincronización, la oficina no había cargado nada más reciente.',
  },
});

export const debtFilterWords = defineWords({
  all: { en: 'All', es: 'Todos' },
  overdue: { en: 'Overdue', es: 'Vencidos' },
  overLimit: { en: 'Over the limit', es: 'Sobre el cupo' },
  dueSoon: { en: 'Due this week', es: 'Vencen esta semana' },
  onRoute: { en: 'On today’s route', es: 'En la ruta de hoy' },
  inCredit: { en: 'In credit', es: 'Con saldo a favor' },
});

export const noDebtorWords = defineWords({
  all: { en: 'Nobody owes anything', es: 'Nadie debe nada' },
  overdue: { en: 'Nobody is overdue', es: 'Nadie tiene saldo vencido' },
  overLimit: { en: 'Nobody is over the credit limit', es: 'Nadie supera su cupo' },
  dueSoon: { en: 'Nothing falls due in the next 7 days', es: 'Nada vence en los próximos 7 días' },
  onRoute: { en: 'Nobody on today’s route owes anything', es: 'Nadie debe nada en la ruta de hoy' },
  inCredit: { en: 'Nobody is in credit', es: 'Nadie tiene saldo a favor' },
});

export const debtSortWords = defineWords({
  amount: { en: 'Amount', es: 'Valor' },
  age: { en: 'Age', es: 'Mora' },
  due: { en: 'Due date', es: 'Vence' },
  newest: { en: 'Newest', es: 'Recientes' },
  balance: { en: 'Balance', es: 'Saldo' },
});
