import { filterProducts, NO_FILTER, type Product, PRODUCT_BLOCK_MESSAGES } from '@sfr/domain';
import { selectOrderableMatches, selectOrderOffers, selectUsualProducts, stepLine } from '@sfr/offline';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { type MoveKey, useSnackbar } from '../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useSettledQuery, useT } from '../../hooks';

import type { PadActions } from './components/PadRow';
import { useReportedEdit } from './useReportedEdit';
import { lineWords } from './words';

export type EditorView = 'lines' | 'usual' | 'catalogue';

/** Once a result is used, the field empties for the next product, and the results stay until the next letter. */
const useProductSearch = () => {
  const [{ typed, used }, setSearch] = useState({ typed: '', used: '' });
  const query = useSettledQuery(typed) || used;
  const type = useCallback((text: string) => setSearch((search) => ({ typed: text, used: text && search.used })), []);
  const markUsed = useCallback(
    () => setSearch((search) => (search.typed ? { typed: '', used: search.typed } : search)),
    [],
  );
  return { typed, query, type, markUsed };
};

/** What the editor lists, and what its rows and keypad do. */
export const usePad = (orderId: string, customerId: string, startsEmpty: boolean) => {
  const t = useT();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showMessage = useSnackbar();
  const report = useReportedEdit();
  const { typed, query, type, markUsed } = useProductSearch();
  const [chosenView, setChosenView] = useState<EditorView | null>(startsEmpty ? null : 'lines');
  const [filter, setFilter] = useState(NO_FILTER);
  const [typing, setTyping] = useState<{ product: Product } | null>(null);

  const usual = useAppSelector((state) => selectUsualProducts(state, customerId));
  const offerOf = useAppSelector((state) => selectOrderOffers(state, orderId));
  const view = query === '' ? (chosenView ?? (usual.products.length > 0 ? 'usual' : 'lines')) : 'results';
  const matches = useAppSelector((state) =>
    view === 'results' || view === 'catalogue' ? selectOrderableMatches(state, query) : usual.products,
  );
  const products = useMemo(
    () => (view === 'catalogue' ? filterProducts(matches, filter) : matches),
    [view, matches, filter],
  );

  const actions = useMemo(
    (): PadActions => ({
      open: ({ id: productId, name }) => {
        const { block } = offerOf(productId);
        if (block) return showMessage(t(lineWords.blocked, { product: name, why: PRODUCT_BLOCK_MESSAGES[block] }));
        Keyboard.dismiss();
        markUsed();
        setTyping(null);
        navigation.navigate('OrderLine', { orderId, productId });
      },
      type: (product) => {
        Keyboard.dismiss();
        markUsed();
        setTyping({ product });
      },
      step: ({ id: productId }, by) => {
        markUsed();
        setTyping(null);
        report(dispatch(stepLine({ orderId, productId, by })));
      },
    }),
    [dispatch, markUsed, navigation, offerOf, orderId, report, showMessage, t],
  );

  const search = useCallback(
    (text: string) => {
      setTyping(null);
      type(text);
    },
    [type],
  );

  const show = useCallback(
    (next: EditorView) => {
      search('');
      setChosenView(next);
    },
    [search],
  );

  const move = (key: MoveKey) => {
    const index = products.findIndex(({ id }) => id === typing?.product.id);
    const onwards = key === 'next' ? products.slice(index + 1) : products.slice(0, index).reverse();
    const product = onwards.find(({ id }) => offerOf(id).block === null);
    if (key === 'hide') setTyping(null);
    else if (product) setTyping({ product });
  };

  return {
    view,
    show,
    typed,
    query,
    search,
    filter,
    setFilter,
    matches,
    products,
    usual,
    typing,
    move,
    actions,
  } as const;
};
