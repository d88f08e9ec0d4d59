/** A place in a company's changes: a write's number, and the last key read among the rows of that write. */
export interface Cursor {
  writeNumber: number;
  key: string;
}

export const readCursor = (text: string): Cursor => {
  const [writeNumber, ...key] = text.split('.');
  return { writeNumber: Number(writeNumber), key: key.join('.') };
};

export const writeCursor = ({ writeNumber, key }: Cursor): string => `${writeNumber}.${key}`;
