import type { FileLimits, FileWriter, FormatWriter } from './exportFormat';
import type { FrozenDocument } from './frozen';

export interface WrittenFile {
  /** From 0. */
  index: number;
  name: string;
  mediaType: string;
}

/** A file's pieces come one after another, and joined they are its content. */
export interface FilePiece {
  file: WrittenFile;
  bytes: Buffer;
  /** The documents that this piece adds to the file. */
  documents: number[];
  isLast: boolean;
}

interface OpenFile<Frozen> {
  file: WrittenFile;
  writer: FileWriter<Frozen>;
  documents: number;
  rows: number;
  unwritten: Frozen[];
}

const NO_LIMITS: FileLimits<unknown> = { documents: Infinity, rows: Infinity, rowsOf: () => 0 };

const flush = <Frozen extends FrozenDocument>(open: OpenFile<Frozen>): FilePiece => {
  const added = open.unwritten.splice(0);
  const documents = added.map(({ document }) => document);
  return { file: open.file, bytes: open.writer.add(added), documents, isLast: false };
};

const finish = async <Frozen extends FrozenDocument>(open: OpenFile<Frozen>): Promise<FilePiece> => {
  const piece = flush(open);
  return { ...piece, bytes: Buffer.concat([piece.bytes, await open.writer.close()]), isLast: true };
};

/**
 * Writes pages of documents that have passed the format's check, holding one page at a time. A new file starts where the
 * next one would pass a limit, so none is ever split. No documents give no files.
 */
export const writeFiles = async function* <Frozen extends FrozenDocument>(
  format: FormatWriter<Frozen>,
  pages: AsyncIterable<readonly Frozen[]> | Iterable<readonly Frozen[]>,
  baseName: string,
): AsyncGenerator<FilePiece> {
  const limits = format.limits ?? NO_LIMITS;
  const start = (index: number, first: Frozen): OpenFile<Frozen> => {
    // A name is chosen before it is known whether more files follow, so a format that can split always numbers them.
    const part = limits.documents === 1 ? first.document : String(index + 1).padStart(3, '0');
    const name = `${baseName}${format.limits ? `-${part}` : ''}.${format.extension}`;
    const file = { index, name, mediaType: format.mediaType };
    return { file, writer: format.openFile(), documents: 0, rows: 0, unwritten: [] };
  };

  let open: OpenFile<Frozen> | undefined;
  for await (const page of pages) {
    for (const document of page) {
      const rows = limits.rowsOf(document);
      if (open && (open.documents >= limits.documents || open.rows + rows > limits.rows)) {
        yield await finish(open);
        open = start(open.file.index + 1, document);
      }
      open ??= start(0, document);
      open.unwritten.push(document);
      open.documents += 1;
      open.rows += rows;
    }
    if (open) yield flush(open);
  }
  if (open) yield await finish(open);
};
