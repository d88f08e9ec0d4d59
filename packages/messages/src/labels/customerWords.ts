import { defineWords } from '../wording';

export const customerStatusWords = defineWords({
  active: { en: 'Active', es: 'Activo' },
  blocked: { en: 'Blocked', es: 'Bloqueado' },
  inactive: { en: 'Inactive', es: 'Inactivo' },
});
