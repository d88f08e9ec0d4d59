import { collectionsApi, type OfficePromise } from '@sfr/contract';
import { PROMISE_STATUSES, subtractAmounts, sumOf } from '@sfr/domain';

import { useOfficeQuery } from '../../../api';
import { ChoiceFilter, DataTable, FilterBar, Loaded, Section, useColumns } from '../../../components';
import { useFilters, useFormats, useT } from '../../../hooks';
import { collectionsWords, paymentListWords, promiseChoices, promiseListWords, viewWords } from '../words';

import { SellerFilter } from './SellerFilter';

const unpaidOf = ({ amount, paid }: OfficePromise) => Math.max(0, subtractAmounts(amount, paid));

export const PromisesView = () => {
  const t = useT();
  const formats = useFormats();
  const [filters, setFilters] = useFilters({ status: 'open', seller: '' });
  const status = PROMISE_STATUSES.find((known) => known === filters.status) ?? 'open';
  const query = useOfficeQuery(collectionsApi.promises, { query: { ...filters, status } });
  const column = useColumns<OfficePromise>();

  const columns = [
    column.day('dueOn', t(promiseListWords.dueOn)),
    column.text('customerName', t(collectionsWords.customer)),
    column.code('phone', t(promiseListWords.phone), { width: 150 }),
    column.code('sellerCode', t(collectionsWords.seller), { width: 100 }),
    column.day('date', t(promiseListWords.madeOn)),
    column.money('amount', t(promiseListWords.promised)),
    column.money('paid', t(promiseListWords.paid)),
  ];

  return (
    <>
      <FilterBar>
        <ChoiceFilter
          label={t(paymentListWords.show)}
          value={status}
          onChange={(value) => setFilters({ status: value })}
          choices={PROMISE_STATUSES.map((value) => ({ value, label: t(promiseChoices[value]) }))}
        />
        <SellerFilter />
      </FilterBar>
      <Loaded query={query}>
        {(promises) => (
          <Section flush>
            <DataTable
              label={t(viewWords.promises)}
              columns={columns}
              rows={promises}
              idOf={({ id }) => id}
              loading={query.isFetching}
              empty={t(promiseListWords.none)}
              totals={[
                [t(promiseListWords.promised), formats.money(sumOf(promises, ({ amount }) => amount))],
                [t(promiseListWords.unpaid), formats.money(sumOf(promises, unpaidOf))],
              ]}
            />
          </Section>
        )}
      </Loaded>
    </>
  );
};
