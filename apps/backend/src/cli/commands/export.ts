import type { ExportRequest } from '@sfr/contract';

import { previewExport } from '../../services/batches/previewExport';
import { voidBatch } from '../../services/batches/voidBatch';
import { findFiles } from '../../services/batchFiles/findFiles';
import { exportToFolder, writeBatchAgain } from '../../services/delivery/exportToFolder';
import { findDocument } from '../../services/orders/officeOrders';
import { COMMAND_LINE_ACTOR as by } from '../actor';
import type { CliCommand, CompanyOptions } from '../createCli';
import { printOutcome, printPreview, printVoid, progressPrinter } from '../exportOutput';
import { companyCommand, dayArgument, repeated, wholeNumberArgument } from '../options';

interface OrdersOptions extends CompanyOptions, ExportRequest {
  out?: string;
  dryRun?: boolean;
}

interface VoidOptions extends CompanyOptions {
  reason: string;
  order?: string[];
  file?: string[];
}

export const exportCommands: CliCommand = (program, cli) => {
  const exports = program.command('export').description('export orders to accounting, in batches');

  const orders = companyCommand(exports, 'orders', 'write the waiting orders as a new batch')
    .option('--out <folder>', 'where the files go')
    .option('--format <format>', "instead of the profile's")
    .option('--to <day>', 'only orders dated up to this day', dayArgument)
    .option('--seller <code>', "only this seller's orders")
    .option('--dry-run', 'run the check and change nothing');
  orders.action(async (options: OrdersOptions) => {
    const { out: folder, format, to, seller } = options;
    if (options.dryRun) {
      const preview = await cli.withCompany(options, (backend, company) =>
        previewExport(backend, company, { format, to, seller }),
      );
      return printPreview(cli, options, preview);
    }
    if (!folder) return orders.error("error: required option '--out <folder>' not specified");
    const request = { format, to, seller, folder, by, onProgress: progressPrinter(cli) };
    const outcome = await cli.withCompany(options, (backend, company) => exportToFolder(backend, company, request));
    printOutcome(cli, options, outcome);
  });

  companyCommand(exports, 'again', "write an earlier batch's files again, byte for byte")
    .argument('<batch>', 'its number', wholeNumberArgument)
    .requiredOption('--out <folder>', 'where the files go')
    .action((number: number, options: CompanyOptions & { out: string }) =>
      cli.withCompany(options, async (backend, company) => {
        printOutcome(cli, options, await writeBatchAgain(backend, company, number, { folder: options.out, by }));
      }),
    );

  companyCommand(exports, 'void', "free a batch's orders to be exported anew")
    .argument('<batch>', 'its number', wholeNumberArgument)
    .requiredOption('--reason <text>', 'why; it stays on record')
    .option('--order <document>', 'only this order; repeat for more', repeated)
    .option('--file <name>', 'only the orders of this file; repeat for more', repeated)
    .action((number: number, options: VoidOptions) =>
      cli.withCompany(options, async (backend, company) => {
        const chosen = await backend.db.read(async (sql) => ({
          documents:
            options.order && (await Promise.all(options.order.map((text) => findDocument(sql, company.id, text)))),
          files: options.file && (await findFiles(sql, company.id, number, options.file)),
        }));
        printVoid(
          cli,
          options,
          number,
          await voidBatch(backend, company, number, { reason: options.reason, ...chosen }, by),
        );
      }),
    );
};
