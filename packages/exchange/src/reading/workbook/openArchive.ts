import { IMPORT_LIMITS } from '@sfr/contract';
import { SaxesParser } from 'saxes';
import { type Entry, fromBufferPromise } from 'yauzl';

import { megabytesOf } from '../sheet';
import { UnreadableFile } from '../UnreadableFile';

/** No cell, formula or tag is anywhere near this long, and the parser holds each one whole. */
const LONGEST_TOKEN = 4 * 1024 * 1024;
const DEEPEST_NESTING = 100;

export type Attributes = Partial<Record<string, string>>;

/** Elements are named without their prefix. `close` gets the text since the last tag. */
export interface XmlListener {
  open?: (name: string, attributes: Attributes) => void;
  close?: (name: string, text: string) => void;
  isDone?: () => boolean;
}

export type ReadPart = (path: string, listener: XmlListener) => Promise<void>;

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

const parse = async (chunks: AsyncIterable<string>, { open, close, isDone }: XmlListener): Promise<void> => {
  const parser = new SaxesParser({ position: false, xmlns: false });
  let text = '';
  let depth = 0;
  let sinceTag = 0;
  parser.on('text', (more) => (text += more));
  parser.on('cdata', (more) => (text += more));
  parser.on('opentag', ({ name, attributes }) => {
    if (++depth > DEEPEST_NESTING) throw new Error('Elements nest too deeply');
    open?.(localName(name), attributes);
    text = '';
    sinceTag = 0;
  });
  parser.on('closetag', ({ name }) => {
    depth -= 1;
    close?.(localName(name), text);
  });

  for await (const chunk of chunks) {
    sinceTag += chunk.length;
    if (sinceTag > LONGEST_TOKEN) throw new Error('An element is too long');
    parser.write(chunk);
    if (isDone?.()) return;
  }
  parser.close();
};

/** Reads the XML parts of a workbook as streams, so that none is ever held whole. A missing part reads as empty. */
export const openArchive = async (bytes: Buffer): Promise<ReadPart> => {
  const archive = await fromBufferPromise(bytes, { lazyEntries: true });
  const parts = new Map<string, Entry>();
  let size = 0;
  for await (const entry of archive.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    parts.set(entry.fileName.toLowerCase(), entry);
    // The library stops at the size that an entry declares, so a workbook gains nothing by lying about it.
    size += entry.uncompressedSize;
  }
  if (size > IMPORT_LIMITS.unpackedBytes) {
    const megabytes = megabytesOf(IMPORT_LIMITS.unpackedBytes);
    throw new UnreadableFile({ code: 'workbook_too_large', params: { megabytes } }, true);
  }

  return async (path, listener) => {
    const entry = parts.get(path.toLowerCase());
    if (entry) await parse((await archive.openReadStreamPromise(entry)).setEncoding('utf8'), listener);
  };
};
