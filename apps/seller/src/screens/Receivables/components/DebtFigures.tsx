import type { Ageing } from '@sfr/domain';
import { debtWords } from '@sfr/messages';
import { StyleSheet, View } from 'react-native';

import { Figure, Row, Text } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import { SPACE } from '../../../theme';
import { totalLook } from '../looks';
import { receivableWords } from '../words';

/** The two figures that a seller is asked for first. Nothing is red for a customer who is no debtor. */
export const DebtFigures = ({ ageing, brief }: { ageing: Ageing; brief?: boolean }) => {
  const t = useT();
  const formats = useFormats();
  const owes = ageing.total > 0;

  return (
    <Row spread wrap style={styles.figures}>
      <Figure total {...totalLook(ageing, t, formats)} />
      {owes && (
        <View style={styles.overdue}>
          <Figure
            total
            label={t(debtWords.overdue)}
            value={formats.money(ageing.overdue)}
            tone={ageing.overdue > 0 ? 'danger' : 'muted'}
            align="right"
          />
        </View>
      )}
      {!brief && owes && ageing.overdue > ageing.total && (
        <Text variant="detail" tone="success" style={styles.credits}>
          {t(receivableWords.lessCredits, { amount: Math.abs(ageing.credits) })}
        </Text>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  figures: { rowGap: SPACE.xs },
  overdue: { flexGrow: 1 },
  credits: { width: '100%' },
});
