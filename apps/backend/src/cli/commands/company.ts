import type { CompanySettings, NewCompany, OfficeCompany } from '@sfr/contract';
import { LANGUAGES } from '@sfr/messages';
import { type Command, Option } from 'commander';

import { addCompany, changeCompany, listCompanies } from '../../services/companies';
import type { CliCommand, JsonOption } from '../createCli';
import { decimalArgument, wholeNumberArgument, withJson } from '../options';

interface SettingsOptions extends JsonOption, Partial<Omit<CompanySettings, 'collecting' | `hold${string}`>> {
  holdOverLimit?: 'on' | 'off';
  holdOverdueDays?: number | 'off';
  holdNewCustomers?: 'on' | 'off';
  collecting?: 'on' | 'off';
  maxDiscount?: number;
  tracking?: 'on' | 'off';
  defaultPriceList?: string;
}

const edgesArgument = (text: string) => text.split(',').map((edge) => wholeNumberArgument(edge.trim()));

const daysOrOff = (text: string) => (text === 'off' ? text : wholeNumberArgument(text));

const isOn = (state?: 'on' | 'off') => (state === undefined ? undefined : state === 'on');

const withSettings = (command: Command, { isNew }: { isNew: boolean }): Command => {
  const essentials = [
    new Option('--name <name>', 'the name on screens and receipts'),
    new Option('--currency <code>', 'such as USD'),
    new Option('--tax-rate <fraction>', '0.19 is 19%').argParser(decimalArgument),
    new Option('--max-discount <percent>', 'the most that a seller may give').argParser(decimalArgument),
    new Option('--time-zone <zone>', 'such as America/Bogota'),
  ];
  for (const option of essentials) command.addOption(option.makeOptionMandatory(isNew));
  return withJson(command)
    .addOption(new Option('--language <code>', 'of receipts and statements').choices(LANGUAGES))
    .option('--decimals <0|2>', 'round orders to whole units or to cents', wholeNumberArgument)
    .option('--show-prices-with-tax', 'the phone shows shelf prices')
    .option('--no-show-prices-with-tax', 'the phone shows net prices')
    .option('--block-out-of-stock', 'refuse orders for products with no stock')
    .option('--no-block-out-of-stock', 'take orders for products with no stock')
    .addOption(new Option('--tracking <state>', "record sellers' positions").choices(['on', 'off']))
    .addOption(new Option('--collecting <state>', 'let sellers record payments').choices(['on', 'off']))
    .addOption(new Option('--hold-over-limit <state>', 'hold orders that pass the credit limit').choices(['on', 'off']))
    .option(
      '--hold-overdue-days <days|off>',
      'hold orders of customers who are overdue by more days than this',
      daysOrOff,
    )
    .addOption(
      new Option('--hold-new-customers <state>', 'hold orders of customers that a seller created').choices([
        'on',
        'off',
      ]),
    )
    .option('--ageing-edges <days>', 'the last day of each ageing bucket, such as 30,60,90', edgesArgument)
    .option('--unbilled-days <days>', 'how long a delivered order with no invoice uses credit', wholeNumberArgument)
    .option('--default-price-list <code>', 'the list for customers who have none');
};

const settingsOf = ({ json, maxDiscount, tracking, collecting, defaultPriceList, ...named }: SettingsOptions) => ({
  ...named,
  maxDiscountPct: maxDiscount,
  trackingEnabled: isOn(tracking),
  collecting: isOn(collecting),
  holdOverLimit: isOn(named.holdOverLimit),
  holdOverdueDays: named.holdOverdueDays === 'off' ? null : named.holdOverdueDays,
  holdNewCustomers: isOn(named.holdNewCustomers),
  defaultPriceListId: defaultPriceList,
});

const describeCompany = (company: OfficeCompany): string =>
  [
    `${company.id}: ${company.name}`,
    `  ${company.currency}, tax rate ${company.taxRate}, discounts up to ${company.maxDiscountPct}%, ${company.timeZone}, language ${company.language}`,
    `  orders rounded to ${company.decimals} decimals, prices shown ${company.showPricesWithTax ? 'with' : 'without'} tax`,
    `  out-of-stock products ${company.blockOutOfStock ? 'blocked' : 'allowed'}, tracking ${company.trackingEnabled ? 'on' : 'off'}, collecting ${company.collecting ? 'on' : 'off'}`,
    `  ageing edges ${company.ageingEdges.join(',')}, default price list "${company.defaultPriceListId}"`,
    `  holds: over the limit ${company.holdOverLimit ? 'on' : 'off'}, overdue days ${company.holdOverdueDays ?? 'off'}, new customers ${company.holdNewCustomers ? 'on' : 'off'}`,
    `  an order with no invoice uses credit for ${company.unbilledDays} days after its batch is delivered`,
  ].join('\n');

export const companyCommands: CliCommand = (program, cli) => {
  const companies = program.command('company').description('add, change and list companies');

  withSettings(companies.command('add <id>').description('add a company'), { isNew: true }).action(
    async (id: string, options: SettingsOptions) => {
      const input = { id, ...settingsOf(options) } as NewCompany;
      const company = await cli.withBackend((backend) => addCompany(backend, input));
      cli.print(options, company, describeCompany(company));
    },
  );

  withSettings(companies.command('set <id>').description("change a company's settings"), { isNew: false }).action(
    async (id: string, options: SettingsOptions) => {
      const company = await cli.withBackend((backend) => changeCompany(backend, { id }, settingsOf(options)));
      cli.print(options, company, describeCompany(company));
    },
  );

  withJson(companies.command('list').description('list the companies')).action(async (options: JsonOption) => {
    const all = await cli.withBackend(({ db }) => db.read(listCompanies));
    cli.print(options, all, all.map(describeCompany).join('\n') || 'There are no companies yet.');
  });
};
