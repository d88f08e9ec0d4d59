import { Box, Button, Chip, TableCell, TableRow, Typography } from '@mui/material';
import type { ReasonUse } from '@sfr/contract';
import { reasonTraits } from '@sfr/domain';
import type { ReactNode } from 'react';

import { useFormats } from '../../../hooks';

export interface ReasonActions {
  onEdit: (reason: ReasonUse) => void;
  onSetActive: (reason: ReasonUse, active: boolean) => void;
}

interface Props extends ReasonActions {
  reason: ReasonUse;
  moveButtons: ReactNode;
}

export const ReasonRow = ({ reason, moveButtons, onEdit, onSetActive }: Props) => {
  const formats = useFormats();
  const toggleLabel = reason.active ? 'Retire' : 'Restore';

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
            <Chip key={trait} label={trait} variant="outlined" />
          ))}
        </Box>
      </TableCell>
      <TableCell align="right">{formats.number(reason.uses)}</TableCell>
      <TableCell>{reason.lastUsedOn === null ? '–' : formats.day(reason.lastUsedOn)}</TableCell>
      <TableCell align="right" sx={{ whiteSpace: 'nowrap' }}>
        <Button size="small" aria-label={`Edit ${reason.label}`} onClick={() => onEdit(reason)}>
          Edit
        </Button>
        <Button
          size="small"
          aria-label={`${toggleLabel} ${reason.label}`}
          onClick={() => onSetActive(reason, !reason.active)}
        >
          {toggleLabel}
        </Button>
        {moveButtons}
      </TableCell>
    </TableRow>
  );
};
