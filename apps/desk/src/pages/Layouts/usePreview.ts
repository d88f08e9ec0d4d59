import { type Layout, layoutSchema, layoutsApi } from '@sfr/contract';
import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';

import { useOfficeQuery } from '../../api';

import { layoutOf, type LayoutValues } from './layoutForm';

const TYPING_PAUSE_MS = 200;
const UNNAMED = 'This layout';

/** The preview of the form's layout. While the form has a mistake, it stays on the last layout that had none. */
export const usePreview = () => {
  const { values, initialValues } = useFormikContext<LayoutValues>();
  const [shown, setShown] = useState<{ layout: Layout | null; isBehind: boolean }>({ layout: null, isBehind: false });
  // Confirmed codes are kept under the saved name.
  const name = initialValues.name || UNNAMED;

  useEffect(() => {
    const timer = setTimeout(() => {
      const { data } = layoutSchema.safeParse({ ...layoutOf(values), name });
      setShown((last) => ({ layout: data ?? last.layout, isBehind: !data }));
    }, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [values, name]);

  const preview = useOfficeQuery(layoutsApi.preview, shown.layout && { body: shown.layout });
  return { preview, isBehind: shown.isBehind };
};
