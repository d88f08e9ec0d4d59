import type { CustomerDetails, Position } from '@sfr/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Column, IconButton, Notice, Row, Text } from '../../../components';
import { capturePosition } from '../../../device';
import { useT } from '../../../hooks';
import { customerWords } from '../words';

interface Props {
  value: Pick<CustomerDetails, 'lat' | 'lng'>;
  onChange: (position: Position | null) => void;
}

/** About a metre. */
const SHOWN_DECIMALS = 5;

export const PositionField = ({ value: { lat, lng }, onChange }: Props) => {
  const t = useT();
  const [locating, setLocating] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const isSet = lat !== null && lng !== null;

  const capture = async () => {
    setLocating(true);
    const { position, problem } = await capturePosition();
    setLocating(false);
    setProblem(problem && t(problem));
    if (position) onChange(position);
  };

  return (
    <Column gap="sm">
      <Row gap="xs">
        <View style={styles.words}>
          <Text variant="caption">{t(customerWords.position)}</Text>
          <Text>
            {isSet ? `${lat.toFixed(SHOWN_DECIMALS)}, ${lng.toFixed(SHOWN_DECIMALS)}` : t(customerWords.notSet)}
          </Text>
        </View>
        {isSet && (
          <IconButton
            icon="close"
            tone="muted"
            label={t(customerWords.removePosition)}
            onPress={() => onChange(null)}
          />
        )}
        <Button
          mode="outlined"
          icon="crosshairs-gps"
          label={t(customerWords.capture)}
          busy={locating}
          onPress={() => void capture()}
        />
      </Row>
      {problem && <Notice tone="warning" text={problem} />}
    </Column>
  );
};

const styles = StyleSheet.create({
  words: { flex: 1 },
});
