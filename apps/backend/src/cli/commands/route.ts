import { absenceInputSchema, handOverSchema } from '@sfr/contract';
import type { Day } from '@sfr/domain';

import { parseInput } from '../../parseInput';
import { addAbsence, removeAbsence } from '../../services/cover/absences';
import { handOver } from '../../services/cover/handOver';
import { COMMAND_LINE_ACTOR } from '../actor';
import type { CliCommand, CompanyOptions } from '../createCli';
import { companyCommand, dayArgument, wholeNumberArgument } from '../options';

type DaysOptions = CompanyOptions & { date: Day; until?: Day };

interface Sellers {
  from: string;
  to: string;
}

const AT_NEXT_DOWNLOAD = 'Phones get this at their next download.';

export const routeCommands: CliCommand = (program, cli) => {
  const route = program.command('route').description('cover, days off and handing over');

  const daysCommand = (usage: string, description: string) =>
    companyCommand(route, usage, description)
      .requiredOption('--date <day>', 'the day; today or later', dayArgument)
      .option('--until <day>', 'the last of several days', dayArgument);

  const setAbsence = (options: DaysOptions, seller: string | null, coveredBy: string | null) =>
    cli.withCompany(options, async (backend, company) => {
      const { date, until = date } = options;
      const input = parseInput(absenceInputSchema, { seller, coveredBy, from: date, to: until });
      const { stops } = await addAbsence(backend, company, input, COMMAND_LINE_ACTOR);
      const days = until === date ? `on ${date}` : `from ${date} to ${until}`;
      const what = coveredBy === null ? `${seller ?? 'Every seller'} is off` : `${coveredBy} covers for ${seller}`;
      cli.print(options, { ...input, stops }, `${what} ${days}. Stops: ${stops}. ${AT_NEXT_DOWNLOAD}`);
    });

  daysCommand('cover', "give one seller's day to another")
    .requiredOption('--from <code>', 'the seller who is away')
    .requiredOption('--to <code>', 'the seller who covers')
    .action((options: DaysOptions & Sellers) => setAbsence(options, options.from, options.to));

  daysCommand('off <code>', 'give a seller a day off, which counts against nobody').action(
    (code: string, options: DaysOptions) => setAbsence(options, code, null),
  );

  daysCommand('holiday', 'give every seller a day off').action((options: DaysOptions) =>
    setAbsence(options, null, null),
  );

  companyCommand(route, 'resume [code]', "undo a seller's cover or day off; without a code, a holiday")
    .requiredOption('--date <day>', 'the day', dayArgument)
    .action((seller: string | undefined, options: DaysOptions) =>
      cli.withCompany(options, async (backend, company) => {
        const { date } = options;
        await removeAbsence(backend, company, { date, seller }, COMMAND_LINE_ACTOR);
        const text = `${date} is a working day again${seller ? ` for ${seller}` : ''}. ${AT_NEXT_DOWNLOAD}`;
        cli.print(options, { date, seller: seller ?? null }, text);
      }),
    );

  companyCommand(route, 'hand-over', "give a seller's routes and customers to another for good")
    .requiredOption('--from <code>', 'the seller who gives them')
    .requiredOption('--to <code>', 'the seller who takes them')
    .option('--weekday <number>', 'only this day of the week; 1 is Monday', wholeNumberArgument)
    .action((options: CompanyOptions & Sellers) =>
      cli.withCompany(options, async (backend, company) => {
        const moved = await handOver(backend, company, parseInput(handOverSchema, options), COMMAND_LINE_ACTOR);
        const text = `Handed over to ${options.to}. Stops: ${moved.stops}. Customers: ${moved.customers}.`;
        cli.print(options, moved, `${text} ${AT_NEXT_DOWNLOAD}`);
      }),
    );
};
