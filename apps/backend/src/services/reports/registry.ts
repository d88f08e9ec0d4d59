import { ageingReport } from './ageingReport';
import { collectionSheet } from './collectionSheet';
import { collectionsReport } from './collectionsReport';
import type { ReportDefinition } from './definition';
import { loadReport } from './loadReport';
import { reconciliationReport } from './reconciliationReport';
import { salesReport } from './salesReport';
import { taxReport } from './taxReport';
import { lostSalesReport, noSalesReport, visitsReport } from './visitReports';

/** In the order that the desk lists them. */
export const REPORTS: readonly ReportDefinition[] = [
  salesReport,
  taxReport,
  ageingReport,
  collectionsReport,
  collectionSheet,
  noSalesReport,
  lostSalesReport,
  visitsReport,
  reconciliationReport,
  loadReport,
];
