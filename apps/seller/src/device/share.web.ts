import { fileNameOf } from './fileNameOf';
import { printHtml } from './print';
import type * as native from './share';

/** A browser makes a PDF only through its print dialog. */
export const sharePdf: typeof native.sharePdf = async (_title, html) => {
  await printHtml(html);
};

export const shareCsv: typeof native.shareCsv = async (title, text) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  link.download = fileNameOf(title, 'csv');
  link.click();
  URL.revokeObjectURL(link.href);
};

/** Not every browser has a share sheet, and each has a clipboard. */
export const shareText: typeof native.shareText = async (text) => {
  await navigator.clipboard.writeText(text);
  return 'copied';
};
