import { useIsFocused } from '@react-navigation/native';
import type { SellerStore } from '@sfr/offline';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { useAppStore } from '../hooks';

const gateOver = (store: SellerStore) => {
  const listeners = new Set<() => void>();
  let isOpen = true;

  const subscribe = (listener: () => void) => {
    const unsubscribe = store.subscribe(() => isOpen && listener());
    listeners.add(listener);
    return () => {
      unsubscribe();
      listeners.delete(listener);
    };
  };
  const setOpen = (open: boolean) => {
    isOpen = open;
    if (open) for (const listener of listeners) listener();
  };
  return { store: { ...store, subscribe }, setOpen };
};

/** A tab hears of the store's changes only once it is in view, so neither a download nor an edit draws it unseen. */
export const QuietWhileHidden = ({ children }: { children: ReactNode }) => {
  const store = useAppStore();
  const [gate] = useState(() => gateOver(store));
  const isInView = useIsFocused();
  useLayoutEffect(() => gate.setOpen(isInView), [gate, isInView]);

  return <StoreProvider store={gate.store}>{children}</StoreProvider>;
};
