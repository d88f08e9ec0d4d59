import * as z from 'zod';

/**
 * Who may call an endpoint: `anyone`; any signed-in desk `user`; a `desk` user of the company in the path; or the
 * `company`, which is such a user or one of its API keys.
 */
export type Access = 'anyone' | 'user' | 'desk' | 'company';

/** A body that is a file's own bytes, not JSON. */
export const FILE = 'file';

/** One call of the office API. The backend's router, the desk's client and the OpenAPI document all read these. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/office`, and for `desk` and `company` access below `/office/companies/:companyId`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType | typeof FILE;
  /** Without one, the call answers 204. */
  answer?: z.ZodType | typeof FILE;
}

export const endpoint = <const Declared extends Endpoint>(declared: Declared): Declared => declared;

export const isCompanyScoped = ({ access }: Endpoint): boolean => access === 'desk' || access === 'company';

export const fullPathOf = (declared: Endpoint): string =>
  `/office${isCompanyScoped(declared) ? '/companies/:companyId' : ''}${declared.path}`;

/** A whole number in a path or a query string. */
export const wholeNumberParam = z.coerce.number<number | string>().int().nonnegative().max(Number.MAX_SAFE_INTEGER);

/** A yes or no in a query string. */
export const flagParam = z.union([z.boolean(), z.stringbool()]);

export const MAX_PAGE_SIZE = 1_000;

export const pageQuery = {
  page: wholeNumberParam.max(1_000_000).default(0),
  pageSize: wholeNumberParam.min(1).max(MAX_PAGE_SIZE).default(50),
};

export const pageOf = <Row extends z.ZodType>(row: Row) => z.object({ rows: z.array(row), count: z.number() });

export type AnswerOf<Called extends Endpoint> = Called['answer'] extends z.ZodType
  ? z.output<Called['answer']>
  : undefined;
