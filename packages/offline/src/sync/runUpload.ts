import { ApiError } from '@sfr/client';
import type { UploadResult } from '@sfr/contract/seller';
import { chunksOf } from '@sfr/domain';
import { type Coded, isMessageCode, type Message, plainText } from '@sfr/messages';

import { selectCustomerRejection, selectServerCustomerId } from '../customers/selectors';
import { kindOf } from '../owned/kinds';
import type { Outgoing, Upload } from '../owned/RecordKind';
import type { Collection, OwnedRecord } from '../owned/types';
import { changeSyncNotes } from '../syncNotes/changeSyncNotes';
import { selectDownloadCounter } from '../syncNotes/selectors';

import type { SyncRun } from './SyncRun';

const refusalIn = ({ status, code, params, reason }: UploadResult): Coded | null => {
  if (status === 'accepted') return null;
  if (code !== undefined && isMessageCode(code)) return { code, ...(params && { params }) };
  return reason === null ? { code: 'no_reason_given' } : plainText(reason);
};

/** The one loop by which every kind of record goes up. */
export const runUpload = async (run: SyncRun, collection: Collection, upload: Upload<OwnedRecord>): Promise<null> => {
  const { workspace, api } = run;
  const { getState, change } = workspace;
  const kind = kindOf(collection);

  const isDue = (record: OwnedRecord | undefined): record is OwnedRecord =>
    record !== undefined && kind.piles[kind.pileOf(record) ?? '']?.upload === upload;

  const dueRecords = () => [...getState().owned[collection].values()].filter(isDue);

  const report = (record: OwnedRecord, reason: Coded) =>
    run.problem({
      ...upload.subjectOf(record, getState()),
      reason,
      record: { collection, id: record.id, pile: kind.pileOf(record) },
    });

  /** Null, and a word to the seller, while the server does not have the record's customer. */
  const addressed = (record: OwnedRecord) => {
    const phoneId = upload.customerOf(record);
    const customerId = phoneId === null ? '' : selectServerCustomerId(getState(), phoneId);
    if (customerId !== null) return { record, customerId };

    const why = selectCustomerRejection(getState(), phoneId ?? '');
    const waiting: Message = why
      ? { code: 'waits_for_refused_customer', params: { why } }
      : { code: 'waits_for_customer' };
    report(record, waiting);
    return null;
  };

  /** The revision is stored before it is sent, so that it never repeats. */
  const prepare = async (batch: Omit<Outgoing<OwnedRecord>, 'revised'>[]) => {
    const notes = await changeSyncNotes(workspace, ({ uploadCounter }) => ({ uploadCounter: uploadCounter + 1 }));
    const revised = { installId: notes.installId, revision: notes.uploadCounter };
    const outgoing: Outgoing<OwnedRecord>[] = [];
    for (const { record: waiting, customerId } of batch) {
      const record = await change(collection, waiting.id, (current) =>
        isDue(current) ? (upload.beforeSending?.(current, revised.revision) ?? current) : current,
      );
      if (isDue(record)) outgoing.push({ record, customerId, revised });
    }
    return outgoing;
  };

  /** A record that left its pile while the request was under way, such as a deleted order, stays as it now is. */
  const settle = async (sent: OwnedRecord, answer: UploadResult) => {
    const refusal = refusalIn(answer);
    let wasDue = false;
    const settled = await change(collection, sent.id, (current) => {
      if (!isDue(current)) return current;
      wasDue = true;
      const state = getState();
      return upload.settle(current, { sent, answer, refusal, download: selectDownloadCounter(state), state });
    });
    if (!wasDue) return;
    if (refusal) report(settled ?? sent, refusal);
    else run.sent(1);
    const news = settled && !refusal && !isDue(settled) && upload.noticeOf?.(settled);
    if (news) run.notice({ ...upload.subjectOf(settled, getState()), reason: news });
  };

  const waiting = dueRecords()
    .sort((a, b) => upload.compare?.(a, b) ?? 0)
    .flatMap((record) => addressed(record) ?? []);
  try {
    for (const [batchIndex, batch] of chunksOf(waiting, upload.perBatch).entries()) {
      run.progress(batchIndex * upload.perBatch, waiting.length);
      const outgoing = await prepare(batch);
      const answers = outgoing.length > 0 ? await upload.send(api, outgoing, getState()) : [];
      for (const [index, { record }] of outgoing.entries()) {
        const answer = answers[index];
        if (answer) await settle(record, answer);
      }
    }
  } catch (error) {
    if (error instanceof ApiError && error.failure === 'not_supported') {
      for (const record of dueRecords()) {
        const warning = upload.whenUnsupported?.(record);
        if (warning) report(record, warning);
      }
    }
    throw error;
  }
  return null;
};
