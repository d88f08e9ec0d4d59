import { defineWords } from '@sfr/messages';

export const signInWords = defineWords({
  product: { en: 'Sales Force Route', es: 'Sales Force Route' },
  welcome: {
    en: 'Sign in with the access code that your company gave you.',
    es: 'Ingrese con el código de acceso que le dio su empresa.',
  },
  serverAddress: { en: 'Server address', es: 'Dirección del servidor' },
  serverHint: { en: 'For example, https://orders.example.com', es: 'Por ejemplo, https://pedidos.ejemplo.com' },
  serverMissing: {
    en: 'Enter the address that your company gave you',
    es: 'Escriba la dirección que le dio su empresa',
  },
  changeServer: { en: 'Change server', es: 'Cambiar servidor' },
  accessCode: { en: 'Access code', es: 'Código de acceso' },
  accessCodeMissing: { en: 'Enter your access code', es: 'Escriba su código de acceso' },
  secret: { en: 'Password or one-time code', es: 'Contraseña o código único' },
  secretMissing: { en: 'Enter your password or one-time code', es: 'Escriba su contraseña o su código de un solo uso' },
  signIn: { en: 'Sign in', es: 'Ingresar' },
  signOut: { en: 'Sign out', es: 'Cerrar sesión' },
  workingOffline: {
    en: 'No connection: you are working offline',
    es: 'Sin conexión: trabaja con los datos del teléfono',
  },
  signInAgain: { en: 'Sign in again', es: 'Ingresar de nuevo' },
  allIsKept: {
    en: 'Everything on this phone is kept, and you can go on taking orders. Only sync needs a sign-in.',
    es: 'Todo se conserva en este teléfono y puede seguir tomando pedidos. Solo necesita ingresar para sincronizar.',
  },
  chooseCompany: { en: 'Choose a company', es: 'Elija una empresa' },
  switchLater: { en: 'You can switch at any time in Settings.', es: 'Puede cambiarla cuando quiera en Ajustes.' },
  noCompany: {
    en: 'No company is linked to your access code. Ask your office to link one.',
    es: 'Su código de acceso no tiene ninguna empresa. Pida a su oficina que le asigne una.',
  },
  choosePassword: { en: 'Choose a password', es: 'Elija una contraseña' },
  whyPassword: {
    en: 'Your code worked once. A password also lets you in with no signal.',
    es: 'Su código servía una sola vez. Con una contraseña también puede ingresar sin señal.',
  },
  changePassword: { en: 'Change password', es: 'Cambiar contraseña' },
  passwordChanged: { en: 'Password changed', es: 'Contraseña cambiada' },
  currentPassword: { en: 'Current password', es: 'Contraseña actual' },
  currentMissing: { en: 'Enter your current password', es: 'Escriba su contraseña actual' },
  newPassword: { en: 'New password', es: 'Contraseña nueva' },
  repeatPassword: { en: 'Repeat the password', es: 'Repita la contraseña' },
  mismatch: { en: 'The two passwords differ', es: 'Las dos contraseñas no coinciden' },
  savePassword: { en: 'Save password', es: 'Guardar contraseña' },
  locked: { en: 'Access ended', es: 'Acceso terminado' },
  lockedText: {
    en: 'You no longer have access to {company}, and its downloads were erased from this phone. Ask the office.',
    es: 'Ya no tiene acceso a {company} y sus descargas se borraron de este teléfono. Consulte con la oficina.',
  },
  checkAgain: { en: 'Check again', es: 'Comprobar de nuevo' },
  signInToCheck: {
    en: 'Your sign-in has expired. Sign out, and sign in again to check.',
    es: 'Su sesión venció. Cierre la sesión e ingrese de nuevo para comprobarlo.',
  },
  otherCompanies: { en: 'Your other companies', es: 'Sus otras empresas' },
});
