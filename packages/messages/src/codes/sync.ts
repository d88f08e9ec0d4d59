import { defineWords } from '../wording';

export const syncCodes = defineWords({
  no_answer: {
    en: 'The server did not answer. Check the connection and try again; nothing is lost.',
    es: 'El servidor no respondió. Revise la conexión e inténtelo de nuevo; no se perdió nada.',
  },
  unreadable_answer: {
    en: 'The answer did not come from your server. If this Wi-Fi has a login page, sign in there first.',
    es: 'La respuesta no vino de su servidor. Si esta red wifi tiene una página de acceso, ingrese allí primero.',
  },
  session_expired: {
    en: 'Your sign-in has expired. Sign in again to sync; your work is kept.',
    es: 'Su sesión venció. Ingrese de nuevo para sincronizar; su trabajo se conserva.',
  },
  forbidden: {
    en: 'You no longer have access to this company. Ask the office.',
    es: 'Ya no tiene acceso a esta empresa. Consulte con la oficina.',
  },
  not_supported: { en: 'Not supported by this server', es: 'Este servidor no lo admite' },
  server_error: {
    en: 'The server has a problem. Try again later; nothing is lost.',
    es: 'El servidor tiene un problema. Inténtelo más tarde; no se perdió nada.',
  },
  refused: { en: 'The server refused the request.', es: 'El servidor rechazó la solicitud.' },
  unknown_access_code: { en: 'Access code not recognised', es: 'No se reconoce el código de acceso' },
  wrong_credentials: { en: 'Wrong password or one-time code', es: 'Contraseña o código de un solo uso incorrecto' },
  seller_disabled: {
    en: 'Your access has been turned off. Ask the office.',
    es: 'Su acceso fue desactivado. Consulte con la oficina.',
  },
  too_many_attempts: {
    en: 'Too many attempts. Wait a few minutes and try again.',
    es: 'Demasiados intentos. Espere unos minutos e inténtelo de nuevo.',
  },
  reentry_wait_seconds: {
    en: 'Too many attempts. Try again in {count, plural, one {# second} other {# seconds}}.',
    es: 'Demasiados intentos. Inténtelo de nuevo en {count, plural, one {# segundo} other {# segundos}}.',
  },
  reentry_wait_minutes: {
    en: 'Too many attempts. Try again in {count, plural, one {# minute} other {# minutes}}.',
    es: 'Demasiados intentos. Inténtelo de nuevo en {count, plural, one {# minuto} other {# minutos}}.',
  },
  weak_password: { en: 'Use at least {count, number} characters', es: 'Use al menos {count, number} caracteres' },
  bad_server_address: {
    en: 'Enter the address that your office gave you, such as sales.example.com',
    es: 'Escriba la dirección que le dio la oficina, como ventas.ejemplo.com',
  },
  needs_connection: {
    en: 'The server did not answer. Your first sign-in on this phone needs a connection.',
    es: 'El servidor no respondió. Su primer ingreso en este teléfono necesita conexión.',
  },
  not_saved: {
    en: 'Not saved: the storage on this phone is full or failing. Free some space and try again.',
    es: 'No se guardó: el almacenamiento del teléfono está lleno o falla. Libere espacio e inténtelo de nuevo.',
  },
  too_large: {
    en: 'Not saved: this is too large to store. Split it in two.',
    es: 'No se guardó: es demasiado grande. Divídalo en dos.',
  },
  unreadable_storage: {
    en: 'The data on this phone could not be read. Nothing was changed; try again.',
    es: 'No se pudieron leer los datos de este teléfono. No se cambió nada; inténtelo de nuevo.',
  },
  unreadable_cache: {
    en: 'The downloaded data could not be read. Your work is safe; download again.',
    es: 'No se pudieron leer los datos descargados. Su trabajo está a salvo; descárguelos de nuevo.',
  },
  newer_format: {
    en: 'The data on this phone was saved by a newer version of the app. Update the app to open it.',
    es: 'Los datos de este teléfono se guardaron con una versión más nueva. Actualice la aplicación para abrirlos.',
  },
  no_company: { en: 'Sign in and choose a company first.', es: 'Primero ingrese y elija una empresa.' },
  sync_running: {
    en: 'A sync is already running. Wait for it to finish.',
    es: 'Ya hay una sincronización en curso. Espere a que termine.',
  },
  unexpected: { en: 'Something went wrong. Try again.', es: 'Algo falló. Inténtelo de nuevo.' },
  invalid_days: {
    en: 'Enter a whole number of days, up to {most}',
    es: 'Escriba un número entero de días, hasta {most}',
  },
  invalid_position: {
    en: 'The phone gave a position that is not on the map.',
    es: 'El teléfono dio una ubicación que no está en el mapa.',
  },
});
