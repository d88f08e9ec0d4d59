import { defineWords } from '@sfr/messages';

export const signInWords = defineWords({
  title: { en: 'Sign in to the desk', es: 'Ingresar al escritorio' },
  hasEnded: {
    en: 'Your sign-in has ended. Sign in again to carry on where you were.',
    es: 'Su sesión terminó. Ingrese de nuevo para seguir donde estaba.',
  },
  email: { en: 'Email', es: 'Correo' },
  secret: { en: 'Password or one-time code', es: 'Contraseña o código de un solo uso' },
  signIn: { en: 'Sign in', es: 'Ingresar' },
  choosePassword: { en: 'Choose a password', es: 'Elija una contraseña' },
  changePassword: { en: 'Change password', es: 'Cambiar la contraseña' },
  currentPassword: { en: 'Current password', es: 'Contraseña actual' },
  newPassword: { en: 'New password', es: 'Contraseña nueva' },
  repeatIt: { en: 'Repeat it', es: 'Repítala' },
  savePassword: { en: 'Save password', es: 'Guardar contraseña' },
  passwordChanged: { en: 'Password changed', es: 'Contraseña cambiada' },
});
