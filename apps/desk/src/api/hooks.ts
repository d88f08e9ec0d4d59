import { skipToken } from '@reduxjs/toolkit/query';
import { type AnswerOf, type Endpoint, type Job, type JobProgress, jobsApi, progressOf } from '@sfr/contract';
import { use, useState } from 'react';

import { CompanyContext } from '../hooks/useCompany';
import { useDeskDispatch } from '../store';

import { officeApi } from './officeApi';
import { failureOf, type InputOf, type OfficeFailure, requestFor } from './request';

const JOB_POLL_MS = 250;
const LIVE_POLL_MS = 30_000;

type InputArgs<Called extends Endpoint> =
  object extends InputOf<Called> ? [input?: InputOf<Called>] : [input: InputOf<Called>];

const useCompanyId = () => use(CompanyContext)?.id;

export interface OfficeQuery<Answer> {
  /** While new input loads, the last answer stays. Beside a failure, it is only ever an answer to the same input. */
  data: Answer | undefined;
  failure: OfficeFailure | undefined;
  isFetching: boolean;
  refetch: () => void;
}

/** Reads an endpoint, and again after every change. Null input waits. */
export const useOfficeQuery = <Called extends Endpoint>(
  endpoint: Called,
  ...[input]: InputArgs<Called> | [input: InputOf<Called> | null]
): OfficeQuery<AnswerOf<Called>> => {
  const companyId = useCompanyId();
  const { data, currentData, error, isFetching, refetch } = officeApi.useReadQuery(
    input === null ? skipToken : requestFor(endpoint, companyId, input),
  );
  const answer = error ? currentData : data;
  return {
    data: input === null ? undefined : (answer as AnswerOf<Called> | undefined),
    failure: error && failureOf(error),
    isFetching,
    refetch: () => void refetch(),
  };
};

/** Reads an endpoint again and again, while the page is in view. */
export const useLiveQuery = <Called extends Endpoint>(endpoint: Called, ...input: InputArgs<Called>) => {
  officeApi.useReadQuery(requestFor(endpoint, useCompanyId(), input[0]), {
    pollingInterval: LIVE_POLL_MS,
    skipPollingIfUnfocused: true,
    refetchOnFocus: true,
  });
  return useOfficeQuery(endpoint, ...input);
};

/** Calls an endpoint that changes something. The call rejects with an OfficeFailure. */
export const useOfficeAction = <Called extends Endpoint>(endpoint: Called) => {
  const companyId = useCompanyId();
  const [change] = officeApi.useChangeMutation();
  return (...[input]: InputArgs<Called>) =>
    change(requestFor(endpoint, companyId, input)).unwrap() as Promise<AnswerOf<Called>>;
};

/** Calls an endpoint that starts a job, and follows the job to its result. */
export const useOfficeJob = <Called extends Endpoint, Result>(
  endpoint: Called,
  resultSchema: { parse: (result: unknown) => Result },
) => {
  const companyId = useCompanyId();
  const dispatch = useDeskDispatch();
  const [progress, setProgress] = useState<JobProgress | null>(null);

  const send = (called: Endpoint, input?: object) =>
    dispatch(
      officeApi.endpoints.read.initiate(requestFor(called, companyId, input), { subscribe: false, forceRefetch: true }),
    ).unwrap();
  const start = useOfficeAction(endpoint);

  const run = async (...input: InputArgs<Called>): Promise<Result> => {
    setProgress(progressOf({ code: 'job_starting' }));
    try {
      const params = await start(...input);
      for (;;) {
        const job = (await send(jobsApi.get, { params })) as Job;
        if (job.failure) throw job.failure;
        if (job.state === 'done') return resultSchema.parse(job.result);
        if (job.progress) setProgress(job.progress);
        await new Promise((resolve) => setTimeout(resolve, JOB_POLL_MS));
      }
    } finally {
      setProgress(null);
      dispatch(officeApi.util.invalidateTags(['everything']));
    }
  };
  return { run, progress };
};

/** The address of an endpoint that answers with a file, for a link's `href`. */
export const useDownloadUrl = () => {
  const companyId = useCompanyId();
  return <Called extends Endpoint>(endpoint: Called, ...[input]: InputArgs<Called>) =>
    requestFor(endpoint, companyId, input).url;
};
