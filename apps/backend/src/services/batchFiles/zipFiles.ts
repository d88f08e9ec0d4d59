import { type Day, localNoon } from '@sfr/domain';
import { Zip, ZipDeflate } from 'fflate';

import type { OutgoingFile } from './writeToFolder';

/** What the zip format can count without its 64-bit extension. */
export const ZIP_LIMITS = { files: 65_535, bytes: 2 ** 32 - 1 };

/** Streams files as one zip. They are all dated `day`, so that the same files always give the same bytes. */
export const zipFiles = async function* (files: readonly OutgoingFile[], day: Day): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    output.push(bytes);
  });
  for (const file of files) {
    const entry = new ZipDeflate(file.name, { level: 1 });
    entry.mtime = localNoon(day);
    zip.add(entry);
    for await (const bytes of file.read()) {
      entry.push(bytes);
      yield* output.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* output.splice(0);
};
