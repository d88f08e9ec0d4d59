import type { Ageing } from '@sfr/domain';
import { StyleSheet, View } from 'react-native';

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
        <View style={styles.overdue}>
          <Figure
            total
            label="Overdue"
            value={formats.money(ageing.overdue)}
            tone={ageing.overdue > 0 ? 'danger' : 'muted'}
            align="right"
          />
        </View>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  figures: { rowGap: SPACE.xs },
  overdue: { flexGrow: 1 },
});
