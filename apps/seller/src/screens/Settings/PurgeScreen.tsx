import { parseTypedDecimal } from '@sfr/domain';
import { DEFAULT_PURGE_DAYS, purgeSentOrders } from '@sfr/offline';
import { useState } from 'react';

import { Button, Column, Field, Screen, Text, useSnackbar } from '../../components';
import { useSelectOnFocus } from '../../device';
import { useAppDispatch, useAppNavigation, useTask, useT } from '../../hooks';

import { settingsWords } from './words';

export const PurgeScreen = () => {
  const t = useT();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const { run, busy, problem } = useTask();
  const [days, setDays] = useState(String(DEFAULT_PURGE_DAYS));
  const selecting = useSelectOnFocus(days);

  const finish = (count: number) => {
    showMessage(t(settingsWords.purged, { count }));
    navigation.goBack();
  };

  const purge = () => void run(() => dispatch(purgeSentOrders(parseTypedDecimal(days) ?? NaN)), finish);

  return (
    <Screen
      title={t(settingsWords.purge)}
      scroll
      footer={<Button tone="danger" label={t(settingsWords.purgeNow)} busy={busy} onPress={purge} />}
    >
      <Column padded>
        <Text tone="muted">{t(settingsWords.purgeAdvice)}</Text>
        <Field
          label={t(settingsWords.purgeDays)}
          value={days}
          onChangeText={setDays}
          error={problem ? t(problem) : undefined}
          inputMode="numeric"
          {...selecting}
        />
      </Column>
    </Screen>
  );
};
