import type { Random } from '@sfr/sample';

import type { History } from './types';

export const note = ({ events, counts }: History, who: string, what: string, detail = '') => {
  events.push(`${who}: ${what} ${detail}`);
  counts.set(what, (counts.get(what) ?? 0) + 1);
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
