import { defineWords } from '../wording';

export const visitWords = defineWords({
  needsNote: { en: 'Needs a note', es: 'Necesita una nota' },
  offersFollowUp: { en: 'Offers a follow-up', es: 'Ofrece un seguimiento' },
  notAVisit: { en: 'Does not count as a visit', es: 'No cuenta como visita' },
  opensTask: { en: 'Tells the office', es: 'Avisa a la oficina' },
  noArea: { en: 'No area', es: 'Sin zona' },
  streak: {
    en: 'No sale on the last {count, plural, one {visit} other {# visits}}: {reasons}',
    es: 'Sin venta en {count, plural, one {la última visita} other {las últimas # visitas}}: {reasons}',
  },
});

export const asksWhichWords = defineWords({
  product: { en: 'Asks which product', es: 'Pregunta cuál producto' },
  competitor: { en: 'Asks which competitor', es: 'Pregunta cuál competidor' },
});

export const taskKindWords = defineWords({
  complaint: { en: 'Complaint', es: 'Queja' },
  closure: { en: 'Closed for good', es: 'Cierre definitivo' },
});

export const startingCategoryWords = defineWords({
  customer: { en: 'Customer', es: 'Cliente' },
  competition: { en: 'Competition', es: 'Competencia' },
  service: { en: 'Our service', es: 'Nuestro servicio' },
  notVisited: { en: 'Not visited', es: 'No visitado' },
  other: { en: 'Other', es: 'Otros' },
});

export const startingReasonCodeWords = defineWords({
  STOCKED: { en: 'STOCKED', es: 'SURTIDO' },
  NO_CASH: { en: 'NO_CASH', es: 'SIN_DINERO' },
  BUYER_AWAY: { en: 'BUYER_AWAY', es: 'AUSENTE' },
  CLOSED: { en: 'CLOSED', es: 'CERRADO' },
  GONE: { en: 'GONE', es: 'CIERRE' },
  PRICE: { en: 'PRICE', es: 'PRECIO' },
  COMPETITOR: { en: 'COMPETITOR', es: 'COMPETENCIA' },
  NO_PRODUCT: { en: 'NO_PRODUCT', es: 'SIN_PRODUCTO' },
  COMPLAINT: { en: 'COMPLAINT', es: 'QUEJA' },
  DEBT: { en: 'DEBT', es: 'CARTERA' },
  NO_TIME: { en: 'NO_TIME', es: 'SIN_TIEMPO' },
  NO_ACCESS: { en: 'NO_ACCESS', es: 'SIN_ACCESO' },
  OTHER: { en: 'OTHER', es: 'OTRO' },
});

export const startingReasonWords = defineWords({
  STOCKED: { en: 'Has enough stock', es: 'Tiene existencias' },
  NO_CASH: { en: 'Short of cash', es: 'Sin dinero' },
  BUYER_AWAY: { en: 'Buyer not there', es: 'No está el encargado' },
  CLOSED: { en: 'Shop closed', es: 'Negocio cerrado' },
  GONE: { en: 'Closed for good', es: 'Cerró definitivamente' },
  PRICE: { en: 'Price too high', es: 'Precio muy alto' },
  COMPETITOR: { en: 'Bought from a competitor', es: 'Compró a la competencia' },
  NO_PRODUCT: { en: 'We lack the product', es: 'No tenemos el producto' },
  COMPLAINT: { en: 'Unhappy with a delivery', es: 'Inconforme con una entrega' },
  DEBT: { en: 'Overdue debt', es: 'Cartera vencida' },
  NO_TIME: { en: 'Ran out of time', es: 'No alcanzó el tiempo' },
  NO_ACCESS: { en: 'Could not get there', es: 'No se pudo llegar' },
  OTHER: { en: 'Another reason', es: 'Otro motivo' },
});
