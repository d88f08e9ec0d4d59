import type { FormatFinding } from '@sfr/contract';

import { distinctFindings, note } from './findings';
import { iifFormat } from './formats/iifFormat';
import { journalFormat } from './formats/journalFormat';
import { jsonFormat } from './formats/jsonFormat';
import { layoutFormat } from './formats/layoutFormat';
import { ublFormat } from './formats/ublFormat';
import { confirmedCodes, findSource, type FormatSource, type FormatSummary } from './listFormats';
import type { FormatContext, FormatWriter, OrderFormat } from './orderFormat';
import { resolveCodes } from './targets/resolveCodes';
import type { Codes } from './targets/target';

const writerOf = ({ summary, target, layout }: FormatSource, codes: Codes, context: FormatContext): FormatWriter => {
  if (layout) return layoutFormat(layout, codes, target);
  if (summary.name === 'quickbooks-iif') return iifFormat(codes, target);
  if (summary.name === 'ubl') return ublFormat(codes, target, context.company);
  return summary.name === 'journal' ? journalFormat(codes) : jsonFormat();
};

const defaultCodeNotices = (summary: FormatSummary, codes: Codes, taxRate: number): FormatFinding[] => {
  const inUse = summary.accounts.map((account) => codes[account]);
  if (summary.usesTaxCodes) inUse.push(codes.taxCodeOf(taxRate));
  const listed = inUse.flatMap((code) => (code === '' ? [] : `"${code}"`)).join(', ');
  if (listed === '') return [];
  const message = `${summary.label} is on default codes (${listed}). Confirm or change them in the profile`;
  return [note('default_codes', message, { place: 'codes', key: summary.name })];
};

export const formatFrom = (source: FormatSource, context: FormatContext): OrderFormat & { codes: Codes } => {
  const { summary, target } = source;
  const confirmed = confirmedCodes(summary.name, context.profile);
  const codes = resolveCodes(summary.name, target, confirmed);
  const writer = writerOf(source, codes, context);
  return {
    ...writer,
    name: summary.name,
    label: summary.label,
    secondImport: summary.secondImport,
    codes,
    notices: confirmed ? [] : defaultCodeNotices(summary, codes, context.company.taxRate),
    needsCheck: writer.needsCheck || target.check !== undefined,
    check: (order) => distinctFindings([...writer.check(order), ...(target.check?.(order, codes) ?? [])]),
  };
};

/** A built-in format or one of the company's own layouts, by name. */
export const findFormat = (name: string, context: FormatContext): OrderFormat | undefined => {
  const source = findSource(name, context.profile);
  return source && formatFrom(source, context);
};
