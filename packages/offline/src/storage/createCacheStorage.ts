import { SECTION_SCHEMAS, stampsSchema } from '../cached/schemas';
import type { SectionName, Sections, Stamps } from '../cached/types';

import { jsonChunks } from './jsonChunks';
import type { WorkspaceKeys } from './keys';
import { FORMAT } from './migrations';
import { reading, readRecord, writeRecord, writing } from './records';
import type { KeyValueStorage } from './types';

export type SectionVersions = Partial<Record<SectionName, string>>;

/** The one record that says which chunks make up the current download. */
export interface Pointer {
  /** Missing in format 1, as is that of a section. */
  format?: number;
  stamps: Stamps;
  /** The server's version of each section, for asking only for what has changed. */
  versions: SectionVersions;
  chunks: Partial<Record<SectionName, { download: number; count: number; format?: number }>>;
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

  /** An earlier release dropped the fields that it did not know, so its versions are forgotten and all comes anew. */
  const readPointer = () =>
    reading(async (): Promise<Pointer | null> => {
      const pointer = await readRecord<Pointer>(storage, keys.pointer);
      if (!pointer || pointer.format === FORMAT) return pointer;
      return { ...pointer, stamps: stampsSchema.parse(pointer.stamps), versions: {} };
    });

  const readSections = (pointer: Pointer, names: readonly SectionName[], pause?: () => Promise<void>) =>
    reading(async () => {
      const sections: Partial<Record<SectionName, unknown[]>> = {};
      for (const name of names) {
        const chunks: unknown[][] = [];
        for (const key of keysOf(pointer, name)) {
          // A missing chunk is a failed read, and parsing '' throws.
          const rows = JSON.parse((await storage.getItem(key)) ?? '') as unknown[];
          chunks.push(pointer.chunks[name]?.format === FORMAT ? rows : (SECTION_SCHEMAS[name].parse(rows) ?? []));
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
      chunks[name] = { download, count, format: FORMAT };
    }
    return chunks;
  };

  const commit = async (current: Pointer | null, update: CacheUpdate, progress: Progress): Promise<void> => {
    const chunks = { ...current?.chunks, ...(await writeChunks(update, progress)) };
    const keptVersions = Object.entries(current?.versions ?? {}).filter(([name]) => !(name in update.sections));
    const versions = { ...Object.fromEntries(keptVersions), ...update.versions };
    const pointer: Pointer = { format: FORMAT, stamps: update.stamps, versions, chunks };
    await writeRecord(storage, keys.pointer, pointer);
  };

  const clear = () => writing(storage.removeItem(keys.pointer));

  return { readPointer, readSections, commit, clear, sweep };
};
