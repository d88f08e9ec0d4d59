import { ageingReport } from '../receivables/ageingReport';
import { noSalesReport, visitsReport } from '../visits/reports';

import type { ReportDefinition } from './definition';
import { reconciliationReport } from './reconciliationReport';
import { salesReport } from './salesReport';
import { taxReport } from './taxReport';

/** In the order that the desk lists them. */
export const REPORTS: readonly ReportDefinition[] = [
  salesReport,
  taxReport,
  ageingReport,
  noSalesReport,
  visitsReport,
  reconciliationReport,
];
