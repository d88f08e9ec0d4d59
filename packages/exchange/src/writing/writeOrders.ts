import type { FrozenOrder } from './frozenOrder';
import type { FileLimits, FileWriter, FormatWriter } from './orderFormat';

export interface OrderFile {
  /** From 0. */
  index: number;
  name: string;
  mediaType: string;
}

/** A file's pieces come one after another, and joined they are its content. */
export interface FilePiece {
  file: OrderFile;
  bytes: Buffer;
  /** The orders that this piece adds to the file. */
  documents: number[];
  isLast: boolean;
}

interface OpenFile {
  file: OrderFile;
  writer: FileWriter;
  orders: number;
  rows: number;
  unwritten: FrozenOrder[];
}

const NO_LIMITS: FileLimits = { orders: Infinity, rows: Infinity, rowsOf: () => 0 };

const flush = (open: OpenFile): FilePiece => {
  const orders = open.unwritten.splice(0);
  const documents = orders.map((order) => order.document);
  return { file: open.file, bytes: open.writer.add(orders), documents, isLast: false };
};

const finish = async (open: OpenFile): Promise<FilePiece> => {
  const piece = flush(open);
  return { ...piece, bytes: Buffer.concat([piece.bytes, await open.writer.close()]), isLast: true };
};

/**
 * Writes pages of orders that have passed the format's check, holding one page at a time. A new file starts where the
 * next order would pass a limit, so no order is ever split. No orders give no files.
 */
export const writeOrders = async function* (
  format: FormatWriter,
  pages: AsyncIterable<readonly FrozenOrder[]> | Iterable<readonly FrozenOrder[]>,
  baseName: string,
): AsyncGenerator<FilePiece> {
  const limits = format.limits ?? NO_LIMITS;
  const start = (index: number, first: FrozenOrder): OpenFile => {
    // A name is chosen before it is known whether more files follow, so a format that can split always numbers them.
    const part = limits.orders === 1 ? first.document : String(index + 1).padStart(3, '0');
    const name = `${baseName}${format.limits ? `-${part}` : ''}.${format.extension}`;
    const file = { index, name, mediaType: format.mediaType };
    return { file, writer: format.openFile(), orders: 0, rows: 0, unwritten: [] };
  };

  let open: OpenFile | undefined;
  for await (const page of pages) {
    for (const order of page) {
      const rows = limits.rowsOf(order);
      if (open && (open.orders >= limits.orders || open.rows + rows > limits.rows)) {
        yield await finish(open);
        open = start(open.file.index + 1, order);
      }
      open ??= start(0, order);
      open.unwritten.push(order);
      open.orders += 1;
      open.rows += rows;
    }
    if (open) yield flush(open);
  }
  if (open) yield await finish(open);
};
