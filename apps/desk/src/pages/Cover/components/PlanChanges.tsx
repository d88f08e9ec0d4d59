import { coverApi, type ListedPlanChange } from '@sfr/contract';
import { groupingWords } from '@sfr/messages';

import { useOfficeQuery } from '../../../api';
import { DataTable, Loaded, Section, useColumns } from '../../../components';
import { usePaging, useT } from '../../../hooks';
import { coverWords } from '../words';

export const PlanChanges = ({ nameOf }: { nameOf: (sellerCode: string) => string }) => {
  const t = useT();
  const column = useColumns<ListedPlanChange>();
  const [paging, onPaging] = usePaging(null);
  const query = useOfficeQuery(coverApi.planChanges, { query: paging });
  const stops = { valueGetter: (codes: string[]) => t(coverWords.someStops, { count: codes.length, codes }) };

  const columns = [
    column.moment('at', t(coverWords.when)),
    column.text('seller', t(groupingWords.seller), { valueGetter: nameOf }),
    column.text('added', t(coverWords.added), stops),
    column.text('removed', t(coverWords.removed), stops),
    column.text('by', t(coverWords.setBy)),
  ];

  return (
    <Section title={t(coverWords.changes)} hint={t(coverWords.changesHint)} flush>
      <Loaded query={query}>
        {({ rows, count }) => (
          <DataTable
            label={t(coverWords.changes)}
            columns={columns}
            rows={rows}
            idOf={({ id }) => id}
            empty={t(coverWords.noChanges)}
            server={{ count, paging, onPaging }}
          />
        )}
      </Loaded>
    </Section>
  );
};
