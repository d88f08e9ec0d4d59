/** A place in a company's changes: a write's position, and the last key read among the rows of that write. */
export interface Cursor {
  position: number;
  key: string;
}

export const readCursor = (text: string): Cursor => {
  const [position, ...key] = text.split('.');
  return { position: Number(position), key: key.join('.') };
};

export const writeCursor = ({ position, key }: Cursor): string => `${position}.${key}`;
