import {
  type OfficeCompany,
  type Revised,
  type UploadName,
  type UploadOf,
  type UploadResultOf,
  UPLOADS,
} from '@sfr/contract';
import type { Day } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { whyInvalid } from '../../parseInput';
import { companyToday } from '../companies';
import { markSynced, markWorkSent } from '../sellers';

import { loadEarlierAnswers } from './loadEarlierAnswers';
import { ACCEPTED, rejected, type Verdict } from './verdicts';

/** One request of one seller, inside its write. */
export interface Arrival {
  backend: Backend;
  sql: Sql;
  company: OfficeCompany;
  scope: { companyId: string; sellerCode: string; today: Day };
  writeNumber: number;
}

/** What a kind's results carry beside the verdict. */
type Extras<Name extends UploadName> = Omit<UploadResultOf<Name>, 'id' | keyof Verdict>;

export type VerdictOn<Name extends UploadName> = Verdict & Partial<Extras<Name>>;

/** Judges the records of one request, in their order. */
export interface Judge<Name extends UploadName> {
  /** Names the stored thing that the upload is about, so that a late copy is known also after a customer merge. */
  keyOf: (upload: UploadOf<Name>) => string;
  /** The verdict on an id that no upload can change any more. It is asked before any check, even of the shape. */
  settled?: (id: string) => VerdictOn<Name> | undefined;
  take: (upload: UploadOf<Name>) => VerdictOn<Name> | Promise<VerdictOn<Name>>;
  /** Writes what `take` has gathered. */
  store?: () => Promise<void>;
}

interface Intake<Name extends UploadName> {
  name: Name;
  /** For the verdicts that name none. */
  extras: Extras<Name>;
  /**
   * When the sender raises `revision`. Where only a change does, a refused revision is judged again, and an overtaken
   * one is no failure.
   */
  revised: 'perUpload' | 'perChange';
  /** `ids` are those of all records, the unreadable ones too. */
  open: (arrival: Arrival, uploads: UploadOf<Name>[], ids: string[]) => Promise<Judge<Name>>;
}

export type Accept<Name extends UploadName> = (
  backend: Backend,
  company: OfficeCompany,
  sellerCode: string,
  records: readonly unknown[],
) => Promise<UploadResultOf<Name>[]>;

type Parsed<Upload> = { id: string } & ({ upload: Upload & Revised } | { unreadable: Verdict });

const parse = <Name extends UploadName>(name: Name, record: unknown): Parsed<UploadOf<Name>> => {
  const { data, error } = UPLOADS[name].record.safeParse(record);
  if (!error) return { id: data.id, upload: data as UploadOf<Name> & Revised };
  const id = (record as { id?: unknown } | null)?.id;
  const unreadable = rejected({ code: 'upload_unreadable', params: { why: whyInvalid(error, record) } });
  return { id: typeof id === 'string' ? id : '', unreadable };
};

/** The one way in for a phone's records: each is parsed and judged alone, in one write, and late copies do nothing. */
export const defineIntake =
  <Name extends UploadName>({ name, extras, revised, open }: Intake<Name>): Accept<Name> =>
  async (backend, company, sellerCode, records) => {
    const parsed = records.map((record) => parse(name, record));
    const uploads = parsed.flatMap((entry) => ('upload' in entry ? [entry.upload] : []));
    const scope = { companyId: company.id, sellerCode, today: companyToday(backend, company) };
    const isPerChange = revised === 'perChange';

    const takeAll = async (sql: Sql, writeNumber: number) => {
      const ids = parsed.map(({ id }) => id);
      const judge = await open({ backend, sql, company, scope, writeNumber }, uploads, ids);
      const keys = uploads.map(judge.keyOf);
      const answers = await loadEarlierAnswers(sql, { companyId: company.id, sellerCode, kind: name }, keys);

      const verdictOn = async (upload: UploadOf<Name> & Revised): Promise<Verdict> => {
        const key = judge.keyOf(upload);
        const earlier = answers.answerTo(key, upload);
        if (earlier === 'overtaken') return isPerChange ? ACCEPTED : rejected({ code: 'upload_overtaken' });
        if (earlier) return earlier;

        const verdict = await judge.take(upload);
        const isOpenStill = isPerChange && verdict.status === 'rejected';
        if (!isOpenStill && !judge.settled?.(upload.id)) answers.add(key, upload, verdict);
        return verdict;
      };

      const results: UploadResultOf<Name>[] = [];
      for (const entry of parsed) {
        const verdict =
          judge.settled?.(entry.id) ?? ('upload' in entry ? await verdictOn(entry.upload) : entry.unreadable);
        results.push({ id: entry.id, ...extras, ...verdict } as UploadResultOf<Name>);
      }
      await judge.store?.();
      await answers.store();
      await markSynced(sql, company.id, sellerCode, backend.now());
      if (name === 'orders' || name === 'visits') await markWorkSent(sql, company.id, sellerCode, backend.now());
      return results;
    };

    return backend.db.write(company.id, takeAll);
  };
