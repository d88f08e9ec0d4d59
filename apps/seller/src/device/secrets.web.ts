import type { secrets as nativeSecrets } from './secrets';

const toKey = (name: string) => `secret.${name}`;

/** A browser has no secure store, which is one reason why the web build is only a preview. */
export const secrets: typeof nativeSecrets = {
  get: async (name) => localStorage.getItem(toKey(name)),
  set: async (name, value) => localStorage.setItem(toKey(name), value),
  remove: async (name) => localStorage.removeItem(toKey(name)),
};
