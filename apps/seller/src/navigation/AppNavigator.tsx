import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ComponentType, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '../theme';

import { COVERING_OPTIONS } from './coveredScreens';
import type { StackParams } from './params';
import { ScreenGuard } from './ScreenGuard';
import { STACKED, type StackName } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackParams>();

const useNavigationTheme = (): Theme => {
  const { colors, paper } = useAppTheme();

  return useMemo(
    () => ({
      dark: paper.dark,
      fonts: { ...DefaultTheme.fonts, medium: { fontFamily: paper.fonts.labelLarge.fontFamily, fontWeight: '500' } },
      colors: {
        primary: colors.primary,
        background: colors.page,
        card: colors.surface,
        text: colors.text,
        border: colors.line,
        notification: colors.mark,
      },
    }),
    [colors, paper],
  );
};

export const AppNavigator = () => (
  <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
    <Stack.Navigator
      screenLayout={({ route, children }) => <ScreenGuard route={route}>{children}</ScreenGuard>}
      screenOptions={{ headerShown: false, cardStyle: styles.card, ...COVERING_OPTIONS }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(STACKED).map(([name, screen]) => (
        <Stack.Screen key={name} name={name as StackName} getComponent={screen as () => ComponentType} />
      ))}
    </Stack.Navigator>
  </NavigationContainer>
);

const styles = StyleSheet.create({
  // Without it a browser lets the card grow past the window, and pinned footers scroll away.
  card: { flex: 1 },
});
