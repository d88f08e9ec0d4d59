import { defineWords } from '@sfr/messages';

export const tabWords = defineWords({
  Route: { en: 'Route', es: 'Ruta' },
  Customers: { en: 'Customers', es: 'Clientes' },
  Products: { en: 'Products', es: 'Productos' },
  Reports: { en: 'Reports', es: 'Informes' },
  Sync: { en: 'Sync', es: 'Sincronizar' },
});

export const navigationWords = defineWords({
  openingCatalogue: { en: 'Opening the catalogue', es: 'Abriendo el catálogo' },
});
