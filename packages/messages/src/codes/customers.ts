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
});
