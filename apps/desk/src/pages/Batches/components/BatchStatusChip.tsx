import type { SvgIconComponent } from '@mui/icons-material';
import VoidedIcon from '@mui/icons-material/Block';
import DeliveredIcon from '@mui/icons-material/Check';
import PartlyIcon from '@mui/icons-material/RemoveCircleOutlineOutlined';
import UndeliveredIcon from '@mui/icons-material/WarningAmber';
import { Chip, type ChipProps } from '@mui/material';
import type { BatchStatus } from '@sfr/domain';

import { useT } from '../../../hooks';
import { statusWords } from '../words';

const LOOKS: Record<BatchStatus, { color: ChipProps['color']; Icon: SvgIconComponent }> = {
  undelivered: { color: 'warning', Icon: UndeliveredIcon },
  delivered: { color: 'success', Icon: DeliveredIcon },
  partly_voided: { color: 'info', Icon: PartlyIcon },
  voided: { color: 'error', Icon: VoidedIcon },
};

export const BatchStatusChip = ({ status }: { status: BatchStatus }) => {
  const t = useT();
  const { Icon, color } = LOOKS[status];
  return <Chip variant="outlined" icon={<Icon />} color={color} label={t(statusWords[status])} />;
};
