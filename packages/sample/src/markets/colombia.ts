import { goods, type Market } from './market';

const PESOS_A_CENT = 40;
const SMALLEST_COIN = 50;

export const COLOMBIAN_GROCERY: Market = {
  goods: [
    ...goods(['500 g', '1 kg', '2 kg'], {
      'Arroz blanco': 1140,
      'Harina de maíz': 890,
      'Azúcar morena': 1020,
      Lenteja: 1560,
      'Fríjol cargamanto': 1380,
      Panela: 1290,
      'Sal refinada': 640,
    }),
    ...goods(['250 ml', '500 ml', '1 L'], { 'Aceite de girasol': 1620, 'Vinagre blanco': 980, Lavaloza: 1240 }),
    ...goods(['125 g', '250 g', '400 g'], {
      'Café molido': 2860,
      'Galletas de soda': 1330,
      'Chocolate de mesa': 2105,
      'Atún en aceite': 2470,
      'Bocadillo de guayaba': 1580,
    }),
  ],
  brands: ['Solvara', 'Brisa Alta', 'Tres Lomas', 'La Cosechera', 'Valle Claro'],
  varieties: ['', 'Tradicional', 'Selecto', 'Familiar', 'Económico'],
  supplierOf: (brand) => `Alimentos ${brand}`,
  unit: 'caja',
  priceLists: ['tienda', 'mayorista', 'restaurante'],
  shopNames: ['La Esquina', 'El Paisa', 'La Peña', 'El Cañón', 'Los Andes', 'La Economía', 'El Porvenir', 'La Ceiba'],
  shopKinds: ['Tienda', 'Minimercado', 'Cafetería', 'Panadería', 'Granero', 'Autoservicio', 'Cigarrería'],
  shopOf: (name, kind) => `${kind} ${name}`,
  streets: ['Calle 13', 'Carrera 7', 'Calle 53', 'Carrera 30', 'Avenida 68', 'Diagonal 40'],
  addressOf: (number, street) => `${street} # ${Math.ceil(number / 3)}-${10 + (number % 80)}`,
  contacts: ['Propietario', 'Administración', 'Compras', 'Mostrador'],
  areas: ['Restrepo', 'Kennedy', 'Fontibón', 'Chapinero', 'Engativá', 'Suba', 'Usaquén'],
  townCentre: { lat: 4.58, lng: -74.11 },
  sellerOf: (index) => `Vendedor zona ${index + 1}`,
  notes: ['Pidió volver la otra semana.', 'Otro mayorista le ofreció 5% menos.', 'Quiere empaques más pequeños.'],
  documentPrefixes: { invoice: 'FV', payment: 'RC', credit_note: 'NC' },
  money: (cents) => Math.round((cents * PESOS_A_CENT) / SMALLEST_COIN) * SMALLEST_COIN,
};
