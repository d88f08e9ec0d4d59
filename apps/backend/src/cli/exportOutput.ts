import type { BlockedOrder, CheckItem, ControlTotals, JobProgress } from '@sfr/contract';
import { AMOUNT_DECIMALS, type BatchKind } from '@sfr/domain';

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

const NOUNS = { orders: 'order', payments: 'payment' } as const;

const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

const totalsOf = (kind: BatchKind, totals: ControlTotals | null) => {
  const { orders, lines, subtotal, tax, total } = totals ?? toControlTotals(NO_ORDERS);
  return kind === 'orders' ? { orders, lines, subtotal, tax, total } : { payments: orders, total };
};

const describeTotals = (kind: BatchKind, { orders, lines, ...amounts }: ControlTotals): string => {
  const [subtotal, tax, total] = [amounts.subtotal, amounts.tax, amounts.total].map((amount) =>
    amount.toFixed(AMOUNT_DECIMALS),
  );
  const parts = kind === 'orders' ? [counted(lines, 'line'), `net ${subtotal}`, `tax ${tax}`] : [];
  return [counted(orders, NOUNS[kind]), ...parts, `total ${total}`].join(', ');
};

const describeItem = ({ level, message, orders, documents }: CheckItem): string => {
  const more = orders > documents.length ? ` and ${orders - documents.length} more` : '';
  return `${level}: ${message}${orders > 0 ? ` (document ${documents.join(', ')}${more})` : ''}`;
};

const reportBlocked = (cli: Cli, kind: BatchKind, blocked: readonly BlockedOrder[]) => {
  if (blocked.length === 0) return;
  cli.exitCode = EXIT_CODES.ordersLeftWaiting;
  cli.warn(`${counted(blocked.length, NOUNS[kind])} left waiting:`);
  for (const { document, number, reasons } of blocked) cli.warn(`  ${document} (${number}): ${reasons.join('; ')}`);
};

export const printOutcome = (cli: Cli, options: JsonOption, kind: BatchKind, { batch, ...outcome }: FolderOutcome) => {
  const value = { batch: batch?.number ?? null, format: batch?.format ?? null, ...totalsOf(kind, batch), ...outcome };
  if (!batch) {
    cli.print(
      options,
      value,
      outcome.blocked.length > 0 ? `No ${NOUNS[kind]} could be exported.` : `No ${kind} are waiting.`,
    );
    return reportBlocked(cli, kind, outcome.blocked);
  }
  const paths = [outcome.customersFile ?? [], outcome.files].flat();
  const notes = outcome.checkItems.map(describeItem);
  const heading = `Batch ${batch.number} (${batch.format}): ${describeTotals(kind, batch)}`;
  cli.print(options, value, [heading, ...paths, ...notes].join('\n'));
  if (outcome.resumed) {
    cli.warn(`Batch ${batch.number} had never been delivered, so it came first. Export again for the waiting ${kind}.`);
  }
  if (batch.voidedOrders > 0) {
    cli.warn(
      `These files hold ${counted(batch.voidedOrders, `voided ${NOUNS[kind]}`)}, which another batch may hold too.`,
    );
  }
  reportBlocked(cli, kind, outcome.blocked);
};

export const printPreview = (
  cli: Cli,
  options: JsonOption,
  kind: BatchKind,
  preview: Awaited<ReturnType<typeof previewExport>>,
) => {
  const { format, ready, items, blocked, undelivered, roundingDifference } = preview;
  const value = {
    batch: null,
    format,
    ...totalsOf(kind, ready),
    ...NOTHING_WRITTEN,
    blocked,
    checkItems: items,
    roundingDifference,
  };
  const heading = `An export to ${format} would take ${describeTotals(kind, ready)}`;
  cli.print(
    options,
    { ...value, undelivered: undelivered?.number ?? null },
    [heading, ...items.map(describeItem)].join('\n'),
  );
  if (undelivered) cli.warn(`Batch ${undelivered.number} has never been delivered, and would come first.`);
  reportBlocked(cli, kind, blocked);
};

export const printVoid = (
  cli: Cli,
  options: JsonOption,
  result: { kind: BatchKind; batch: number; freed: ControlTotals; warning: string },
) => {
  const { kind, batch, freed, warning } = result;
  const value = { batch, ...totalsOf(kind, freed), ...NOTHING_WRITTEN, blocked: [], warning };
  cli.print(options, value, `Freed from batch ${batch}: ${describeTotals(kind, freed)}`);
  cli.warn(warning);
};
