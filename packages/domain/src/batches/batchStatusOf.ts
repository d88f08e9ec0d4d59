export const BATCH_STATUSES = ['undelivered', 'delivered', 'partly_voided', 'voided'] as const;

export type BatchStatus = (typeof BATCH_STATUSES)[number];

/** Undelivered beats partly voided, because it is the one that needs somebody to act. */
export const batchStatusOf = (batch: { voided: number; voidedOrders: number; deliveredAt: string | null }) => {
  if (batch.voided) return 'voided';
  if (batch.deliveredAt === null) return 'undelivered';
  return batch.voidedOrders > 0 ? 'partly_voided' : 'delivered';
};

export const BATCH_KINDS = ['orders', 'payments'] as const;

export type BatchKind = (typeof BATCH_KINDS)[number];
