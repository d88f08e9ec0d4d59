import { fromCents } from '@sfr/domain';

import { goods, type Market } from './market';

const TERRITORIES = ['North', 'South', 'East', 'West'];

export const GROCERY: Market = {
  goods: [
    ...goods(['500 g', '1 kg', '2 kg'], {
      'Long grain rice': 1140,
      'Wheat flour': 890,
      'Cane sugar': 1020,
      'Red lentils': 1560,
      'Black beans': 1380,
      'Rolled oats': 1290,
      Spaghetti: 1175,
      'Sea salt': 640,
    }),
    ...goods(['250 ml', '500 ml', '1 L'], {
      'Olive oil': 3450,
      'Sunflower oil': 1620,
      'Wine vinegar': 980,
      'Dish soap': 1240,
      'Tomato purée': 1090,
    }),
    ...goods(['125 g', '250 g', '400 g'], {
      'Ground coffee': 2860,
      'Butter biscuits': 1330,
      'Dark chocolate': 2105,
      'Tuna in oil': 2470,
      'Peach jam': 1580,
      'Jalapeño slices': 1415,
      'Salted peanuts': 965,
    }),
  ],
  brands: ['Goldfield', 'Solvara', 'Northmill', 'Brisa Alta', 'Copperpot', 'Tres Lomas', 'Fernleaf'],
  varieties: ['', 'Organic', 'Classic', 'Select', 'Light', 'Reserve', 'Family', 'Value'],
  supplierOf: (brand) => `${brand} Foods`,
  unit: 'case',
  priceLists: ['default', 'wholesale', 'catering'],
  shopNames: [
    ...['Harbour', 'Maple', 'Sunrise', 'Old Mill', 'Riverside', 'La Peña', 'Corner', 'Blue Door', 'Station', 'Orchard'],
    ...['El Cañón', 'Hilltop', 'Lantern', 'Parkside', 'Three Oaks', 'Willow', 'Bridge', 'Meadow', 'Clocktower'],
  ],
  shopKinds: ['Grocery', 'Mini Market', 'Café', 'Deli', 'Bakery', 'Food Store', 'Kiosk', 'Diner'],
  shopOf: (name, kind) => `${name} ${kind}`,
  streets: ['Market Street', 'Canal Road', 'Mill Lane', 'Park Avenue', 'High Street', 'Quarry Road'],
  addressOf: (number, street) => `${number} ${street}`,
  contacts: ['Owner', 'Store manager', 'Purchasing', 'Front counter'],
  areas: ['Old Town', 'Docklands', 'University', 'West End', 'Uptown', 'Lakeside', 'Fairground'],
  townCentre: { lat: 41.88, lng: -87.7 },
  sellerOf: (index) => `${TERRITORIES[index] ?? `Territory ${index + 1}`} seller`,
  notes: ['Asked us to come back next week.', 'Another wholesaler offered 5% less.', 'Wants smaller packs.'],
  documentPrefixes: { invoice: 'INV', payment: 'RC', credit_note: 'CN' },
  money: fromCents,
};

export const DRINKS: Market = {
  ...GROCERY,
  goods: [
    ...goods(['330 ml', '750 ml', '1.5 L'], {
      'Still water': 620,
      'Sparkling water': 780,
      Lemonade: 1140,
      'Ginger ale': 1260,
      'Tonic water': 1310,
      'Iced tea': 1190,
    }),
    ...goods(['200 ml', '500 ml', '1 L'], {
      'Orange juice': 1480,
      'Apple juice': 1350,
      'Mango nectar': 1620,
      'Piña colada mix': 2240,
      'Oat drink': 1730,
      'Café latte': 2380,
    }),
  ],
  supplierOf: (brand) => `${brand} Bottling`,
};
