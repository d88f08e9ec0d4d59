import { defineWords } from '../wording';

export const requestCodes = defineWords({
  text: { en: '{text}', es: '{text}' },
  no_such_address: { en: 'There is nothing at this address', es: 'No hay nada en esta dirección' },
  body_too_large: { en: 'This is larger than the limit of {limit}', es: 'Esto supera el límite de {limit}' },
  body_not_json: { en: 'Send the body as application/json', es: 'Envíe el cuerpo como application/json' },
  unreadable_json: { en: 'The body could not be read as JSON', es: 'No se pudo leer el cuerpo como JSON' },
  body_cut_short: { en: 'The body could not be read as a whole file', es: 'El archivo no llegó completo' },
  no_such_job: { en: 'There is no such job', es: 'No existe ese proceso' },
  job_interrupted: {
    en: 'The server stopped during this work. It was done whole or not at all: look, then start it again.',
    es: 'El servidor se detuvo durante este proceso. Se hizo completo o no se hizo: revise y vuelva a iniciarlo.',
  },
  out_of_memory: {
    en: 'The server ran out of memory during this work. Try a smaller file or a shorter period, or have it given more memory.',
    es: 'El servidor se quedó sin memoria durante este proceso. Pruebe con un archivo más pequeño o un periodo más corto, o pida que le asignen más memoria.',
  },
  disk_full: {
    en: "The server's disk is full, so nothing can be saved. Tell whoever runs the server.",
    es: 'El disco del servidor está lleno y no se puede guardar nada. Avise a quien administra el servidor.',
  },
  disk_failing: {
    en: "The server's disk is full or failing, so nothing can be saved. Tell whoever runs the server.",
    es: 'El disco del servidor está lleno o falla y no se puede guardar nada. Avise a quien administra el servidor.',
  },
  database_locked: {
    en: "Another program has the server's database locked. Try again shortly.",
    es: 'Otro programa tiene bloqueada la base de datos del servidor. Inténtelo de nuevo en un rato.',
  },
  database_unavailable: {
    en: 'The server cannot use its database just now. Try again shortly.',
    es: 'El servidor no puede usar su base de datos en este momento. Inténtelo de nuevo en un rato.',
  },
  desk_unreachable: {
    en: 'The server did not answer. Check the connection and try again.',
    es: 'El servidor no respondió. Revise la conexión e inténtelo de nuevo.',
  },
  desk_not_saved: {
    en: 'This was not saved, because your sign-in had ended. Try again.',
    es: 'No se guardó porque su sesión había terminado. Inténtelo de nuevo.',
  },
  desk_fault: { en: 'Something went wrong. Try again.', es: 'Algo falló. Inténtelo de nuevo.' },
  server_fault: {
    en: 'Something went wrong on the server. Its log has the cause.',
    es: 'Algo falló en el servidor. La causa está en su registro.',
  },
});
