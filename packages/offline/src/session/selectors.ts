import type { Company } from '@sfr/domain';

import { Refusal } from '../problems';
import type { SellerState } from '../state';

import type { Stage } from './types';

const NO_COMPANIES: readonly Company[] = [];

/** The company that the seller was in when access to it ended, or the last one left. */
export const selectLockedCompany = ({ session: { account } }: Pick<SellerState, 'session'>): Company | undefined =>
  account?.lockedCompanies.find(({ id }) => id === account.activeCompanyId) ??
  (account?.companies.length === 0 ? account.lockedCompanies[0] : undefined);

export const selectStage = ({ session }: SellerState): Stage => {
  if (session.isStarting) return 'starting';
  if (session.startProblem) return 'failed';
  if (!session.account) return 'signedOut';
  if (session.account.mustSetPassword) return 'choosingPassword';
  if (session.openCompanyId !== null) return 'ready';
  return selectLockedCompany({ session }) ? 'locked' : 'choosingCompany';
};

export const selectStartProblem = (state: SellerState) => state.session.startProblem;

export const selectServerAddress = (state: SellerState) => state.session.serverAddress;

export const selectAccount = (state: SellerState) => state.session.account;

export const selectSellerCode = (state: SellerState) => state.session.account?.sellerCode ?? '';

export const selectCompanies = (state: SellerState): readonly Company[] =>
  state.session.account?.companies ?? NO_COMPANIES;

export const selectActiveCompanyId = (state: SellerState) => state.session.openCompanyId;

export const selectWorkElsewhere = (state: SellerState) => state.session.elsewhere;

export const selectSessionExpired = (state: SellerState) => state.session.isExpired;

/** The open company, as last downloaded or else as listed at sign-in. */
export const selectCompanyOrNull = (state: SellerState): Company | null =>
  state.cached.stamps.master?.company ??
  selectCompanies(state).find((company) => company.id === state.session.openCompanyId) ??
  null;

/** For screens that are only shown while a company is open. */
export const selectCompany = (state: SellerState): Company => {
  const company = selectCompanyOrNull(state);
  if (!company) throw new Refusal({ code: 'no_company' });
  return company;
};

/** The policy is the company's, and is only known for certain from its download. */
export const selectTrackingEnabled = (state: SellerState) => state.cached.stamps.master?.trackingEnabled ?? false;
