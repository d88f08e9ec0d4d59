import {
  type FileSettings,
  IMPORT_LIMITS,
  type ImportKind,
  type ImportResult,
  importResultSchema,
  importsApi,
} from '@sfr/contract';
import type { Coded, Message } from '@sfr/messages';
import { useRef, useState } from 'react';

import { failureOf, useOfficeJob } from '../../api';

export interface DraftSettings extends Omit<FileSettings, 'map' | 'force'> {
  /** The headings that the user chose, by column. */
  headings?: Record<string, string>;
}

export interface Draft {
  file: File;
  settings: DraftSettings;
  preview?: ImportResult;
  failure?: Coded;
  isReading?: boolean;
}

const TOO_LARGE: Message = { code: 'file_too_large', params: { megabytes: IMPORT_LIMITS.fileBytes / 1024 / 1024 } };

/** A chosen file on its way in: previewed again whenever a setting changes, and imported as it was last previewed. */
export const useImportDraft = (kind: ImportKind) => {
  const previewing = useOfficeJob(importsApi.preview, importResultSchema);
  const importing = useOfficeJob(importsApi.importFile, importResultSchema);
  const [draft, setDraft] = useState<Draft | null>(null);
  const [imported, setImported] = useState<ImportResult | null>(null);
  const turn = useRef(0);

  const inputOf = ({ file, settings: { headings = {}, ...settings } }: Draft, force = false) => {
    const map = Object.entries(headings).map(([column, heading]) => `${column}=${heading}`);
    return { params: { kind }, query: { ...settings, map, force, name: file.name }, body: file };
  };

  const read = async ({ file, settings, preview }: Draft) => {
    const ownTurn = ++turn.current;
    setImported(null);
    if (file.size > IMPORT_LIMITS.fileBytes) return setDraft({ file, settings, failure: TOO_LARGE });

    setDraft({ file, settings, preview, isReading: true });
    const outcome = await previewing.run(inputOf({ file, settings })).then(
      (result) => ({ preview: result }),
      (error) => ({ failure: failureOf(error).why }),
    );
    if (ownTurn === turn.current) setDraft({ file, settings, ...outcome });
  };

  const confirm = async (force: boolean) => {
    if (!draft) return;
    try {
      setImported(await importing.run(inputOf(draft, force)));
      setDraft(null);
    } catch (error) {
      // The data changed since the preview, or the server was lost. A refusal brings the new preview with it.
      const { why, details } = failureOf(error);
      const preview = importResultSchema.safeParse(details).data;
      setDraft(preview ? { ...draft, preview } : { ...draft, failure: why });
    }
  };

  return {
    draft,
    imported,
    progress: importing.progress ?? (draft?.isReading ? previewing.progress : null),
    isImporting: importing.progress !== null,
    choose: (file: File) => void read({ file, settings: {} }),
    change: (changes: DraftSettings) => draft && void read({ ...draft, settings: { ...draft.settings, ...changes } }),
    confirm,
    discard: () => {
      turn.current += 1;
      setDraft(null);
    },
  };
};
