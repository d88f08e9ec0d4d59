import { useNavigationState } from '@react-navigation/native';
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

/** A tab hears of the store's changes only once it is chosen, so that a download does not draw all five at once. */
export const QuietWhileHidden = ({ tabKey, children }: { tabKey: string; children: ReactNode }) => {
  const store = useAppStore();
  const [gate] = useState(() => gateOver(store));
  const isChosen = useNavigationState(({ routes, index }) => routes[index]?.key === tabKey);
  useLayoutEffect(() => gate.setOpen(isChosen), [gate, isChosen]);

  return <StoreProvider store={gate.store}>{children}</StoreProvider>;
};
