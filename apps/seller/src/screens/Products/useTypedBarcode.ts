import type { Product } from '@sfr/domain';
import { selectProductByBarcode, selectProductMatches } from '@sfr/offline';
import { Keyboard } from 'react-native';

import { useSnackbar } from '../../components';
import { useAppStore, useT } from '../../hooks';

import { productWords } from './words';

const CODE = /^\S*\d\S*$/;

/**
 * Handles Enter in a product search. A hardware scanner types a code and sends Enter, so whether or not the code is
 * known, the field is cleared and keeps the focus for the next scan.
 */
export const useTypedBarcode = (clearField: () => void, onProduct: (product: Product, barcode: string) => void) => {
  const t = useT();
  const store = useAppStore();
  const showMessage = useSnackbar();

  return (typed: string) => {
    const code = typed.trim();
    const product = selectProductByBarcode(store.getState(), code);
    const isUnknownCode = CODE.test(code) && selectProductMatches(store.getState(), code).length === 0;
    if (!product && !isUnknownCode) return Keyboard.dismiss();

    clearField();
    if (product) onProduct(product, code);
    else showMessage(t(productWords.unknownCode, { code }));
  };
};
