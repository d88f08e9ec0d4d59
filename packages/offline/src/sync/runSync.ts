import type { Message } from '@sfr/messages';

import { type Problem, Refusal } from '../problems';
import { changeSyncNotes } from '../syncNotes/changeSyncNotes';
import type { SyncNotes, SyncLog } from '../syncNotes/types';
import type { Workspace } from '../workspace/types';

import { resultOfStep } from './resultOfStep';
import { runStep } from './runStep';
import { stepEnded, syncBegan, syncEnded } from './slice';
import type { SyncJob, SyncStep } from './SyncRun';
import type { StepReport, SyncResult } from './types';

const LOG_ENTRIES_KEPT = 30;

/** After one of these, every later step would fail in the same way. */
const FATAL_CODES = ['no_answer', 'unreadable_answer', 'session_expired', 'forbidden', 'no_company', 'sync_stopped'];

const wasIdle = ({ error, summary, sent, problems }: StepReport) =>
  !error && !summary && sent === 0 && problems.length === 0;

const isFatal = ({ error }: StepReport) => error !== null && FATAL_CODES.includes(error.code);

/** A call that the server lacks blocks nothing. */
const failureOf = (results: readonly SyncResult[]): Problem | null =>
  results.find(({ error, outcome }) => error && outcome !== 'unsupported')?.error ?? null;

/** Syncs and resets of one company never overlap. */
export const exclusively = async <Value>(workspace: Workspace, work: () => Promise<Value>) => {
  if (workspace.getState().sync.progress) throw new Refusal({ code: 'sync_running' });
  workspace.dispatch(syncBegan());
  try {
    await workspace.whenLoaded();
    return await work();
  } finally {
    workspace.dispatch(syncEnded());
  }
};

const overallResult = (results: readonly SyncResult[]): SyncLog['result'] => {
  const outcomes = results.map(({ outcome }) => outcome);
  if (!outcomes.includes('failed')) return outcomes.includes('partial') ? 'partial' : 'ok';
  return outcomes.includes('ok') || outcomes.includes('partial') ? 'partial' : 'failed';
};

const withEntry = (notes: SyncNotes, entry: SyncLog, results: readonly SyncResult[]): Partial<SyncNotes> => {
  const answered = results.filter(({ error }) => !error).map(({ part }) => part);
  const lacking = results.filter(({ outcome }) => outcome === 'unsupported').map(({ part }) => part);
  const hasUploaded = entry.kind === 'upload' && !failureOf(results);
  return {
    log: [entry, ...notes.log].slice(0, LOG_ENTRIES_KEPT),
    unsupported: [...new Set([...notes.unsupported.filter((part) => !answered.includes(part)), ...lacking])],
    lastUploadAt: hasUploaded ? entry.finishedAt : notes.lastUploadAt,
  };
};

const runJob = async (
  workspace: Workspace,
  kind: SyncJob['kind'],
  steps: readonly SyncStep[],
): Promise<SyncResult[]> => {
  const startedAt = workspace.now().toISOString();
  const results: SyncResult[] = [];
  for (const step of steps) {
    const report = await runStep(workspace, step);
    // "Upload orders" always answers about orders, and about the rest only when there was some.
    if (wasIdle(report) && step.part !== 'orders') continue;
    results.push(resultOfStep(report));
    workspace.dispatch(stepEnded(report));
    if (isFatal(report)) break;
  }

  if (results.length === 0) return results;
  const entry: SyncLog = {
    id: workspace.newId(),
    kind,
    startedAt,
    finishedAt: workspace.now().toISOString(),
    result: overallResult(results),
    steps: results.map(({ label, message }) => ({ code: 'sync_step', params: { label, result: message } })),
  };
  // A log that cannot be written does not undo a sync, whose results are on the screen.
  await changeSyncNotes(workspace, (notes) => withEntry(notes, entry, results)).catch(() => undefined);
  return results;
};

/** `checkIn` runs before and after each job. */
export const runSync = (workspace: Workspace, jobs: readonly SyncJob[], checkIn: SyncStep) =>
  exclusively(workspace, async () => {
    const results: SyncResult[] = [];
    for (const job of jobs) {
      if (results.some(isFatal)) break;
      const steps = job.steps(workspace.getState());
      if (steps.length > 0) results.push(...(await runJob(workspace, job.kind, [checkIn, ...steps, checkIn])));
    }

    const failure = failureOf(results) ?? (results.every(({ error }) => error) ? results[0]?.error : null);
    if (failure) throw new Refusal(failure as Message);
    return results;
  });
