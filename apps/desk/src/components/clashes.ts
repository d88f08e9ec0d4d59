import { type Base, editBetween, isSameValue } from '@sfr/domain';
import { createContext, use, useEffect } from 'react';

/** A field that someone else changed while the form was open. */
export interface Clash {
  field: string;
  stored: unknown;
  mine: unknown;
  keeps: 'stored' | 'mine' | null;
}

/** How a clash names a field and shows its values. */
export interface FieldLook {
  label: string;
  describe?: (value: never) => string;
}

interface Clashes {
  clashes: Clash[];
  choose: (field: string, keeps: Clash['keeps']) => void;
  looks: Map<string, FieldLook>;
}

export const ClashContext = createContext<Clashes>({ clashes: [], choose: () => undefined, looks: new Map() });

/** The kit's fields call this. A form calls it for a value that has no field of its own, such as a list. */
export const useFieldLook = (name: string, look: FieldLook) => {
  const { looks } = use(ClashContext);
  useEffect(() => void looks.set(name, look));
};

/** The body of a write: the fields that changed and their `base`, after the choices made about earlier clashes. */
export const editToSend = <Fields extends object>(before: Fields, after: Fields, clashes: Clash[]) => {
  const settled = clashes.filter(({ field, mine, keeps }) => keeps && isSameValue(Reflect.get(after, field), mine));
  const storedIn = (some: Clash[]) => Object.fromEntries(some.map(({ field, stored }) => [field, stored]));
  const { changes, base } = editBetween(
    { ...before, ...storedIn(settled) },
    { ...after, ...storedIn(settled.filter(({ keeps }) => keeps === 'stored')) },
  );
  return { ...changes, base } as Partial<Fields> & { base: Base };
};
