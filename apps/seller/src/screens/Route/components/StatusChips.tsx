import { VISIT_STATUS_TEXT, VISIT_STATUSES } from '@sfr/domain';
import type { RouteStop } from '@sfr/offline';

import { Chips } from '../../../components';
import type { StatusFilter } from '../routeItems';

interface Props {
  stops: RouteStop[];
  value: StatusFilter;
  onChange: (filter: StatusFilter) => void;
}

export const StatusChips = ({ stops, value, onChange }: Props) => {
  const statuses = VISIT_STATUSES.map((status) => ({
    value: status,
    label: VISIT_STATUS_TEXT[status],
    count: stops.filter(({ visit }) => visit.status === status).length,
  }));

  return (
    <Chips<StatusFilter>
      label="Show stops"
      options={[{ value: 'all', label: 'All' }, ...statuses]}
      value={value}
      onChange={onChange}
    />
  );
};
