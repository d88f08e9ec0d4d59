import { type Ageing, type Amount, type Debt, type Formats, standingOf } from '@sfr/domain';
import { debtWords, type Translator } from '@sfr/messages';

import type { Tone } from '../../theme';

import { receivableWords } from './words';

interface Look {
  label: string;
  value: string;
  tone: Tone;
}

/** A balance below zero is worded as credit, never shown with a minus. */
export const totalLook = (ageing: Ageing, t: Translator, { money }: Formats): Look =>
  standingOf(ageing) === 'inCredit'
    ? { label: t(debtWords.inCredit), value: money(Math.abs(ageing.total)), tone: 'success' }
    : { label: t(debtWords.totalDue), value: money(ageing.total), tone: 'text' };

export const creditLeftLook = (left: Amount, t: Translator, { money }: Formats): Look =>
  left < 0
    ? { label: t(receivableWords.overLimit), value: money(Math.abs(left)), tone: 'warning' }
    : { label: t(receivableWords.creditLeft), value: money(left), tone: 'text' };

export const overdueText = (debt: Debt, t: Translator): string =>
  t(receivableWords.overdueFor, { amount: debt.overdue, count: debt.worstDaysOverdue });
