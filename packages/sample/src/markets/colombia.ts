import { goods, type Market } from './market';

const PESOS_A_CENT = 40;
const SMALLEST_COIN = 50;

const BY_WEIGHT = ['500 g', '1 kg', '2 kg'];
const BY_VOLUME = ['250 ml', '500 ml', '1 L'];
const SMALL_PACKS = ['125 g', '250 g', '400 g'];

export const COLOMBIAN_GROCERY: Market = {
  goods: [
    ...goods(
      BY_WEIGHT,
      { 'Arroz blanco': 228, Lenteja: 312, 'Fríjol cargamanto': 276, Panela: 258, 'Sal refinada': 128 },
      { category: 'Granos y básicos', taxRate: 0 },
    ),
    ...goods(BY_WEIGHT, { 'Harina de maíz': 178, 'Azúcar morena': 204 }, { category: 'Despensa', taxRate: 0.05 }),
    ...goods(BY_VOLUME, { 'Aceite de girasol': 324, 'Vinagre blanco': 196 }, { category: 'Despensa' }),
    ...goods(BY_VOLUME, { Lavaloza: 248 }, { category: 'Aseo' }),
    ...goods(
      SMALL_PACKS,
      { 'Café molido': 572, 'Chocolate de mesa': 420 },
      { category: 'Café y chocolate', taxRate: 0.05 },
    ),
    ...goods(
      SMALL_PACKS,
      { 'Galletas de soda': 266, 'Atún en aceite': 494, 'Bocadillo de guayaba': 316 },
      { category: 'Despensa' },
    ),
  ],
  brands: ['Solvara', 'Brisa Alta', 'Tres Lomas', 'La Cosechera', 'Valle Claro'],
  varieties: ['', 'Tradicional', 'Selecto', 'Familiar', 'Económico'],
  supplierOf: (brand) => `Alimentos ${brand}`,
  unit: 'unidad',
  hasCases: true,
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
