import { defineWords } from '../wording';

export const customerCodes = defineWords({
  company_has_orders: {
    en: 'The company has orders in {currency}. Cancel them, or add a company for the new currency',
    es: 'La empresa tiene pedidos en {currency}. Cancélelos o cree otra empresa para la nueva moneda',
  },
});
