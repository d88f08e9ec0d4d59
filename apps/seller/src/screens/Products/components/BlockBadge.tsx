import type { ProductBlock } from '@sfr/domain';

import { Badge, type StatusLook } from '../../../components';
import { blockWords } from '../words';

const LOOKS: Record<ProductBlock, Omit<StatusLook, 'label'>> = {
  restricted: { icon: 'lock', tone: 'danger' },
  out_of_stock: { icon: 'package-variant-remove', tone: 'warning' },
  no_price: { icon: 'tag-off', tone: 'warning' },
  discontinued: { icon: 'cancel', tone: 'muted' },
};

export const BlockBadge = ({ block }: { block: ProductBlock }) => <Badge label={blockWords[block]} {...LOOKS[block]} />;
