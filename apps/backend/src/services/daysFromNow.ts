import type { Instant } from '@sfr/domain';

import type { Backend } from '../backend';

const MS_PER_DAY = 86_400_000;

export const daysFromNow = (backend: Pick<Backend, 'now'>, days: number): Instant =>
  new Date(backend.now().getTime() + days * MS_PER_DAY).toISOString();
