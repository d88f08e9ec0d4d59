import { batchesApi } from '@sfr/contract';
import type { Coded } from '@sfr/messages';
import { useState } from 'react';

import { failureOf, useDownloadUrl, useOfficeAction } from '../../api';

const KEEP_BLOB_MS = 60_000;

const fetchFile = async (url: string) => {
  const response = await fetch(url);
  if (!response.ok) throw await response.json();
  const name = /filename="?([^";]+)/.exec(response.headers.get('Content-Disposition') ?? '')?.[1] ?? '';
  return new File([await response.blob()], name);
};

const save = (file: File) => {
  const link = document.createElement('a');
  link.download = file.name;
  link.href = URL.createObjectURL(file);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_BLOB_MS);
};

export interface DownloadFault {
  /** The file is in the reader's downloads, and only the record of that is missing. */
  isSaved: boolean;
  why: Coded;
}

/** A plain link would not do: a batch counts as delivered only once the desk has every byte, and has said so. */
export const useBatchDownload = () => {
  const downloadUrl = useDownloadUrl();
  const acknowledge = useOfficeAction(batchesApi.acknowledge);
  const [isDownloading, setDownloading] = useState(false);

  /** The whole batch, or one file of it. Null when all went well. */
  const download = async (batch: number, file?: number): Promise<DownloadFault | null> => {
    const query = { willAcknowledge: true };
    let isSaved = false;
    setDownloading(true);
    try {
      save(
        await fetchFile(
          file === undefined
            ? downloadUrl(batchesApi.download, { params: { batch }, query })
            : downloadUrl(batchesApi.downloadFile, { params: { batch, file }, query }),
        ),
      );
      isSaved = true;
      await acknowledge({ params: { batch }, query: { file } });
      return null;
    } catch (error) {
      return { isSaved, why: error instanceof Error ? { code: 'desk_unreachable' } : failureOf(error).why };
    } finally {
      setDownloading(false);
    }
  };
  return { download, isDownloading };
};
