import { setTimeout as sleep } from 'node:timers/promises';

import type { Job } from '@sfr/contract';
import supertest, { type Response } from 'supertest';

type Body = object | string | undefined;

/** Calls below one address, always with the same headers. A Buffer or a string goes as a file's bytes. */
export const callerOf = (url: string, base: string, headers: Record<string, string>) => {
  const method = (name: 'get' | 'post' | 'put' | 'patch' | 'delete') => (path: string, body?: Body) => {
    const request = supertest(url)[name](`${base}${path}`).set(headers);
    const isFile = Buffer.isBuffer(body) || typeof body === 'string';
    return (isFile ? request.type('application/octet-stream') : request).send(body);
  };
  return {
    headers,
    get: method('get'),
    post: method('post'),
    put: method('put'),
    patch: method('patch'),
    delete: method('delete'),
  };
};

export const officeCallerOf = (url: string, companyId: string, headers: Record<string, string>) => {
  const caller = callerOf(url, `/office/companies/${companyId}`, headers);

  /** Follows the job that a call started until it is done or has failed. */
  const job = async (started: Response | PromiseLike<Response>): Promise<Job> => {
    const { status, body } = await started;
    if (status !== 202) throw new Error(`No job was started: ${status} ${JSON.stringify(body)}`);
    for (;;) {
      const answer = await caller.get(`/jobs/${body.jobId}`).expect(200);
      if (answer.body.state !== 'running') return answer.body;
      await sleep(10);
    }
  };
  return { ...caller, job };
};
