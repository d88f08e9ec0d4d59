import type { Layout } from '@sfr/contract';
import type { Day } from '@sfr/domain';

export const dayText = (day: Day, style: Layout['dateStyle']): string =>
  style.replace('YYYY', day.slice(0, 4)).replace('MM', day.slice(5, 7)).replace('DD', day.slice(8));
