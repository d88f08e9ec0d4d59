import type { FormatFinding } from '@sfr/contract';

import { type Fix, note, problem } from '../findings';
import type { FrozenLine, FrozenOrder } from '../frozenOrder';
import type { Codes, Target } from '../targets/target';
import { looksLikeFormula } from '../text/csv';
import { percentText } from '../text/decimalText';
import { ENCODING_LABELS, isUnicode, respell } from '../text/repertoire';

import { type CellStyle, cellWriter, isTextKind } from './cellText';
import type { Column } from './columns';
import { type Field, FIELDS, type FieldValue } from './fields';

const ADVICE: Record<Fix['place'], string> = {
  customer: 'Give the customer an accounting code or name',
  product: 'Give the product an accounting code or name',
  codes: 'Change it in the profile',
  numbering: "Change the documents' prefix or start",
  layout: 'Change the layout',
};

const fixOf = ({ place = 'layout' }: Field, codes: Codes, order: FrozenOrder, line?: FrozenLine): Fix => {
  if (place === 'customer') return { place, key: order.customer.ownCode };
  return { place, key: place === 'product' && line ? line.ownCode : codes.format };
};

type Fault = Pick<FormatFinding, 'kind' | 'blocking'> & { says: string };

/** What would go wrong with a value that is there. */
const faultFinder = (column: Column, style: CellStyle) => {
  const { field, width, matched } = column;
  const isText = isTextKind(field.kind);
  const canChange = field.kind === 'text' && !matched;
  const writeWhole = cellWriter({ ...column, width: null }, style);

  return (value: FieldValue): Fault[] => {
    const faults: Fault[] = [];
    const { text, lacking, isLossy } = respell(String(value), style.encoding);
    const written = writeWhole(value);

    if (lacking.length > 0) {
      // A name that has only lost its accents can still be recognised; a code cannot.
      const blocking = field.kind === 'code' || (matched && isLossy);
      const outcome = blocking ? '' : `, so it goes out as "${text}"`;
      const says = `has characters that ${ENCODING_LABELS[style.encoding]} lacks (${lacking.join(' ')})${outcome}`;
      faults.push({ kind: 'encoding', blocking, says });
    }
    if (isText && matched && style.guardsFormulas && looksLikeFormula(text)) {
      const says = 'starts like a spreadsheet formula, and with its guard it would no longer match in accounting';
      faults.push({ kind: 'formula', blocking: true, says });
    }
    if (width !== null && written.length > width) {
      const says = `is longer than the ${width} characters that "${column.heading}" takes`;
      faults.push({ kind: 'too_long', blocking: !canChange, says: canChange ? `${says}, so it is shortened` : says });
    }
    return faults;
  };
};

const canGoWrong = ({ field, width, matched }: Column, style: CellStyle): boolean =>
  width !== null || matched || field.place === 'codes' || (isTextKind(field.kind) && !isUnicode(style.encoding));

/** A target that has no name for "no tax" takes a blank for it. */
export const missingTaxCode = (order: FrozenOrder, codes: Codes, target: Target): FormatFinding[] => {
  if (codes.taxCodeOf(order.taxRate) !== '' || (order.taxRate === 0 && !target.taxCodeOf?.(0))) return [];
  const message = `There is no tax code for ${percentText(order.taxRate)}%. Add it in the profile`;
  return [problem('missing_value', message, { place: 'codes', key: codes.format })];
};

export type OrderCheck = (order: FrozenOrder) => FormatFinding[];

/** One check for each column that could refuse or change a value. */
export const columnChecks = (columns: readonly Column[], style: CellStyle, codes: Codes, target: Target) =>
  columns
    .filter((column) => canGoWrong(column, style))
    .map((column): OrderCheck => {
      const { field } = column;
      const faultsOf = faultFinder(column, style);

      const missing = (order: FrozenOrder, fix: Fix): FormatFinding[] => {
        if (field === FIELDS.tax_code) return missingTaxCode(order, codes, target);
        if (!column.matched && field.place !== 'codes') return [];
        return [problem('missing_value', `${field.label} is blank, and "${column.heading}" needs it`, fix)];
      };

      const findingsOf = (value: FieldValue, order: FrozenOrder, line?: FrozenLine): FormatFinding[] => {
        if (value === '') return missing(order, fixOf(field, codes, order, line));
        return faultsOf(value).map(({ kind, blocking, says }) => {
          const fix = fixOf(field, codes, order, line);
          const message = `${field.label} "${value}" ${says}`;
          return blocking ? problem(kind, `${message}. ${ADVICE[fix.place]}`, fix) : note(kind, message, fix);
        });
      };

      return (order) =>
        field.scope === 'line'
          ? order.lines.flatMap((line) => findingsOf(field.read(line, order, codes), order, line))
          : findingsOf(field.read(order, codes), order);
    });
