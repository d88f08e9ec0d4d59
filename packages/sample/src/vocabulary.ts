// Every business here is invented.

export type Trade = 'grocery' | 'drinks';

interface Goods {
  name: string;
  sizes: readonly string[];
  /** The price of the smallest size, in cents. */
  cents: number;
}

const goods = (sizes: readonly string[], prices: Record<string, number>): Goods[] =>
  Object.entries(prices).map(([name, cents]) => ({ name, sizes, cents }));

export const GOODS: Record<Trade, readonly Goods[]> = {
  grocery: [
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
  drinks: [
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
};

export const BRANDS = ['Goldfield', 'Solvara', 'Northmill', 'Brisa Alta', 'Copperpot', 'Tres Lomas', 'Fernleaf'];

export const VARIETIES = ['', 'Organic', 'Classic', 'Select', 'Light', 'Reserve', 'Family', 'Value'];

export const SHOP_NAMES = [
  ...['Harbour', 'Maple', 'Sunrise', 'Old Mill', 'Riverside', 'La Peña', 'Corner', 'Blue Door', 'Station', 'Orchard'],
  ...['El Cañón', 'Hilltop', 'Lantern', 'Parkside', 'Three Oaks', 'Willow', 'Bridge', 'Meadow', 'Clocktower'],
];

export const SHOP_KINDS = ['Grocery', 'Mini Market', 'Café', 'Deli', 'Bakery', 'Food Store', 'Kiosk', 'Diner'];

export const STREETS = ['Market Street', 'Canal Road', 'Mill Lane', 'Park Avenue', 'High Street', 'Quarry Road'];

export const CONTACTS = ['Owner', 'Store manager', 'Purchasing', 'Front counter'];

export const AREAS = ['Old Town', 'Docklands', 'University', 'West End', 'Uptown', 'Lakeside', 'Fairground'];

export const TERRITORIES = ['North', 'South', 'East', 'West'];
