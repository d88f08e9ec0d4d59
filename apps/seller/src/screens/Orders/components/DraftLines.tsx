import { countOf } from '@sfr/domain';
import { applySuggestion, type LocalOrder, selectLineNotices } from '@sfr/offline';
import { useCallback } from 'react';

import { Button, Column, EmptyState, List, Notice, Row, useSnackbar } from '../../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useT } from '../../../hooks';

import { LineRow } from './LineRow';

export const DraftLines = ({ order, onBrowse }: { order: LocalOrder; onBrowse: () => void }) => {
  const t = useT();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const notices = useAppSelector((state) => selectLineNotices(state, order.id));
  const repriced = [...notices.values()].filter((notice) => notice.previousPrice !== null).length;

  const editLine = useCallback(
    (productId: string) => navigation.navigate('OrderLine', { orderId: order.id, productId }),
    [navigation, order.id],
  );

  const suggest = async () => {
    const result = await dispatch(applySuggestion(order.id));
    if (!result.ok) return showMessage(result.error.message);
    showMessage(result.value === 0 ? 'Nothing more to suggest' : `${countOf(result.value, 'line')} added from history`);
  };

  return (
    <List
      items={order.lines}
      keyOf={(line) => line.id}
      renderItem={(line) => <LineRow line={line} {...notices.get(line.productId)} onPress={editLine} />}
      header={
        <Column padded gap="sm">
          {order.status === 'rejected' && (
            <Notice
              tone="danger"
              title="Rejected: correct it and confirm again"
              text={t(order.rejectReason ?? { code: 'no_reason_given' })}
            />
          )}
          {repriced > 0 && <Notice text={`${countOf(repriced, 'price')} changed with the last download.`} />}
          <Row wrap>
            <Button grow mode="outlined" icon="history" label="Suggested" onPress={() => void suggest()} />
            <Button grow mode="outlined" icon="format-list-bulleted" label="Catalogue" onPress={onBrowse} />
          </Row>
        </Column>
      }
      empty={
        <EmptyState
          icon="cart-outline"
          title="Nothing ordered yet"
          text="Search, scan, or start from what this customer usually buys."
        />
      }
    />
  );
};
