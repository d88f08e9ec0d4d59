import type { Coded, Message } from '@sfr/messages';

import type { StepReport, SyncProblem, SyncResult } from './types';

const outcomeOf = ({ isUnsupported, error, sent }: StepReport, problems: number): SyncResult['outcome'] => {
  if (isUnsupported) return 'unsupported';
  if (error) return sent > 0 ? 'partial' : 'failed';
  return problems > 0 ? 'partial' : 'ok';
};

const messageOf = ({ summary, error, sent, problems }: StepReport, count: number): Message | Coded => {
  if (summary) return summary;
  if (error) return sent > 0 ? { code: 'sent_then_stopped', params: { sent, why: error } } : error;
  if (count > 0 && sent > 0) return { code: 'sent_but_for_some', params: { sent, count } };
  if (count > 0) return { code: 'some_need_attention', params: { count } };
  if (sent > 0) return { code: 'all_sent', params: { sent } };
  return { code: problems.length > 0 ? 'seen_to_since' : 'nothing_to_upload' };
};

/** A step summed up. `problems` are those that the seller has not seen to yet. */
export const resultOfStep = (report: StepReport, problems: SyncProblem[] = report.problems): SyncResult => ({
  ...report,
  problems,
  outcome: outcomeOf(report, problems.length),
  message: messageOf(report, problems.length),
});
