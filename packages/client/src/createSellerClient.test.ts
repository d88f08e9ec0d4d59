import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import { masterAnswerSchema, type OrderUpload } from '@sfr/contract';

import { createSellerClient, DEADLINES, parseServerAddress } from '.';

const ORDERS = [{ id: 'a' }, { id: 'b' }] as OrderUpload[];
const accepted = (id: string) => ({ id, status: 'accepted', reason: null });

let answer: { status: number; body?: unknown } | null;
let received: IncomingMessage;
const server = createServer((request, response) => {
  received = request;
  if (!answer) return;
  response.writeHead(answer.status);
  response.end(typeof answer.body === 'string' ? answer.body : JSON.stringify(answer.body));
});

const api = (deadlines = DEADLINES) =>
  createSellerClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, { deadlines }).forCompany({
    token: 'token',
    companyId: 'a/b',
  });

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  server.closeAllConnections();
  return once(server.close(), 'close');
});

test('a call carries the token and the company, and its results follow the order of the records', async () => {
  answer = { status: 200, body: { results: ['b', 'stranger', 'a'].map(accepted) } };

  expect(await api().upload('orders', ORDERS)).toEqual(['a', 'b'].map(accepted));
  expect(received.url).toBe('/companies/a%2Fb/orders');
  expect(received.headers).toMatchObject({ authorization: 'Bearer token', 'x-company-id': 'a/b' });
});

test.each([
  ['a Wi-Fi login page', 200, '<html></html>', 'unreadable_answer'],
  ['a Wi-Fi network that asks for its login', 511, '<html></html>', 'unreadable_answer'],
  ["a proxy's refusal", 403, '<html></html>', 'unreadable_answer'],
  ['an answer that leaves a record out', 200, { results: [accepted('a')] }, 'unreadable_answer'],
  ['an unknown status', 200, { results: [accepted('a'), { id: 'b', status: 'maybe' }] }, 'unreadable_answer'],
  ['an expired token', 401, { code: 'session_expired' }, 'unauthorised'],
  ['another company', 403, { code: 'forbidden', message: 'No' }, 'forbidden'],
  ['a missing call', 404, 'Not Found', 'not_supported'],
  ['a batch that is too large', 413, { code: 'too_large', message: 'No' }, 'refused'],
  ['a gateway error', 502, '', 'server_error'],
])('%s is a failure', async (_, status, body, failure) => {
  answer = { status, body };
  await expect(api().upload('orders', ORDERS)).rejects.toMatchObject({ failure });
});

describe('a large download', () => {
  const prices = Array.from({ length: 4_500 }, (_, price) => ({ productId: `P${price}`, priceListId: 'a', price }));
  const reason = { id: 'r', code: 'r', label: 'Closed', requiresNote: false };

  test('is checked in slices, and reads as it would in one piece', async () => {
    answer = { status: 200, body: { prices, reasons: [reason], visits: [], constructor: [1], epoch: 'e' } };
    const reports: number[][] = [];

    const master = await api().getMaster({}, async (done, total) => void reports.push([done, total]));

    expect(master).toEqual(masterAnswerSchema.parse(answer.body));
    expect(reports).toEqual([0, 1_000, 2_000, 3_000, 4_000, 4_500, 4_501, 4_502].map((done) => [done, 4_502]));
  });

  test.each([
    ['a bad last row', { prices: [...prices, { productId: 'P' }] }],
    ['a list in place of a text', { prices, epoch: [] }],
    ['a text in place of a list', { prices, reasons: 'none' }],
    ['a bare list', prices],
    ['a Wi-Fi login page', '<html></html>'],
  ])('is refused whole for %s', async (_, body) => {
    answer = { status: 200, body };
    await expect(api().getMaster()).rejects.toMatchObject({ failure: 'unreadable_answer' });
  });
});

test('a server that never answers meets the deadline', async () => {
  answer = null;
  await expect(api({ ...DEADLINES, upload: 20 }).upload('orders', ORDERS)).rejects.toMatchObject({
    failure: 'no_answer',
  });
});

test('a download ends when it falls silent, and not for being slow', async () => {
  jest.useFakeTimers();
  const arriving = (parts: number, gap: number) =>
    createSellerClient('https://sales.example.com', {
      adapter: async (request) => {
        for (let part = 0; part < parts; part += 1) {
          jest.advanceTimersByTime(gap);
          request.onDownloadProgress({});
        }
        if (request.timeout > 0 || request.signal.aborted) throw new Error('Ended');
        return { status: 200, data: '{"history":[]}' };
      },
    }).forCompany({ token: 'token', companyId: 'a' });

  try {
    await expect(arriving(10, DEADLINES.download - 1).getHistory()).resolves.toMatchObject({ history: [] });
    await expect(arriving(1, DEADLINES.download).getHistory()).rejects.toMatchObject({ failure: 'no_answer' });
  } finally {
    jest.useRealTimers();
  }
});

test('a withdrawal is done only on a 204', async () => {
  answer = { status: 204 };
  expect(await api().withdrawOrder('a')).toBe('withdrawn');
  answer = { status: 409, body: { code: 'already_exported', message: 'Too late' } };
  expect(await api().withdrawOrder('a')).toBe('already_exported');
  answer = { status: 200, body: '<html></html>' };
  await expect(api().withdrawOrder('a')).rejects.toMatchObject({ failure: 'unreadable_answer' });
});

test.each([
  [' Sales.Example.com ', 'https://sales.example.com'],
  ['HTTP://192.168.1.20:4000/', 'http://192.168.1.20:4000'],
  ['https://example.com/Sales//', 'https://example.com/Sales'],
  ['', null],
  ['ftp://example.com', null],
  ['https://user:secret@example.com', null],
  ['two words', null],
])('the address %p reads as %p', (typed, address) => {
  expect(parseServerAddress(typed)).toBe(address);
});
