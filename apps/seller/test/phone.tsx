// The whole app, from its entry file, on the doubles and against the fake API.

import './hermes';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { FAKE_SELLER } from '@sfr/sample/fake-api';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { DeviceEventEmitter, Platform } from 'react-native';

import '../index';

import { sendAppTo } from './appState';
import { strayText } from './strayText';

// A phone sends through XMLHttpRequest, which is native, so Node's own transport stands in.
jest.mock('axios', () => jest.requireActual('../../../node_modules/axios/dist/node/axios.cjs'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));
jest.mock('expo/src/launch/registerRootComponent', () => ({ __esModule: true, default: jest.fn() }));

jest.setTimeout(120_000);
configure({ asyncUtilTimeout: 20_000 });

const [App] = jest.mocked(registerRootComponent).mock.lastCall;

/** Each launch has a new store, which knows only what is in storage and in the keychain. */
export const launch = () => {
  // The store changes whenever storage or the server answers, as on a phone, and not inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(<App />);
};

/** Timers stop in the background and nothing is unmounted, so only what is written as the app leaves is kept. */
export const killInBackground = async () => {
  await sendAppTo('background');
  await new Promise((resolve) => setImmediate(resolve));
  const kept = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  await new Promise((resolve) => setImmediate(resolve));
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(kept);
  await sendAppTo('active');
};

export const see = async (text: string | RegExp) => {
  const found = await screen.findAllByText(text);
  expect(strayText(screen.toJSON())).toEqual([]);
  return found.at(-1);
};
export const labelled = async (label: string | RegExp) => (await screen.findAllByLabelText(label)).at(-1);
export const press = async (text: string | RegExp) => fireEvent.press(await see(text));
export const pressIcon = async (label: string | RegExp) => fireEvent.press(await labelled(label));
export const type = async (label: string, text: string) => fireEvent.changeText(await labelled(label), text);

export const goBack = async () =>
  Platform.OS === 'android' ? DeviceEventEmitter.emit('hardwareBackPress') : pressIcon('Back');

export const signInAndSync = async (url: string, company: string) => {
  await type('Server address', url);
  await type('Access code', FAKE_SELLER.accessCode);
  await type('Password or one-time code', FAKE_SELLER.password);
  await press('Sign in');
  await press(company);
  await see('No master data');
  await press('Sync all');
  await see('Sync finished');
};
