import { PassThrough } from 'node:stream';

import {
  customerUploadSchema,
  type Endpoint,
  FILE,
  fullPathOf,
  loginRequestSchema,
  orderUploadSchema,
  passwordRequestSchema,
  pingUploadSchema,
  visitUploadSchema,
} from '@sfr/contract';
import { createRandom } from '@sfr/sample';
import * as z from 'zod';

import { createWorld, orderOf } from '../../test/createWorld';
import { hostileValue, type Shape } from '../../test/hostileValues';
import { listRoutes } from '../../test/listRoutes';
import { OFFICE_HANDLERS } from '../controllers/office';
import { createLog } from '../log';

const SEED = Number(process.env.SEED ?? 20_270_106);
const REQUESTS_PER_ROUTE = Number(process.env.FUZZ_REQUESTS ?? 12);

const batch = (name: string, record: z.ZodType) => ({ body: z.object({ [name]: z.array(record) }) });

const orderWithLines = orderUploadSchema.extend({ lines: orderUploadSchema.shape.lines.out });

const INPUTS = new Map<string, Pick<Endpoint, 'params' | 'query' | 'body'>>([
  ...OFFICE_HANDLERS.map(({ endpoint }) => [`${endpoint.method} ${fullPathOf(endpoint)}`, endpoint] as const),
  ['POST /auth/login', { body: loginRequestSchema }],
  ['POST /auth/password', { body: passwordRequestSchema }],
  ['GET /companies/:companyId/master', { query: z.object({ known: z.string() }) }],
  ['POST /companies/:companyId/customers', batch('customers', customerUploadSchema)],
  ['POST /companies/:companyId/orders', batch('orders', orderWithLines)],
  ['POST /companies/:companyId/visits', batch('visits', visitUploadSchema)],
  ['POST /companies/:companyId/locations', batch('pings', pingUploadSchema)],
]);

const LIKELY = new Map<string, unknown[]>(
  Object.entries({
    ...{ customerId: ['C1'], serverId: ['C1'], productId: ['P1'], seller: ['S2'], code: ['S2', 'C1', 'P1'] },
    ...{ name: ['sales', 'ageing', 'no-sales', 'visits', 'tax', 'reconciliation'], format: ['csv', 'xlsx', 'ubl'] },
    ...{ by: ['customer', 'seller', 'date'], email: ['someone@example.com'], currency: ['USD'], timeZone: ['UTC'] },
    ...{ taxRate: [0.19], discountPct: [0], page: [0], nonSaleReasonId: ['CLOSED'] },
  }),
);

const FILES = [
  '',
  '\0',
  'PK\x03\x04',
  'code,name\nP\0,\ud800',
  'code,name,stock,price\nP9,Rice,1e999,NaN',
  'code,name\n"open',
];
const RAW_BODIES = [
  '',
  'null',
  '7',
  '[]',
  '{',
  '{"__proto__":{"a":1}}',
  `${'['.repeat(7_000)}"\\u0000"${']'.repeat(7_000)}`,
];

/** Percent-encodes any text. Half a surrogate pair becomes the bytes that a careless client would send. */
const encode = (value: unknown) =>
  [...(typeof value === 'string' ? value : JSON.stringify(value))]
    .map((character) => (character.isWellFormed() ? encodeURIComponent(character) : '%ED%A0%80'))
    .join('');

test(`no request gives a 500, on any route (SEED=${SEED})`, async () => {
  const faults: string[] = [];
  const log = createLog(
    'error',
    new PassThrough().on('data', (line) => faults.push(String(line))),
  );
  const world = await createWorld({ log, company: { trackingEnabled: true } });
  await world.seed({ customers: [{ code: 'C1' }], products: [{ code: 'P1' }] });
  const [seller, desk] = [await world.seller('S1'), await world.desk()];
  await world.seller('S2');
  await seller.order({ customerId: 'C1', lines: [{ productId: 'P1' }] });
  await world.sfr('export', 'orders', '--company', 'acme', '--out', world.folder);

  const random = createRandom(SEED);
  const valueOf = (shape: Shape, field?: string) => hostileValue(random, shape, (name) => LIKELY.get(name), field);
  const shapeOf = (schema: z.ZodType = z.object({})) =>
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }) as Shape;

  const bodyFor = (name: string, schema: Endpoint['body']) => {
    if (schema === FILE) return random.pick(FILES);
    if (schema === undefined || random.chance(10)) return random.pick(RAW_BODIES);
    const body = valueOf(shapeOf(schema)) as { orders?: object[] };
    if (name === 'POST /companies/:companyId/orders' && Array.isArray(body.orders) && random.chance(70)) {
      // Random figures never add up, so only right ones reach the database.
      const { lines, subtotal, tax, total, taxRate } = orderOf({ customerId: 'C1', lines: [{ productId: 'P1' }] });
      body.orders = body.orders.map((order) => ({ ...order, lines, subtotal, tax, total, taxRate }));
    }
    return JSON.stringify(body);
  };

  // Signing out comes last, or nothing after it would get past the door.
  const isSignOut = ({ name }: { name: string }) => name === 'POST /auth/logout' || name === 'DELETE /office/session';
  const routes = listRoutes(world.backend).sort((a, b) => Number(isSignOut(a)) - Number(isSignOut(b)));
  const statuses: number[] = [];

  for (const { method, path, name } of routes) {
    const { params, query, body } = INPUTS.get(name) ?? {};
    const parameterShapes = shapeOf(params).properties ?? {};
    for (let count = 0; count < REQUESTS_PER_ROUTE; count += 1) {
      const address = path
        .replace(':companyId', 'acme')
        .replace(/:(\w+)/g, (_, field) => encode(valueOf(parameterShapes[field] ?? {}, field)).slice(0, 3_000));
      const search = Object.entries(valueOf(shapeOf(query)) as object).map(
        ([key, value]) => `${key}=${encode(value).slice(0, 3_000)}`,
      );
      const request = world.request[method](`${address}?${search.join('&')}`).set(
        path.startsWith('/office') ? desk.headers : seller.headers,
      );
      const sent = method === 'get' ? undefined : bodyFor(name, body);
      const answer = await request.type('json').send(sent);

      if (answer.status === 202) await desk.job(answer);
      if (answer.status >= 500) faults.push(`${name}: ${address}?${search} ${sent}`.slice(0, 1_000));
      statuses.push(answer.status);
    }
  }

  expect(faults).toEqual([]);
  expect(statuses.filter((status) => status < 300).length).toBeGreaterThan(statuses.length / 3);
});
