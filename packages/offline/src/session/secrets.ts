import { writing } from '../storage/records';
import type { SecretStorage } from '../storage/types';

/** Who is signed in. There is no token after an offline re-entry. */
export interface SessionSecret {
  accountId: string;
  accessCode: string;
  token: string | null;
}

/** Lets a password be checked with no connection. */
export interface CredentialCheck {
  accountId: string;
  accessCode: string;
  salt: string;
  rounds: number;
  hash: string;
  failures: number;
  lastFailureAt: number;
}

interface Secrets {
  session: SessionSecret;
  checks: CredentialCheck[];
}

const keyOf = (name: keyof Secrets) => `sfr.${name}`;

/** A secret that cannot be read counts as none: the seller signs in online, and the data is still there. */
export const readSecret = <Name extends keyof Secrets>(secrets: SecretStorage, name: Name) =>
  secrets
    .get(keyOf(name))
    .then((json) => JSON.parse(json ?? 'null') as Secrets[Name] | null)
    .catch(() => null);

export const writeSecret = <Name extends keyof Secrets>(secrets: SecretStorage, name: Name, value: Secrets[Name]) =>
  writing(secrets.set(keyOf(name), JSON.stringify(value)));

export const removeSecret = (secrets: SecretStorage, name: keyof Secrets) => writing(secrets.remove(keyOf(name)));
