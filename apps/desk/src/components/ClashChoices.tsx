import { Alert, AlertTitle, FormControlLabel, Radio, RadioGroup, Typography } from '@mui/material';
import { isSameValue } from '@sfr/domain';
import { use } from 'react';

import { useT } from '../hooks';

import { type Clash, ClashContext } from './clashes';
import { kitWords } from './words';

const ClashChoice = ({ field, stored, mine, keeps }: Clash) => {
  const t = useT();
  const { choose, looks } = use(ClashContext);
  const { label = field, describe = (value: never) => [value].flat().join(', ') } = looks.get(field) ?? {};
  const textOf = (value: unknown) => (isSameValue(value, null) ? t(kitWords.blank) : describe(value as never));

  return (
    <RadioGroup
      aria-label={label}
      value={keeps}
      onChange={(_event, choice) => choose(field, choice as Clash['keeps'])}
      sx={{ mt: 1.5, overflowWrap: 'anywhere' }}
    >
      <Typography sx={{ fontWeight: 500 }}>{label}</Typography>
      <FormControlLabel value="stored" control={<Radio />} label={t(kitWords.keepStored, { value: textOf(stored) })} />
      <FormControlLabel value="mine" control={<Radio />} label={t(kitWords.useMine, { value: textOf(mine) })} />
    </RadioGroup>
  );
};

export const ClashChoices = () => {
  const t = useT();
  return (
    <Alert severity="warning">
      <AlertTitle>{t(kitWords.clashTitle)}</AlertTitle>
      {t(kitWords.clashAdvice)}
      {use(ClashContext).clashes.map((clash) => (
        <ClashChoice key={clash.field} {...clash} />
      ))}
    </Alert>
  );
};
