import { countOf } from '@sfr/domain';

import { type Problem, resultOf } from '../problems';
import type { Workspace } from '../workspace/types';

import { syncProgressed } from './slice';
import type { SyncProblem, SyncResult, SyncStep } from './types';

const outcomeOf = (error: Problem | null, accepted: number, problems: SyncProblem[]): SyncResult['outcome'] => {
  if (error) return accepted > 0 ? 'partial' : 'failed';
  return problems.length > 0 ? 'partial' : 'ok';
};

const uploadSummary = (error: Problem | null, accepted: number, problems: SyncProblem[]) => {
  const sent = accepted > 0 ? [`${accepted} sent`] : [];
  if (error) return [...sent, error.message].join('. ');
  const attention = problems.length > 0 ? [`${countOf(problems.length, 'needs', 'need')} attention`] : [];
  return [...sent, ...attention].join(', ') || 'Nothing to upload';
};

export interface StepReport extends SyncResult {
  /** It had nothing to do. */
  wasIdle: boolean;
}

export const runStep = async (workspace: Workspace, step: SyncStep): Promise<StepReport> => {
  const { part, label, activity, isOptional, run } = step;
  const problems: SyncProblem[] = [];
  let accepted = 0;
  const progress = (done: number, total: number, doing = activity) =>
    workspace.dispatch(syncProgressed({ label: doing, done, total }));

  progress(0, 0);
  const result = await resultOf(() =>
    workspace.online((api) =>
      run({
        workspace,
        api,
        progress,
        accepted: (count) => (accepted += count),
        problem: (problem) => problems.push(problem),
      }),
    ),
  );

  const error = result.ok ? null : result.error;
  const summary = result.ok && typeof result.value === 'string' ? result.value : null;
  return {
    part,
    label,
    outcome: isOptional && error?.code === 'not_supported' ? 'unsupported' : outcomeOf(error, accepted, problems),
    message: summary ?? uploadSummary(error, accepted, problems),
    problems,
    error,
    wasIdle: !error && summary === null && accepted === 0 && problems.length === 0,
  };
};
