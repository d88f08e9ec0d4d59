import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import {
  type AccountChoice,
  columnsOf,
  type FileSettings,
  fileSettingsSchema,
  IMPORT_KINDS,
  type ImportKind,
  type ImportResult,
  type JobProgress,
} from '@sfr/contract';
import { billingMessages, countOf } from '@sfr/domain';
import { refuseLargeFile } from '@sfr/exchange';
import { inEnglish } from '@sfr/messages';
import { Argument, Option } from 'commander';

import { invalid, Refusal } from '../../errors';
import { describeProblems, importFile, undoPortfolio } from '../../services/imports';
import type { Cli, CliCommand, CompanyOptions } from '../createCli';
import { companyCommand, dayArgument, repeated, wholeNumberArgument } from '../options';

interface ImportCommandOptions extends CompanyOptions, FileSettings {
  dryRun?: boolean;
  match?: string[];
  create?: string[];
  ignore?: string[];
}

const ROWS_BETWEEN_REPORTS = 50_000;

const SETTING_HINTS = {
  mapping: 'Name a heading with --map COLUMN=HEADING.',
  separator: 'Name the separator with --separator comma|semicolon|tab|bar, or a heading with --map COLUMN=HEADING.',
  dateOrder: 'Set the date order with --date-order dmy or --date-order mdy.',
  decimalMark: 'Set the decimal mark with --decimal-mark point or --decimal-mark comma.',
  accounts: 'Settle an account with --match "ACCOUNT=CODE", --create ACCOUNT or --ignore ACCOUNT.',
};

const accountChoicesOf = ({ match = [], create = [], ignore = [] }: ImportCommandOptions): AccountChoice[] => [
  ...match.map((pair) => {
    const gap = pair.lastIndexOf('=');
    if (gap < 1) throw invalid(`Write --match as ACCOUNT=CODE, not "${pair}"`);
    return { action: 'match' as const, account: pair.slice(0, gap), customer: pair.slice(gap + 1).trim() };
  }),
  ...create.map((account) => ({ action: 'create' as const, account })),
  ...ignore.map((account) => ({ action: 'ignore' as const, account })),
];

/** Lists every problem, and says which options settle them. */
const refuseWithOptions = (error: unknown): never => {
  if (!(error instanceof Refusal) || !error.details) throw error;
  const result = error.details as ImportResult;
  if (result.problemCount === 0) throw invalid(`${error.message}\nImport it all the same with --force.`);
  const hints = new Set(result.problems.flatMap(({ setting }) => (setting ? [SETTING_HINTS[setting]] : [])));
  throw invalid([describeProblems(result), ...result.notices, ...hints].join('\n'));
};

const reportTo =
  (cli: Cli) =>
  ({ step, done, total }: JobProgress) => {
    if (done > 0 && done % ROWS_BETWEEN_REPORTS === 0) cli.warn(`${step}: ${done} of ${total}`);
  };

const describeResult = ({ rows, added, changed, removed, portfolio }: ImportResult, isDryRun = false): string => {
  const lines = [`${countOf(rows, 'row')}: ${added} added, ${changed} changed, ${removed} removed.`];
  if (portfolio) {
    const { asOf, total, totalRead, fileTotal, billing } = portfolio;
    lines.push(`Read ${totalRead.toFixed(2)}; the file's own total is ${fileTotal?.toFixed(2) ?? 'not given'}.`);
    lines.push(`The portfolio is ${total.toFixed(2)} as of ${asOf}.`);
    lines.push(...billingMessages(billing).map((message) => inEnglish(message)));
  }
  if (isDryRun) lines.push('This was a dry run: nothing was saved.');
  return lines.join('\n');
};

/** The desk shows which heading each column is read from. Here, a price under an unknown heading would go unnoticed. */
const unreadHeadings = ({ kind, layout }: ImportResult): string[] => {
  if (!layout) return [];
  const read = Object.values(layout.mapping);
  const unread = layout.headings.filter((heading, index) => layout.examples[index] && !read.includes(heading));
  const unfilled = columnsOf(kind).flatMap(([name]) => (name in layout.mapping || name === 'seen_batch' ? [] : name));
  if (unread.length === 0 || unfilled.length === 0) return [];
  return [`Not read: ${unread.join(', ')}. With --map COLUMN=HEADING, they could fill ${unfilled.join(', ')}.`];
};

const readImportFile = async (file: string): Promise<Buffer> => {
  const found = await stat(file).catch(() => undefined);
  if (!found || found.isDirectory()) throw invalid(`There is no file "${file}"`);
  refuseLargeFile(found.size);
  return readFile(file);
};

const batchArgument = (text: string) => (text === 'last' ? text : wholeNumberArgument(text));

const choiceOf = (flags: string, description: string, setting: 'dateOrder' | 'decimalMark' | 'separator') =>
  new Option(flags, description).choices(fileSettingsSchema.shape[setting].unwrap().options);

export const importCommands: CliCommand = (program, cli) => {
  companyCommand(program, 'import', 'import a CSV or XLSX file, all of it or nothing')
    .addArgument(new Argument('<kind>').choices(IMPORT_KINDS))
    .argument('<file>')
    .option('--map <column=heading>', 'read a column from this heading; remembered for files like it', repeated)
    .addOption(choiceOf('--date-order <order>', 'how to read 01/02/2026', 'dateOrder'))
    .addOption(choiceOf('--decimal-mark <mark>', 'how to read 1.234', 'decimalMark'))
    .addOption(choiceOf('--separator <name>', "what parts a CSV file's cells", 'separator'))
    .option('--sheet <name>', "a workbook's sheet, when not the first")
    .option('--as-of <day>', "the day of accounting's stock or balances", dayArgument)
    .option('--through-batch <number|last>', 'the last export batch that accounting has posted', batchArgument)
    .option('--prices-include-tax', "the file has shelf prices: take each product's tax out of them")
    .option('--add', "add the file's stops to their routes, in place of replacing those days")
    .option('--match <account=code>', "give a portfolio account's documents to this customer", repeated)
    .option('--create <account>', 'create a customer for a portfolio account', repeated)
    .option('--ignore <account>', 'leave a portfolio account out', repeated)
    .option('--force', 'import a portfolio that needs confirming')
    .option('--dry-run', 'say what would change, and change nothing')
    .action(async (kind: ImportKind, file: string, options: ImportCommandOptions) => {
      const bytes = await readImportFile(file);
      const importing = {
        ...options,
        by: 'sfr',
        source: path.basename(file),
        accounts: accountChoicesOf(options),
        onProgress: reportTo(cli),
      };
      const result = await cli.withCompany(options, (backend, company) =>
        importFile(backend, company, kind, bytes, importing).catch(refuseWithOptions),
      );
      const { rows, added, changed, removed, notices, doubts } = result;
      for (const notice of [...doubts, ...notices, ...unreadHeadings(result)]) cli.warn(notice);
      cli.print(options, { rows, added, changed, removed }, describeResult(result, options.dryRun));
    });

  companyCommand(program, 'undo-portfolio', 'go back to the portfolio before the last import').action(
    async (options: CompanyOptions) => {
      const undone = await cli.withCompany(options, undoPortfolio);
      const text = undone.asOf ? `The portfolio is again the one as of ${undone.asOf}.` : 'No portfolio is loaded now.';
      cli.print(options, undone, text);
    },
  );
};
