import { reportsApi } from '@sfr/contract';

import { reportFile } from '../../services/reports/reportFile';
import { listReports, runReport } from '../../services/reports/runReport';

import { handle, handleLong, type Handler } from './handle';

export const reportHandlers: Handler[] = [
  handle(reportsApi.list, async () => listReports()),
  handleLong(reportsApi.run, ({ backend, company, params, query }) => runReport(backend, company, params.name, query)),
  handleLong(reportsApi.download, async ({ backend, company, params, query }) => {
    const { table } = await runReport(backend, company, params.name, query);
    return reportFile(table, company, query.type);
  }),
];
