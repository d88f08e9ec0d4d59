import { type Ageing, bandsOf } from '@sfr/domain';
import { selectAgeingEdges } from '@sfr/offline';
import { StyleSheet } from 'react-native';

import { Row, Text } from '../../../components';
import { useAppSelector, useT } from '../../../hooks';

import { Swatch } from './Swatch';

/** Names the colours that an ageing bar shows. The bar itself speaks to screen readers. */
export const AgeingLegend = ({ ageing }: { ageing: Ageing }) => {
  const t = useT();
  const edges = useAppSelector(selectAgeingEdges);
  const owed = bandsOf(ageing, edges).filter(({ amount }) => amount > 0);

  return (
    <Row aria-hidden wrap style={styles.legend}>
      {owed.map(({ band, shortLabel }) => (
        <Row key={band} gap="xs">
          <Swatch band={band} />
          <Text variant="caption">{t(shortLabel)}</Text>
        </Row>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  legend: { rowGap: 0 },
});
