import { defineWords } from '@sfr/messages';

export const roleWords = defineWords({
  administrator: { en: 'Administrator', es: 'Administrador' },
  office: { en: 'Office', es: 'Oficina' },
  supervisor: { en: 'Supervisor', es: 'Supervisor' },
});

export const roleHints = defineWords({
  administrator: {
    en: 'Does everything, including users, keys and company settings.',
    es: 'Puede hacer todo, incluidos los usuarios, las claves y los ajustes de la empresa.',
  },
  office: {
    en: 'Does everything but users, keys and company settings.',
    es: 'Puede hacer todo, salvo los usuarios, las claves y los ajustes de la empresa.',
  },
  supervisor: { en: 'Reads everything, and changes only routes.', es: 'Consulta todo y solo cambia las rutas.' },
});

export const userWords = defineWords({
  title: { en: 'Desk users', es: 'Usuarios' },
  hint: { en: 'Each has a role in this company.', es: 'Cada uno tiene un rol en esta empresa.' },
  none: { en: 'No desk users.', es: 'No hay usuarios.' },
  email: { en: 'Email', es: 'Correo' },
  emailHint: {
    en: 'No mail is sent. You get a code to pass on.',
    es: 'No se envía ningún correo. Usted recibe un código para entregarlo.',
  },
  role: { en: 'Role', es: 'Rol' },
  status: { en: 'Status', es: 'Estado' },
  active: { en: 'Active', es: 'Activo' },
  notSignedIn: { en: 'Has not signed in yet', es: 'Aún no ha ingresado' },
  actions: { en: 'Actions', es: 'Acciones' },
  addUser: { en: 'Add user', es: 'Agregar usuario' },
  addTitle: { en: 'Add desk user', es: 'Agregar usuario' },
  add: { en: 'Add', es: 'Agregar' },
  changeRole: { en: 'Change role', es: 'Cambiar rol' },
  roleTitle: { en: 'Role of {email}', es: 'Rol de {email}' },
  save: { en: 'Save', es: 'Guardar' },
  issueCode: { en: 'Issue a one-time code', es: 'Emitir un código' },
  codeTitle: { en: 'Sign-in for {email}', es: 'Ingreso de {email}' },
  oneTimeCode: { en: 'One-time code', es: 'Código de un solo uso' },
  passOnNow: {
    en: 'Pass it on now: it is not shown again. It works once, and they then choose a password.',
    es: 'Entréguelo ahora: no se vuelve a mostrar. Sirve una vez, y luego la persona elige una contraseña.',
  },
  remove: { en: 'Remove', es: 'Quitar' },
  removeTitle: { en: 'Remove {email}?', es: '¿Quitar a {email}?' },
  removeEffect: {
    en: 'They lose access to this company at once, and the one-time codes that they issued stop working.',
    es: 'Pierde el acceso a esta empresa de inmediato, y los códigos de un solo uso que emitió dejan de servir.',
  },
  revokeKeys: { en: 'Revoke the API keys that they made: {names}', es: 'Revocar las claves de API que creó: {names}' },
  revokeKeysHint: {
    en: 'They may have kept a copy. Whatever uses these keys needs a new one.',
    es: 'Puede haber guardado una copia. Lo que use estas claves necesitará una nueva.',
  },
});

export const scopeWords = defineWords({
  read: { en: 'Read', es: 'Consultar' },
  import: { en: 'Import', es: 'Importar' },
  billing: { en: 'Bill', es: 'Facturar' },
  manage: { en: 'Manage', es: 'Gestionar' },
});

export const scopeHints = defineWords({
  read: {
    en: 'Orders, visits, debts, reports and the positions of sellers.',
    es: 'Pedidos, visitas, cartera, informes y ubicaciones de los vendedores.',
  },
  import: {
    en: 'Load customers, products, prices, routes and the portfolio.',
    es: 'Cargar clientes, productos, precios, rutas y la cartera.',
  },
  billing: { en: 'Take batches and acknowledge them.', es: 'Tomar lotes y confirmar su recepción.' },
  manage: {
    en: 'Void batches, cancel or release orders, and change the export profile.',
    es: 'Anular lotes, cancelar o liberar pedidos y cambiar el perfil de exportación.',
  },
});

export const keyWords = defineWords({
  title: { en: 'API keys', es: 'Claves de API' },
  hint: {
    en: 'For a portal or a billing job that works with this company.',
    es: 'Para un portal o un proceso de facturación que trabaje con esta empresa.',
  },
  reference: { en: 'Office API', es: 'API de la oficina' },
  none: {
    en: 'No keys. The desk and the phones need none.',
    es: 'No hay claves. Ni el escritorio ni los teléfonos las necesitan.',
  },
  name: { en: 'Name', es: 'Nombre' },
  nameHint: { en: 'What will use it, such as Portal.', es: 'Lo que la va a usar, por ejemplo, Portal.' },
  prefix: { en: 'Starts with', es: 'Empieza por' },
  scopes: { en: 'May', es: 'Puede' },
  made: { en: 'Made', es: 'Creada' },
  by: { en: 'By', es: 'Por' },
  actions: { en: 'Actions', es: 'Acciones' },
  addKey: { en: 'Add key', es: 'Agregar clave' },
  addTitle: { en: 'Add API key', es: 'Agregar clave de API' },
  add: { en: 'Add', es: 'Agregar' },
  whatFor: { en: 'What is it for? Leave only what it needs.', es: '¿Para qué es? Deje solo lo que necesite.' },
  newKey: { en: 'Your new API key', es: 'Su nueva clave de API' },
  key: { en: 'API key', es: 'Clave de API' },
  copyNow: {
    en: 'Copy it now: it is not shown again. Send it in the Authorization header, after the word Bearer.',
    es: 'Cópiela ahora: no se vuelve a mostrar. Envíela en el encabezado Authorization, después de la palabra Bearer.',
  },
  revoke: { en: 'Revoke', es: 'Revocar' },
  revokeTitle: { en: 'Revoke {name}?', es: '¿Revocar {name}?' },
  revokeEffect: {
    en: 'Whatever uses this key stops working at once.',
    es: 'Lo que use esta clave deja de funcionar de inmediato.',
  },
  switchOn: { en: 'Switch on', es: 'Activar' },
  switchedOff: {
    en: 'A restore switched off “{name}”, made by {maker}. Switch it on only if it had not been revoked.',
    es: 'Una restauración desactivó “{name}”, creada por {maker}. Actívela solo si no se había revocado.',
  },
  makerHasLeft: {
    en: '“{name}” was made by {maker}, who is no longer an administrator. Replace it with a new key.',
    es: '“{name}” fue creada por {maker}, que ya no es administrador. Reemplácela por una clave nueva.',
  },
});
