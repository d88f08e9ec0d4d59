import { countsInWords, selectSellerCode, selectUnsentEverywhere, signOut } from '@sfr/offline';
import { useState } from 'react';

import { Dialog, Group, ListRow, Notice, ProblemNotice } from '../../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useTask, useT } from '../../../hooks';
import { settingsWords } from '../words';

export const AccountSettings = () => {
  const t = useT();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const sellerCode = useAppSelector(selectSellerCode);
  const pending = useAppSelector(selectUnsentEverywhere);
  const work = countsInWords(pending, ({ atReset, counted }) => atReset !== 'drop' && counted).map((count) => t(count));
  const { run, busy, problem } = useTask();
  const [signingOut, setSigningOut] = useState(false);

  return (
    <Group title={t(settingsWords.account)} note={t(settingsWords.seller, { code: sellerCode })}>
      <ListRow
        mark={{ icon: 'key-variant', tone: 'primary' }}
        title={t(settingsWords.changePassword)}
        chevron
        onPress={() => navigation.navigate('Password')}
      />
      <ListRow
        mark={{ icon: 'logout', tone: 'primary' }}
        title={t(settingsWords.signOut)}
        onPress={() => setSigningOut(true)}
      />
      {signingOut && (
        <Dialog
          title={t(settingsWords.signOutQuestion)}
          message={t(settingsWords.signOutAdvice)}
          confirm={{ label: t(settingsWords.signOut), busy, onPress: () => void run(() => dispatch(signOut())) }}
          onDismiss={() => setSigningOut(false)}
        >
          {work.length > 0 && (
            <Notice
              tone="warning"
              title={t(pending.orders > 0 ? settingsWords.ordersUnsent : settingsWords.workUnsent)}
              text={work.join(', ')}
            />
          )}
          <ProblemNotice problem={problem} />
        </Dialog>
      )}
    </Group>
  );
};
