export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 'this device only';

/** It outlives the app, as the iOS keychain does. */
export const keychain = new Map<string, { value: string; keychainAccessible?: string }>();

const checkKey = (key: string) => {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
};

export const getItemAsync = async (key: string) => {
  checkKey(key);
  return keychain.get(key)?.value ?? null;
};

export const setItemAsync = async (key: string, value: string, options = {}) => {
  checkKey(key);
  if (Buffer.byteLength(value) > 2_048) throw new Error('The value is too large');
  keychain.set(key, { value, ...options });
};

export const deleteItemAsync = async (key: string) => {
  checkKey(key);
  keychain.delete(key);
};
