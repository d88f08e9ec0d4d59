import { selectServerAddress } from '@sfr/offline';
import Constants from 'expo-constants';

import { Column, Screen, Text } from '../../components';
import { useAppSelector, useT } from '../../hooks';

import { AccountSettings } from './components/AccountSettings';
import { CompanySettings } from './components/CompanySettings';
import { DataSettings } from './components/DataSettings';
import { DeviceSettings } from './components/DeviceSettings';
import { settingsWords } from './words';

export const SettingsScreen = () => {
  const t = useT();
  const serverAddress = useAppSelector(selectServerAddress);

  return (
    <Screen title={t(settingsWords.title)} scroll>
      <CompanySettings />
      <DeviceSettings />
      <DataSettings />
      <AccountSettings />
      <Column padded>
        <Text variant="caption" align="center">
          {t(settingsWords.about, { version: Constants.expoConfig?.version ?? '', serverAddress })}
        </Text>
      </Column>
    </Screen>
  );
};
