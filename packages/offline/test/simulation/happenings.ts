import assert from 'node:assert/strict';

import type { Random } from '@sfr/sample';

import type { SellerThunk } from '../../src';

import type { Handset, History } from './types';

export const note = ({ events, counts }: History, who: string, what: string, detail = '') => {
  events.push(`${who}: ${what} ${detail}`);
  counts.set(what, (counts.get(what) ?? 0) + 1);
};

export const attempt = async <Value>(history: History, handset: Handset, thunk: SellerThunk<Value>) => {
  const result = await handset.phone.attempt(thunk);
  if (!result.ok) note(history, handset.name, `told ${result.error.code}`);
  assert.notEqual(result.ok || result.error.code, 'unexpected');
  return result;
};

/** Picks one of the names, each as often as its weight says. */
export const pickWeighted = <Name extends string>(random: Random, weights: Record<Name, number>): Name =>
  random.pick((Object.keys(weights) as Name[]).flatMap((name) => Array<Name>(weights[name]).fill(name)));

export const deliverLateRequests = async (history: History) => {
  for (const send of history.lateRequests.splice(0)) {
    note(history, 'network', 'late request arrives');
    await send().catch(() => undefined);
  }
};
