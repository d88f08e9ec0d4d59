import AsyncStorage from '@react-native-async-storage/async-storage';

import { keychain, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from '../../test/doubles/secureStore';

import { secrets } from './secrets';

beforeEach(async () => {
  keychain.clear();
  await AsyncStorage.clear();
});

test('keeps secrets apart under names that the secure store would refuse', async () => {
  const names = ['token https://a.example:8080/ñ', 'a b', 'a_32_b', '_keys'];
  await Promise.all(names.map((name) => secrets.set(name, `value of ${name}`)));
  await secrets.remove('a b');

  expect(await Promise.all(names.map(secrets.get))).toEqual([
    'value of token https://a.example:8080/ñ',
    null,
    'value of a_32_b',
    'value of _keys',
  ]);
});

test('ties every secret to this device', async () => {
  await secrets.set('token', 'abc');
  const levels = new Set([...keychain.values()].map((item) => item.keychainAccessible));
  expect(levels).toEqual(new Set([WHEN_UNLOCKED_THIS_DEVICE_ONLY]));
});

test('refuses a value over 2 KB, keeps the old one, and goes on working', async () => {
  await secrets.set('token', 'old');
  await expect(secrets.set('token', 'ñ'.repeat(1_025))).rejects.toThrow('too long');
  expect(await secrets.get('token')).toBe('old');
});

test('a fresh install wipes what an earlier one left in the keychain', async () => {
  await Promise.all([secrets.set('token', 'abc'), secrets.set('check', 'hash')]);
  await AsyncStorage.clear();

  expect(await secrets.get('token')).toBeNull();
  expect(keychain.size).toBe(0);
});

test('a store that cannot be read is not taken for a fresh install', async () => {
  await secrets.set('token', 'abc');
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Disk error'));

  await expect(secrets.get('token')).rejects.toThrow('Disk error');
  expect(await secrets.get('token')).toBe('abc');
});
