import { importsApi, masterDataApi } from '@sfr/contract';
import { CSV_MEDIA_TYPE, writeTable, XLSX_MEDIA_TYPE } from '@sfr/exchange';

import {
  accountingPackageOf,
  checkedChoices,
  chooseAccountingPackage,
  downloadRecords,
  importFile,
  importRows,
  listImports,
  listRecords,
  parkedAccounts,
  previewFile,
  removeRecord,
  saveChoices,
  saveRecord,
  undoPortfolio,
} from '../../services/imports';

import { type Download, handle, handleAsJob, handleLong, type Handler, type LongCall } from './handle';

const fileOf = (name: string, format: 'csv' | 'xlsx', content: Buffer): Download => ({
  name: `${name}.${format}`,
  mediaType: format === 'csv' ? CSV_MEDIA_TYPE : XLSX_MEDIA_TYPE,
  content,
});

const withFile =
  (work: typeof importFile) =>
  ({
    backend,
    company,
    params,
    query,
    body,
    actor,
    onProgress,
  }: LongCall<typeof importsApi.preview | typeof importsApi.importFile>) =>
    work(backend, company, params.kind, body, {
      ...query,
      by: actor.name,
      source: query.name ?? { code: 'import_from_file' },
      onProgress,
    });

export const importHandlers: Handler[] = [
  handleAsJob(importsApi.preview, withFile(previewFile)),
  handleAsJob(importsApi.importFile, withFile(importFile)),

  handleLong(importsApi.push, ({ backend, company, params, body: { rows, ...settings }, actor }) =>
    importRows(backend, company, params.kind, rows, {
      ...settings,
      by: actor.name,
      source: { code: 'import_from_api' },
    }),
  ),

  handle(importsApi.template, async ({ params: { kind }, query: { format } }) =>
    fileOf(`${kind}-template`, format, await writeTable(kind, [], format)),
  ),

  handle(importsApi.log, ({ backend, company, query }) =>
    backend.db.read((sql) => listImports(sql, company.id, query)),
  ),

  handle(importsApi.chooseAccounts, ({ backend, company, body }) =>
    backend.db.write(company.id, async (sql) => saveChoices(sql, await checkedChoices(sql, company.id, body.accounts))),
  ),

  handle(importsApi.parkedAccounts, ({ backend, company }) =>
    backend.db.read(async (sql) => ({ accounts: await parkedAccounts(sql, company.id) })),
  ),

  handle(importsApi.accountingPackage, ({ backend, company }) =>
    backend.db.read((sql) => accountingPackageOf(sql, company.id)),
  ),

  handle(importsApi.chooseAccountingPackage, ({ backend, company, body }) =>
    backend.db.write(company.id, (sql) => chooseAccountingPackage(sql, company.id, body.id)),
  ),

  handleLong(importsApi.undoPortfolio, ({ backend, company, params }) =>
    undoPortfolio(backend, company, params.position),
  ),

  handle(masterDataApi.list, ({ backend, company, params, query }) =>
    backend.db.read((sql) => listRecords(sql, company, params.kind, query)),
  ),

  handleLong(masterDataApi.download, async ({ backend, company, params: { kind }, query: { format } }) =>
    fileOf(kind, format, await downloadRecords(backend, company, kind, format)),
  ),

  handleLong(masterDataApi.save, ({ backend, company, params, body, actor }) =>
    saveRecord(backend, company, params.kind, { ...body, by: actor.name }),
  ),

  handleLong(masterDataApi.remove, ({ backend, company, params, body, actor }) =>
    removeRecord(backend, company, params.kind, { ...body, by: actor.name }),
  ),
];
