import { defineWords } from '@sfr/messages';

export const taskWords = defineWords({
  title: { en: 'Tasks', es: 'Tareas' },
  purpose: {
    en: 'What no-sales ask of the office. The answer shows on the seller’s next visit to that shop.',
    es: 'Lo que las no ventas le piden a la oficina. La respuesta aparece en la próxima visita del vendedor a ese cliente.',
  },
  waiting: { en: 'Waiting', es: 'Pendientes' },
  answered: { en: 'Answered', es: 'Respondidas' },
  noneWaiting: {
    en: 'No task is waiting. A reason opens one when it is set to, on the Reasons page.',
    es: 'No hay tareas pendientes. Un motivo abre una si se configura así en la página Motivos.',
  },
  noneAnswered: { en: 'No task has been answered yet.', es: 'Aún no se ha respondido ninguna tarea.' },
  from: { en: '{seller}, {date, date, day}: {reason}', es: '{seller}, {date, date, day}: {reason}' },
  answeredBy: { en: 'Answered by {by}, {at, date, moment}', es: 'Respondió {by}, {at, date, moment}' },
  answer: { en: 'Answer', es: 'Responder' },
  answerFor: { en: 'Answer for {customer}', es: 'Responder sobre {customer}' },
  answerField: { en: 'Answer for the seller', es: 'Respuesta para el vendedor' },
  send: { en: 'Send the answer', es: 'Enviar la respuesta' },
  retire: { en: 'Retire this customer', es: 'Retirar este cliente' },
  retireHint: {
    en: 'It becomes inactive: off routes, lists and coverage. Its debts still show.',
    es: 'Queda inactivo: fuera de rutas, listas y cobertura. Su cartera sigue visible.',
  },
  sent: {
    en: 'Phones get the answer at their next download',
    es: 'Los teléfonos reciben la respuesta en su próxima descarga',
  },
});
