import type { Company } from '@sfr/domain';

import type { StoreContext } from '../runtime';
import { saveAccount } from '../storage/deviceRecord';
import { closeWorkspace } from '../workspace/closeWorkspace';

import { withCompanies } from './accounts';
import { eraseDownloads, surveyElsewhere } from './elsewhere';
import { sessionChanged, startBegan, startEnded } from './slice';

/**
 * Takes in what the server has said of a seller's companies: a new one appears, and a lost one is locked. To be called
 * in the session's queue.
 */
export const followCompanies = async (
  context: StoreContext,
  accountId: string,
  companiesFrom: (known: Company[]) => Company[],
) => {
  const { dispatch, getState, runtime } = context;
  const known = getState().session.account;
  if (known?.id !== accountId) return;
  const { accessCode, ...account } = withCompanies(known, companiesFrom(known.companies));
  if (JSON.stringify(account.companies) === JSON.stringify(known.companies)) return;

  const isOpenLocked = account.lockedCompanies.some(({ id }) => id === runtime.workspace?.companyId);
  if (isOpenLocked) {
    dispatch(startBegan());
    await closeWorkspace(context);
  }
  dispatch(sessionChanged({ account: { ...account, accessCode } }));
  const save = () => saveAccount(runtime.storage, account);
  try {
    // On a full phone there is room once the locked company's downloads have gone.
    await save().catch(async () => {
      for (const { id } of account.lockedCompanies) await eraseDownloads(runtime.storage, account, id);
      await save();
    });
  } finally {
    await surveyElsewhere(context);
    if (isOpenLocked) dispatch(startEnded(null));
  }
};
