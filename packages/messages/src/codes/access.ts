import { defineWords } from '../wording';

export const accessCodes = defineWords({
  unknown_api_key: { en: 'This API key is not recognised', es: 'No se reconoce esta clave de API' },
  key_of_another_company: {
    en: 'This API key belongs to another company',
    es: 'Esta clave de API pertenece a otra empresa',
  },
  desk_users_only: {
    en: 'Only a desk user can do this, not an API key',
    es: 'Esto solo puede hacerlo un usuario de la oficina, no una clave de API',
  },
  key_lacks_scope: {
    en: 'This API key lacks the scope for this. It needs one of: {scopes}.',
    es: 'Esta clave de API no tiene el permiso para esto. Necesita uno de estos: {scopes}.',
  },
  role_forbids: {
    en: 'Your role does not allow this. Ask an administrator.',
    es: 'Su rol no permite hacer esto. Pídaselo a un administrador.',
  },
  not_your_company: { en: 'You have no access to this company', es: 'Usted no tiene acceso a esta empresa' },
});
