import type { ExportRequest } from '@sfr/contract';
import { BATCH_KINDS } from '@sfr/domain';
import { plainText } from '@sfr/messages';

import { invalid } from '../../errors';
import { getBatchRow } from '../../services/batches/batchRows';
import { findReceipt } from '../../services/batches/contents/paymentContents';
import { previewExport } from '../../services/batches/previewExport';
import { voidBatch } from '../../services/batches/voidBatch';
import { findFiles } from '../../services/batchFiles/storedFiles';
import { exportToFolder, writeBatchAgain } from '../../services/delivery/exportToFolder';
import { findDocument } from '../../services/orders/officeOrders';
import { COMMAND_LINE_ACTOR as by } from '../actor';
import type { CliCommand, CompanyOptions } from '../createCli';
import { printOutcome, printPreview, printVoid, progressPrinter } from '../exportOutput';
import { companyCommand, dayArgument, repeated, wholeNumberArgument } from '../options';

interface ExportOptions extends CompanyOptions, ExportRequest {
  out?: string;
  dryRun?: boolean;
}

interface VoidOptions extends CompanyOptions {
  reason: string;
  order?: string[];
  payment?: string[];
  file?: string[];
}

export const exportCommands: CliCommand = (program, cli) => {
  const exports = program.command('export').description('export orders and payments to accounting, in batches');

  for (const kind of BATCH_KINDS) {
    const command = companyCommand(exports, kind, `write the waiting ${kind} as a new batch`)
      .option('--out <folder>', 'where the files go')
      .option('--format <format>', "instead of the profile's")
      .option('--to <day>', `only ${kind} dated up to this day`, dayArgument)
      .option('--seller <code>', `only this seller's ${kind}`)
      .option('--dry-run', 'run the check and change nothing');
    command.action(async (options: ExportOptions) => {
      const { out: folder, format, to, seller } = options;
      const asked = { kind, format, to, seller };
      if (options.dryRun) {
        const preview = await cli.withCompany(options, (backend, company) => previewExport(backend, company, asked));
        return printPreview(cli, options, kind, preview);
      }
      if (!folder) return command.error("error: required option '--out <folder>' not specified");
      const request = { ...asked, folder, by, onProgress: progressPrinter(cli) };
      const outcome = await cli.withCompany(options, (backend, company) => exportToFolder(backend, company, request));
      printOutcome(cli, options, kind, outcome);
    });
  }

  companyCommand(exports, 'again', "write an earlier batch's files again, byte for byte")
    .argument('<batch>', 'its number', wholeNumberArgument)
    .requiredOption('--out <folder>', 'where the files go')
    .action((number: number, options: CompanyOptions & { out: string }) =>
      cli.withCompany(options, async (backend, company) => {
        const outcome = await writeBatchAgain(backend, company, number, { folder: options.out, by });
        printOutcome(cli, options, outcome.batch.kind, outcome);
      }),
    );

  companyCommand(exports, 'void', "free a batch's orders or payments to be exported anew")
    .argument('<batch>', 'its number', wholeNumberArgument)
    .requiredOption('--reason <text>', 'why; it stays on record')
    .option('--order <document>', 'only this order; repeat for more', repeated)
    .option('--payment <receipt>', 'only this payment; repeat for more', repeated)
    .option('--file <name>', 'only what is in this file; repeat for more', repeated)
    .action((number: number, options: VoidOptions) =>
      cli.withCompany(options, async (backend, company) => {
        const { kind, ...chosen } = await backend.db.read(async (sql) => {
          const batch = await getBatchRow(sql, company.id, number);
          const [names, others] =
            batch.kind === 'orders' ? [options.order, options.payment] : [options.payment, options.order];
          if (others) throw invalid(plainText(`Batch ${number} holds ${batch.kind}`));
          const find = (text: string) =>
            batch.kind === 'orders' ? findDocument(sql, company.id, text) : findReceipt(sql, batch, text);
          return {
            kind: batch.kind,
            documents: names && (await Promise.all(names.map(find))),
            files: options.file && (await findFiles(sql, company.id, number, options.file)),
          };
        });
        const result = await voidBatch(backend, company, number, { reason: options.reason, ...chosen }, by);
        printVoid(cli, options, { kind, batch: number, ...result });
      }),
    );
};
