import { defineWords } from '@sfr/messages';

export const portfolioWords = defineWords({
  totalRead: { en: 'Total read', es: 'Total leído' },
  ignored: { en: '{amount, number, money} of it is ignored', es: 'Se ignoran {amount, number, money}' },
  parked: { en: '{amount, number, money} of it is parked', es: 'Se apartan {amount, number, money}' },
  fileTotal: { en: "The file's own total", es: 'Total del archivo' },
  noFileTotal: { en: 'The file gives none', es: 'El archivo no lo trae' },
  agrees: { en: 'Agrees', es: 'Coincide' },
  differs: { en: 'Differs by {amount, number, money}', es: 'Difiere en {amount, number, money}' },
  after: { en: 'Portfolio after this', es: 'Cartera después de importar' },
  noneLoaded: { en: 'None is loaded now', es: 'Ahora no hay ninguna cargada' },
  now: { en: 'Now {amount, number, money}', es: 'Ahora es {amount, number, money}' },
  asOf: { en: 'As of', es: 'Fecha de corte' },
  accounts: { en: 'Accounts', es: 'Cuentas' },
  accountsHint: {
    en: 'These name no single customer. Each choice is remembered.',
    es: 'No corresponden a un único cliente. Cada elección se recuerda.',
  },
  parkedAccounts: { en: 'Parked accounts', es: 'Cuentas apartadas' },
  parkedHint: {
    en: 'The portfolio leaves these debts out. A match or a new customer takes effect when it is imported again.',
    es: 'La cartera no incluye estas deudas. Asociar o crear un cliente surte efecto al importarla de nuevo.',
  },
  account: { en: 'Account in the file', es: 'Cuenta en el archivo' },
  documents: { en: 'Documents', es: 'Documentos' },
  balance: { en: 'Balance', es: 'Saldo' },
  whatHappens: { en: 'What happens', es: 'Qué pasa' },
  choose: { en: 'Choose', es: 'Elegir' },
  match: { en: 'Match', es: 'Asociar' },
  create: { en: 'Create', es: 'Crear' },
  ignore: { en: 'Ignore', es: 'Ignorar' },
  createAll: { en: 'Create all {count, number}', es: 'Crear las {count, number}' },
  ignoreAll: { en: 'Ignore all {count, number}', es: 'Ignorar las {count, number}' },
  matchTitle: { en: 'Match “{account}”', es: 'Asociar “{account}”' },
  customer: { en: 'Customer', es: 'Cliente' },
  chooseCustomer: { en: 'Choose a customer', es: 'Elija un cliente' },
});

export const accountStateWords = defineWords({
  unknown: { en: 'No such customer', es: 'No existe ese cliente' },
  parked: { en: 'Parked: no such customer', es: 'Apartada: no existe ese cliente' },
  ambiguous: { en: 'Could be {names}', es: 'Puede ser {names}' },
  match: { en: 'Matched to {names}', es: 'Asociada a {names}' },
  create: { en: 'Becomes a new customer', es: 'Se crea como cliente nuevo' },
  ignore: { en: 'Ignored', es: 'Ignorada' },
});
