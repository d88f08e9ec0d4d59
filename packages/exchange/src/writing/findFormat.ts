import { CODE_NAMES, type FormatFinding, type Layout } from '@sfr/contract';
import type { BatchKind } from '@sfr/domain';

import { confirmedCodes, resolveCodes } from './codes';
import type { ExportFormat, FormatContext, FormatWriter } from './exportFormat';
import { distinctFindings, note } from './findings';
import { iifOrders, iifPayments } from './formats/iifFormat';
import { journalOrders, journalPayments } from './formats/journalFormat';
import { jsonOrders, jsonPayments } from './formats/jsonFormat';
import { layoutFormat } from './formats/layoutFormat';
import { siigoReceipts } from './formats/siigoReceipts';
import { ublFormat } from './formats/ublFormat';
import type { FrozenByKind } from './frozen';
import { tableOf } from './layouts/columns';
import { findSource, type FormatSource } from './listFormats';
import { hasExternalTaxIds, rateRuleOf } from './targets/rules';
import type { Codes, Target } from './targets/target';

type WriterMaker<Frozen> = (codes: Codes, target: Target, company: FormatContext['company']) => FormatWriter<Frozen>;

/** The formats that are not one table. */
const WRITERS: { [Kind in BatchKind]: Partial<Record<string, WriterMaker<FrozenByKind[Kind]>>> } = {
  orders: { 'quickbooks-iif': iifOrders, ubl: ublFormat, journal: journalOrders, json: jsonOrders },
  payments: { 'quickbooks-iif': iifPayments, siigo: siigoReceipts, journal: journalPayments, json: jsonPayments },
};

/** Odoo reads a column as external ids when its heading ends in "/id". */
export const layoutWithCodes = (layout: Layout, codes: Codes): Layout => {
  if (layout.basedOn !== 'odoo' || !hasExternalTaxIds(codes)) return layout;
  const columns = layout.columns.map((column) =>
    column.field === 'tax_code' ? { ...column, heading: column.heading.replace(/(\/id)?$/, '/id') } : column,
  );
  return { ...layout, columns };
};

const noticesOf = (
  { name, label, uses, target }: FormatSource,
  codes: Codes,
  context: FormatContext,
): FormatFinding[] => {
  const confirmed = confirmedCodes(name, context.profile);
  const isTaxed = uses.includes('taxCodes');
  const defaults = CODE_NAMES.filter((code) => uses.includes(code) && confirmed?.[code] === undefined).map(
    (code) => codes[code],
  );
  if (isTaxed && !confirmed) defaults.push(codes.taxCodeOf(context.company.taxRate));
  const listed = [...new Set(defaults)].flatMap((code) => (code === '' ? [] : `"${code}"`));
  const why = { code: 'default_codes', params: { format: label, codes: listed } } as const;
  return [
    ...(listed.length > 0 ? [note('default_codes', why, { place: 'codes', key: name })] : []),
    ...(isTaxed ? (target.taxNotices?.(codes) ?? []) : []),
  ];
};

export const formatFrom = <Kind extends BatchKind>(
  kind: Kind,
  source: FormatSource,
  context: FormatContext,
): ExportFormat<FrozenByKind[Kind]> & { codes: Codes } => {
  const { name, label, target, layout } = source;
  const codes = resolveCodes(name, target, context);
  const writer = layout
    ? layoutFormat(tableOf(kind, layoutWithCodes(layout, codes)), codes, target)
    : WRITERS[kind][name]?.(codes, target, context.company);
  if (!writer) throw new Error(`The format ${name} has no writer for ${kind}`);
  const ruleSets: NonNullable<Target['checks']>[] = [
    target.checks ?? {},
    { orders: layout ? rateRuleOf(layout) : undefined },
  ];
  const rules = ruleSets.flatMap((ruleSet) => ruleSet[kind] ?? []);
  return {
    ...writer,
    name,
    label,
    secondImport: kind === 'orders' ? target.secondImport : { code: 'again_payments' },
    codes,
    notices: noticesOf(source, codes, context),
    needsCheck: writer.needsCheck || rules.length > 0,
    check: (document) =>
      distinctFindings([...writer.check(document), ...rules.flatMap((rule) => rule(document, codes))]),
  };
};

/** A built-in format or one of the company's own layouts, by name. */
export const findFormat = <Kind extends BatchKind>(
  kind: Kind,
  name: string,
  context: FormatContext,
): ExportFormat<FrozenByKind[Kind]> | undefined => {
  const source = findSource(kind, name, context.profile);
  return source && formatFrom(kind, source, context);
};
