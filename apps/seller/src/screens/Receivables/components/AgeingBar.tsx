import { type Ageing, type Band, bandsOf } from '@sfr/domain';
import { selectAgeingEdges } from '@sfr/offline';
import { StyleSheet, View } from 'react-native';

import { useAppSelector, useFormats, useT } from '../../../hooks';
import { useBandColors } from '../useBandColors';
import { receivableWords } from '../words';

interface Props {
  ageing: Ageing;
  /** The other bands fade. */
  chosen?: Band | null;
  thin?: boolean;
}

/** What is owed, from not due at the left to the oldest at the right. Credits have no length, so they are not in it. */
export const AgeingBar = ({ ageing, chosen = null, thin }: Props) => {
  const t = useT();
  const edges = useAppSelector(selectAgeingEdges);
  const colorOf = useBandColors();
  const { money } = useFormats();
  const owed = bandsOf(ageing, edges).filter(({ amount }) => amount > 0);
  if (owed.length === 0) return null;

  const largest = Math.max(...owed.map(({ amount }) => amount));
  const description = owed.map(({ label, amount }) => `${t(label)}: ${money(amount)}`).join('; ');

  return (
    <View
      accessible
      role="img"
      aria-label={t(receivableWords.ageingBar, { bands: description })}
      style={[styles.bar, thin && styles.thin]}
    >
      {owed.map(({ band, amount }) => (
        <View
          key={band}
          style={[
            styles.part,
            { flexGrow: (100 * amount) / largest, backgroundColor: colorOf(band) },
            chosen !== null && chosen !== band && styles.faded,
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: 2, overflow: 'hidden' },
  thin: { height: 4 },
  // A small old debt must not vanish beside a large new one.
  part: { flexBasis: 4 },
  faded: { opacity: 0.25 },
});
