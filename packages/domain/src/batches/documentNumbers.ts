import { foldText } from '../text';

/** Nine digits, as many as the strictest importer leaves room for beside a short prefix. */
export const MAX_DOCUMENT_START = 999_999_999;

export const documentLabel = (document: number, prefix: string): string => `${prefix}${document}`;

export interface NamedOrder {
  document: number;
  exportedName: string | null;
}

/** An order follows the profile's prefix until it is first exported, and then keeps that name for ever. */
export const nameOfOrder = ({ document, exportedName }: NamedOrder, prefix: string): string =>
  exportedName ?? documentLabel(document, prefix);

/**
 * The document numbers that a text may mean, likeliest first: it is written with the prefix or without. Only a prefix
 * of digits gives two readings.
 */
export const documentsNamedBy = (text: string, prefix: string): number[] => {
  const written = foldText(text.trim());
  const start = foldText(prefix);
  const readings = start !== '' && written.startsWith(start) ? [written.slice(start.length), written] : [written];
  return readings.filter((digits) => /^\d{1,15}$/.test(digits)).map(Number);
};

/** Every name ends in its document number, so only these orders can have this one, whatever their prefix was. */
export const documentsEnding = (text: string): number[] => {
  const digits = /\d{1,15}$/.exec(text.trim())?.[0] ?? '';
  return [...new Set([...digits].map((_digit, start) => Number(digits.slice(start))))];
};

/** Whether a text is the order's name, or its document number alone. */
export const isNameOfOrder = (text: string, order: NamedOrder, prefix: string): boolean => {
  const ownPrefix = nameOfOrder(order, prefix).slice(0, -String(order.document).length);
  return documentsNamedBy(text, ownPrefix).includes(order.document);
};
