import { useEffect, useState } from 'react';

import { watchConnection } from './connectivity';

/** Null while the phone does not know. */
export const useIsConnected = (): boolean | null => {
  const [isConnected, setIsConnected] = useState<boolean | null>(null);
  useEffect(() => watchConnection(setIsConnected), []);
  return isConnected;
};
