import { type ImportKind, importsApi } from '@sfr/contract';

import { Page } from '../../components';
import { useCan, useCompany, useFilters, useT } from '../../hooks';

import { Importer } from './components/Importer';
import { ImportLog } from './components/ImportLog';
import { importWords } from './words';

/** In the order in which a new company loads them. */
const KINDS: ImportKind[] = [
  'customers',
  'products',
  'prices',
  'stock',
  'sellers',
  'allowed',
  'routes',
  'portfolio',
  'history',
  'reasons',
  'accounting_codes',
];

export const ImportsPage = () => {
  const t = useT();
  const can = useCan();
  const company = useCompany();
  const [filters, setFilters] = useFilters({ kind: 'customers' });
  const kinds = KINDS.filter((kind) => can(importsApi.importFile, { kind }));
  const kind = kinds.find((allowed) => allowed === filters.kind) ?? kinds[0];

  return (
    <Page title={t(importWords.title)} purpose={t(importWords.purpose)}>
      {kind && (
        <Importer
          key={`${company.id} ${kind}`}
          kind={kind}
          kinds={kinds}
          onKind={(next) => setFilters({ kind: next })}
        />
      )}
      <ImportLog />
    </Page>
  );
};
