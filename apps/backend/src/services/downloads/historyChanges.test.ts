import { CHANGES_TYPE } from '@sfr/contract';
import { withChanges } from '@sfr/domain';

import { createWorld } from '../../../test/createWorld';

test('the changes to history turn the last download into the plain answer', async () => {
  const world = await createWorld();
  await world.seed({ customers: [{ code: 'C1' }, { code: 'C2' }], products: [{ code: 'P1' }, { code: 'P2' }] });
  const seller = await world.seller('S1');
  const order = (customerId: string, ...products: string[]) =>
    seller.order({ customerId, lines: products.map((productId) => ({ productId })) });
  const download = async (query: string) => {
    const { body } = await seller.get(`/history${query}`).accept(CHANGES_TYPE).responseType('blob').expect(200);
    const [head, ...slices] = JSON.parse(`[${String(body).trim().replaceAll('\n', ',')}]`);
    return { head, rows: slices.flatMap(([list, rows]: [string, object[]]) => (list === 'history' ? rows : [])) };
  };

  for (let count = 0; count < 10; count += 1) await order('C1', 'P1', 'P2');
  const withdrawn = await order('C2', 'P1', 'P2');
  await order('C2', 'P2');
  const earlier = await download('');
  await order('C1', 'P1');
  await seller.delete(`/orders/${withdrawn.id}`).expect(204);
  const { head, rows } = await download(`?held=history.${earlier.head.versions.history}`);

  expect(rows).toHaveLength(1);
  const { history } = (await seller.get('/history')).body;
  expect(withChanges(earlier.rows, { runs: head.runs.history, rows })).toEqual(history);
});
