import { useMemo } from 'react';

import { useSnackbar } from '../components';
import { printHtml, shareCsv, sharePdf } from '../device';

/** Printing and sharing that never throw: a failure is shown to the seller. */
export const usePrinting = () => {
  const show = useSnackbar();

  return useMemo(() => {
    const failedTo = (verb: string) => (error: unknown) => {
      show(`Could not ${verb}. ${error instanceof Error ? error.message : 'Try again.'}`);
    };
    return {
      /** True unless it failed or was cancelled. */
      print: async (html: string) => (await printHtml(html).catch(failedTo('print'))) === 'printed',
      sharePdf: (title: string, html: string) => sharePdf(title, html).catch(failedTo('share the PDF')),
      shareCsv: (title: string, text: string) => shareCsv(title, text).catch(failedTo('share the file')),
    };
  }, [show]);
};
