import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { plainText } from '@sfr/messages';

import { conflict } from '../../errors';

export interface OutgoingFile {
  name: string;
  sha256: string;
  read: () => AsyncIterable<Uint8Array>;
}

const checksumOf = async (file: string): Promise<string> => {
  const hash = createHash('sha256');
  for await (const bytes of createReadStream(file)) hash.update(bytes);
  return hash.digest('hex');
};

const missingFrom = async (folder: string, files: readonly OutgoingFile[]): Promise<OutgoingFile[]> => {
  const missing: OutgoingFile[] = [];
  for (const file of files) {
    const target = path.join(folder, file.name);
    if (!existsSync(target)) missing.push(file);
    else if ((await checksumOf(target)) !== file.sha256) {
      throw conflict(
        'file_exists',
        plainText(`${target} exists with other content. Move it away, or choose another folder`),
      );
    }
  }
  return missing;
};

/** Makes the renames last, since the batch is recorded as delivered next. Windows cannot open a folder. */
const flushFolder = async (folder: string) => {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
};

/**
 * Writes files under hidden names and gives them their own once all are on disk, so that whatever watches the folder
 * never sees half a file. A file that is there already with the same bytes is left alone.
 */
export const writeToFolder = async (
  folder: string,
  files: readonly OutgoingFile[],
  beforeShowing?: () => Promise<void>,
) => {
  await mkdir(folder, { recursive: true });
  const staged = (await missingFrom(folder, files)).map((file) => ({
    file,
    draft: path.join(folder, `.${randomUUID()}.partial`),
  }));
  try {
    for (const { file, draft } of staged) await writeFile(draft, file.read(), { flush: true });
    await beforeShowing?.();
    for (const { file, draft } of staged) await rename(draft, path.join(folder, file.name));
    await flushFolder(folder);
  } catch (error) {
    for (const { draft } of staged) await rm(draft, { force: true });
    throw error;
  }
};
