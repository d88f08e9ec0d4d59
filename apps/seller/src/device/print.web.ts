import type * as native from './print';

export const canChoosePrinter = false;
export const chosenPrinter: typeof native.chosenPrinter = async () => null;
export const choosePrinter: typeof native.choosePrinter = async () => null;
export const forgetPrinter: typeof native.forgetPrinter = async () => undefined;

const FRAME_ID = 'print-frame';

/**
 * expo-print's web version prints the screen and ignores `html`, so the page goes in a frame of its own. The frame
 * stays until the next print, since some browsers return from `print()` while they still need it.
 */
export const printHtml: typeof native.printHtml = (html) =>
  new Promise((resolve) => {
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = FRAME_ID;
    frame.tabIndex = -1;
    frame.setAttribute('aria-hidden', 'true');
    frame.setAttribute('sandbox', 'allow-modals allow-same-origin');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.srcdoc = html;
    frame.onload = () => {
      frame.contentWindow?.print();
      resolve('printed');
    };
    document.body.append(frame);
  });
