import type { SectionName, Sections, Stamps } from '../cached/types';

import { jsonChunks } from './jsonChunks';
import type { WorkspaceKeys } from './keys';
import { reading, readRecord, writeRecord, writing } from './records';
import type { KeyValueStorage } from './types';

export type SectionVersions = Partial<Record<SectionName, string>>;

/** The one record that says which chunks make up the current download. */
export interface Pointer {
  stamps: Stamps;
  /** The server's version of each section, for asking only for what has changed. */
  versions: SectionVersions;
  chunks: Partial<Record<SectionName, { download: number; count: number }>>;
}

export interface CacheUpdate {
  /** Names the new chunks, so it must never repeat. */
  download: number;
  stamps: Stamps;
  /** Those left out stay as they are. */
  sections: Partial<Sections>;
  versions: SectionVersions;
}

type Progress = (done: number, total: number) => Promise<void>;

export type CacheStorage = ReturnType<typeof createCacheStorage>;

/** A download is written beside the current one, and replaces it in one write of the pointer. */
export const createCacheStorage = (storage: KeyValueStorage, keys: WorkspaceKeys) => {
  const chunkKey = (download: number, name: SectionName, index: number) => `${keys.chunks}${download}/${name}/${index}`;

  const keysOf = (pointer: Pointer, name: SectionName) => {
    const { download = 0, count = 0 } = pointer.chunks[name] ?? {};
    return Array.from({ length: count }, (_, index) => chunkKey(download, name, index));
  };

  const readPointer = () => readRecord<Pointer>(storage, keys.pointer);

  const readSections = (pointer: Pointer, names: readonly SectionName[], pause?: () => Promise<void>) =>
    reading(async () => {
      const sections: Partial<Record<SectionName, unknown[]>> = {};
      for (const name of names) {
        const chunks: unknown[][] = [];
        for (const key of keysOf(pointer, name)) {
          // A missing chunk is a failed read, and parsing '' throws.
          chunks.push(JSON.parse((await storage.getItem(key)) ?? ''));
          await pause?.();
        }
        sections[name] = ([] as unknown[]).concat(...chunks);
      }
      return sections as Partial<Sections>;
    });

  const removeUnusedChunks = async () => {
    const pointer = await readPointer();
    const names = Object.keys(pointer?.chunks ?? {}) as SectionName[];
    const inUse = new Set(names.flatMap((name) => (pointer ? keysOf(pointer, name) : [])));
    const unused = (await storage.getAllKeys()).filter((key) => key.startsWith(keys.chunks) && !inUse.has(key));
    if (unused.length > 0) await storage.multiRemove(unused);
  };

  /** Leftovers only take room, and the next sweep finds them again, so a failure here is not one of the caller's. */
  const sweep = () => removeUnusedChunks().catch(() => undefined);

  const writeChunks = async ({ download, sections }: CacheUpdate, progress: Progress) => {
    const entries = Object.entries(sections) as [SectionName, unknown[]][];
    const total = entries.reduce((sum, [, rows]) => sum + rows.length, 0);
    const chunks: Pointer['chunks'] = {};
    let done = 0;
    for (const [name, rows] of entries) {
      let count = 0;
      for (const { json, rowCount } of jsonChunks(rows)) {
        await writing(storage.setItem(chunkKey(download, name, count), json));
        count += 1;
        done += rowCount;
        await progress(done, total);
      }
      chunks[name] = { download, count };
    }
    return chunks;
  };

  const commit = async (current: Pointer | null, update: CacheUpdate, progress: Progress): Promise<void> => {
    const chunks = { ...current?.chunks, ...(await writeChunks(update, progress)) };
    const keptVersions = Object.entries(current?.versions ?? {}).filter(([name]) => !(name in update.sections));
    const versions = { ...Object.fromEntries(keptVersions), ...update.versions };
    await writeRecord(storage, keys.pointer, { stamps: update.stamps, versions, chunks } satisfies Pointer);
  };

  const clear = () => writing(storage.removeItem(keys.pointer));

  return { readPointer, readSections, commit, clear, sweep };
};
