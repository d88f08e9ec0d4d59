import { Typography } from '@mui/material';
import type { Handover } from '@sfr/contract';
import { sumOf } from '@sfr/domain';

import { useT } from '../../../hooks';
import { handoverWords } from '../words';

/** A shortfall in one method is never hidden by a surplus in another. */
export const Differences = ({ differences }: { differences: Handover['methods'] }) => {
  const t = useT();
  const short = Math.abs(sumOf(differences, ({ difference }) => Math.min(0, difference)));
  const over = sumOf(differences, ({ difference }) => Math.max(0, difference));
  const [color, text] =
    short > 0
      ? ['error', t(handoverWords.short, { amount: short })]
      : over > 0
        ? ['warning', t(handoverWords.over, { amount: over })]
        : ['success', t(handoverWords.agrees)];
  return (
    <Typography component="span" variant="inherit" color={color} sx={{ fontWeight: 500 }}>
      {text}
    </Typography>
  );
};
