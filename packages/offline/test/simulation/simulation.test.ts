import { createWorld } from '../../../../apps/backend/test/createWorld';

import { runHistory } from './runHistory';
import { breakBases, breakIdempotency, breakPointerSwitch, breakRevisions, type Sabotage } from './sabotage';

const FIRST_SEED = Number(process.env.SEED ?? 1);
const HISTORIES = 30;

// One test plays every history, which takes minutes on a busy machine.
jest.setTimeout(600_000);

const playAll = async (sabotage: () => Sabotage = () => ({})) => {
  const world = await createWorld();
  const events = new Set<string>();
  for (let seed = FIRST_SEED; seed < FIRST_SEED + HISTORIES; seed += 1) {
    for (const event of (await runHistory(world, seed, sabotage())).keys()) events.add(event);
  }
  return [...events];
};

test('nothing is lost or doubled, whatever fails', async () => {
  expect(await playAll()).toEqual(
    expect.arrayContaining([
      'request dropped',
      'answer lost',
      '5xx',
      'Wi-Fi login page',
      'late request arrives',
      'clock set',
      'told session_expired',
      'told not_saved',
      'told killed',
      'seller acts during a sync',
      'withdrawal queued',
      'payment booked',
      'void a payment',
      'sees a clash',
      'decides a waiting edit',
      'histories with a rejection',
    ]),
  );
});

test('the simulation fails, with its seed, when uploads are not idempotent', async () => {
  await expect(playAll(breakIdempotency)).rejects.toThrow(/Seed \d+ failed: Order \S+ is doubled/);
});

test.each([
  ['orders', /Seed \d+ failed: Order \S+ \S+ has another total/],
  ['customers', /Seed \d+ failed: The \w+ of \S+ is Edit/],
] as const)('the simulation fails, with its seed, when %s go up without a revision', async (kind, failure) => {
  await expect(playAll(() => breakRevisions(kind))).rejects.toThrow(failure);
});

test('the simulation fails, with its seed, when a download is written in place', async () => {
  await expect(playAll(breakPointerSwitch)).rejects.toThrow(/Seed \d+ failed: Half a download/);
});

test('the simulation fails, with its seed, when edits go up without their base', async () => {
  await expect(playAll(breakBases)).rejects.toThrow(/Seed \d+ failed: The address Street \d+ is lost unseen/);
});
