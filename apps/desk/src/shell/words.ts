import { defineWords } from '@sfr/messages';

export const shellWords = defineWords({
  missing: { en: 'No such page', es: 'Esta página no existe' },
  missingWhy: {
    en: 'The address may be mistyped or out of date.',
    es: 'La dirección puede estar mal escrita o desactualizada.',
  },
  goHome: { en: 'Go to Home', es: 'Ir a Inicio' },
  crashed: { en: 'This page stopped working', es: 'Esta página dejó de funcionar' },
  nothingLost: { en: 'Nothing that was saved is lost.', es: 'No se perdió nada de lo guardado.' },
  reload: { en: 'Reload', es: 'Recargar' },
  signInAgain: { en: 'Sign in again', es: 'Ingrese de nuevo' },
  noCompany: {
    en: 'Your account belongs to no company. Ask a colleague to add you again.',
    es: 'Su cuenta no pertenece a ninguna empresa. Pida a un colega que la agregue de nuevo.',
  },
  pages: { en: 'Pages', es: 'Páginas' },
  menu: { en: 'Menu', es: 'Menú' },
  company: { en: 'Company', es: 'Empresa' },
  account: { en: 'Account', es: 'Cuenta' },
  changePassword: { en: 'Change password', es: 'Cambiar la contraseña' },
  signOut: { en: 'Sign out', es: 'Cerrar sesión' },
});

export const groupWords = defineWords({
  field: { en: 'Field work', es: 'Trabajo de campo' },
  accounting: { en: 'Accounting', es: 'Contabilidad' },
  analysis: { en: 'Analysis', es: 'Análisis' },
  data: { en: 'Data', es: 'Datos' },
  company: { en: 'Company', es: 'Empresa' },
});

export const pageWords = defineWords({
  home: { en: 'Home', es: 'Inicio' },
  collections: { en: 'Collections', es: 'Recaudos' },
  cover: { en: 'Cover and days off', es: 'Reemplazos' },
  tasks: { en: 'Tasks', es: 'Tareas' },
  today: { en: 'Today', es: 'Hoy' },
  routes: { en: 'Routes', es: 'Rutas' },
  orders: { en: 'Orders', es: 'Pedidos' },
  export: { en: 'Export', es: 'Exportar' },
  batches: { en: 'Batches', es: 'Lotes' },
  reconciliation: { en: 'Reconciliation', es: 'Conciliación' },
  profile: { en: 'Export profile', es: 'Perfil de exportación' },
  ageing: { en: 'Ageing', es: 'Cartera por edades' },
  sellers: { en: 'Sellers', es: 'Vendedores' },
  settings: { en: 'Settings', es: 'Ajustes' },
  layouts: { en: 'Layouts', es: 'Plantillas' },
  reports: { en: 'Reports', es: 'Informes' },
  visits: { en: 'Visits', es: 'Visitas' },
  imports: { en: 'Imports', es: 'Importaciones' },
  masterData: { en: 'Master data', es: 'Datos maestros' },
  reasons: { en: 'Reasons', es: 'Motivos' },
});
