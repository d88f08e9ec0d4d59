import { defineWords } from '@sfr/messages';

export const routeWords = defineWords({
  download: { en: 'All routes in Excel', es: 'Todas las rutas en Excel' },
  importFile: { en: 'Import a file', es: 'Importar un archivo' },
  title: { en: 'Routes', es: 'Rutas' },
  purpose: {
    en: "One seller's week. Phones get changes at their next download, today's unvisited stops included.",
    es: 'La semana de un vendedor. Los teléfonos reciben los cambios en su próxima descarga, incluidas las paradas de hoy sin visitar.',
  },
  noSellers: {
    en: 'Add a seller on the Sellers page, then plan their week here.',
    es: 'Agregue un vendedor en la página Vendedores y luego programe aquí su semana.',
  },
  previousWeek: { en: 'Previous week', es: 'Semana anterior' },
  nextWeek: { en: 'Next week', es: 'Semana siguiente' },
  weekOf: { en: 'Week of {monday, date, day}', es: 'Semana del {monday, date, day}' },
  days: { en: 'Days of the week', es: 'Días de la semana' },
  everyWeek: { en: 'Every week', es: 'Todas las semanas' },
  everyFewWeeks: {
    en: 'Every {everyWeeks} weeks, from {next, date, day}',
    es: 'Cada {everyWeeks} semanas, desde el {next, date, day}',
  },
  onlyOn: { en: 'Only on {date, date, day}', es: 'Solo el {date, date, day}' },
  comes: { en: 'Comes', es: 'Frecuencia' },
  addStop: { en: 'Add a stop', es: 'Agregar una parada' },
  moveUp: { en: 'Move {name} up', es: 'Subir {name}' },
  moveDown: { en: 'Move {name} down', es: 'Bajar {name}' },
  edit: { en: 'Edit {name}', es: 'Editar {name}' },
  removeOne: { en: 'Remove {name}', es: 'Quitar {name}' },
  replaced: {
    en: "This date has a route of its own, in place of its weekday's. Remove all of its stops to bring that one back.",
    es: 'Esta fecha tiene su propia ruta, en lugar de la semanal. Quite todas sus paradas para recuperar la semanal.',
  },
  noStops: {
    en: 'No stops on this day. Add one, or import a file.',
    es: 'No hay paradas este día. Agregue una o importe un archivo.',
  },
  stops: { en: 'Stops', es: 'Paradas' },
  number: { en: 'No.', es: 'N.º' },
  actions: { en: 'Actions', es: 'Acciones' },
  removeTitle: { en: 'Remove the stop at {name}?', es: '¿Quitar la parada en {name}?' },
  remove: { en: 'Remove', es: 'Quitar' },
  removeDated: {
    en: 'It leaves this date’s route. Visits already made, and past days, stay.',
    es: 'Sale de la ruta de esta fecha. Las visitas ya hechas y los días pasados no cambian.',
  },
  removeWeekly: {
    en: 'It leaves this weekday’s route in every week from today. Visits already made, and past days, stay.',
    es: 'Sale de la ruta de este día en todas las semanas desde hoy. Las visitas ya hechas y los días pasados no cambian.',
  },
  before: { en: 'Before {name}', es: 'Antes de {name}' },
  last: { en: 'Last', es: 'Al final' },
  save: { en: 'Save', es: 'Guardar' },
  place: { en: 'Place', es: 'Lugar' },
  nameHint: { en: 'For the whole day, on the phone’s Route.', es: 'Para todo el día, en la Ruta del teléfono.' },
});
