import { DEFAULT_SCOPES, type OfficeApiKey, type Scope, SCOPES } from '@sfr/contract';
import { plainText } from '@sfr/messages';
import { InvalidArgumentError } from 'commander';

import type { Backend } from '../../backend';
import { invalid, notFound } from '../../errors';
import {
  addApiKey,
  type CompanyRef,
  listApiKeys,
  MADE_BY_PROVIDER,
  revokeApiKey,
  switchOnApiKey,
} from '../../services/access';
import type { CliCommand, CompanyOptions } from '../createCli';
import { companyCommand } from '../options';

export const describeKey = ({ prefix, name, scopes, createdBy, switchedOff }: OfficeApiKey) =>
  `${prefix}  ${name}  ${scopes.join(',')}  made by ${createdBy}${switchedOff ? '  switched off' : ''}`;

const scopeArgument = (text: string, earlier: Scope[] = []): Scope[] => {
  const scope = SCOPES.find((known) => known === text);
  if (!scope) throw new InvalidArgumentError(`Allowed choices are ${SCOPES.join(', ')}.`);
  return [...earlier, scope];
};

const keyCalled = async ({ db }: Backend, company: CompanyRef, called: string) => {
  const listed = await db.read((sql) => listApiKeys(sql, company.id));
  const [key, namesake] = listed.filter(({ id, prefix, name }) => [id, prefix, name].includes(called));
  if (!key) throw notFound({ code: 'no_such_api_key' });
  if (namesake)
    throw invalid(plainText('Several keys have that name. Give the first characters that `key list` shows.'));
  return key;
};

const CHANGES = [
  { verb: 'revoke', change: revokeApiKey, help: 'revoke a key', done: 'is revoked' },
  { verb: 'enable', change: switchOnApiKey, help: 'switch on a key that a restore switched off', done: 'is on' },
];

export const keyCommands: CliCommand = (program, cli) => {
  const keys = program.command('key').description('manage the keys of the office API');

  companyCommand(keys, 'add <name>', 'issue an API key')
    .option(
      '--scope <scope>',
      `${SCOPES.join('|')}, once for each (default: ${DEFAULT_SCOPES.join(', ')})`,
      scopeArgument,
    )
    .action(async (name: string, options: CompanyOptions & { scope?: Scope[] }) => {
      const issued = await cli.withCompany(options, (backend, company) =>
        addApiKey(backend, company, name, MADE_BY_PROVIDER, options.scope),
      );
      cli.print(options, issued, `API key: ${issued.key} (shown only now)\nScopes:  ${issued.scopes.join(', ')}`);
    });

  companyCommand(keys, 'list', 'list the API keys').action(async (options: CompanyOptions) => {
    const listed = await cli.withCompany(options, ({ db }, company) => db.read((sql) => listApiKeys(sql, company.id)));
    cli.print(options, listed, listed.map(describeKey).join('\n') || 'There are no API keys.');
  });

  for (const { verb, change, help, done } of CHANGES) {
    companyCommand(keys, `${verb} <key>`, `${help}, by its name or first characters`).action(
      (called: string, options: CompanyOptions) =>
        cli.withCompany(options, async (backend, company) => {
          const { id, name } = await keyCalled(backend, company, called);
          await change(backend, company, id);
          cli.print(options, { id, name }, `The key "${name}" ${done}.`);
        }),
    );
  }
};
