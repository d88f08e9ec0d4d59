import { startBrowser } from '../support/browser';
import { startProduct } from '../support/product';

import { takeDeskPictures } from './desk';
import { takePhonePictures } from './phone';
import { takeSpanishPictures } from './spanishPhone';

/** The phones upload nothing, so one demo serves all three. */
const takePictures = async () => {
  const product = await startProduct('demo');
  const browser = await startBrowser();
  try {
    await takeDeskPictures(browser, product);
    await takePhonePictures(browser, product.url);
    await takeSpanishPictures(browser, product.url);
  } finally {
    await browser.stop();
    await product.stop();
  }
};

void takePictures();
