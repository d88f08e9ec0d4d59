import type { ReportQuery, ReportSummary } from '@sfr/contract';

import { ChoiceFilter, DayFilter, FilterBar, PeriodFilters } from '../../../components';
import { useSellerChoices } from '../../../hooks';

const capitalised = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

interface Props {
  report: ReportSummary;
  query: ReportQuery;
  onChange: (changes: ReportQuery) => void;
}

export const ReportFilters = ({ report, query, onChange }: Props) => {
  const { by = '', from = '', to = '', asOf = '', seller = '' } = query;
  const sellers = useSellerChoices();

  return (
    <FilterBar>
      <ChoiceFilter
        label="Group by"
        value={by}
        onChange={(grouping) => onChange({ by: grouping })}
        choices={report.groupings.map((grouping) => ({ value: grouping, label: capitalised(grouping) }))}
      />
      {report.takesSeller && (
        <ChoiceFilter label="Seller" value={seller} choices={sellers} onChange={(code) => onChange({ seller: code })} />
      )}
      {report.period === 'range' ? (
        <PeriodFilters openEnded from={from} to={to} onChange={onChange} />
      ) : (
        <DayFilter label="As of" value={asOf} onChange={(day) => onChange({ asOf: day })} />
      )}
    </FilterBar>
  );
};
