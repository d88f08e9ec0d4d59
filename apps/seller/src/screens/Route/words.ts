import { defineWords } from '@sfr/messages';

export const routeWords = defineWords({
  title: { en: 'Route', es: 'Ruta' },
  showList: { en: 'Show list', es: 'Ver la lista' },
  showMap: { en: 'Show map', es: 'Ver el mapa' },
  orders: { en: 'Orders', es: 'Pedidos' },
  unnamed: { en: 'Today’s route', es: 'Ruta de hoy' },
  followUpCount: {
    en: '{count, plural, one {# follow-up} other {# follow-ups}}',
    es: '{count, plural, one {# seguimiento} other {# seguimientos}}',
  },
  done: { en: '{done} of {planned} done', es: '{done} de {planned} hechas' },
  progress: { en: 'Stops done', es: 'Paradas hechas' },
  next: { en: 'Next stop', es: 'Siguiente' },
  followsUp: { en: 'Follow-up from {date, date, day}: {reason}', es: 'Seguimiento del {date, date, day}: {reason}' },
  call: { en: 'Call {name}', es: 'Llamar a {name}' },
  cannotCall: { en: 'This device cannot call {phone}', es: 'Este equipo no puede llamar al {phone}' },
  filter: { en: 'Show stops', es: 'Mostrar paradas' },
  all: { en: 'All', es: 'Todas' },
  chooseAll: { en: 'Choose All to see every stop.', es: 'Elija Todas para ver cada parada.' },
  followUps: { en: 'Follow-ups', es: 'Seguimientos' },
  offRoute: { en: 'Off route', es: 'Fuera de ruta' },
  closeDay: { en: 'Close the day', es: 'Cerrar el día' },
  noRoute: {
    en: 'No route for today – sync or pick any customer',
    es: 'No hay ruta para hoy: sincronice o elija un cliente',
  },
  pickCustomer: { en: 'Pick a customer', es: 'Elegir un cliente' },
  promises: { en: 'Promises to pay', es: 'Promesas de pago' },
  handover: { en: 'Cash to hand over', es: 'Dinero por entregar' },
});

export const noStopWords = defineWords({
  all: { en: 'No stops', es: 'No hay paradas' },
  pending: { en: 'Every stop has an outcome', es: 'Todas las paradas tienen resultado' },
  ordered: { en: 'No orders yet today', es: 'Aún no hay pedidos hoy' },
  no_sale: { en: 'No no-sales today', es: 'Ninguna no venta hoy' },
});
