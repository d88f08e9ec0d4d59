import { Box, Button, Chip, TableCell, TableRow, Typography } from '@mui/material';
import { type ReasonUse, visitsApi } from '@sfr/contract';
import { reasonTraits } from '@sfr/domain';
import type { ReactNode } from 'react';

import { useCan, useFormats, useT } from '../../../hooks';
import { reasonPageWords } from '../words';

export interface ReasonActions {
  onEdit: (reason: ReasonUse) => void;
  onSetActive: (reason: ReasonUse, active: boolean) => void;
}

interface Props extends ReasonActions {
  reason: ReasonUse;
  moveButtons: ReactNode;
}

export const ReasonRow = ({ reason, moveButtons, onEdit, onSetActive }: Props) => {
  const t = useT();
  const formats = useFormats();
  const canChange = useCan()(visitsApi.changeReasons);
  const toggleLabel = t(reason.active ? reasonPageWords.retire : reasonPageWords.restore);
  const named = (action: string) => t(reasonPageWords.actionOn, { action, name: reason.label });

  return (
    <TableRow hover>
      <TableCell sx={{ pl: 4, overflowWrap: 'anywhere' }}>
        {reason.label}
        <Typography variant="caption" component="div" color="textSecondary">
          {reason.code}
        </Typography>
      </TableCell>
      <TableCell>
        <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 0.5 }}>
          {reasonTraits(reason).map((trait) => (
            <Chip key={trait.en} label={t(trait)} variant="outlined" />
          ))}
        </Box>
      </TableCell>
      <TableCell align="right">{formats.number(reason.uses)}</TableCell>
      <TableCell>{reason.lastUsedOn === null ? '–' : formats.day(reason.lastUsedOn)}</TableCell>
      <TableCell align="right" sx={{ whiteSpace: 'nowrap' }}>
        <Button
          size="small"
          disabled={!canChange}
          aria-label={named(t(reasonPageWords.edit))}
          onClick={() => onEdit(reason)}
        >
          {t(reasonPageWords.edit)}
        </Button>
        <Button
          size="small"
          disabled={!canChange}
          aria-label={named(toggleLabel)}
          onClick={() => onSetActive(reason, !reason.active)}
        >
          {toggleLabel}
        </Button>
        {moveButtons}
      </TableCell>
    </TableRow>
  );
};
