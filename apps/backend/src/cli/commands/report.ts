import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { REPORT_FILE_TYPES, type ReportFileType, type ReportQuery } from '@sfr/contract';
import { createFormats } from '@sfr/domain';
import { InvalidArgumentError } from 'commander';

import { reportFile } from '../../services/reports/reportFile';
import { listReports, runReport } from '../../services/reports/runReport';
import type { CliCommand, CompanyOptions } from '../createCli';
import { companyCommand, dayArgument, wholeNumberArgument } from '../options';
import { reportText, rowCount } from '../reportText';

interface OutFile {
  file: string;
  type: ReportFileType;
}

const outArgument = (file: string): OutFile => {
  const type = REPORT_FILE_TYPES.find((known) => file.toLowerCase().endsWith(`.${known}`));
  if (!type) throw new InvalidArgumentError('End the name in .csv, .xlsx or .html.');
  return { file, type };
};

const reportsHelp = () =>
  ['', 'Reports, and their groupings with the default first:']
    .concat(listReports().map(({ name, groupings }) => `  ${name.padEnd(18)}${groupings.join(', ')}`))
    .join('\n');

export const reportCommand: CliCommand = (program, cli) => {
  companyCommand(program, 'report <name>', 'show a report, or write it to a file')
    .option('--from <day>', 'the first day', dayArgument)
    .option('--to <day>', 'the last day', dayArgument)
    .option('--by <key>', 'the grouping')
    .option('--seller <code>', "only this seller's orders, visits, payments or customers")
    .option('--as-of <day>', 'the day to age debts to', dayArgument)
    .option('--batch <number>', 'the export batch to load', wholeNumberArgument)
    .option('--out <file>', 'write a .csv, an .xlsx workbook or an .html page to print', outArgument)
    .addHelpText('after', reportsHelp)
    .action((name: string, options: CompanyOptions & ReportQuery & { out?: OutFile }) =>
      cli.withCompany(options, async (backend, company) => {
        if (!options.out) {
          const { rows, totals, table } = await runReport(backend, company, name, options);
          const text = options.json ? '' : reportText(table, createFormats(company.currency));
          return cli.print(options, { rows, totals }, text);
        }
        const { file: written, type } = options.out;
        const { result, file } = await reportFile(backend, company, name, { ...options, type });
        await mkdir(path.dirname(written), { recursive: true });
        await writeFile(written, file.content);
        const { rows, totals, table } = result;
        cli.print(options, { rows, totals }, `Wrote ${rowCount(table.rows.length)} to ${written}. ${table.subtitle}.`);
      }),
    );
};
