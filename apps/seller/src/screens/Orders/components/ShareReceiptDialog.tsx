import type { Order } from '@sfr/domain';

import { Dialog, kitWords, ListRow } from '../../../components';
import { useT } from '../../../hooks';
import { useReceipt } from '../../../printing';
import { orderWords } from '../words';

export const ShareReceiptDialog = ({ order, onDismiss }: { order: Order; onDismiss: () => void }) => {
  const t = useT();
  const receipt = useReceipt(order);

  return (
    <Dialog title={t(orderWords.share)} dismissLabel={t(kitWords.cancel)} onDismiss={onDismiss}>
      <ListRow
        mark={{ icon: 'file-pdf-box' }}
        title={t(orderWords.asPdf)}
        onPress={() => void receipt.sharePdf().then(onDismiss)}
      />
      <ListRow
        mark={{ icon: 'message-text-outline' }}
        title={t(orderWords.asText)}
        onPress={() => void receipt.shareText().then(onDismiss)}
      />
    </Dialog>
  );
};
