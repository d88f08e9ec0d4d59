import type { PackageFile } from '../../packages';
import { dictionaryOf } from '../headingKey';
import { parseFlag } from '../parseChoices';

type Status = 'open' | 'draft' | 'void';

// Whole phrases only: "cancelada" is no debt, and "sin cancelar" is one.
const statusNamed = dictionaryOf<Status>(
  ['draft', 'draft, unposted, not posted, awaiting approval, pending approval, proforma, quote, estimate'],
  ['draft', 'borrador, en borrador, en elaboración, sin contabilizar, por aprobar, cotización'],
  ['void', 'void, voided, cancel, cancelled, canceled, deleted, reversed, rejected, written off'],
  ['void', 'anulado, anulada, nulo, nula, cancelado, cancelada, eliminado, eliminada, revertido, revertida, rechazada'],
  ['open', 'open, posted, approved, authorised, submitted, sent, viewed, current, due, overdue, past due, unpaid'],
  ['open', 'not paid, paid, partly paid, partially paid, partial, in payment, awaiting payment, closed, return'],
  ['open', 'abierto, abierta, publicado, registrado, contabilizado, contabilizada, aprobada, aceptada, emitida'],
  [
    'open',
    'pendiente, vigente, al día, por vencer, corriente, vencido, vencida, en mora, pagada, parcial, activo, activa',
  ],
);

/** Reads a status column. A yes or no answers its heading, as in "Anulada: Sí". Undefined for a word that is new to us. */
export const statusReaderOf = (heading: string, own: PackageFile['statuses'] = {}) => {
  const ownNamed = dictionaryOf(...(Object.entries(own) as [Status, string][]));
  const asked = statusNamed(heading);
  return (written: string): Status | undefined => {
    if (written === '') return 'open';
    const answer = asked === 'void' || asked === 'draft' ? parseFlag(written) : undefined;
    if (typeof answer === 'number') return answer ? asked : 'open';
    return ownNamed(written) ?? statusNamed(written);
  };
};
