import { ApiError } from '@sfr/client';
import type { CheckIn } from '@sfr/contract/seller';

import { PILES } from '../owned/kinds';
import { countUnsent } from '../owned/unsent';
import type { StoreContext } from '../runtime';
import { signedInAccount } from '../session/accounts';
import { followCompanies } from '../session/followCompanies';
import type { SellerState } from '../state';
import { selectSyncNotes } from '../syncNotes/selectors';

import { followEpoch } from './followEpoch';
import type { SyncStep } from './SyncRun';

const unsentOf = ({ owned }: SellerState): CheckIn['unsent'] => {
  const counts = countUnsent(owned);
  const piles = PILES.filter(({ name }) => counts[name] > 0);
  return Object.fromEntries(piles.map(({ name, counted }) => [counted.replace('unsent_', ''), counts[name]]));
};

/** No work depends on a check-in, and whatever is wrong with the server shows in the steps that follow. */
const unlessAboutAccess = (error: unknown) => {
  if (error instanceof ApiError && ['forbidden', 'unauthorised'].includes(error.failure)) throw error;
  return null;
};

/**
 * The step that tells the office about this phone, and learns of a restore or a change of companies. Within one sync
 * it calls again only when it has something new to say.
 */
export const createCheckIn = (context: StoreContext): SyncStep => {
  const { appVersion, system, errorLog, sessionQueue } = context.runtime;
  const account = signedInAccount(context);
  let lastSaid = '';

  return {
    part: 'check-in',
    label: { code: 'sync_server' },
    activity: { code: 'checking_in' },
    run: async ({ workspace, api }) => {
      const { installId, epoch } = selectSyncNotes(workspace.getState());
      // A server with only the spec's calls has no epoch.
      if (epoch === null) return null;
      const errors = await errorLog.unsent();
      const unsent = unsentOf(workspace.getState());
      const saying = JSON.stringify(unsent);
      if (saying === lastSaid && errors.length === 0) return null;
      lastSaid = saying;

      const clock = workspace.now().toISOString();
      const answer = await api
        .checkIn({ installId, appVersion, system, unsent, errors, clock })
        .catch(unlessAboutAccess);
      if (!answer) return null;
      await errorLog.forget(errors);
      await sessionQueue(() => followCompanies(context, account.id, () => answer.companies));
      return (await followEpoch(workspace, answer.epoch)) ? { code: 'server_was_restored' } : null;
    },
  };
};
