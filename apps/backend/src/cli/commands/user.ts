import { notFound } from '../../errors';
import { addApiKey, addDeskUser, listDeskUsers, removeDeskUser } from '../../services/access';
import type { CliCommand, CompanyOptions } from '../createCli';
import { companiesCommand, type CompaniesOptions, companyCommand } from '../options';

export const userCommands: CliCommand = (program, cli) => {
  const users = program.command('user').description("add and remove the desk's users");

  companiesCommand(users, 'add <email>', 'add a desk user, or issue a new one-time code to one').action(
    async (email: string, options: CompaniesOptions) => {
      const user = await cli.withBackend((backend) => addDeskUser(backend, options.company, email, 'provider'));
      cli.print(options, user, `Email:         ${user.email}\nOne-time code: ${user.oneTimeCode} (shown only now)`);
    },
  );

  companyCommand(users, 'list', 'list the desk users').action(async (options: CompanyOptions) => {
    const listed = await cli.withCompany(options, ({ db }, company) =>
      db.read((sql) => listDeskUsers(sql, company.id)),
    );
    cli.print(options, listed, listed.map((user) => user.email).join('\n') || 'There are no desk users yet.');
  });

  companyCommand(users, 'remove <email>', "end a desk user's access to this company").action(
    (email: string, options: CompanyOptions) =>
      cli.withCompany(options, async (backend, company) => {
        const listed = await backend.db.read((sql) => listDeskUsers(sql, company.id));
        const user = listed.find((candidate) => candidate.email === email.toLowerCase());
        if (!user) throw notFound(`${email} is not a desk user of ${company.id}`);
        await removeDeskUser(backend, company, user.id);
        cli.print(options, { email: user.email }, `${user.email} has no access to ${company.id} any more.`);
      }),
  );

  const keys = program.command('key').description('issue keys for the office API');
  companyCommand(keys, 'add <name>', 'issue an API key').action(async (name: string, options: CompanyOptions) => {
    const issued = await cli.withCompany(options, (backend, company) => addApiKey(backend, company, name, 'sfr'));
    cli.print(options, issued, `API key: ${issued.key} (shown only now)`);
  });
};
