import type { SvgIconComponent } from '@mui/icons-material';
import VoidedIcon from '@mui/icons-material/Block';
import DeliveredIcon from '@mui/icons-material/Check';
import PartlyIcon from '@mui/icons-material/RemoveCircleOutlineOutlined';
import UndeliveredIcon from '@mui/icons-material/WarningAmber';
import { Chip, type ChipProps } from '@mui/material';
import type { BatchStatus } from '@sfr/domain';

const LOOKS: Record<BatchStatus, { label: string; color: ChipProps['color']; Icon: SvgIconComponent }> = {
  undelivered: { label: 'Not delivered', color: 'warning', Icon: UndeliveredIcon },
  delivered: { label: 'Delivered', color: 'success', Icon: DeliveredIcon },
  partly_voided: { label: 'Partly voided', color: 'info', Icon: PartlyIcon },
  voided: { label: 'Voided', color: 'error', Icon: VoidedIcon },
};

export const BatchStatusChip = ({ status }: { status: BatchStatus }) => {
  const { Icon, ...look } = LOOKS[status];
  return <Chip variant="outlined" icon={<Icon />} {...look} />;
};
