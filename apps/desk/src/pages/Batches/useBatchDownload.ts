import { batchesApi } from '@sfr/contract';
import { useState } from 'react';

import { useDownloadUrl } from '../../api';
import { officeApi } from '../../api/officeApi';
import { useNotify } from '../../hooks';
import { useDeskDispatch } from '../../store';

const KEEP_BLOB_MS = 60_000;

const save = async (url: string) => {
  const response = await fetch(url);
  if (!response.ok) throw await response.json();
  const link = document.createElement('a');
  link.download = /filename="?([^";]+)/.exec(response.headers.get('Content-Disposition') ?? '')?.[1] ?? '';
  link.href = URL.createObjectURL(await response.blob());
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_BLOB_MS);
};

/** A plain link would not do: a download marks the batch as delivered, and the page must show that, or the failure. */
export const useBatchDownload = () => {
  const downloadUrl = useDownloadUrl();
  const dispatch = useDeskDispatch();
  const notify = useNotify();
  const [isDownloading, setDownloading] = useState(false);

  /** The whole batch, or one file of it. */
  const download = async (batch: number, file?: number) => {
    setDownloading(true);
    await save(
      file === undefined
        ? downloadUrl(batchesApi.download, { params: { batch } })
        : downloadUrl(batchesApi.downloadFile, { params: { batch, file } }),
    ).catch(notify.failure);
    setDownloading(false);
    dispatch(officeApi.util.invalidateTags(['everything']));
  };
  return { download, isDownloading };
};
