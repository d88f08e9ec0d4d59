import type { ProductBlock } from '@sfr/domain';

import { Badge, type StatusLook } from '../../../components';

const LOOKS: Record<ProductBlock, StatusLook> = {
  restricted: { label: 'Restricted', icon: 'lock', tone: 'danger' },
  out_of_stock: { label: 'Out of stock', icon: 'package-variant-remove', tone: 'warning' },
  no_price: { label: 'No price', icon: 'tag-off', tone: 'warning' },
  discontinued: { label: 'Discontinued', icon: 'cancel', tone: 'muted' },
};

export const BlockBadge = ({ block }: { block: ProductBlock }) => <Badge {...LOOKS[block]} />;
