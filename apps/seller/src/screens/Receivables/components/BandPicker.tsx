import { type Ageing, type Band, bandsOf } from '@sfr/domain';
import { selectAgeingEdges } from '@sfr/offline';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row, Text, Touchable } from '../../../components';
import { useAppSelector, useFormats, useT } from '../../../hooks';
import { CORNER, SPACE, tintOf, useColors } from '../../../theme';
import { receivableWords } from '../words';

import { Swatch } from './Swatch';

/** The characters of an amount that a third, and a half, of a small phone's width holds. */
const TILE_LENGTH = { third: 11, half: 19 };

interface Props {
  ageing: Ageing;
  chosen: Band | null;
  onChoose: (band: Band | null) => void;
}

/** Each band with its amount. A tap shows only its documents, and a second tap all of them again. */
export const BandPicker = ({ ageing, chosen, onChoose }: Props) => {
  const t = useT();
  const colors = useColors();
  const { money } = useFormats();
  const { fontScale } = useWindowDimensions();
  const bands = bandsOf(ageing, useAppSelector(selectAgeingEdges));
  const length = Math.max(...bands.map(({ amount }) => money(amount).length)) * fontScale;

  return (
    <View role="group" aria-label={t(receivableWords.filterByAge)} style={styles.grid}>
      {bands.map(({ band, label, amount }) => {
        const isChosen = band === chosen;
        const isEmpty = amount === 0;
        return (
          <Touchable
            key={band}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={`${t(label)}: ${money(amount)}`}
            onPress={() => onChoose(isChosen ? null : band)}
            style={[
              styles.tile,
              length > TILE_LENGTH.third && styles.half,
              length > TILE_LENGTH.half && styles.whole,
              { borderColor: colors.line },
              isChosen && { borderColor: colors.primary, backgroundColor: tintOf(colors.primary) },
            ]}
          >
            <Row gap="xs">
              <Swatch band={band} />
              <Text variant="caption" style={styles.label}>
                {t(label)}
              </Text>
            </Row>
            <Text variant={isEmpty ? 'detail' : 'label'}>{isEmpty ? '–' : money(amount)}</Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderRadius: CORNER,
  },
  label: { flexShrink: 1 },
  half: { flexBasis: '45%' },
  whole: { flexBasis: '100%' },
});
