import type { ReportQuery, ReportSummary } from '@sfr/contract';
import { groupingWords } from '@sfr/messages';

import { ChoiceFilter, DayFilter, FilterBar, PeriodFilters } from '../../../components';
import { useSellerChoices, useT } from '../../../hooks';
import { reportsPageWords } from '../words';

interface Props {
  report: ReportSummary;
  query: ReportQuery;
  onChange: (changes: ReportQuery) => void;
}

export const ReportFilters = ({ report, query, onChange }: Props) => {
  const { by = '', from = '', to = '', asOf = '', seller = '' } = query;
  const t = useT();
  const sellers = useSellerChoices();

  return (
    <FilterBar>
      <ChoiceFilter
        label={t(reportsPageWords.groupBy)}
        value={by}
        onChange={(grouping) => onChange({ by: grouping })}
        choices={report.groupings.map((grouping) => ({ value: grouping, label: t(groupingWords[grouping]) }))}
      />
      {report.takesSeller && (
        <ChoiceFilter
          label={t(groupingWords.seller)}
          value={seller}
          choices={sellers}
          onChange={(code) => onChange({ seller: code })}
        />
      )}
      {report.period === 'range' ? (
        <PeriodFilters openEnded from={from} to={to} onChange={onChange} />
      ) : (
        <DayFilter label={t(reportsPageWords.asOf)} value={asOf} onChange={(day) => onChange({ asOf: day })} />
      )}
    </FilterBar>
  );
};
