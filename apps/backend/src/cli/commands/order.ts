import { ORDER_ACTIONS, type OrderAction } from '@sfr/domain';

import { actOnOrders } from '../../services/orders/actOnOrders';
import { findDocument } from '../../services/orders/officeOrders';
import { COMMAND_LINE_ACTOR } from '../actor';
import type { CliCommand, CompanyOptions } from '../createCli';
import { companyCommand } from '../options';

const DESCRIPTIONS: Record<OrderAction, string> = {
  hold: 'keep a waiting order out of exports',
  release: 'let a held order be exported',
  cancel: 'cancel an unexported order, with a reason that the seller sees',
  billed: 'record that accounting already has a held order, as after a restore',
};

export const orderCommands: CliCommand = (program, cli) => {
  const orders = program.command('order').description('hold, release or cancel an order');

  for (const action of ORDER_ACTIONS) {
    companyCommand(orders, `${action} <document>`, DESCRIPTIONS[action])
      .option('--reason <text>', 'why')
      .action((text: string, options: CompanyOptions & { reason?: string }) =>
        cli.withCompany(options, async (backend, company) => {
          const document = await backend.db.read((sql) => findDocument(sql, company.id, text));
          const request = { action, documents: [document], reason: options.reason };
          for (const order of await actOnOrders(backend, company, request, COMMAND_LINE_ACTOR)) {
            cli.print(options, order, `Order ${order.documentLabel} for ${order.customerName} is ${order.state}.`);
          }
        }),
      );
  }
};
