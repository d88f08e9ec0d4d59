import { sql as fragment } from 'kysely';

/** The value for `orders.exportedName`: the name that an order has already, and else its name under this prefix. */
export const keptName = (prefix: string) =>
  fragment<string>`coalesce("exportedName", ${prefix} || cast(document as text))`;
