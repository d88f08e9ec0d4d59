import { AppState } from 'react-native';

import { pause } from './pause';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a pause ends with no timer, when the screen goes off and while it is off', async () => {
  AppState.currentState = 'active';
  const begun = pause();
  AppState.currentState = 'background';
  AppState.addEventListener.mock.calls.at(-1)[1]('background');

  await expect(Promise.all([begun, pause()])).resolves.toHaveLength(2);
});
