import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

export type ListHandle<Item> = FlashListRef<Item>;

/**
 * A size report can arrive after a search has removed or recycled its row, and FlashList throws on the old index. So a
 * report goes to the row as it is now, or nowhere.
 */
const ListCell = ({ onLayout, ...props }: ViewProps & { ref?: Ref<View> }) => {
  const report = useRef(onLayout);

  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => report.current?.(event)} />;
};

interface Props<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'extraData' | 'onLoad' | 'testID'> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so they hold no text inputs and no state. */
  renderItem: (item: Item, index: number) => ReactElement | null;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
  /** The list returns to its top when this changes: pass the query and the filter. */
  resetKey?: string;
  ref?: Ref<ListHandle<Item> | null>;
}

/** Rows drawn beyond the edges are drawn again at every letter of a search, so they are few. */
const DRAW_DISTANCE = 120;

/** FlashList would fill a screen two rows at a time, and lay it out anew after each pair. */
const FILL_AT_ONCE = { initialDrawBatchSize: 8 };

const FOLLOW_DATA = { disabled: true };

export const List = <Item,>({
  items,
  keyOf,
  renderItem,
  header,
  footer,
  empty,
  resetKey,
  ref,
  ...props
}: Props<Item>) => {
  const list = useRef<ListHandle<Item>>(null);
  useImperativeHandle<ListHandle<Item> | null, ListHandle<Item> | null>(ref, () => list.current);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={FOLLOW_DATA}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FILL_AT_ONCE}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...props}
    />
  );
};
