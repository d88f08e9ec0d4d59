import { defineWords } from '../wording';

export const requestCodes = defineWords({
  text: { en: '{text}', es: '{text}' },
  no_such_address: { en: 'There is nothing at this address', es: 'No hay nada en esta dirección' },
  body_too_large: { en: 'This is larger than the limit of {limit}', es: 'Esto supera el límite de {limit}' },
  body_not_json: { en: 'Send the body as application/json', es: 'Envíe el cuerpo como application/json' },
  unreadable_json: { en: 'The body could not be read as JSON', es: 'No se pudo leer el cuerpo como JSON' },
  body_cut_short: { en: 'The body could not be read as a whole file', es: 'El archivo no llegó completo' },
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
