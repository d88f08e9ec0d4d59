import { useIsFocused } from '@react-navigation/native';
import { noteError, selectIsLoadingCache } from '@sfr/offline';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { Loading } from '../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useT } from '../hooks';
import { CrashScreen } from '../screens/Failure';

import { COVERED_PROPS } from './coveredScreens';
import { navigationWords } from './words';

/** These open at once after a cold start, while the catalogue is still being read. */
const NEED_NO_CATALOGUE: ReadonlySet<string> = new Set(['Tabs', 'Route', 'Sync', 'Settings']);

/** Wraps every screen: it waits for the stored download, and a crash stays within its screen. */
export const ScreenGuard = ({ route, children }: { route: { name: string }; children: ReactNode }) => {
  const t = useT();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const waiting = useAppSelector((state) => selectIsLoadingCache(state) && !NEED_NO_CATALOGUE.has(route.name));
  const covered = useIsFocused() ? null : COVERED_PROPS;

  return (
    <ErrorBoundary
      onError={(error) => void dispatch(noteError(route.name, error))}
      fallbackRender={({ resetErrorBoundary }) => (
        <CrashScreen
          onRetry={resetErrorBoundary}
          onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
        />
      )}
    >
      <View {...covered} style={[styles.screen, covered?.style]}>
        {waiting ? <Loading label={t(navigationWords.openingCatalogue)} /> : children}
      </View>
    </ErrorBoundary>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
