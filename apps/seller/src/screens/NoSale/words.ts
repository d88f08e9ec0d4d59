import { defineWords } from '@sfr/messages';

export const noSaleWords = defineWords({
  title: { en: 'No sale', es: 'No venta' },
  noReasons: { en: 'No reasons are set up', es: 'No hay motivos configurados' },
  noReasonsAdvice: {
    en: 'Ask the office to add non-sale reasons, then download master data. The visit stays pending until then.',
    es: 'Pida a la oficina que agregue motivos de no venta y descargue los datos maestros. Mientras tanto la visita sigue pendiente.',
  },
  search: { en: 'Search reasons', es: 'Buscar motivos' },
  noMatch: { en: 'No reason matches', es: 'Ningún motivo coincide' },
  noMatchAdvice: { en: 'Try fewer words, or close the search.', es: 'Pruebe con menos palabras o cierre la búsqueda.' },
  current: { en: 'Current', es: 'Actual' },
  hasDraft: {
    en: 'This customer has a draft order. It stays, and confirming it later makes the visit ordered.',
    es: 'Este cliente tiene un pedido en borrador. Se conserva, y si lo confirma después la visita queda con pedido.',
  },
  note: { en: 'Note', es: 'Nota' },
  addNote: { en: 'Add a note', es: 'Agregar una nota' },
  required: { en: 'Required', es: 'Obligatoria' },
  optional: { en: 'Optional', es: 'Opcional' },
  optionalOnList: { en: 'Optional. Tap a reason to save.', es: 'Opcional. Toque un motivo para guardar.' },
  notListed: { en: 'Not on the list', es: 'No está en la lista' },
  noWhichMatch: { en: 'Nothing matches', es: 'Nada coincide' },
  searchProducts: { en: 'Search products', es: 'Buscar productos' },
  tellsOffice: {
    en: 'The office gets this as a task. Its answer shows here on your next visit.',
    es: 'La oficina lo recibe como tarea. Verá la respuesta en su próxima visita.',
  },
  save: { en: 'Save no-sale', es: 'Guardar no venta' },
  saved: { en: 'No sale: {reason}', es: 'No venta: {reason}' },
  savedAt: { en: '{customer}: {reason}', es: '{customer}: {reason}' },
  draftKept: { en: '{saved}. The draft order is kept', es: '{saved}. El borrador se conserva' },
  undo: { en: 'Undo', es: 'Deshacer' },
  undone: { en: 'Undone', es: 'Se deshizo' },
  followUp: { en: 'Follow-up', es: 'Seguimiento' },
  followUpDay: { en: 'Follow-up day', es: 'Día del seguimiento' },
  noFollowUp: {
    en: 'The customer comes up again with their usual route.',
    es: 'El cliente vuelve a aparecer con su ruta habitual.',
  },
  followUpFrom: {
    en: 'On your Route from {day, date, longDay}, until visited.',
    es: 'En su Ruta desde el {day, date, longDay}, hasta que lo visite.',
  },
});

export const whichWords = defineWords({
  product: { en: 'Which product?', es: '¿Cuál producto?' },
  competitor: { en: 'Which competitor?', es: '¿Cuál competidor?' },
});

export const nameInNoteWords = defineWords({
  product: { en: 'Required: say which product', es: 'Obligatoria: indique cuál producto' },
  competitor: { en: 'Required: say which competitor', es: 'Obligatoria: indique cuál competidor' },
});

export const followUpWords = defineWords({
  tomorrow: { en: 'Tomorrow', es: 'Mañana' },
  nextWeek: { en: 'Next week', es: 'En una semana' },
  date: { en: 'Date', es: 'Fecha' },
  none: { en: 'None', es: 'Ninguno' },
});

export const closeDayWords = defineWords({
  promise: { en: 'Promise to pay', es: 'Promesa de pago' },
  title: { en: 'Close the day', es: 'Cerrar el día' },
  closed: {
    en: '{count, plural, one {# stop} other {# stops}} closed: {reason}',
    es: '{count, plural, one {# parada cerrada} other {# paradas cerradas}}: {reason}',
  },
  everyStop: { en: 'Every pending stop', es: 'Todas las paradas pendientes' },
  close: {
    en: 'Close {count, plural, one {# stop} other {# stops}}',
    es: 'Cerrar {count, plural, one {# parada} other {# paradas}}',
  },
  oneReason: {
    en: 'One reason for {count, plural, one {# stop} other {# stops}}',
    es: 'Un motivo para {count, plural, one {# parada} other {# paradas}}',
  },
  noSuchReason: {
    en: 'To close them all at once, ask the office for a reason that does not count as a visit.',
    es: 'Para cerrarlas todas a la vez, pida a la oficina un motivo que no cuente como visita.',
  },
  tapStop: { en: 'Tap a stop to give its reason', es: 'Toque una parada para dar su motivo' },
  pending: { en: '{count} pending', es: '{count, plural, one {# pendiente} other {# pendientes}}' },
  allDone: { en: 'Every stop has an outcome', es: 'Todas las paradas tienen resultado' },
  upload: {
    en: 'Upload your work, so that the office has it today.',
    es: 'Envíe su trabajo para que la oficina lo tenga hoy.',
  },
  why: {
    en: 'Why {count, plural, one {was # stop} other {were # stops}} not visited?',
    es: '¿Por qué no se {count, plural, one {visitó # parada} other {visitaron # paradas}}?',
  },
  notVisits: {
    en: 'These reasons do not count as a visit, and no position is recorded.',
    es: 'Estos motivos no cuentan como visita y no se registra la ubicación.',
  },
});
