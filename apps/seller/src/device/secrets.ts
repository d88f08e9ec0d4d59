import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import pLimit from 'p-limit';

const MAX_VALUE_BYTES = 2_048;
const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** The secure store cannot list its keys, so it holds that list itself, under a key that `toKey` never gives. */
const KEY_LIST = '_keys';
const INSTALLED_MARK = 'device.installed';

/** Keys may hold only letters, digits and `._-`. */
const toKey = (name: string) => name.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);

const listedKeys = async () => (await SecureStore.getItemAsync(KEY_LIST))?.split(' ').filter(Boolean) ?? [];

const saveKeyList = (keys: string[]) => SecureStore.setItemAsync(KEY_LIST, keys.join(' '), THIS_DEVICE_ONLY);

/** iOS keeps secrets after an uninstall, which does clear the ordinary store. */
const forgetEarlierInstall = async () => {
  if (await AsyncStorage.getItem(INSTALLED_MARK)) return;
  for (const key of [...(await listedKeys()), KEY_LIST]) await SecureStore.deleteItemAsync(key);
  await AsyncStorage.setItem(INSTALLED_MARK, 'yes');
};

const oneAtATime = pLimit(1);

/** One task at a time, so that two writes cannot lose each other's line in the key list. */
const inTurn = <Result>(task: () => Promise<Result>): Promise<Result> =>
  oneAtATime(() => forgetEarlierInstall().then(task));

export const secrets = {
  /** Null also when the phone can no longer decrypt the value. */
  get: (name: string): Promise<string | null> => inTurn(() => SecureStore.getItemAsync(toKey(name))),

  set: (name: string, value: string): Promise<void> =>
    inTurn(async () => {
      if (new TextEncoder().encode(value).length > MAX_VALUE_BYTES) throw new Error('The secret is too long to keep');
      const key = toKey(name);
      const keys = await listedKeys();
      if (!keys.includes(key)) await saveKeyList([...keys, key]);
      await SecureStore.setItemAsync(key, value, THIS_DEVICE_ONLY);
    }),

  remove: (name: string): Promise<void> =>
    inTurn(async () => {
      const key = toKey(name);
      await SecureStore.deleteItemAsync(key);
      await saveKeyList((await listedKeys()).filter((listed) => listed !== key));
    }),
};
