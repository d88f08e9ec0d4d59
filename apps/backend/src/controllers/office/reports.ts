import { reportsApi } from '@sfr/contract';

import { reportFile } from '../../services/reports/reportFile';
import { listReports, runReport, readerOf } from '../../services/reports/runReport';

import { handle, handleLong, type Handler } from './handle';

export const reportHandlers: Handler[] = [
  handle(reportsApi.list, async ({ company, query }) => listReports(readerOf(company, query.locale).t)),
  handleLong(reportsApi.run, async ({ backend, company, params, query }) => {
    const { rows, totals, table } = await runReport(backend, company, params.name, query);
    return { rows, totals, table };
  }),
  handleLong(reportsApi.download, async ({ backend, company, params, query }) => {
    const { file } = await reportFile(backend, company, params.name, query);
    return file;
  }),
];
