import { createWorld } from '../../../test/createWorld';

test('the currency can be corrected only while no order stands', async () => {
  const world = await createWorld();
  await world.seed({ customers: [{ code: 'C1' }], products: [{ code: 'P1' }] });
  await (await world.seller('S1')).order({ customerId: 'C1', lines: [{ productId: 'P1' }] });
  const setCurrency = (currency: string) => world.sfr('company', 'set', 'acme', '--currency', currency, '--json');

  expect(await setCurrency('EUR')).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('has orders in USD') });
  expect((await setCurrency('usd')).exitCode).toBe(0);

  await world.sfr('order', 'cancel', '1', '--company', 'acme', '--reason', 'A trial');
  expect((await setCurrency('EUR')).json).toMatchObject({ currency: 'EUR' });
});
