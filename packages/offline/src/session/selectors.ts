import type { Company } from '@sfr/domain';

import { Refusal } from '../problems';
import type { SellerState } from '../state';

import type { Stage } from './types';

const NO_COMPANIES: readonly Company[] = [];

export const selectStage = ({ session }: SellerState): Stage => {
  if (session.isStarting) return 'starting';
  if (session.startProblem) return 'failed';
  if (!session.account) return 'signedOut';
  if (session.account.mustSetPassword) return 'choosingPassword';
  return session.openCompanyId === null ? 'choosingCompany' : 'ready';
};

export const selectStartProblem = (state: SellerState) => state.session.startProblem;

export const selectServerAddress = (state: SellerState) => state.session.serverAddress;

export const selectAccount = (state: SellerState) => state.session.account;

export const selectSellerCode = (state: SellerState) => state.session.account?.sellerCode ?? '';

export const selectCompanies = (state: SellerState): readonly Company[] =>
  state.session.account?.companies ?? NO_COMPANIES;

export const selectActiveCompanyId = (state: SellerState) => state.session.openCompanyId;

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
