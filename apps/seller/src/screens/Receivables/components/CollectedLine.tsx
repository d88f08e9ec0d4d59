import type { Amount } from '@sfr/domain';

import { Text } from '../../../components';
import { useT } from '../../../hooks';
import { receivableWords } from '../words';

/** Goes beside accounting's balance, which a payment never changes. It draws nothing for nothing. */
export const CollectedLine = ({ amount }: { amount: Amount }) => {
  const t = useT();
  if (amount === 0) return null;

  return (
    <Text variant="detail" tone="info">
      {t(receivableWords.collectedNote, { amount })}
    </Text>
  );
};
