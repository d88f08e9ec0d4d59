import { randomBytes } from './randomness';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));

test('ids can be made with no crypto global, as on Hermes', () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined });
  const { newId, newUuid } = jest.requireActual('../../../../packages/offline/src/ids');

  const ids = Array.from({ length: 500 }, () => newId({ randomBytes }));
  expect(new Set(ids).size).toBe(500);
  expect(newUuid({ randomBytes })).toMatch(/^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/);
});
