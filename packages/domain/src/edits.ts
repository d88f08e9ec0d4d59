/** For each field that a write changes, the value that its author started from. */
export type Base = Record<string, unknown>;

export interface Edit<Fields> {
  changes: Partial<Fields>;
  base: Base;
}

/** Compares what a field holds, lists and records included. Every kind of blank is the same. */
export const isSameValue = (one: unknown, other: unknown): boolean => {
  if (typeof one !== 'object' || typeof other !== 'object' || one === null || other === null) {
    return (one ?? '') === (other ?? '') || Object.is(one, other);
  }
  if (Array.isArray(one) && (!Array.isArray(other) || one.length !== other.length)) return false;
  return Object.keys({ ...one, ...other }).every((key) => isSameValue(Reflect.get(one, key), Reflect.get(other, key)));
};

/** What a write carries: only the fields that its author changed, each with the value that it started from. */
export const editBetween = <Fields extends object>(before: Fields, after: Fields): Edit<Fields> => {
  const changed = (Object.keys(after) as (keyof Fields)[]).filter((field) => !isSameValue(before[field], after[field]));
  return {
    changes: Object.fromEntries(changed.map((field) => [field, after[field]])) as Partial<Fields>,
    base: Object.fromEntries(changed.map((field) => [field, before[field] ?? null])),
  };
};

/**
 * The one rule for every form and upload. A change is taken if its field still holds the value that it started from.
 * Otherwise it clashes, and the stored value stands. A field with no base comes from a program that names none, and is
 * taken.
 */
export const mergeEdit = <Fields extends object>(
  stored: Fields,
  changes: Partial<Fields>,
  base: Base = {},
): { taken: Partial<Fields>; clashes: (keyof Fields & string)[] } => {
  const differing = (Object.keys(changes) as (keyof Fields & string)[]).filter(
    (field) => changes[field] !== undefined && !isSameValue(stored[field], changes[field]),
  );
  const clashes = differing.filter((field) => Object.hasOwn(base, field) && !isSameValue(stored[field], base[field]));
  const taken = differing.filter((field) => !clashes.includes(field)).map((field) => [field, changes[field]]);
  return { taken: Object.fromEntries(taken), clashes };
};
