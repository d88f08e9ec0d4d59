import type { SvgIconComponent } from '@mui/icons-material';
import CancelledIcon from '@mui/icons-material/Block';
import ExportedIcon from '@mui/icons-material/Check';
import BlockedIcon from '@mui/icons-material/ErrorOutlined';
import HeldIcon from '@mui/icons-material/Pause';
import WaitingIcon from '@mui/icons-material/Schedule';
import WithdrawnIcon from '@mui/icons-material/Undo';
import { Chip, type ChipProps } from '@mui/material';
import { type OrderState } from '@sfr/domain';
import { orderStateWords } from '@sfr/messages';

import { useT } from '../../../hooks';
import { ordersWords } from '../words';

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
  const t = useT();
  if (isBlocked) return <Chip color="error" icon={<BlockedIcon />} label={t(ordersWords.blocked)} />;
  const { color, Icon } = LOOKS[state];
  return <Chip variant="outlined" color={color} icon={<Icon />} label={t(orderStateWords[state])} />;
};
