import { toBuffer } from 'bwip-js/node';
import type { Page } from 'playwright-core';

const FRAMES_IN_VIEW = 5;

/** A camera that films a canvas, on which a test can hold up a label. Call this before the app loads. */
export const fitCamera = (page: Page) =>
  page.addInitScript(`{
    const view = Object.assign(document.createElement('canvas'), { width: 480, height: 320 }).getContext('2d');
    const askForCamera = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      for (const track of (await askForCamera(wanted)).getTracks()) track.stop();
      const stream = view.canvas.captureStream();
      const filming = setInterval(() => {
        if (!stream.active) clearInterval(filming);
        view.fillStyle = 'lightgrey';
        view.fillRect(0, 0, 480, 320);
        if (window.labelInView) view.drawImage(window.labelInView, 60, 50);
      }, 50);
      return stream;
    };
    // The decoder copies each frame that it reads.
    const { getImageData } = OffscreenCanvasRenderingContext2D.prototype;
    OffscreenCanvasRenderingContext2D.prototype.getImageData = function (...area) {
      window.framesRead += 1;
      return getImageData.apply(this, area);
    };
  }`);

/** Holds a printed EAN-13 or EAN-8 label before the open scanner, for a few frames. */
export const showBarcode = async (page: Page, code: string) => {
  const label = await toBuffer({ bcid: code.length === 8 ? 'ean8' : 'ean13', text: code, scale: 3, includetext: true });
  await page.evaluate(`(async () => {
    window.labelInView = await createImageBitmap(new Blob([new Uint8Array([${label.join()}])]));
    window.framesRead = 0;
  })()`);
  await page.waitForFunction((frames) => Reflect.get(window, 'framesRead') >= frames, FRAMES_IN_VIEW);
  await page.evaluate('window.labelInView = null');
};
