import { resultOf } from '../problems';
import type { Workspace } from '../workspace/types';

import { syncProgressed } from './slice';
import type { SyncRun, SyncStep } from './SyncRun';
import type { StepReport } from './types';

export const runStep = async (workspace: Workspace, step: SyncStep): Promise<StepReport> => {
  const { part, label, isOptional = false } = step;
  const report: Pick<StepReport, 'sent' | 'problems' | 'notices'> = { sent: 0, problems: [], notices: [] };
  const watch: Omit<SyncRun, 'workspace' | 'api'> = {
    progress: (done, total, activity = step.activity) => workspace.dispatch(syncProgressed({ activity, done, total })),
    sent: (count) => (report.sent += count),
    problem: (problem) => report.problems.push(problem),
    notice: (notice) => report.notices.push(notice),
  };

  watch.progress(0, 0);
  const result = await resultOf(
    () => workspace.online((api) => step.run({ workspace, api, ...watch })),
    (error) => workspace.noteError(part, error),
  );
  const [summary, error] = result.ok ? [result.value, null] : [null, result.error];
  return { part, label, ...report, summary, error, isUnsupported: isOptional && error?.code === 'not_supported' };
};
