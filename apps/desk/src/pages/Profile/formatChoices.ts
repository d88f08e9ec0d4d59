import type { ExportProfile } from '@sfr/contract';
import { listFormats } from '@sfr/exchange/portable';

import type { Choice } from '../../components';

export const formatChoices = (profile: ExportProfile): Choice[] =>
  listFormats(profile).map(({ name, label, isOwn }) => ({
    value: name,
    label: isOwn ? `${label} (own layout)` : label,
  }));
