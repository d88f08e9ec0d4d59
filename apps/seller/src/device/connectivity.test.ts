import NetInfo from '@react-native-community/netinfo';
import { act, renderHook } from '@testing-library/react-native';

import { useIsConnected } from './useIsConnected';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

test('turns off the probe that would call a Google host', () => {
  const [[settings]] = jest.mocked(NetInfo.configure).mock.calls;
  expect(settings.reachabilityShouldRun()).toBe(false);
});

test('follows isConnected alone, since reachability reads false without the probe', () => {
  const stopListening = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockReturnValue(stopListening);
  const { result, unmount } = renderHook(useIsConnected);
  const [[report]] = jest.mocked(NetInfo.addEventListener).mock.calls;

  for (const isConnected of [true, null, false]) {
    act(() => report({ isConnected, isInternetReachable: false }));
    expect(result.current).toBe(isConnected);
  }
  unmount();
  expect(stopListening).toHaveBeenCalled();
});
