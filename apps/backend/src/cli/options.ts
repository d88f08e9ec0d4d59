import { type Day, isDay } from '@sfr/domain';
import { type Command, InvalidArgumentError } from 'commander';

export const withJson = (command: Command): Command => command.option('--json', 'print one JSON value');

/** Adds a subcommand that takes `--company` and `--json`. */
export const companyCommand = (parent: Command, usage: string, description: string): Command =>
  withJson(parent.command(usage).description(description).requiredOption('--company <id>', 'the company'));

export interface CompaniesOptions {
  company: { id: string }[];
  json?: boolean;
}

/** As `companyCommand`, but `--company` may be repeated. */
export const companiesCommand = (parent: Command, usage: string, description: string): Command => {
  const collect = (id: string, earlier: { id: string }[] = []) => [...earlier, { id }];
  const command = parent.command(usage).description(description);
  return withJson(command.requiredOption('--company <id>', 'a company; repeat it for more', collect));
};

/** Collects an option that may be given several times. */
export const repeated = (value: string, earlier: string[] = []): string[] => [...earlier, value];

export const dayArgument = (text: string): Day => {
  if (!isDay(text)) throw new InvalidArgumentError('Write the day as YYYY-MM-DD.');
  return text;
};

export const wholeNumberArgument = (text: string): number => {
  if (!/^\d{1,15}$/.test(text)) throw new InvalidArgumentError('Give a whole number.');
  return Number(text);
};

export const decimalArgument = (text: string): number => {
  if (!/^(\d+\.?\d*|\.\d+)$/.test(text)) throw new InvalidArgumentError('Give a number, such as 0.19.');
  return Number(text);
};
