import { deleteOrder, type LocalOrder } from '@sfr/offline';
import { useState } from 'react';

import { Dialog, type IconAction, ProblemNotice, useSnackbar } from '../../components';
import { useAppDispatch, useAppNavigation, useT, useTask } from '../../hooks';

import { orderWords } from './words';

/** The header's Delete icon, and the dialog that it opens. */
export const useDeleteOrder = ({
  id,
  number,
  customerName,
  wasUploaded,
}: Pick<LocalOrder, 'id' | 'number' | 'customerName' | 'wasUploaded'>) => {
  const t = useT();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const { run, busy, problem } = useTask();
  const [asking, setAsking] = useState(false);

  const leave = ({ withdrawalQueued }: { withdrawalQueued: boolean }) => {
    showMessage(t(withdrawalQueued ? orderWords.withdrawn : orderWords.deleted, { number }));
    navigation.goBack();
  };

  const action: IconAction = {
    icon: 'delete-outline',
    label: t(orderWords.deleteOrder),
    onPress: () => setAsking(true),
  };

  const dialog = asking && (
    <Dialog
      title={t(orderWords.deleteQuestion, { number })}
      message={t(wasUploaded ? orderWords.deleteUploaded : orderWords.deleteLocal, { customer: customerName })}
      confirm={{
        label: t(orderWords.delete),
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
