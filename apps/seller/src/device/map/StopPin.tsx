import type { Translator } from '@sfr/messages';
import { StyleSheet, View } from 'react-native';

import { Icon, Mark, STATUS_LOOKS } from '../../components';
import { useColors } from '../../theme';
import { mapWords } from '../words';

import type { MapStop } from './types';

export const pinLabel = (t: Translator, { number, name, status }: MapStop): string =>
  t(mapWords.pin, { number, name, status: t(STATUS_LOOKS[status].label) });

/** The stop's number, with the icon of its outcome in the corner. */
export const StopPin = ({ stop }: { stop: MapStop }) => {
  const colors = useColors();
  const { icon, tone } = STATUS_LOOKS[stop.status];
  const isPending = stop.status === 'pending';

  return (
    // Android sizes a marker by its first real view, and would flatten this one, which only lays out.
    <View collapsable={false} style={styles.pin}>
      <Mark text={stop.number} tone={isPending ? 'mark' : tone} />
      {!isPending && (
        <View style={[styles.outcome, { backgroundColor: colors.surface, borderColor: colors[tone] }]}>
          <Icon name={icon} tone={tone} size={10} />
        </View>
      )}
    </View>
  );
};

// Android draws a marker into a bitmap of about 40 dp and cuts off the rest.
const styles = StyleSheet.create({
  pin: { padding: 3 },
  outcome: { position: 'absolute', top: 0, right: 0, padding: 1, borderWidth: 1, borderRadius: 8 },
});
