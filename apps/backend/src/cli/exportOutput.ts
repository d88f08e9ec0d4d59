import type { Batch, BlockedOrder, CheckItem, ControlTotals, JobProgress } from '@sfr/contract';
import { AMOUNT_DECIMALS, countOf } from '@sfr/domain';

import type { previewExport } from '../services/batches/previewExport';
import { type FolderOutcome, NOTHING_WRITTEN } from '../services/delivery/exportToFolder';
import { NO_ORDERS, toControlTotals } from '../services/orders/controlTotals';

import { type Cli, EXIT_CODES, type JsonOption } from './createCli';

const PROGRESS_EVERY_MS = 2_000;

/** Says nothing for an export that is over in a moment, so that a scheduled job's log stays clean. */
export const progressPrinter = (cli: Cli) => {
  let printedAt = performance.now();
  return ({ step, done, total }: JobProgress) => {
    if (performance.now() - printedAt < PROGRESS_EVERY_MS) return;
    printedAt = performance.now();
    cli.warn(total === null ? step : `${step}: ${done} of ${total}`);
  };
};

const totalsOf = (batch: Batch | null): ControlTotals => {
  const { orders, lines, subtotal, tax, total } = batch ?? toControlTotals(NO_ORDERS);
  return { orders, lines, subtotal, tax, total };
};

const describeTotals = ({ orders, lines, ...amounts }: ControlTotals): string => {
  const [subtotal, tax, total] = [amounts.subtotal, amounts.tax, amounts.total].map((amount) =>
    amount.toFixed(AMOUNT_DECIMALS),
  );
  return `${countOf(orders, 'order')}, ${countOf(lines, 'line')}, net ${subtotal}, tax ${tax}, total ${total}`;
};

const describeItem = ({ level, message, orders, documents }: CheckItem): string => {
  const more = orders > documents.length ? ` and ${orders - documents.length} more` : '';
  return `${level}: ${message}${orders > 0 ? ` (document ${documents.join(', ')}${more})` : ''}`;
};

const reportBlocked = (cli: Cli, blocked: readonly BlockedOrder[]) => {
  if (blocked.length === 0) return;
  cli.exitCode = EXIT_CODES.ordersLeftWaiting;
  cli.warn(`${countOf(blocked.length, 'order')} left waiting:`);
  for (const { document, number, reasons } of blocked) cli.warn(`  ${document} (${number}): ${reasons.join('; ')}`);
};

export const printOutcome = (cli: Cli, options: JsonOption, { batch, ...outcome }: FolderOutcome) => {
  const value = { batch: batch?.number ?? null, format: batch?.format ?? null, ...totalsOf(batch), ...outcome };
  if (!batch) {
    cli.print(options, value, outcome.blocked.length > 0 ? 'No order could be exported.' : 'No orders are waiting.');
    return reportBlocked(cli, outcome.blocked);
  }
  const paths = [outcome.customersFile ?? [], outcome.files].flat();
  const notes = outcome.checkItems.map(describeItem);
  const heading = `Batch ${batch.number} (${batch.format}): ${describeTotals(batch)}`;
  cli.print(options, value, [heading, ...paths, ...notes].join('\n'));
  if (outcome.resumed) {
    cli.warn(`Batch ${batch.number} had never been delivered, so it came first. Export again for the waiting orders.`);
  }
  if (batch.voidedOrders > 0) {
    cli.warn(`These files hold ${countOf(batch.voidedOrders, 'voided order')}, which another batch may hold too.`);
  }
  reportBlocked(cli, outcome.blocked);
};

export const printPreview = (cli: Cli, options: JsonOption, preview: Awaited<ReturnType<typeof previewExport>>) => {
  const { format, ready, items, blocked, undelivered, roundingDifference } = preview;
  const value = { batch: null, format, ...ready, ...NOTHING_WRITTEN, blocked, checkItems: items, roundingDifference };
  const heading = `An export to ${format} would take ${describeTotals(ready)}`;
  cli.print(
    options,
    { ...value, undelivered: undelivered?.number ?? null },
    [heading, ...items.map(describeItem)].join('\n'),
  );
  if (undelivered) cli.warn(`Batch ${undelivered.number} has never been delivered, and would come first.`);
  reportBlocked(cli, blocked);
};

export const printVoid = (
  cli: Cli,
  options: JsonOption,
  batch: number,
  result: { freed: ControlTotals; warning: string },
) => {
  const { freed, warning } = result;
  const value = { batch, ...freed, ...NOTHING_WRITTEN, blocked: [], warning };
  cli.print(options, value, `Freed from batch ${batch}: ${describeTotals(freed)}`);
  cli.warn(warning);
};
