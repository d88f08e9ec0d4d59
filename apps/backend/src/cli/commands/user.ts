import { type Role, ROLES } from '@sfr/contract';
import { plainText } from '@sfr/messages';
import { Argument, Option } from 'commander';

import type { Backend } from '../../backend';
import { notFound } from '../../errors';
import { addDeskUser, changeRole, type CompanyRef, listDeskUsers, removeDeskUser } from '../../services/access';
import type { CliCommand, CompanyOptions } from '../createCli';
import { companiesCommand, type CompaniesOptions, companyCommand } from '../options';

import { describeKey } from './key';

const userWith = async ({ db }: Backend, company: CompanyRef, email: string) => {
  const listed = await db.read((sql) => listDeskUsers(sql, company.id));
  const user = listed.find((candidate) => candidate.email === email.trim().toLowerCase());
  if (!user) throw notFound(plainText(`${email} is not a desk user of ${company.id}`));
  return user;
};

export const userCommands: CliCommand = (program, cli) => {
  const users = program.command('user').description("add and remove the desk's users");

  companiesCommand(users, 'add <email>', 'add a desk user, or issue a new one-time code to one')
    .addOption(new Option('--role <role>', "a new user's role; administrator by default").choices(ROLES))
    .action(async (email: string, options: CompaniesOptions & { role?: Role }) => {
      const user = await cli.withBackend((backend) =>
        addDeskUser(backend, options.company, email, 'provider', { role: options.role }),
      );
      cli.print(options, user, `Email:         ${user.email}\nOne-time code: ${user.oneTimeCode} (shown only now)`);
    });

  companyCommand(users, 'list', 'list the desk users').action(async (options: CompanyOptions) => {
    const listed = await cli.withCompany(options, ({ db }, company) =>
      db.read((sql) => listDeskUsers(sql, company.id)),
    );
    const lines = listed.map(({ email, role }) => `${email}  ${role}`);
    cli.print(options, listed, lines.join('\n') || 'There are no desk users yet.');
  });

  companyCommand(users, 'role <email>', "change a desk user's role in this company")
    .addArgument(new Argument('<role>').choices(ROLES))
    .action((email: string, role: Role, options: CompanyOptions) =>
      cli.withCompany(options, async (backend, company) => {
        const user = await userWith(backend, company, email);
        await changeRole(backend, company, user.id, { role });
        cli.print(options, { email: user.email, role }, `The role of ${user.email} in ${company.id} is now ${role}.`);
      }),
    );

  companyCommand(
    users,
    'remove <email>',
    "end a desk user's access to this company, and revoke the keys that they made",
  )
    .option('--keep-keys', 'leave those keys working')
    .action((email: string, options: CompanyOptions & { keepKeys?: boolean }) =>
      cli.withCompany(options, async (backend, company) => {
        const user = await userWith(backend, company, email);
        const keys = await removeDeskUser(backend, company, user.id, options);
        const lines = [
          `${user.email} has no access to ${company.id} any more.`,
          ...keys.map((key) => `${options.keepKeys ? 'Still working' : 'Revoked'}: ${describeKey(key)}`),
        ];
        cli.print(options, { email: user.email, keys, keysRevoked: !options.keepKeys }, lines.join('\n'));
      }),
    );
};
