import { type Base, mergeEdit } from '@sfr/domain';

import { conflict } from './errors';

/**
 * The changes to write over `stored`, which must have been read inside the same write. If someone else has changed one
 * of their fields, the whole edit is refused with the stored values, for its author to choose.
 */
export const takeEdit = <Fields extends object>(
  stored: Fields,
  changes: NoInfer<Partial<Fields>>,
  base: Base | undefined,
): Partial<Fields> => {
  const { taken, clashes } = mergeEdit(stored, changes, base);
  if (clashes.length === 0) return taken;
  throw conflict(
    'edit_clash',
    { code: 'edit_clash', params: { fields: clashes } },
    { stored: Object.fromEntries(clashes.map((field) => [field, stored[field] ?? null])) },
  );
};
