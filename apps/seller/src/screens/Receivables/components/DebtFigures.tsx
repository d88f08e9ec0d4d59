import type { Ageing } from '@sfr/domain';
import { StyleSheet } from 'react-native';

import { Figure, Row } from '../../../components';
import { useFormats } from '../../../hooks';
import { SPACE } from '../../../theme';
import { totalLook } from '../wording';

/** The two figures that a seller is asked for first. Nothing is red for a customer who is no debtor. */
export const DebtFigures = ({ ageing }: { ageing: Ageing }) => {
  const formats = useFormats();
  const owes = ageing.total > 0;

  return (
    <Row spread wrap style={styles.figures}>
      <Figure total {...totalLook(ageing, formats)} />
      {owes && (
        <Figure
          total
          label="Overdue"
          value={formats.money(ageing.overdue)}
          tone={ageing.overdue > 0 ? 'danger' : 'muted'}
          align="right"
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  figures: { flexGrow: 1, flexShrink: 1, rowGap: SPACE.xs },
});
