import { selectServerAddress } from '@sfr/offline';
import Constants from 'expo-constants';

import { Column, Screen, Text } from '../../components';
import { useAppSelector } from '../../hooks';

import { AccountSettings } from './components/AccountSettings';
import { CompanySettings } from './components/CompanySettings';
import { DataSettings } from './components/DataSettings';
import { DeviceSettings } from './components/DeviceSettings';

export const SettingsScreen = () => {
  const serverAddress = useAppSelector(selectServerAddress);

  return (
    <Screen title="Settings" scroll>
      <CompanySettings />
      <DeviceSettings />
      <DataSettings />
      <AccountSettings />
      <Column padded>
        <Text variant="caption" align="center">
          Sales Force Route {Constants.expoConfig?.version} · {serverAddress}
        </Text>
      </Column>
    </Screen>
  );
};
