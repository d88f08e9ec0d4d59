import { Page } from '../../components';
import { useCompany, useFilters } from '../../hooks';

import { Importer } from './components/Importer';
import { ImportLog } from './components/ImportLog';
import { isKind } from './kinds';

export const ImportsPage = () => {
  const [filters, setFilters] = useFilters({ kind: 'customers' });
  const kind = isKind(filters.kind) ? filters.kind : 'customers';
  const company = useCompany();

  return (
    <Page
      title="Imports"
      purpose="Load a CSV file or an Excel workbook. You see what it changes first, and it goes in whole or not at all."
    >
      <Importer key={`${company.id} ${kind}`} kind={kind} onKind={(next) => setFilters({ kind: next })} />
      <ImportLog />
    </Page>
  );
};
