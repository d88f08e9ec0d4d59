/** An exported order that is in no batch was marked as billed by the office. */
export const batchLabel = (batch: number | null): string => (batch === null ? 'Marked as billed' : `Batch ${batch}`);
