import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSellerStore, start } from '@sfr/offline';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { SnackbarProvider, TapShield, ThemeProvider } from '../components';
import { randomBytes, secrets } from '../device';
import { CrashScreen } from '../screens/Failure';

import { LanguageProvider } from './LanguageProvider';
import { defaultServerAddress } from './platform';
import { Stage } from './Stage';

const store = createSellerStore({ storage: AsyncStorage, secrets, randomBytes, defaultServerAddress });
void store.dispatch(start());

export const App = () => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <StoreProvider store={store}>
        <LanguageProvider>
          <ThemeProvider>
            <SnackbarProvider>
              <StatusBar style="auto" />
              <ErrorBoundary fallbackRender={({ resetErrorBoundary }) => <CrashScreen onRetry={resetErrorBoundary} />}>
                <Stage />
              </ErrorBoundary>
            </SnackbarProvider>
          </ThemeProvider>
        </LanguageProvider>
      </StoreProvider>
    </SafeAreaProvider>
    <TapShield />
  </GestureHandlerRootView>
);
