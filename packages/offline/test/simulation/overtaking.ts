import { uploadWork } from '../../src';
import type { Network } from '../createTestPhone';

import { delaying } from './faultyNetwork';
import { connect } from './handsets';
import { attempt, deliverLateRequests, note } from './happenings';
import { importStock, PRODUCT_IDS } from './office';
import type { Sabotage } from './sabotage';
import { editCustomer, SELLER_ACTIONS } from './seller';
import type { History, Seat } from './types';

/** An upload is held up until the next has overtaken it. It takes too many steps in a row to be left to chance. */
export const overtakeAnUpload = async (history: History, seat: Seat, sabotage: Sabotage) => {
  const { handset, company } = seat;
  const upload = (network?: Network) => {
    connect(history, handset, sabotage, network);
    return attempt(history, handset, uploadWork());
  };
  const setEveryStock = (stock: number) =>
    importStock(
      history,
      company,
      PRODUCT_IDS.map((id) => [id, stock]),
    );

  await upload();
  if (company.blockOutOfStock && history.random.chance(70)) {
    note(history, handset.name, 'refused order overtakes its copy');
    await SELLER_ACTIONS['take an order'](history, seat);
    await upload(delaying(history));
    await setEveryStock(0);
    await upload();
    await setEveryStock(9);
    await SELLER_ACTIONS['fix a rejected order'](history, seat);
  } else {
    note(history, handset.name, 'edit overtakes the one before');
    const customerId = history.random.pick(handset.customerIds);
    await editCustomer(history, seat, customerId);
    await upload(delaying(history));
    await editCustomer(history, seat, customerId);
    await upload();
  }
  await deliverLateRequests(history);
};
