import fc from 'fast-check';

import { editBetween, isSameValue, mergeEdit } from './edits';

const value = fc.constantFrom('a', 'b', 0, 1, null, [1, 2], [2, 1]);
const record = fc.record({ name: value, phone: value, limit: value });

describe('an edit', () => {
  it('carries only what changed, with what it was', () => {
    expect(editBetween({ name: 'Sol', phone: '1', area: null }, { name: 'Sol', phone: '2', area: '' })).toEqual({
      changes: { phone: '2' },
      base: { phone: '1' },
    });
  });

  it('tells a blank from zero and from no, and a list from a longer one', () => {
    expect([isSameValue(null, 0), isSameValue('', false), isSameValue([1], [1, null])]).toEqual([false, false, false]);
  });

  it('never replaces a value that its author has not seen, and loses none of its own unseen', () => {
    fc.assert(
      fc.property(record, record, record, (loaded, mine, stored) => {
        const { changes, base } = editBetween(loaded, mine);
        const { taken, clashes } = mergeEdit(stored, changes, base);
        const after = { ...stored, ...taken };
        for (const field of Object.keys(loaded)) {
          if (stored[field] !== loaded[field]) expect(after[field]).toBe(stored[field]);
          expect(clashes.includes(field)).toBe(mine[field] !== loaded[field] && after[field] !== mine[field]);
        }
      }),
    );
  });

  it('is taken whole from a program that names no base', () => {
    expect(mergeEdit({ name: 'Sol', phone: '1' }, { phone: '2' })).toEqual({ taken: { phone: '2' }, clashes: [] });
  });
});
