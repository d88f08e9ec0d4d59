import {
  BUILT_IN_FORMATS,
  type BuiltInFormat,
  CODE_NAMES,
  type ExportProfile,
  isBuiltInFormat,
  type Layout,
  layoutSchema,
  PAYMENT_FORMATS,
  type SavedProfile,
} from '@sfr/contract';
import { BATCH_KINDS, type BatchKind } from '@sfr/domain';
import { type Message, plainText } from '@sfr/messages';

import { type CodeToConfirm, listCodes, resolveCodes } from './codes';
import type { FormatContext } from './exportFormat';
import { builtInLayout, followsDateOrder, isTableFormat } from './layouts/builtInLayouts';
import { fieldOf } from './layouts/columns';
import type { CodeUse, Target } from './targets/target';
import { TARGETS } from './targets/targets';

const FORMATS: Record<BatchKind, readonly BuiltInFormat[]> = { orders: BUILT_IN_FORMATS, payments: PAYMENT_FORMATS };

const CODE_USES: readonly CodeUse[] = [...CODE_NAMES, 'taxCodes', 'taxAccounts', 'unitCodes', 'sellerCodes'];

export interface FormatSummary {
  name: string;
  label: Message;
  isOwn: boolean;
  usesDateOrder: boolean;
}

/** A format of one kind, with what it is made from. `layout` is null for those that are not one table. */
export interface FormatSource extends FormatSummary {
  target: Target;
  layout: Layout | null;
  /** Which of the profile's codes it writes. */
  uses: CodeUse[];
}

export const formatLabel = (name: string): Message => (isBuiltInFormat(name) ? TARGETS[name].label : plainText(name));

const summaryOf = (name: string): FormatSummary => ({
  name,
  label: formatLabel(name),
  isOwn: !isBuiltInFormat(name),
  usesDateOrder: followsDateOrder(name),
});

export const layoutSource = (layout: Layout): FormatSource => ({
  ...summaryOf(layout.name),
  target: TARGETS[layout.basedOn],
  layout,
  uses: layout.columns.flatMap(({ field }) => fieldOf(layout.kind, field).uses ?? []),
});

/** A company's own layout comes first, since it may be older than a built-in format of its name. */
export const findSource = (kind: BatchKind, name: string, profile: ExportProfile): FormatSource | undefined => {
  const stored = profile.layouts.find((layout) => layout.name === name);
  // A batch of the first release keeps a copy of its profile as it was then.
  const own = stored && layoutSchema.parse(stored);
  if (own?.kind === kind) return layoutSource(own);
  if (isTableFormat(kind, name)) return layoutSource(builtInLayout(kind, name, profile.dateOrder));
  const target = isBuiltInFormat(name) && FORMATS[kind].includes(name) ? TARGETS[name] : undefined;
  return target && { ...summaryOf(name), target, layout: null, uses: target.uses?.[kind] ?? [] };
};

/** The built-in formats, then the company's own layouts: all of them, or those that take one kind. */
export const listFormats = ({ layouts }: ExportProfile, kind?: BatchKind): FormatSummary[] => {
  const own = layouts.filter((layout) => layout.kind === (kind ?? layout.kind)).map(({ name }) => name);
  return [...new Set([...FORMATS[kind ?? 'orders'], ...own])].map(summaryOf);
};

/** The format of an export that names none. */
export const usualFormat = (kind: BatchKind, { format, paymentFormat, layouts }: ExportProfile): string => {
  if (kind === 'orders') return format;
  const system = layouts.find(({ name }) => name === format)?.basedOn ?? format;
  return paymentFormat ?? PAYMENT_FORMATS.find((name) => name === system) ?? 'csv';
};

/** The codes that a format uses for orders and for payments, saved or default. */
export const codesToConfirm = (
  format: string,
  company: FormatContext['company'],
  saved: SavedProfile,
): CodeToConfirm[] => {
  const sources = BATCH_KINDS.flatMap((kind) => findSource(kind, format, saved.profile) ?? []);
  const uses = CODE_USES.filter((use) => sources.some((source) => source.uses.includes(use)));
  const codes = resolveCodes(format, sources[0]?.target ?? TARGETS.csv, { company, profile: saved.profile });
  return listCodes(codes, uses, saved);
};
