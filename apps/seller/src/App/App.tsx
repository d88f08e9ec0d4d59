import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSellerStore, noteError, selectSyncProgress, start } from '@sfr/offline';
import Constants from 'expo-constants';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { SnackbarProvider, TapShield, ThemeProvider } from '../components';
import { pause, randomBytes, secrets, StayAwake } from '../device';
import { useAppSelector } from '../hooks';
import { CrashScreen } from '../screens/Failure';

import { LanguageProvider } from './LanguageProvider';
import { defaultServerAddress, needsHttps, system } from './platform';
import { Stage } from './Stage';

const startStore = () => {
  const store = createSellerStore({
    storage: AsyncStorage,
    secrets,
    randomBytes,
    pause,
    defaultServerAddress,
    needsHttps,
    system,
    appVersion: Constants.expoConfig?.version ?? '',
  });
  void store.dispatch(start());
  return store;
};

/** The system may suspend an app whose screen has gone off, and a long sync with it. */
const AwakeWhileSyncing = () => useAppSelector((state) => selectSyncProgress(state) !== null) && <StayAwake />;

export const App = () => {
  const [store] = useState(startStore);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoreProvider store={store}>
          <LanguageProvider>
            <ThemeProvider>
              <SnackbarProvider>
                <StatusBar style="auto" />
                <ErrorBoundary
                  onError={(error) => void store.dispatch(noteError('App', error))}
                  fallbackRender={({ resetErrorBoundary }) => <CrashScreen onRetry={resetErrorBoundary} />}
                >
                  <Stage />
                </ErrorBoundary>
                <AwakeWhileSyncing />
              </SnackbarProvider>
            </ThemeProvider>
          </LanguageProvider>
        </StoreProvider>
      </SafeAreaProvider>
      <TapShield />
    </GestureHandlerRootView>
  );
};
