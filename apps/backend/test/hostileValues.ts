import type { createRandom } from '@sfr/sample';

type Random = ReturnType<typeof createRandom>;

/** The part of JSON Schema that zod writes. */
export interface Shape {
  type?: string;
  format?: string;
  enum?: unknown[];
  const?: unknown;
  anyOf?: Shape[];
  oneOf?: Shape[];
  items?: Shape;
  properties?: Record<string, Shape>;
  required?: string[];
  additionalProperties?: Shape | boolean;
}

const AWKWARD_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\udc00x',
    '🦤',
    '__proto__',
    'constructor',
    "'; --",
    '%_\\',
    '=1+1',
    '"\r\n<b>',
  ],
  ...['../..', '-1', '1.5', '1e309', '9'.repeat(25), 'NaN', 'x'.repeat(201), 'é'.repeat(3_000)],
];
const AWKWARD_DAYS = ['0000-01-01', '0001-01-01', '1969-12-31', '9999-12-31', '2027-02-30'];
const AWKWARD_INSTANTS = ['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '2027-01-06T15:00:00.123456789Z'];
const AWKWARD_NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e21, 1e308, -1e308];
const WRONG_TYPES = [null, true, 7, 'text', [], [[]], [null], {}, { toString: 1 }];

/**
 * A value that mostly fits the shape, so that it gets past parsing and into the work, with something awkward here and
 * there. `likely` gives, by a field's name, values that the database knows.
 */
export const hostileValue = (
  random: Random,
  shape: Shape,
  likely: (field: string) => unknown[] | undefined,
  field = '',
): unknown => {
  const inner = (part: Shape, name = field) => hostileValue(random, part, likely, name);
  const mostly = (plain: unknown[], awkward: unknown[]) =>
    random.pick(random.chance(80) ? (likely(field) ?? plain) : awkward);

  const options = shape.anyOf ?? shape.oneOf;
  if (field !== '' && random.chance(2)) return random.pick(WRONG_TYPES);
  if (options) return inner(random.pick(options));
  if (shape.enum) return random.pick(shape.enum);
  if ('const' in shape) return shape.const;
  if (shape.format === 'date') return mostly(['2027-01-01', '2027-01-06'], AWKWARD_DAYS);
  if (shape.format === 'date-time') return mostly(['2027-01-06T14:00:00Z'], AWKWARD_INSTANTS);

  switch (shape.type) {
    case 'null':
      return null;
    case 'boolean':
      return random.chance(50);
    case 'integer':
    case 'number':
      return mostly([1, 2], AWKWARD_NUMBERS);
    case 'array':
      return Array.from({ length: random.between(0, 3) }, () => inner(shape.items ?? {}));
    case 'object': {
      const fields = Object.entries(shape.properties ?? {}).filter(
        ([name]) => shape.required?.includes(name) || random.chance(50),
      );
      const rest = shape.additionalProperties;
      if (typeof rest === 'object')
        for (const name of ['code', 'name', random.pick(AWKWARD_TEXT), random.pick(['price', 'stock'])])
          fields.push([name, rest]);
      return Object.fromEntries(fields.map(([name, part]) => [name, inner(part, name)]));
    }
    default:
      return mostly(['1', '2'], AWKWARD_TEXT);
  }
};
