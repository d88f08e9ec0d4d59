import type { AxiosResponse } from 'axios';

import { ANSWER_LOST, type Network, OFFLINE } from '../createTestPhone';

import { checkPhone } from './checkPhone';
import { note, pickWeighted } from './happenings';
import { officeActs } from './office';
import { sellerActs } from './seller';
import type { Handset, History } from './types';

const answering = (status: number, data: string) => async () => ({ status, data, headers: {} }) as AxiosResponse;

const gatewayError = answering(502, 'Bad Gateway');

/** The phone gives up on the request. If it is an upload, it reaches the server later. */
export const delaying =
  (history: History): Network =>
  (request, send) => {
    if (/\/(customers|orders|visits)/.test(request.url ?? '')) history.lateRequests.push(send);
    return OFFLINE(request, send);
  };

export const faultyNetwork = (history: History, handset: Handset): Network => {
  const faults = {
    none: (_, send) => send(),
    'request dropped': OFFLINE,
    'answer lost': ANSWER_LOST,
    '5xx': gatewayError,
    '5xx after the work': (_, send) => send().then(gatewayError),
    'Wi-Fi login page': answering(200, '<html><form>Connect</form></html>'),

    'request delayed': delaying(history),

    'seller acts during a sync': async (_, send) => {
      const answer = history.random.chance(50) ? await send() : null;
      if (handset.phone.isAlive()) checkPhone(history, handset);
      await sellerActs(history, handset);
      return answer ?? send();
    },

    'office acts during a sync': async (_, send) => {
      const answer = await send();
      await officeActs(history);
      return answer;
    },
  } satisfies Record<string, Network>;

  return (request, send) => {
    const fault = pickWeighted<keyof typeof faults>(history.random, {
      none: 56,
      'request dropped': 3,
      'answer lost': request.url?.endsWith('/orders') ? 35 : 5,
      '5xx': 2,
      '5xx after the work': 2,
      'Wi-Fi login page': 2,
      'request delayed': request.method === 'get' ? 1 : 10,
      'seller acts during a sync': 10,
      'office acts during a sync': 4,
    });
    note(history, handset.name, fault === 'none' ? 'request' : fault, `${request.method} ${request.url}`);
    return faults[fault](request, send);
  };
};
