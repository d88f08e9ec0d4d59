import { foldText } from '@sfr/domain';
import { someOf } from '@sfr/exchange';

import { hasDefaultPrices, setDefaultPriceList } from '../../companies';
import { matchPriceLists } from '../planning/knownSpellings';
import type { Planning } from '../types';

/** What is known of a products file that has a column for each list. */
export interface ListColumns {
  /** It has a plain price column too. */
  hasDefaultPrices: boolean;
  /** The list that its package sells at. */
  mainList: string | undefined;
}

/**
 * Gives every price its list, spelled as it is stored. `priceList` is the list of the prices that name none. Where all
 * name theirs, it is the one that becomes the company's default.
 */
export const planLists = async (planning: Planning, rows: { price_list: string }[], columns?: ListColumns) => {
  const { sql, company, options, problems, notices, doubts } = planning;
  const unnamed = new Set(rows.filter((row) => row.price_list === ''));
  for (const row of unnamed) row.price_list = options.priceList ?? company.defaultPriceListId;
  if (unnamed.size > 0 && !options.priceList) notices.push({ code: 'import_into_default_list' });
  const fresh = await matchPriceLists(planning, rows);
  const named = unnamed.size > 0 ? [] : [...new Set(rows.map((row) => row.price_list))];
  if (fresh.length > 0 && !options.isCorrection)
    notices.push({ code: 'import_new_lists', params: { count: fresh.length, lists: someOf(fresh) } });

  const isDefaultInUse = columns?.hasDefaultPrices || (await hasDefaultPrices(sql, company));
  const lacksDefault = !isDefaultInUse && !named.includes(company.defaultPriceListId);
  const wanted =
    named.length === 0 || columns?.hasDefaultPrices
      ? undefined
      : (options.priceList ?? (lacksDefault ? columns?.mainList : undefined));
  const chosen = named.find((list) => foldText(list) === foldText(wanted ?? ''));

  const isUnknown = wanted !== undefined && options.priceList !== undefined && !chosen;
  if (isUnknown || (columns && lacksDefault && named.length > 0 && !chosen)) {
    problems.add({
      value: options.priceList,
      why: { code: 'import_which_default', params: { lists: someOf(named) } },
      setting: 'priceList',
    });
  }

  const defaultList = chosen ?? company.defaultPriceListId;
  const isNewDefault = defaultList !== company.defaultPriceListId;
  const params = { list: defaultList };
  if (isNewDefault) (isDefaultInUse ? doubts : notices).push({ code: 'import_new_default', params });

  const write = async () => {
    if (isNewDefault) await setDefaultPriceList(sql, company.id, defaultList);
  };
  return { named, defaultList, write };
};
