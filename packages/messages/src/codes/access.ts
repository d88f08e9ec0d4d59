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
  not_this_sellers_company: {
    en: 'You have no access to this company. Ask the office.',
    es: 'Usted no tiene acceso a esta empresa. Consulte con la oficina.',
  },
  company_header_differs: { en: 'X-Company-Id names another company', es: 'X-Company-Id nombra otra empresa' },
  cross_site: {
    en: 'The desk does not take requests from other sites',
    es: 'El escritorio no acepta solicitudes de otros sitios',
  },
  sign_in_ended: { en: 'Your sign-in has ended. Sign in again.', es: 'Su sesión terminó. Ingrese de nuevo.' },
  password_too_short: {
    en: 'A password needs at least {count, number} characters',
    es: 'La contraseña necesita al menos {count, number} caracteres',
  },
  password_too_long: {
    en: 'A password can be {count, number} bytes long at most',
    es: 'La contraseña puede ocupar {count, number} bytes como máximo',
  },
  wrong_current_password: { en: 'The current password is wrong', es: 'La contraseña actual es incorrecta' },
  enter_email: { en: 'Enter your email', es: 'Escriba su correo' },
  enter_secret: { en: 'Enter your password or one-time code', es: 'Escriba su contraseña o su código de un solo uso' },
  enter_current_password: { en: 'Enter your current password', es: 'Escriba su contraseña actual' },
  enter_new_password: { en: 'Enter a password', es: 'Escriba una contraseña' },
  repeat_new_password: { en: 'Enter the password again', es: 'Escriba la contraseña otra vez' },
  passwords_differ: { en: 'The two passwords differ', es: 'Las dos contraseñas no coinciden' },
  choose_a_company: { en: 'Choose a company', es: 'Elija una empresa' },
  choose_a_scope: { en: 'Choose at least one', es: 'Elija al menos una opción' },
  no_such_api_key: { en: 'This company has no such API key', es: 'Esta empresa no tiene esa clave de API' },
  api_key_switched_off: {
    en: 'This API key was switched off by a restore. An administrator can switch it on in Settings.',
    es: 'Esta clave de API se desactivó al restaurar los datos. Un administrador puede activarla en Ajustes.',
  },
  no_such_desk_user: { en: 'This company has no such desk user', es: 'Esta empresa no tiene ese usuario' },
  last_administrator: {
    en: "This is the company's only administrator. Add another one first.",
    es: 'Es el único administrador de la empresa. Agregue otro primero.',
  },
  user_has_other_role: {
    en: '{email} is a desk user already, with another role. Change the role instead.',
    es: '{email} ya es usuario, con otro rol. Cámbiele el rol.',
  },
  user_also_elsewhere: {
    en: '{email} also works for a company that you do not administer. Ask your provider to do this.',
    es: '{email} también trabaja para una empresa que usted no administra. Pídale esto a su proveedor.',
  },
  seller_also_elsewhere: {
    en: 'Seller {code} also works for a company whose sellers you do not manage. Ask your provider to do this.',
    es: 'El vendedor {code} también trabaja para una empresa cuyos vendedores usted no gestiona. Pídale esto a su proveedor.',
  },
  cannot_link_there: {
    en: "You do not manage that company's sellers. Ask your provider to do this.",
    es: 'Usted no gestiona los vendedores de esa empresa. Pídale esto a su proveedor.',
  },
  no_such_seller_in_company: {
    en: 'There is no seller "{code}" in company "{companyId}"',
    es: 'No hay un vendedor "{code}" en la empresa "{companyId}"',
  },
  seller_exists: {
    en: 'Company "{companyId}" already has a seller "{code}"',
    es: 'La empresa "{companyId}" ya tiene un vendedor "{code}"',
  },
});
