import type { ImportKind } from '@sfr/contract';
import { foldText } from '@sfr/domain';

import { dictionaryOf } from './headingKey';
import { parseFlag } from './parseChoices';

/** Turns the words that people and packages put in a column into ours. What it does not know, it gives back. */
type Rewording = (written: string, heading: string) => string;

const termsNamed = dictionaryOf(
  ['0', 'cash, cod, cash on delivery, due on receipt, immediate, immediate payment, prepaid'],
  ['0', 'contado, de contado, al contado, efectivo, contra entrega, inmediato, pago inmediato, anticipado'],
);
const DAYS =
  /^(?:net|neto|credito|credit|plazo)? ?(?:a |de )?(\d+) ?(?:d|dias?|days?)?\.?(?: net| netos?| credito| de credito)?$/;

const terms: Rewording = (written) => termsNamed(written) ?? DAYS.exec(foldText(written))?.[1] ?? written;

const UNTAXED = /\b(zero|exempt|no (vat|tax|gst)|tax free|exent[oa]|exclu[ií]d[oa]|no gravad[oa]|sin iva)\b/i;
const PERCENTAGES = /\d+(?:[.,]\d+)?(?= ?%)/g;

/** "1-IVA 19%" and "20% (VAT on Income)" name a rate. "Yes" is the company's, which a blank stands for. */
const tax: Rewording = (written) => {
  if (!/\p{L}/u.test(written)) return written;
  const [percentage, another] = written.match(PERCENTAGES) ?? [];
  if (percentage) return another ? written : percentage;
  const isTaxed = UNTAXED.test(written) ? 0 : parseFlag(written);
  if (isTaxed === 0) return '0';
  return isTaxed === 1 || /^(taxable|gravad[oa])$/i.test(written) ? '' : written;
};

const weeksNamed = dictionaryOf(
  ['1', 'weekly, every week, semanal, cada semana, cada 7 días, cada 8 días'],
  [
    '2',
    'fortnightly, biweekly, every 2 weeks, every other week, quincenal, cada 2 semanas, cada 14 días, cada 15 días',
  ],
  ['4', 'monthly, every 4 weeks, mensual, cada 4 semanas, cada 28 días, cada 30 días'],
);

const statusNamed = dictionaryOf(
  ['active', 'active, activo, activa, enabled, habilitado, vigente'],
  ['blocked', 'blocked, on hold, on stop, stopped, suspended, bloqueado, bloqueada, suspendido, suspendida'],
  ['inactive', 'inactive, disabled, archived, closed, inactivo, inactiva, retirado, cerrado, baja, de baja'],
);

/** A yes or no answers its heading: "Bloqueado: Sí", "Active: No". */
const customerStatus: Rewording = (written, heading) => {
  const asked = statusNamed(heading) ?? 'active';
  const opposite = asked === 'active' ? 'inactive' : 'active';
  const answer = parseFlag(written);
  return statusNamed(written) ?? (typeof answer === 'number' ? (answer ? asked : opposite) : written);
};

export const REWORDINGS: Partial<Record<`${ImportKind}.${string}`, Rewording>> = {
  'customers.terms_days': terms,
  'customers.status': customerStatus,
  'products.tax_pct': tax,
  'routes.every_weeks': (written) => weeksNamed(written) ?? written,
  'routes.week': (written) => written.replace(/^(semana|sem|week|wk|s|w)\.? ?(?=\d$)/i, ''),
};
