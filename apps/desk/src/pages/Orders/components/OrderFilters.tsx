import { Chip } from '@mui/material';
import { ORDER_STATE_LABELS, ORDER_STATES } from '@sfr/domain';

import { ChoiceFilter, PeriodFilters, SearchFilter } from '../../../components';
import { useSellerChoices } from '../../../hooks';

export const NO_ORDER_FILTERS = { search: '', state: '', seller: '', from: '', to: '', batch: '', uninvoiced: '' };

type Filters = typeof NO_ORDER_FILTERS;

const STATE_CHOICES = [
  { value: '', label: 'All states' },
  ...ORDER_STATES.map((state) => ({ value: state, label: ORDER_STATE_LABELS[state] })),
];

export const OrderFilters = ({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange: (change: Partial<Filters>) => void;
}) => {
  const sellers = useSellerChoices();
  const bound = (name: keyof Filters) => ({
    value: filters[name],
    onChange: (value: string) => onChange({ [name]: value }),
  });
  return (
    <>
      <SearchFilter label="Customer or number" {...bound('search')} />
      <ChoiceFilter label="State" choices={STATE_CHOICES} {...bound('state')} />
      <ChoiceFilter label="Seller" choices={sellers} {...bound('seller')} />
      <PeriodFilters openEnded from={filters.from} to={filters.to} onChange={onChange} />
      {filters.batch && <Chip label={`Taken by batch ${filters.batch}`} onDelete={() => onChange({ batch: '' })} />}
      {filters.uninvoiced && <Chip label="Named by no invoice" onDelete={() => onChange({ uninvoiced: '' })} />}
    </>
  );
};
