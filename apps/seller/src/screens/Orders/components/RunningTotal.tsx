import { memo } from 'react';
import { Keyboard } from 'react-native';

import { Button, Figure, Row } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import type { EditorView } from '../usePad';
import { orderWords } from '../words';

import { WithOrder } from './WithOrder';

export const RunningTotal = memo(({ orderId, show }: { orderId: string; show: (view: EditorView) => void }) => {
  const t = useT();
  const formats = useFormats();
  const viewOrder = () => {
    Keyboard.dismiss();
    show('lines');
  };

  return (
    <Row spread wrap>
      <WithOrder orderId={orderId}>
        {({ lines, total }) => (
          <Figure total label={t(orderWords.totalOfLines, { count: lines.length })} value={formats.money(total)} />
        )}
      </WithOrder>
      <Button label={t(orderWords.view)} onPress={viewOrder} />
    </Row>
  );
});
