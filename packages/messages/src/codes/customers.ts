import { defineWords } from '../wording';

export const customerCodes = defineWords({
  company_has_orders: {
    en: 'The company has orders in {currency}. Cancel them, or add a company for the new currency',
    es: 'La empresa tiene pedidos en {currency}. Cancélelos o cree otra empresa para la nueva moneda',
  },
  company_exists: { en: 'There is already a company "{id}"', es: 'Ya existe una empresa "{id}"' },
  no_such_company: { en: 'There is no company "{id}"', es: 'No existe la empresa "{id}"' },
  record_gone: {
    en: 'This record is no longer there. Someone may have removed it, or replaced its code.',
    es: 'Este registro ya no existe. Puede que alguien lo haya eliminado o le haya cambiado el código.',
  },
  record_exists: {
    en: 'This exists already. Find it in the table to change it.',
    es: 'Esto ya existe. Búsquelo en la tabla para cambiarlo.',
  },
  held_for_blocked_customer: { en: 'The customer is blocked', es: 'El cliente está bloqueado' },
  held_for_inactive_customer: { en: 'The customer is inactive', es: 'El cliente está inactivo' },
  stop_interval_unknown: { en: 'A stop comes every 1, 2 or 4 weeks', es: 'Una parada se repite cada 1, 2 o 4 semanas' },
  stop_week_too_late: { en: 'The week runs from 1 to {everyWeeks}', es: 'La semana va de 1 a {everyWeeks}' },
  customer_field: {
    en: '{field, select, taxId {Tax ID} name {Business name} shopName {Shop name} contact {Contact name} phone {Phone} email {Email} address {Address} area {Area} priceListId {Price list} lat {Latitude} other {Longitude}}',
    es: '{field, select, taxId {Identificación fiscal} name {Razón social} shopName {Nombre comercial} contact {Nombre del contacto} phone {Teléfono} email {Correo electrónico} address {Dirección} area {Zona} priceListId {Lista de precios} lat {Latitud} other {Longitud}}',
  },
  enter_business_name: { en: 'Enter the business name', es: 'Escriba la razón social' },
  bad_latitude: { en: 'Latitude runs from -90 to 90', es: 'La latitud va de -90 a 90' },
  bad_longitude: { en: 'Longitude runs from -180 to 180', es: 'La longitud va de -180 a 180' },
  price_list_gone: {
    en: 'The office no longer has this list. Download master data and choose another',
    es: 'La oficina ya no tiene esta lista. Descargue los datos maestros y elija otra',
  },
  invalid_customer: { en: '{problem}', es: '{problem}' },
  customer_has_payments: {
    en: 'This customer has a payment or a promise that the office must receive. Correct the customer instead.',
    es: 'Este cliente tiene un pago o una promesa que la oficina debe recibir. Corrija los datos del cliente.',
  },
  customer_has_orders: {
    en: 'Delete the orders of this customer first.',
    es: 'Elimine primero los pedidos de este cliente.',
  },
  customer_edit_waits: {
    en: 'Someone else changed this first, so their value stands and yours went to the office to decide: {fields}',
    es: 'Otra persona cambió esto antes, así que queda su valor y el de usted pasó a la oficina para que decida: {fields}',
  },
  waiting_edit_gone: {
    en: 'This has been decided already, or the seller has sent a newer value.',
    es: 'Esto ya se decidió, o el vendedor envió un valor más reciente.',
  },
  waiting_edit_outdated: {
    en: 'The stored value has changed again. Look at it, and decide once more.',
    es: 'El valor guardado cambió otra vez. Revíselo y decida de nuevo.',
  },
  seller_code_on_documents: {
    en: 'Orders or receipts carry the code {code}, so it stays. Add a seller under the new code, and hand the routes over',
    es: 'Hay pedidos o recibos con el código {code}, así que no puede cambiar. Agregue un vendedor con el código nuevo y traspásele las rutas',
  },
  seller_code_shared: {
    en: 'This seller signs in to other companies under the same code, so it stays',
    es: 'Este vendedor ingresa a otras empresas con el mismo código, así que no puede cambiar',
  },
});
