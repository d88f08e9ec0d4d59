import type { Message } from '@sfr/messages';
import { applySuggestion, type LocalOrder, repeatOrder, selectPastOrders } from '@sfr/offline';

import { useSnackbar } from '../../../components';
import { useAppDispatch, useAppSelector, useT } from '../../../hooks';
import type { EditorView } from '../usePad';
import { useReportedEdit } from '../useReportedEdit';
import { orderWords } from '../words';

import { Shortcuts } from './Shortcuts';

interface Props {
  order: Pick<LocalOrder, 'id' | 'customerId'>;
  view: EditorView;
  hasUsual: boolean;
  show: (view: EditorView) => void;
  onLeftOut: (leftOut: Message[]) => void;
}

/** The quick ways to fill an order, and the ways to the other lists. */
export const Starts = ({ order: { id: orderId, customerId }, view, hasUsual, show, onLeftOut }: Props) => {
  const t = useT();
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const report = useReportedEdit();
  const lastOrderId = useAppSelector((state) => selectPastOrders(state, customerId)[0]?.id);

  const suggest = () =>
    report(dispatch(applySuggestion(orderId)), (count) => {
      showMessage(count === 0 ? t(orderWords.nothingMore) : t(orderWords.addedFromHistory, { count }));
      show('lines');
    });

  const repeat = (pastOrderId: string) =>
    report(dispatch(repeatOrder({ orderId, pastOrderId })), ({ leftOut }) => {
      onLeftOut(leftOut);
      show('lines');
    });

  return (
    <Shortcuts
      shortcuts={[
        view === 'lines' &&
          hasUsual && { icon: 'star-outline', label: t(orderWords.usual), onPress: () => show('usual') },
        view === 'usual' &&
          lastOrderId !== undefined && {
            icon: 'repeat',
            label: t(orderWords.again),
            onPress: () => repeat(lastOrderId),
          },
        { icon: 'history', label: t(orderWords.suggested), onPress: suggest },
        { icon: 'format-list-bulleted', label: t(orderWords.catalogue), onPress: () => show('catalogue') },
      ]}
    />
  );
};
