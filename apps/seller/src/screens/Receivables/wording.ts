import { type Ageing, countOf, type Debt, type Formats, type Freshness, standingOf } from '@sfr/domain';

import type { Tone } from '../../theme';

export const days = (count: number): string => countOf(count, 'day');

/** A balance below zero is worded as credit, never shown with a minus. */
export const totalLook = (ageing: Ageing, { money }: Formats): { label: string; value: string; tone: Tone } =>
  standingOf(ageing) === 'inCredit'
    ? { label: 'In credit', value: money(Math.abs(ageing.total)), tone: 'success' }
    : { label: 'Total due', value: money(ageing.total), tone: 'text' };

export const creditLeftLook = (left: number, { money }: Formats): { label: string; value: string; tone: Tone } =>
  left < 0
    ? { label: 'Over the limit', value: money(Math.abs(left)), tone: 'warning' }
    : { label: 'Credit left', value: money(left), tone: 'text' };

export const overdueText = (debt: Debt, { money }: Formats): string =>
  `${money(debt.overdue)} overdue · ${days(debt.worstDaysOverdue)}`;

export const ageText = ({ asOf, syncedAt }: Freshness, { day, moment }: Formats): string =>
  asOf === null ? `Synced ${moment(syncedAt)}` : `Books of ${day(asOf)} · synced ${moment(syncedAt)}`;

export const NO_PORTFOLIO = 'No portfolio loaded';
