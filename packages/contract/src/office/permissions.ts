export const ROLES = ['administrator', 'office', 'supervisor'] as const;

export type Role = (typeof ROLES)[number];

export const SCOPES = ['read', 'import', 'billing', 'manage'] as const;

export type Scope = (typeof SCOPES)[number];

/** What a key gets when no scope is named. */
export const DEFAULT_SCOPES: readonly Scope[] = ['read', 'import', 'billing'];

const OFFICE_ROLES = ['administrator', 'office'] as const;

/** What an endpoint can ask for, with the desk roles and the key scope that grant it. */
const PERMISSIONS = {
  /** Changes nothing. */
  read: { roles: ROLES, scope: 'read' },
  /** Changes who visits whom, and when. */
  routes: { roles: ROLES, scope: 'import' },
  /** Loads master data or the books. */
  import: { roles: OFFICE_ROLES, scope: 'import' },
  /** Makes, takes or acknowledges a batch. */
  billing: { roles: OFFICE_ROLES, scope: 'billing' },
  /** Overrules: voids, cancels, holds, releases, or changes the export profile. */
  manage: { roles: OFFICE_ROLES, scope: 'manage' },
  /** Office work that no key may do. */
  office: { roles: OFFICE_ROLES, scope: null },
  /** Users, keys and company settings. */
  administer: { roles: ['administrator'], scope: null },
} as const satisfies Record<string, { roles: readonly Role[]; scope: Scope | null }>;

export type Permission = keyof typeof PERMISSIONS;

/** What a caller holds in a company: a desk user's role, or a key's scopes. */
export type Standing = { role: Role } | { scopes: readonly Scope[] };

export const scopesGranting = (permissions: readonly Permission[]): Scope[] =>
  SCOPES.filter((scope) => permissions.some((permission) => PERMISSIONS[permission].scope === scope));

export const rolesGranting = (permissions: readonly Permission[]): Role[] =>
  ROLES.filter((role) => permissions.some((permission) => PERMISSIONS[permission].roles.some((one) => one === role)));

export const holdsAny = (standing: Standing, permissions: readonly Permission[]): boolean =>
  'role' in standing
    ? rolesGranting(permissions).includes(standing.role)
    : scopesGranting(permissions).some((scope) => standing.scopes.includes(scope));
