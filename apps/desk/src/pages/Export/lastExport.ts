import { useEffect } from 'react';
import { useLocation } from 'react-router';

import { useCompany } from '../../hooks';

// Fixing what the check found leads away from an export. The way back leads to the same format, day and seller.

const useKey = () => `export of ${useCompany().id}`;

export const useRememberedExport = () => {
  const key = useKey();
  const { search } = useLocation();
  useEffect(() => sessionStorage.setItem(key, search), [key, search]);
};

export const useLastExport = (): string => `/export${sessionStorage.getItem(useKey()) ?? ''}`;
