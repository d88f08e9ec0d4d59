import { countOf, parseTypedDecimal } from '@sfr/domain';
import { DEFAULT_PURGE_DAYS, purgeSentOrders } from '@sfr/offline';
import { useState } from 'react';

import { Button, Column, Field, Screen, Text, useSnackbar } from '../../components';
import { useAppDispatch, useAppNavigation, useTask } from '../../hooks';

export const PurgeScreen = () => {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const { run, busy, problem } = useTask();
  const [days, setDays] = useState(String(DEFAULT_PURGE_DAYS));

  const finish = (count: number) => {
    showMessage(count === 0 ? 'There was nothing to purge' : `${countOf(count, 'order')} purged`);
    navigation.goBack();
  };

  const purge = () => void run(() => dispatch(purgeSentOrders(parseTypedDecimal(days) ?? NaN)), finish);

  return (
    <Screen
      title="Purge uploaded orders"
      scroll
      footer={<Button tone="danger" label="Purge" busy={busy} onPress={purge} />}
    >
      <Column padded>
        <Text tone="muted">
          The office keeps these orders, but the reports on this phone will no longer count them. Drafts, ready and
          rejected orders are never purged.
        </Text>
        <Field
          label="Older than, in days"
          value={days}
          onChangeText={setDays}
          error={problem?.message}
          inputMode="numeric"
          selectTextOnFocus
        />
      </Column>
    </Screen>
  );
};
