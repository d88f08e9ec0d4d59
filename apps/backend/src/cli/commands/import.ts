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
import { billingMessages } from '@sfr/domain';
import { refuseLargeFile } from '@sfr/exchange';
import { inEnglish, plainText } from '@sfr/messages';
import { Argument, Option } from 'commander';

import { invalid, Refusal } from '../../errors';
import { parseInput } from '../../parseInput';
import { describeProblems, importFile, loggingRefusal, undoPortfolio } from '../../services/imports';
import type { Cli, CliCommand, CompanyOptions } from '../createCli';
import { companyCommand, dayArgument, repeated, wholeNumberArgument } from '../options';
import { rowCount } from '../reportText';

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
  accounts:
    'Settle an account with --match "ACCOUNT=CODE", --create ACCOUNT or --ignore ACCOUNT. --park-unknown loads the rest meanwhile.',
  asOf: 'Give the day with --as-of YYYY-MM-DD.',
  priceList: 'Name the default list with --price-list CODE.',
  blankTax: "Say it with --blank-tax zero, or --blank-tax company for the company's rate.",
};

const accountChoicesOf = ({ match = [], create = [], ignore = [] }: ImportCommandOptions): AccountChoice[] => [
  ...match.map((pair) => {
    const gap = pair.lastIndexOf('=');
    if (gap < 1) throw invalid(plainText(`Write --match as ACCOUNT=CODE, not "${pair}"`));
    return { action: 'match' as const, account: pair.slice(0, gap), customer: pair.slice(gap + 1).trim() };
  }),
  ...create.map((account) => ({ action: 'create' as const, account })),
  ...ignore.map((account) => ({ action: 'ignore' as const, account })),
];

/** Lists every problem, and says which options settle them. */
const refuseWithOptions = (error: unknown): never => {
  if (!(error instanceof Refusal) || !error.details) throw error;
  const result = error.details as ImportResult;
  const repeats = result.portfolio?.repeated ? ['Count each document once with --repeats once.'] : [];
  if (result.problemCount === 0)
    throw invalid(plainText([error.message, ...repeats, 'Import it all the same with --force.'].join('\n')));
  const hints = new Set(result.problems.flatMap(({ setting }) => (setting ? [SETTING_HINTS[setting]] : [])));
  throw invalid(plainText([describeProblems(result), ...result.notices, ...hints].join('\n')));
};

const reportTo =
  (cli: Cli) =>
  ({ step, done, total }: JobProgress) => {
    if (done > 0 && done % ROWS_BETWEEN_REPORTS === 0) cli.warn(`${step}: ${done} of ${total}`);
  };

const describeResult = (
  { rows, added, changed, removed, portfolio, layout }: ImportResult,
  isDryRun = false,
): string => {
  const lines = [`${rowCount(rows)}: ${added} added, ${changed} changed, ${removed} removed.`];
  if (layout?.recognised) lines.unshift(`Read as ${layout.recognised.package}'s ${layout.recognised.title}.`);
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
  if (!layout || layout.recognised) return [];
  const read = [...Object.values(layout.mapping), ...layout.alsoRead];
  const unread = layout.headings.filter((heading, index) => layout.examples[index] && !read.includes(heading));
  const unfilled = columnsOf(kind).flatMap(([name]) => (name in layout.mapping || name === 'seen_batch' ? [] : name));
  if (unread.length === 0 || unfilled.length === 0) return [];
  return [`Not read: ${unread.join(', ')}. With --map COLUMN=HEADING, they could fill ${unfilled.join(', ')}.`];
};

const readImportFile = async (file: string): Promise<Buffer> => {
  const found = await stat(file).catch(() => undefined);
  if (!found || found.isDirectory()) throw invalid({ code: 'import_no_such_file', params: { file } });
  refuseLargeFile(found.size);
  return readFile(file);
};

const batchArgument = (text: string) => (text === 'last' ? text : wholeNumberArgument(text));

const choiceOf = (
  flags: string,
  description: string,
  setting: 'dateOrder' | 'decimalMark' | 'separator' | 'blankTax' | 'repeats',
) => new Option(flags, description).choices(fileSettingsSchema.shape[setting].unwrap().options);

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
    .option('--park-unknown', 'set unknown portfolio accounts aside, and load the rest')
    .addOption(choiceOf('--repeats <how>', 'how to count a document that stands on several rows', 'repeats'))
    .option(
      '--price-list <code>',
      'the list of prices that name none; otherwise, the list that becomes the default',
      (code) => parseInput(fileSettingsSchema.shape.priceList.unwrap(), code),
    )
    .addOption(choiceOf('--blank-tax <meaning>', "whether a blank tax is the company's rate or none", 'blankTax'))
    .option('--force', 'import a file that needs confirming')
    .option('--dry-run', 'say what would change, and change nothing')
    .action(async (kind: ImportKind, file: string, options: ImportCommandOptions) => {
      const importing = {
        ...options,
        by: 'sfr',
        source: path.basename(file),
        accounts: accountChoicesOf(options),
        onProgress: reportTo(cli),
      };
      const result = await cli.withCompany(options, async (backend, company) => {
        const bytes = await readImportFile(file).catch(loggingRefusal(backend, company, kind, importing));
        return importFile(backend, company, kind, bytes, importing).catch(refuseWithOptions);
      });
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
