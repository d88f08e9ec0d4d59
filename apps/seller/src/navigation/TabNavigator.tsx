import { BottomTabBar, type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { selectHasMasterData, selectUnsentEverywhere } from '@sfr/offline';
import { type ComponentType, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components';
import { LocationTracker } from '../device';
import { useAppSelector, useAppStore, useT } from '../hooks';
import { TYPE, useColors } from '../theme';

import type { TabParams } from './params';
import { QuietWhileHidden } from './QuietWhileHidden';
import { ScreenGuard } from './ScreenGuard';
import { TABS } from './screens';
import { tabWords } from './words';

const BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<TabParams>();

// The tab bar stays mounted for as long as a company is open, which is when positions are recorded.
const renderTabBar = (props: BottomTabBarProps) => (
  <>
    <LocationTracker />
    <BottomTabBar {...props} />
  </>
);

export const TabNavigator = () => {
  const t = useT();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const store = useAppStore();
  const [firstTab] = useState<keyof TabParams>(() => (selectHasMasterData(store.getState()) ? 'Route' : 'Sync'));
  const unsentOrders = useAppSelector((state) => {
    const { orders, rejected } = selectUnsentEverywhere(state);
    return orders + rejected;
  });

  return (
    <Tabs.Navigator
      initialRouteName={firstTab}
      tabBar={renderTabBar}
      screenLayout={({ route, children }) => (
        <QuietWhileHidden>
          <ScreenGuard route={route}>{children}</ScreenGuard>
        </QuietWhileHidden>
      )}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.mark,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, elevation: 0 },
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: { backgroundColor: colors.info, color: colors.onFill },
      }}
    >
      {Object.entries(TABS).map(([name, { screen, icon }]) => (
        <Tabs.Screen
          key={name}
          name={name as keyof TabParams}
          getComponent={screen as () => ComponentType}
          options={{
            title: t(tabWords[name as keyof TabParams]),
            tabBarIcon: ({ color }) => <Icon name={icon} color={color} />,
            tabBarBadge: name === 'Sync' && unsentOrders > 0 ? unsentOrders : undefined,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
};

const styles = StyleSheet.create({
  label: { ...TYPE.caption, fontWeight: '500' },
});
