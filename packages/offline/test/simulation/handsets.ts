import assert from 'node:assert/strict';

import { addSeller } from '../../../../apps/backend/src/services/sellers';
import { PASSWORD } from '../../../../apps/backend/test/openWorld';
import { chooseCompany, selectSessionExpired, selectStage, signIn } from '../../src';
import { createDeviceStorage } from '../createDeviceStorage';
import { createTestPhone, type Network, ONLINE } from '../createTestPhone';

import { checkPhone } from './checkPhone';
import { CUSTOMER_IDS } from './office';
import type { Sabotage } from './sabotage';
import type { Company, Handset, History } from './types';

/** The first seller works for both companies. The second phone is another seller's, or the first seller's spare. */
export const handOutPhones = async (history: History, sabotage: Sabotage): Promise<Handset[]> => {
  const { world, random, clock, companies } = history;
  const register = async (code: string, employers: Company[]) => {
    const { accessCode } = await addSeller(world.backend, employers, { code, name: code }, { password: PASSWORD });
    return { sellerCode: code, accessCode };
  };
  const first = await register('S1', companies);
  const second = random.chance(50) ? first : await register('S2', companies.slice(0, 1));
  const shared = second === first;

  const plans = [
    { name: 'phone A', ...first, field: 'phone', customerIds: CUSTOMER_IDS.slice(0, 2), employers: companies },
    {
      name: 'phone B',
      ...second,
      field: 'contact',
      customerIds: CUSTOMER_IDS.slice(shared ? 2 : 1),
      employers: companies.slice(0, 1),
    },
  ] as const;

  const handsets: Handset[] = [];
  for (const { employers, ...plan } of plans) {
    const device = createDeviceStorage();
    const phone = await createTestPhone({
      serverAddress: world.url,
      seed: random.between(1, 2 ** 30),
      device: sabotage.device?.(device) ?? device,
    });
    const handset: Handset = { ...plan, phone, clockError: 0, seats: [] };
    phone.now = () => new Date(clock.now + handset.clockError);
    handset.seats = employers.map((company) => ({
      handset,
      company,
      hasMasterData: false,
      outcomes: new Map(),
      edits: new Map(),
      createdCustomerIds: [],
      addresses: [],
    }));
    handsets.push(handset);
  }
  return handsets;
};

/** Every request is kept track of, so that a step ends only when the server is idle and a seed replays exactly. */
export const connect = (history: History, { phone }: Handset, sabotage: Sabotage, network: Network = ONLINE) => {
  const broken = sabotage.network?.(network) ?? network;
  phone.network = (request, send) => {
    const answer = broken(request, send);
    history.requests.push(answer);
    return answer;
  };
};

export const finishRequests = async ({ requests }: History) => {
  while (requests.length > 0) {
    // The client takes any error for a network failure, so a failed check inside a request is raised here.
    await requests.shift()?.catch((error: Error) => {
      if (!['Network Error', 'canceled'].includes(error.message)) throw error;
    });
  }
};

/** Does what a seller would to get back to work: opens the app, signs in and picks a company. */
export const reopen = async (history: History, handset: Handset, company?: Company) => {
  const { phone, accessCode } = handset;
  if (!phone.isAlive()) assert.ok((await phone.restart()).ok, 'The app does not start');
  if (selectStage(phone.state) === 'signedOut' || selectSessionExpired(phone.state)) {
    await phone.run(signIn({ serverAddress: history.world.url, accessCode, secret: PASSWORD }));
  }
  if (company || selectStage(phone.state) === 'choosingCompany') {
    await phone.run(chooseCompany((company ?? handset.seats[0]!.company).id));
    await phone.settle();
  }
  checkPhone(history, handset);
};
