import { detailsOf } from '@sfr/domain';
import { inEnglish } from '@sfr/messages';

import { addSeller } from '../../../apps/backend/src/services/sellers';
import { createWorld, PASSWORD } from '../../../apps/backend/test/createWorld';
import {
  chooseCompany,
  downloadMaster,
  saveCustomer,
  saveCustomerDraft,
  selectCustomer,
  selectCustomerDraft,
  selectSyncResults,
  signIn,
  uploadWork,
} from '../src';

import { createTestPhone, ONLINE } from './createTestPhone';

const setUp = async () => {
  const world = await createWorld();
  await world.seed({ customers: [{ code: 'C1', phone: '100', lat: 1, lng: 1 }] });
  const { accessCode } = await addSeller(
    world.backend,
    [world.company],
    { code: 'S1', name: 'S1' },
    { password: PASSWORD },
  );
  const phone = await createTestPhone({ serverAddress: world.url });
  await phone.run(signIn({ serverAddress: world.url, accessCode, secret: PASSWORD }));
  await phone.run(chooseCompany(world.company.id));
  await phone.settle();
  await phone.run(downloadMaster());
  const desk = await world.desk();

  const shown = (id = 'C1') => detailsOf(selectCustomer(phone.state, id)!);
  const stored = async (index = 0) => (await desk.get('/data/customers')).body.rows[index];
  return {
    phone,
    desk,
    shown,
    stored,
    edit: (changes: object, id = 'C1', start = shown(id)) =>
      phone.run(saveCustomer({ id, start, details: { ...start, ...changes } })),
    correct: (changes: object, code = 'C1') =>
      desk.put('/data/customers', { record: { code, ...changes }, isNew: false, base: {} }).expect(200),
    waiting: async () => (await desk.get('/waiting-edits')).body.rows,
    loseAnswer: async () => {
      phone.network = (_request, send) => send().then(() => Promise.reject(new Error('Network Error')));
      await phone.attempt(uploadWork());
      phone.network = ONLINE;
    },
  };
};

test("the office's correction stands, and the seller's value waits to be taken, and the seller is told", async () => {
  const { phone, desk, edit, correct, shown, stored, waiting, loseAnswer } = await setUp();
  await edit({ phone: '200', area: 'North' });
  await correct({ phone: '300' });
  await loseAnswer();
  await phone.run(uploadWork());

  expect([await stored(), shown()]).toMatchObject(Array(2).fill({ phone: '300', area: 'North' }));
  const [notice] = selectSyncResults(phone.state).flatMap(({ notices }) => notices);
  expect(inEnglish(notice.reason)).toMatch(/went to the office to decide: Phone$/);
  const edits = await waiting();
  expect(edits).toMatchObject([{ customer: 'C1', seller: 'S1', values: { phone: '200' }, stored: { phone: '300' } }]);

  const take = (seen: string) =>
    desk.post(`/waiting-edits/${edits[0].id}/decision`, { action: 'take', base: { phone: seen } });
  await correct({ phone: '400' });
  await take('300').expect(409);
  await take('400').expect(204);
  await take('400').expect(404);
  await phone.run(downloadMaster());
  expect(shown().phone).toBe('200');
});

test('a position clashes whole', async () => {
  const { phone, edit, correct, stored, waiting } = await setUp();
  await edit({ lat: 2, lng: 2 });
  await correct({ lat: 3 });
  await phone.run(uploadWork());
  expect(await stored()).toMatchObject({ lat: 3, lng: 1 });
  expect(await waiting()).toMatchObject([{ values: { lat: 2, lng: 2 } }]);
});

test('a retried create writes only what the seller has changed since', async () => {
  const { phone, edit, correct, stored, waiting, loseAnswer } = await setUp();
  const id = await phone.run(saveCustomer({ details: { name: 'Kiosk', shopName: 'La Luz', phone: '1' } }));
  await loseAnswer();
  await correct({ name: 'Kiosk Ltd', tax_id: '900' }, (await stored(1)).code);
  await edit({ phone: '2' }, id);
  await phone.run(uploadWork());
  expect(await stored(1)).toMatchObject({ name: 'Kiosk Ltd', tax_id: '900', shop_name: 'La Luz', phone: '2' });
  expect(await waiting()).toEqual([]);
});

test('a lost answer makes no clash with oneself, and no second write over an office that undid the first', async () => {
  const { phone, edit, correct, stored, waiting, loseAnswer } = await setUp();
  await edit({ phone: '200', area: 'North' });
  await loseAnswer();
  await correct({ phone: '100' });
  await edit({ area: 'South' });
  await phone.run(uploadWork());
  expect(await stored()).toMatchObject({ phone: '100', area: 'South' });

  await phone.run(downloadMaster());
  await edit({ phone: '200' });
  await phone.run(uploadWork());
  expect([(await stored()).phone, await waiting()]).toEqual(['200', []]);
});

test('a form that was open during a download saves only what was typed', async () => {
  const { phone, edit, correct, shown, stored } = await setUp();
  const opened = shown();
  await correct({ address: 'New Street' });
  await phone.run(downloadMaster());
  await edit({ phone: '200' }, 'C1', opened);
  await phone.run(uploadWork());
  expect([shown(), await stored()]).toMatchObject(Array(2).fill({ address: 'New Street', phone: '200' }));
});

test('a half-typed form outlives the app, and not its saving, even when that is cut short', async () => {
  const { phone } = await setUp();
  const details = detailsOf({ name: 'Kio' });
  await phone.run(saveCustomerDraft({ start: detailsOf({}), details }));
  await phone.restart();
  expect(selectCustomerDraft(phone.state)?.details).toEqual(details);

  phone.device.killAt = { write: phone.device.writes + 1, lands: true };
  await phone.attempt(saveCustomer({ details }));
  phone.device.killAt = null;
  await phone.restart();
  expect(phone.state.owned.customers.size).toBe(1);
  expect(selectCustomerDraft(phone.state)).toBeUndefined();
});
