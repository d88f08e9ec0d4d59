import { VISIT_STATUSES } from '@sfr/domain';
import type { RouteStop } from '@sfr/offline';

import { Chips, STATUS_LOOKS } from '../../../components';
import { useT } from '../../../hooks';
import type { StatusFilter } from '../routeItems';
import { routeWords } from '../words';

interface Props {
  stops: RouteStop[];
  value: StatusFilter;
  onChange: (filter: StatusFilter) => void;
}

export const StatusChips = ({ stops, value, onChange }: Props) => {
  const t = useT();
  const statuses = VISIT_STATUSES.map((status) => ({
    value: status,
    label: t(STATUS_LOOKS[status].label),
    count: stops.filter(({ visit }) => visit.status === status).length,
  }));

  return (
    <Chips<StatusFilter>
      label={t(routeWords.filter)}
      options={[{ value: 'all', label: t(routeWords.all) }, ...statuses]}
      value={value}
      onChange={onChange}
    />
  );
};
