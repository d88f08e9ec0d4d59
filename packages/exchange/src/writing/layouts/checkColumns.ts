import type { FormatFinding } from '@sfr/contract';
import type { Message } from '@sfr/messages';

import type { Check } from '../exportFormat';
import { type Fix, note, problem } from '../findings';
import type { FrozenDocument, LineOf } from '../frozen';
import type { Codes, Target } from '../targets/target';
import { ENCODING_LABELS, isUnicode, respell } from '../text/repertoire';

import { type CellStyle, cellWriter, isTextKind, needsGuard, widthOf } from './cellText';
import type { RowShape } from './columns';
import { type FieldFacts, type FieldValue, type ColumnFacts } from './fields';

const ADVICE: Record<Fix['place'], Message> = {
  customer: { code: 'advise_customer' },
  customer_record: { code: 'advise_customer_record' },
  product: { code: 'advise_product' },
  codes: { code: 'advise_codes' },
  numbering: { code: 'advise_numbering' },
  layout: { code: 'advise_layout' },
};

export interface CheckSetup {
  style: CellStyle;
  codes: Codes;
  target: Target;
  /** A plain CSV is known to carry guards, and its documents are not read for them. */
  notesGuards: boolean;
}

const fixOf = ({ place = 'layout' }: FieldFacts, codes: Codes, document: FrozenDocument, line?: object): Fix => {
  if (place === 'customer' || place === 'customer_record') return { place, key: document.customer.ownCode };
  return { place, key: place === 'product' && line && 'productCode' in line ? String(line.productCode) : codes.format };
};

/** What would go wrong with a value that is there. */
const faultFinder = (column: ColumnFacts, { style, notesGuards }: CheckSetup) => {
  const { field, heading, width, matched } = column;
  const canChange = field.kind === 'text' && !matched;
  const writeWhole = cellWriter({ ...column, width: null }, style);

  return (value: FieldValue, fix: Fix): FormatFinding[] => {
    const findings: FormatFinding[] = [];
    const about = { field: { code: field.label }, value };
    const advice = ADVICE[fix.place];
    const { text, lacking, isLossy } = respell(String(value), style.encoding);

    if (lacking.length > 0) {
      const params = { ...about, encoding: ENCODING_LABELS[style.encoding], lacking: lacking.join(' ') };
      // A name that has only lost its accents can still be recognised; a code cannot.
      findings.push(
        field.kind === 'code' || (matched && isLossy)
          ? problem('encoding', { code: 'value_lacks', params: { ...params, advice } }, fix)
          : note('encoding', { code: 'value_respelt', params: { ...params, text } }, fix),
      );
    }
    if (isTextKind(field.kind) && needsGuard(text, field, style)) {
      if (matched) findings.push(problem('formula', { code: 'value_like_formula', params: { ...about, advice } }, fix));
      else if (notesGuards) findings.push(note('formula', { code: 'value_guarded', params: about }, fix));
    }
    if (width !== null && widthOf(writeWhole(value), style) > width) {
      const params = { ...about, most: width, unit: style.unit, heading };
      findings.push(
        canChange
          ? note('too_long', { code: 'value_shortened', params }, fix)
          : problem('too_long', { code: 'value_too_long', params: { ...params, advice } }, fix),
      );
    }
    return findings;
  };
};

const canGoWrong = ({ field, width, matched }: ColumnFacts, { style, notesGuards }: CheckSetup): boolean => {
  const changesText = !isUnicode(style.encoding) || (style.guardsFormulas && notesGuards);
  return width !== null || matched || field.place === 'codes' || (isTextKind(field.kind) && changesText);
};

/** A target that has no name for "no tax" takes a blank for it. */
export const missingTaxCode = (rate: number, codes: Codes, target: Target): FormatFinding[] => {
  if (codes.taxCodeOf(rate) !== '' || (rate === 0 && !target.taxCodeOf?.(0, 0))) return [];
  return [problem('missing_value', { code: 'no_tax_code', params: { rate } }, { place: 'codes', key: codes.format })];
};

/** One check for each column that could refuse or change a value. */
export const columnChecks = <Frozen extends FrozenDocument>(
  { columns, rowPer, partsOf }: RowShape<Frozen>,
  setup: CheckSetup,
) =>
  columns
    .filter((column) => canGoWrong(column, setup))
    .map((column): Check<Frozen> => {
      const { codes, target } = setup;
      const { field, heading } = column;
      const faultsOf = faultFinder(column, setup);

      const missing = (document: Frozen, row: object, fix: Fix): FormatFinding[] => {
        if (field.label === 'holds_tax_code' && 'taxRate' in row)
          return missingTaxCode(Number(row.taxRate), codes, target);
        if (field.mayBeBlank || (!column.matched && field.place !== 'codes')) return [];
        const why: Message =
          field.label === 'holds_seller_id'
            ? { code: 'no_seller_id', params: { seller: document.sellerCode } }
            : { code: 'value_blank', params: { field: { code: field.label }, heading } };
        return [problem('missing_value', why, fix)];
      };

      const findingsOf = (value: FieldValue, document: Frozen, line?: LineOf<Frozen>): FormatFinding[] => {
        const fix = fixOf(field, codes, document, line);
        return value === '' ? missing(document, line ?? document, fix) : faultsOf(value, fix);
      };

      const { read, readLine } = field;
      return readLine && rowPer === 'line'
        ? (document) => document.lines.flatMap((line) => findingsOf(readLine(line, document, codes), document, line))
        : (document) =>
            (partsOf?.(document) ?? [document]).flatMap((part) => findingsOf(read?.(part, codes) ?? '', part));
    });
