import { selectPendingCounts, selectSellerCode, signOut } from '@sfr/offline';
import { useState } from 'react';

import { Dialog, Group, ListRow, Notice, ProblemNotice } from '../../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useTask } from '../../../hooks';

export const AccountSettings = () => {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const sellerCode = useAppSelector(selectSellerCode);
  const pending = useAppSelector(selectPendingCounts);
  const { run, busy, problem } = useTask();
  const [signingOut, setSigningOut] = useState(false);

  return (
    <Group title="Account" note={`Seller ${sellerCode}`}>
      <ListRow
        mark={{ icon: 'key-variant', tone: 'primary' }}
        title="Change password"
        chevron
        onPress={() => navigation.navigate('Password')}
      />
      <ListRow mark={{ icon: 'logout', tone: 'primary' }} title="Sign out" onPress={() => setSigningOut(true)} />
      {signingOut && (
        <Dialog
          title="Sign out?"
          message="Your work stays on this phone, and is there when you sign in again."
          confirm={{ label: 'Sign out', busy, onPress: () => void run(() => dispatch(signOut())) }}
          onDismiss={() => setSigningOut(false)}
        >
          {pending.orders > 0 && <Notice tone="warning" text="Some orders have not reached the office yet." />}
          <ProblemNotice problem={problem} />
        </Dialog>
      )}
    </Group>
  );
};
