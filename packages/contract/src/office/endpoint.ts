import * as z from 'zod';

import type { Permission } from './permissions';

/**
 * Who may call an endpoint: `anyone`; any signed-in desk `user`; or a user or key of the company in the path that holds
 * the permission, or one of several.
 */
export type Access = 'anyone' | 'user' | Permission | readonly Permission[];

/** A body that is a file's own bytes, not JSON. */
export const FILE = 'file';

/** One call of the office API. The backend's router, the desk's client and the OpenAPI document all read these. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/office`, and where it needs a permission below `/office/companies/:companyId`. */
  path: string;
  summary: string;
  access: Access;
  /** What else lets a caller in, by the `:kind` in the path. */
  accessByKind?: Readonly<Record<string, Permission>>;
  /** Kinds that need this permission, and no other. */
  onlyByKind?: Readonly<Record<string, Permission>>;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType | typeof FILE;
  /** Without one, the call answers 204. */
  answer?: z.ZodType | typeof FILE;
}

export const endpoint = <const Declared extends Endpoint>(declared: Declared): Declared => declared;

export const isCompanyScoped = ({ access }: Endpoint): boolean => access !== 'anyone' && access !== 'user';

/** The permissions of which a caller needs one. */
export const permissionsOf = (
  { access, accessByKind = {}, onlyByKind = {} }: Endpoint,
  params: { kind?: string } = {},
): Permission[] => {
  if (access === 'anyone' || access === 'user') return [];
  const forKind = (byKind: Record<string, Permission>) =>
    Object.entries(byKind).flatMap(([kind, permission]) => (kind === params.kind ? permission : []));
  return forKind(onlyByKind).length > 0 ? forKind(onlyByKind) : [access, forKind(accessByKind)].flat();
};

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
