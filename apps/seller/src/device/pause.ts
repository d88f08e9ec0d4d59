import { AppState } from 'react-native';

/** Lets the screen draw. Timers stop once the app leaves the screen, so it then waits for none. */
export const pause = (): Promise<void> =>
  new Promise((resolve) => {
    if (AppState.currentState === 'background') return resolve();
    const goOn = () => {
      leaving.remove();
      resolve();
    };
    const leaving = AppState.addEventListener('change', goOn);
    setTimeout(goOn, 0);
  });
