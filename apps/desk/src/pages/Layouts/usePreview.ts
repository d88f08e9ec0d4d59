import { type Layout, layoutSchema, layoutsApi } from '@sfr/contract';
import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';

import { useOfficeQuery } from '../../api';
import { useT } from '../../hooks';

import { layoutOf, type LayoutValues } from './layoutForm';
import { layoutWords } from './words';

const TYPING_PAUSE_MS = 200;

/** The preview of the form's layout. While the form has a mistake, it stays on the last layout that had none. */
export const usePreview = () => {
  const t = useT();
  const { values, initialValues } = useFormikContext<LayoutValues>();
  const [shown, setShown] = useState<{ layout: Layout | null; isBehind: boolean }>({ layout: null, isBehind: false });
  // Confirmed codes are kept under the saved name.
  const name = initialValues.name || t(layoutWords.unnamed);

  useEffect(() => {
    const timer = setTimeout(() => {
      const { data } = layoutSchema.safeParse({ ...layoutOf(values), name });
      setShown((last) => ({ layout: data ?? last.layout, isBehind: !data }));
    }, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [values, name]);

  const preview = useOfficeQuery(layoutsApi.preview, shown.layout && { body: shown.layout });
  return { kind: values.kind, preview, isBehind: shown.isBehind };
};
