import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { fileNameOf } from './fileNameOf';
import { oneSheetAtATime } from './oneSheetAtATime';
import { PAGE_MARGINS } from './print';

// iOS shows a sheet over the dialog that opened it, and closes the sheet with it: close the dialog afterwards.

/** The title names the file, which the receiver sees. */
export const sharePdf = async (title: string, html: string): Promise<void> => {
  await oneSheetAtATime(async () => {
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
    const file = new File(Paths.cache, fileNameOf(title, 'pdf'));
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { dialogTitle: title, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  });
};

export const shareCsv = async (title: string, text: string): Promise<void> => {
  await oneSheetAtATime(async () => {
    const file = new File(Paths.cache, fileNameOf(title, 'csv'));
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { dialogTitle: title, mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  });
};

/** It holds up no other sheet: iOS never answers when the seller picks an app and then cancels in it. */
export const shareText = async (message: string): Promise<'shared' | 'copied'> => {
  await Share.share({ message });
  return 'shared';
};
