import type { Wording } from '@sfr/messages';
import { useMemo } from 'react';

import { useSnackbar } from '../components';
import { printHtml, shareCsv, sharePdf, shareText } from '../device';
import { useT } from '../hooks';

import { printingWords } from './words';

/** Printing and sharing that never throw: a failure is shown to the seller. */
export const usePrinting = () => {
  const t = useT();
  const show = useSnackbar();

  return useMemo(() => {
    const saying = (words: Wording) => () => show(t(words));
    const notShared = saying(printingWords.notShared);
    return {
      /** True unless it failed or was cancelled. */
      print: async (html: string) => (await printHtml(html).catch(saying(printingWords.notPrinted))) === 'printed',
      sharePdf: (title: string, html: string) => sharePdf(title, html).catch(notShared),
      shareCsv: (title: string, text: string) => shareCsv(title, text).catch(notShared),
      shareText: async (text: string) => {
        if ((await shareText(text).catch(notShared)) === 'copied') show(t(printingWords.copied));
      },
    };
  }, [show, t]);
};
