import { deleteOrder, type LocalOrder } from '@sfr/offline';
import { useState } from 'react';

import { Dialog, type IconAction, ProblemNotice, useSnackbar } from '../../components';
import { useAppDispatch, useAppNavigation, useTask } from '../../hooks';

/** The header's Delete icon, and the dialog that it opens. */
export const useDeleteOrder = ({ id, number, customerName, wasUploaded }: LocalOrder) => {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const { run, busy, problem } = useTask();
  const [asking, setAsking] = useState(false);

  const leave = ({ withdrawalQueued }: { withdrawalQueued: boolean }) => {
    showMessage(`Order ${number} deleted${withdrawalQueued ? '. Upload to tell the office.' : ''}`);
    navigation.goBack();
  };

  const action: IconAction = { icon: 'delete-outline', label: 'Delete order', onPress: () => setAsking(true) };
  const consequence = wasUploaded
    ? 'It may have reached the office already, so your next upload withdraws it there.'
    : 'This cannot be undone.';

  const dialog = asking && (
    <Dialog
      title={`Delete order ${number}?`}
      message={`It is for ${customerName}. ${consequence}`}
      confirm={{
        label: 'Delete',
        tone: 'danger',
        busy,
        onPress: () => void run(() => dispatch(deleteOrder(id)), leave),
      }}
      onDismiss={() => setAsking(false)}
    >
      <ProblemNotice problem={problem} />
    </Dialog>
  );

  return { action, dialog };
};
