import type { Product } from '@sfr/domain';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { List, type ListHandle } from '../../../components';
import { TARGET } from '../../../theme';
import { NoProductFound } from '../../Products';

import { type PadActions, PadRow } from './PadRow';

interface Props {
  orderId: string;
  products: readonly Product[];
  usual: ReadonlyMap<string, readonly number[]>;
  /** The product that the keypad types into. */
  activeId: string | undefined;
  actions: PadActions;
  header: ReactElement | null;
  resetKey: string;
}

/** Scrolls no further than it must to show a row, and the number of the row after it. */
const reveal = (list: ListHandle<Product>, index: number, height: number) => {
  const row = list.getLayout(index);
  if (!row) return;
  const top = row.y + list.getFirstItemOffset();
  const offset = list.getAbsoluteLastScrollOffset();
  const needed = Math.min(top, Math.max(offset, top + row.height + TARGET - height));
  if (needed !== offset) list.scrollToOffset({ offset: needed, animated: false });
};

/** Products to order from: the usual ones, the catalogue or a search's results. */
export const Pad = memo(({ orderId, products, usual, activeId, actions, header, resetKey }: Props) => {
  const list = useRef<ListHandle<Product> | null>(null);
  const [height, setHeight] = useState(0);
  const isTyping = activeId !== undefined;

  useEffect(() => {
    const index = activeId === undefined ? -1 : products.findIndex(({ id }) => id === activeId);
    if (list.current && index >= 0 && height > 0) reveal(list.current, index, height);
  }, [activeId, height, products]);

  return (
    <View style={styles.pad} onLayout={({ nativeEvent }) => isTyping && setHeight(nativeEvent.layout.height)}>
      <List
        ref={list}
        items={products}
        keyOf={(product) => product.id}
        renderItem={(product) => (
          <PadRow
            orderId={orderId}
            product={product}
            lastQuantities={usual.get(product.id)}
            active={product.id === activeId}
            actions={actions}
          />
        )}
        header={header}
        resetKey={resetKey}
        empty={<NoProductFound />}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  pad: { flex: 1 },
});
