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
  sync_stopped: {
    en: 'The sync stopped, because its company was closed. Nothing is lost.',
    es: 'La sincronización se detuvo porque se cerró su empresa. No se perdió nada.',
  },
  reset_blocked: { en: 'Reset would lose work: {work}.', es: 'Al restablecer se perdería trabajo: {work}.' },
  sync_step: { en: '{label}: {result}', es: '{label}: {result}' },
  sync_starting: { en: 'Starting', es: 'Iniciando' },
  sync_customers: { en: 'Customers', es: 'Clientes' },
  sync_withdrawals: { en: 'Deleted orders', es: 'Pedidos eliminados' },
  sync_orders: { en: 'Orders', es: 'Pedidos' },
  sync_visits: { en: 'Visits', es: 'Visitas' },
  sync_pings: { en: 'Positions', es: 'Ubicaciones' },
  sync_master: { en: 'Master data', es: 'Datos maestros' },
  sync_history: { en: 'History', es: 'Historial' },
  sync_debts: { en: 'Debts', es: 'Cartera' },
  uploading_customers: { en: 'Uploading customers', es: 'Enviando clientes' },
  uploading_withdrawals: { en: 'Withdrawing deleted orders', es: 'Retirando pedidos eliminados' },
  uploading_orders: { en: 'Uploading orders', es: 'Enviando pedidos' },
  uploading_visits: { en: 'Uploading visits', es: 'Enviando visitas' },
  uploading_pings: { en: 'Uploading positions', es: 'Enviando ubicaciones' },
  downloading_master: { en: 'Downloading master data', es: 'Descargando datos maestros' },
  downloading_history: { en: 'Fetching history', es: 'Descargando el historial' },
  downloading_debts: { en: 'Refreshing debts', es: 'Actualizando la cartera' },
  checking_download: { en: 'Checking the download', es: 'Revisando la descarga' },
  saving_download: { en: 'Saving the download', es: 'Guardando la descarga' },
  got_master: {
    en: '{customers, plural, one {# customer} other {# customers}}, {products, plural, one {# product} other {# products}}',
    es: '{customers, plural, one {# cliente} other {# clientes}}, {products, plural, one {# producto} other {# productos}}',
  },
  got_master_after_restore: {
    en: '{customers, plural, one {# customer} other {# customers}}, {products, plural, one {# product} other {# products}}. The server was restored from a backup, so your work goes up again.',
    es: '{customers, plural, one {# cliente} other {# clientes}}, {products, plural, one {# producto} other {# productos}}. El servidor se restauró desde una copia de seguridad, así que su trabajo se envía de nuevo.',
  },
  got_debts: {
    en: '{count, plural, one {# open document} other {# open documents}}',
    es: '{count, plural, one {# documento pendiente} other {# documentos pendientes}}',
  },
  got_history: {
    en: '{count, plural, one {# past order} other {# past orders}}',
    es: '{count, plural, one {# pedido anterior} other {# pedidos anteriores}}',
  },
  nothing_to_upload: { en: 'Nothing to upload', es: 'Nada por enviar' },
  all_sent: { en: '{sent, number} sent', es: '{sent, plural, one {# enviado} other {# enviados}}' },
  some_need_attention: {
    en: '{count, plural, one {# needs attention} other {# need attention}}',
    es: '{count, plural, one {# requiere atención} other {# requieren atención}}',
  },
  sent_but_for_some: {
    en: '{sent, number} sent, {count, plural, one {# needs attention} other {# need attention}}',
    es: '{sent, plural, one {# enviado} other {# enviados}}, {count, plural, one {# requiere atención} other {# requieren atención}}',
  },
  sent_then_stopped: {
    en: '{sent, number} sent. {why}',
    es: '{sent, plural, one {# enviado} other {# enviados}}. {why}',
  },
  seen_to_since: { en: 'Nothing needs attention now', es: 'Ya nada requiere atención' },
  no_reason_given: {
    en: 'Refused by the server, with no reason given',
    es: 'El servidor lo rechazó sin indicar el motivo',
  },
  waits_for_customer: {
    en: 'Waits for its new customer, which is not uploaded yet',
    es: 'Espera a su cliente nuevo, que aún no se ha enviado',
  },
  waits_for_refused_customer: {
    en: 'Waits for its new customer, which was refused: {why}',
    es: 'Espera a su cliente nuevo, que fue rechazado: {why}',
  },
  withdrawal_too_late: {
    en: 'Could not be deleted: accounting has it already. It is back as sent; ring the office to cancel it.',
    es: 'No se pudo eliminar: contabilidad ya lo tiene. Vuelve a figurar como enviado; llame a la oficina para cancelarlo.',
  },
  withdrawal_unsupported: {
    en: 'Deleted here, but it may have reached the office. Ring the office to cancel it.',
    es: 'Se eliminó aquí, pero pudo haber llegado a la oficina. Llame a la oficina para cancelarlo.',
  },
  office_cancelled_order: { en: 'Cancelled by the office: {reason}', es: 'Cancelado por la oficina: {reason}' },
  visit_to_customer: { en: 'Visit to {name}', es: 'Visita a {name}' },
  visit_to_former_customer: { en: 'Visit to a former customer', es: 'Visita a un antiguo cliente' },
  unsent_orders: {
    en: '{count, plural, one {# order} other {# orders}}',
    es: '{count, plural, one {# pedido} other {# pedidos}}',
  },
  unsent_rejected: {
    en: '{count, plural, one {# rejected order} other {# rejected orders}}',
    es: '{count, plural, one {# pedido rechazado} other {# pedidos rechazados}}',
  },
  unsent_drafts: {
    en: '{count, plural, one {# draft} other {# drafts}}',
    es: '{count, plural, one {# borrador} other {# borradores}}',
  },
  unsent_withdrawals: {
    en: '{count, plural, one {# deleted order} other {# deleted orders}}',
    es: '{count, plural, one {# pedido eliminado} other {# pedidos eliminados}}',
  },
  unsent_customers: {
    en: '{count, plural, one {# customer} other {# customers}}',
    es: '{count, plural, one {# cliente} other {# clientes}}',
  },
  unsent_rejected_customers: {
    en: '{count, plural, one {# rejected customer} other {# rejected customers}}',
    es: '{count, plural, one {# cliente rechazado} other {# clientes rechazados}}',
  },
  unsent_visits: {
    en: '{count, plural, one {# visit outcome} other {# visit outcomes}}',
    es: '{count, plural, one {# resultado de visita} other {# resultados de visita}}',
  },
  unsent_rejected_visits: {
    en: '{count, plural, one {# rejected visit outcome} other {# rejected visit outcomes}}',
    es: '{count, plural, one {# resultado de visita rechazado} other {# resultados de visita rechazados}}',
  },
  unsent_pings: {
    en: '{count, plural, one {# position} other {# positions}}',
    es: '{count, plural, one {# ubicación} other {# ubicaciones}}',
  },
  orders_to_upload: {
    en: '{count, plural, one {# order ready to upload} other {# orders ready to upload}}',
    es: '{count, plural, one {# pedido listo para enviar} other {# pedidos listos para enviar}}',
  },
  withdrawals_to_upload: {
    en: '{count, plural, one {# deleted order to withdraw} other {# deleted orders to withdraw}}',
    es: '{count, plural, one {# pedido eliminado por retirar} other {# pedidos eliminados por retirar}}',
  },
  customers_to_upload: {
    en: '{count, plural, one {# customer to upload} other {# customers to upload}}',
    es: '{count, plural, one {# cliente por enviar} other {# clientes por enviar}}',
  },
  visits_to_upload: {
    en: '{count, plural, one {# visit to upload} other {# visits to upload}}',
    es: '{count, plural, one {# visita por enviar} other {# visitas por enviar}}',
  },
  upload_unreadable: {
    en: 'The server cannot read this ({why})',
    es: 'El servidor no puede leer este registro ({why})',
  },
  upload_overtaken: {
    en: 'A later version of this has arrived already',
    es: 'Ya llegó una versión más reciente de este registro',
  },
  upload_anothers_order: {
    en: "This order's id belongs to another seller's order. Take it again as a new order",
    es: 'El identificador de este pedido es de un pedido de otro vendedor. Tómelo otra vez como pedido nuevo',
  },
  upload_order_withdrawn: {
    en: 'This order was deleted. Take it again as a new order',
    es: 'Este pedido fue eliminado. Tómelo otra vez como pedido nuevo',
  },
  upload_customer_first: {
    en: 'The office does not have this customer. Upload the customer first',
    es: 'La oficina no tiene este cliente. Envíe primero el cliente',
  },
  upload_impossible_date: {
    en: "The order's date is impossible. Set the phone's clock and confirm it again",
    es: 'La fecha del pedido es imposible. Ajuste el reloj del teléfono y confírmelo de nuevo',
  },
  upload_unknown_reason: {
    en: 'The office does not have this reason. Download master data and choose again',
    es: 'La oficina no tiene este motivo. Descargue los datos maestros y elija de nuevo',
  },
  upload_customer_gone: {
    en: 'The office does not have this customer. Download master data',
    es: 'La oficina no tiene este cliente. Descargue los datos maestros',
  },
  upload_anothers_customer: { en: 'This customer belongs to another seller', es: 'Este cliente es de otro vendedor' },
  upload_needs_list: {
    en: 'The body needs a list named "{name}"',
    es: 'El cuerpo necesita una lista llamada "{name}"',
  },
  upload_too_many: {
    en: 'Send at most {most} {name} at a time',
    es: 'Envíe como máximo {most} registros de "{name}" a la vez',
  },
  withdrawal_anothers_order: { en: "This is another seller's order", es: 'Este pedido es de otro vendedor' },
  withdrawal_exported: {
    en: 'This order has already gone to accounting. Ask the office to cancel it.',
    es: 'Este pedido ya pasó a contabilidad. Pida a la oficina que lo cancele.',
  },
  needs_https: {
    en: 'This app connects only to addresses that start with https://. Ask your office for that address.',
    es: 'Esta aplicación solo se conecta a direcciones que empiezan por https://. Pida esa dirección a su oficina.',
  },
  sync_server: { en: 'Server', es: 'Servidor' },
  checking_in: { en: 'Reaching the server', es: 'Conectando con el servidor' },
  server_was_restored: {
    en: 'It was restored from a backup, so your work goes up again.',
    es: 'Se restauró desde una copia de seguridad, así que su trabajo se envía de nuevo.',
  },
  uploading_elsewhere: { en: 'Uploading for {company}', es: 'Enviando lo de {company}' },
  company_locked: {
    en: 'You no longer have access to this company. Its unsent work stays on this phone.',
    es: 'Ya no tiene acceso a esta empresa. Su trabajo sin enviar queda en este teléfono.',
  },
  resend_refused: {
    en: 'The server lost this order in a restore, and does not take it back: {why}. Ring the office; it may have been billed.',
    es: 'El servidor perdió este pedido en una restauración y no lo acepta de nuevo: {why}. Llame a la oficina; puede estar facturado.',
  },
  unsent_refused_resends: {
    en: '{count, plural, one {# sent order that the server has lost} other {# sent orders that the server has lost}}',
    es: '{count, plural, one {# pedido enviado que el servidor perdió} other {# pedidos enviados que el servidor perdió}}',
  },
});
