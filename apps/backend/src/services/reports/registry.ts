import type { ReportDefinition } from './definition';

/** In the order that the desk lists them. */
export const REPORTS: readonly ReportDefinition[] = [];
