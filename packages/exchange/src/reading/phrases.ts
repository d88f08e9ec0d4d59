import type { Coded, Message } from '@sfr/messages';

const MOST_LISTED = 10;

export const columnNamed = (name: string): Message => ({ code: 'column_name', params: { name } });

export const withCommas = (parts: Coded[]): Coded =>
  parts.reduce((one, other) => ({ code: 'both', params: { one, other } }));

/** The first few, and how many more there are. */
export const someOf = (items: string[] | Coded[]): Message => ({
  code: 'some_of',
  params: { listed: items.slice(0, MOST_LISTED), more: Math.max(0, items.length - MOST_LISTED) },
});
