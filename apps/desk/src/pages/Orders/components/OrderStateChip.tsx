import type { SvgIconComponent } from '@mui/icons-material';
import CancelledIcon from '@mui/icons-material/Block';
import ExportedIcon from '@mui/icons-material/Check';
import BlockedIcon from '@mui/icons-material/ErrorOutlined';
import HeldIcon from '@mui/icons-material/Pause';
import WaitingIcon from '@mui/icons-material/Schedule';
import WithdrawnIcon from '@mui/icons-material/Undo';
import { Chip, type ChipProps } from '@mui/material';
import { ORDER_STATE_LABELS, type OrderState } from '@sfr/domain';

const LOOKS: Record<OrderState, { color: ChipProps['color']; Icon: SvgIconComponent }> = {
  waiting: { color: 'info', Icon: WaitingIcon },
  held: { color: 'warning', Icon: HeldIcon },
  exported: { color: 'success', Icon: ExportedIcon },
  withdrawn: { color: 'default', Icon: WithdrawnIcon },
  cancelled: { color: 'error', Icon: CancelledIcon },
};

interface Props {
  state: OrderState;
  /** It waits, and the check will not let it go. */
  isBlocked?: boolean;
}

export const OrderStateChip = ({ state, isBlocked }: Props) => {
  if (isBlocked) return <Chip color="error" icon={<BlockedIcon />} label="Blocked" />;
  const { color, Icon } = LOOKS[state];
  return <Chip variant="outlined" color={color} icon={<Icon />} label={ORDER_STATE_LABELS[state]} />;
};
