import { createWorld, type World } from '../../../../test/createWorld';
import { importerOf } from '../../../../test/importing';

import { ROWS_PER_STEP } from './loadInSteps';

// A file of more than one step gives what it would in one.

const many = (line: (index: number) => string) => Array.from({ length: ROWS_PER_STEP + 1 }, (_, index) => line(index));

let world: World;
let load: ReturnType<typeof importerOf>['load'];

beforeEach(async () => {
  world = await createWorld();
  ({ load } = importerOf(world));
});

test('a debt that moves to a customer in another step has not been paid', async () => {
  await load('customers', ['code,name', 'A,First', 'B,Large', 'C,Last', 'D,Paid up']);
  const large = many((index) => `B,F${index},2026-12-01,1`);
  const portfolio = (lines: string[]) => load('portfolio', ['customer,number,due_date,balance', ...lines]);
  await portfolio(['A,MOVED,2026-12-01,50', 'A,PART,2026-12-01,30', ...large, 'D,PAID,2026-12-01,7']);

  expect(await portfolio(['A,PART,2026-12-01,10', ...large, 'C,MOVED,2026-12-01,50'])).toMatchObject({
    added: 1,
    changed: 1,
    removed: 2,
    portfolio: { previousTotal: large.length + 87, total: large.length + 60 },
  });
  const reductions = await world.backend.db.read((sql) =>
    sql.selectFrom('reductions').select(['number', 'previousBalanceCents', 'balanceCents']).orderBy('number').execute(),
  );
  expect(reductions).toEqual([
    { number: 'PAID', previousBalanceCents: 700, balanceCents: 0 },
    { number: 'PART', previousBalanceCents: 3_000, balanceCents: 1_000 },
  ]);
});

test('codes in another case, and prices that contradict each other, are found across steps', async () => {
  await load('products', ['code,name', ...many((index) => `P${index},Item`)]);
  const prices = ['product,price', ...many((index) => `p${index},2`)];
  expect(await load('prices', prices)).toMatchObject({ added: ROWS_PER_STEP + 1 });

  const { details } = await load('prices', [...prices, 'P0,3']).catch((refusal) => refusal);
  expect(details.problems).toMatchObject([{ row: prices.length + 1, why: { code: 'import_contradiction' } }]);
});
