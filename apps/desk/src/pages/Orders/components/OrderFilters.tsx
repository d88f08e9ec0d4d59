import { Chip } from '@mui/material';
import { orderFilterSchema } from '@sfr/contract';
import { ORDER_STATES } from '@sfr/domain';
import { orderStateWords, billingStandingWords } from '@sfr/messages';

import { ChoiceFilter, PeriodFilters, SearchFilter } from '../../../components';
import { useSellerChoices, useT } from '../../../hooks';
import { ordersWords } from '../words';

export const NO_ORDER_FILTERS = {
  search: '',
  state: '',
  seller: '',
  from: '',
  to: '',
  batch: '',
  uninvoiced: '',
  billing: '',
};

type Filters = typeof NO_ORDER_FILTERS;

export const billingIn = ({ billing }: Filters) => orderFilterSchema.shape.billing.safeParse(billing).data;

export const OrderFilters = ({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange: (change: Partial<Filters>) => void;
}) => {
  const t = useT();
  const sellers = useSellerChoices();
  const billing = billingIn(filters);
  const states = ORDER_STATES.map((state) => ({ value: state, label: t(orderStateWords[state]) }));
  const bound = (name: keyof Filters) => ({
    value: filters[name],
    onChange: (value: string) => onChange({ [name]: value }),
  });
  return (
    <>
      <SearchFilter label={t(ordersWords.search)} {...bound('search')} />
      <ChoiceFilter
        label={t(ordersWords.state)}
        choices={[{ value: '', label: t(ordersWords.allStates) }, ...states]}
        {...bound('state')}
      />
      <ChoiceFilter label={t(ordersWords.seller)} choices={sellers} {...bound('seller')} />
      <PeriodFilters openEnded from={filters.from} to={filters.to} onChange={onChange} />
      {filters.batch && (
        <Chip label={t(ordersWords.takenBy, { batch: filters.batch })} onDelete={() => onChange({ batch: '' })} />
      )}
      {filters.uninvoiced && <Chip label={t(ordersWords.uninvoiced)} onDelete={() => onChange({ uninvoiced: '' })} />}
      {billing && <Chip label={t(billingStandingWords[billing])} onDelete={() => onChange({ billing: '' })} />}
    </>
  );
};
