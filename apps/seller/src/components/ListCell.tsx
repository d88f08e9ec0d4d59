import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A size report can arrive after a search has removed or recycled its row, and FlashList throws on the old index. So a
 * report goes to the row as it is now, or nowhere.
 */
export const ListCell = ({ onLayout, ...props }: ViewProps & { ref?: Ref<View> }) => {
  const report = useRef(onLayout);

  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => report.current?.(event)} />;
};
