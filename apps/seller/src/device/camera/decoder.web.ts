import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import decoderAddress from 'zxing-wasm/reader/zxing_reader.wasm';

// Few browsers have a decoder, and this one would otherwise be fetched from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderAddress } });

export const decoder = new BarcodeDetector({
  formats: ['ean_13', 'ean_8', 'upc_a', 'upc_e', 'itf', 'code_128', 'code_39'],
});
