import {
  addSeller,
  changeSeller,
  endSellerSignIns,
  issueSellerCode,
  linkSeller,
  type ListedSeller,
  listSellers,
  type SellerCodes,
} from '../../services/sellers';
import type { CliCommand, CompanyOptions } from '../createCli';
import { companiesCommand, type CompaniesOptions, companyCommand } from '../options';

const describeCodes = ({ accessCode, oneTimeCode }: SellerCodes) =>
  `Access code:   ${accessCode}\nOne-time code: ${oneTimeCode} (shown only now)`;

const describeSeller = ({ code, name, disabled, lastSyncAt }: ListedSeller) =>
  `${code}  ${name}  ${disabled ? 'disabled' : `last sync ${lastSyncAt ?? 'never'}`}`;

export const sellerCommands: CliCommand = (program, cli) => {
  const sellers = program.command('seller').description('add sellers and manage their access');

  companiesCommand(sellers, 'add <code>', 'add a seller and issue their codes')
    .requiredOption('--name <name>', "the seller's name")
    .action(async (code: string, options: CompaniesOptions & { name: string }) => {
      const codes = await cli.withBackend((backend) =>
        addSeller(backend, options.company, { code, name: options.name }),
      );
      cli.print(options, codes, describeCodes(codes));
    });

  companyCommand(sellers, 'list', 'list the sellers').action(async (options: CompanyOptions) => {
    const listed = await cli.withCompany(options, listSellers);
    cli.print(options, listed, listed.map(describeSeller).join('\n') || 'There are no sellers yet.');
  });

  companyCommand(sellers, 'link <code>', 'let a seller work for another company too')
    .requiredOption('--to <id>', 'the other company')
    .action(async (code: string, options: CompanyOptions & { to: string }) => {
      await cli.withCompany(options, (backend, company) =>
        linkSeller(backend, company, code, { id: options.to }, 'provider'),
      );
      cli.print(options, { code }, `Seller ${code} now also works for ${options.to}.`);
    });

  companyCommand(sellers, 'code <code>', 'issue a new one-time code').action(
    async (code: string, options: CompanyOptions) => {
      const codes = await cli.withCompany(options, (backend, company) =>
        issueSellerCode(backend, company, code, 'provider'),
      );
      cli.print(options, codes, describeCodes(codes));
    },
  );

  companyCommand(sellers, 'sign-out <code>', "end a seller's sign-in on every phone").action(
    async (code: string, options: CompanyOptions) => {
      await cli.withCompany(options, (backend, company) => endSellerSignIns(backend, company, code, 'provider'));
      cli.print(options, { code }, `Seller ${code} must sign in again before the next sync.`);
    },
  );

  for (const verb of ['disable', 'enable']) {
    companyCommand(sellers, `${verb} <code>`, `${verb} a seller in this company`).action(
      async (code: string, options: CompanyOptions) => {
        const disabled = verb === 'disable';
        await cli.withCompany(options, (backend, company) => changeSeller(backend, company, code, { disabled }));
        cli.print(options, { code, disabled }, `Seller ${code} is ${verb}d in ${options.company}.`);
      },
    );
  }
};
