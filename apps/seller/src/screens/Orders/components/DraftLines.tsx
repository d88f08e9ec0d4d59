import type { Message } from '@sfr/messages';
import { type LocalOrder, selectLineNotices } from '@sfr/offline';
import { type ReactElement, useCallback } from 'react';

import { Column, EmptyState, List, Notice } from '../../../components';
import { useAppNavigation, useAppSelector, useT } from '../../../hooks';
import { orderWords } from '../words';

import { LineRow } from './LineRow';
import { OrderDetailLines } from './OrderDetailLines';

interface Props {
  order: LocalOrder;
  shortcuts: ReactElement;
  /** What Order again could not add. */
  leftOut: readonly Message[];
}

export const DraftLines = ({ order, shortcuts, leftOut }: Props) => {
  const t = useT();
  const navigation = useAppNavigation();
  const notices = useAppSelector((state) => selectLineNotices(state, order.id));
  const { priceChanges, taxChanges, rejectReason } = order;

  const editLine = useCallback(
    (productId: string) => navigation.navigate('OrderLine', { orderId: order.id, productId }),
    [navigation, order.id],
  );

  const isRejected = order.status === 'rejected';
  const hasDetails = (order.note ?? order.deliveryDate ?? order.poNumber) !== null;
  const hasRemarks = isRejected || hasDetails || leftOut.length + priceChanges.length + taxChanges.length > 0;

  return (
    <List
      items={order.lines}
      keyOf={(line) => line.id}
      renderItem={(line) => (
        <LineRow line={line} usualRate={order.taxRate} {...notices.get(line.productId)} onPress={editLine} />
      )}
      header={
        <>
          {shortcuts}
          {hasRemarks && (
            <Column padded gap="sm">
              {isRejected && (
                <Notice
                  tone="danger"
                  title={t(orderWords.rejected)}
                  text={rejectReason ? t(rejectReason) : t(orderWords.noReason)}
                />
              )}
              {leftOut.length > 0 && (
                <Notice
                  tone="warning"
                  title={t(orderWords.leftOut, { count: leftOut.length })}
                  text={leftOut.map((why) => t(why)).join('\n')}
                />
              )}
              {priceChanges.length > 0 && <Notice text={t(orderWords.pricesChanged, { count: priceChanges.length })} />}
              {taxChanges.length > 0 && <Notice text={t(orderWords.taxesChanged, { count: taxChanges.length })} />}
              <OrderDetailLines order={order} />
            </Column>
          )}
        </>
      }
      empty={<EmptyState icon="cart-outline" title={t(orderWords.empty)} text={t(orderWords.emptyHint)} />}
    />
  );
};
