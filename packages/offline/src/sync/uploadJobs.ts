import type { Company } from '@sfr/domain';
import { plainText } from '@sfr/messages';

import { PILES } from '../owned/kinds';
import { Refusal } from '../problems';
import type { StoreContext } from '../runtime';
import { signedInAccount } from '../session/accounts';
import { surveyElsewhere } from '../session/elsewhere';
import { openSideWorkspace } from '../workspace/openWorkspace';

import { createCheckIn } from './createCheckIn';
import { runSync } from './runSync';
import { runUpload } from './runUpload';
import type { SyncJob, SyncRun, SyncStep } from './SyncRun';

/** Piles can share an upload, which then runs once. */
const UPLOADS = new Map(PILES.flatMap(({ upload, collection }) => (upload ? [[upload, collection] as const] : [])));

const UPLOAD_STEPS = [...UPLOADS].map(([upload, collection]): SyncStep => ({
  ...upload,
  run: (run) => runUpload(run, collection, upload),
}));

export const UPLOAD: SyncJob = { kind: 'upload', steps: () => UPLOAD_STEPS };

/** Runs the other company's own upload, and reports it as one step of this sync. */
const uploadFor = async (context: StoreContext, run: SyncRun, companyId: string) => {
  const { runtime } = context;
  const side = await runtime.sessionQueue(() => {
    if (runtime.workspace !== run.workspace) throw new Refusal({ code: 'sync_stopped' });
    return openSideWorkspace(context, signedInAccount(context), companyId);
  });

  try {
    await runSync(side, [UPLOAD], createCheckIn(context));
  } catch (error) {
    // It is locked by now, and the open company goes on.
    throw error instanceof Refusal && error.problem.code === 'forbidden'
      ? new Refusal({ code: 'company_locked' })
      : error;
  } finally {
    await runtime.sessionQueue(async () => {
      if (runtime.sideWorkspace !== side) return;
      for (const { sent, problems, notices } of side.getState().sync.reports) {
        run.sent(sent);
        for (const { subject, reason } of problems) run.problem({ subject, reason });
        for (const { subject, reason } of notices) run.notice({ subject, reason });
      }
      runtime.sideWorkspace = null;
      await side.close();
      await surveyElsewhere(context);
    });
  }
  return null;
};

/** A step for each of the seller's other companies that has work to upload. */
export const uploadElsewhere = (context: StoreContext): SyncJob => ({
  kind: 'upload',
  steps: ({ session }) => {
    const hasWork = ({ id }: Company) =>
      session.elsewhere.some(
        ({ company, isOwn, counts }) =>
          isOwn && company.id === id && PILES.some(({ name, upload }) => upload && counts[name]),
      );
    const waiting = session.account?.companies.filter((one) => one.id !== session.openCompanyId && hasWork(one)) ?? [];
    return waiting.map(({ id, name }) => ({
      part: `company ${id}`,
      label: plainText(name),
      activity: { code: 'uploading_elsewhere', params: { company: name } },
      run: (run) => uploadFor(context, run, id),
    }));
  },
});
