import type { Cell, ImportColumn } from '@sfr/contract';
import { type CustomerStatus, type DocumentKind, type Weekday } from '@sfr/domain';
import { customerStatusWords, documentKindWords, weekdayWords } from '@sfr/messages';

import { kitWords } from '../../components';
import { useFormats, useT } from '../../hooks';

/** How a value of an import column reads. A blank is the empty text. */
export const useCellText = () => {
  const t = useT();
  const formats = useFormats();

  return (column: ImportColumn | undefined, cell: Cell | undefined): string => {
    if (cell === null || cell === undefined) return '';
    switch (column?.type) {
      case 'number':
        if (column.decimals === null) return String(cell);
        return column.isMoney ? formats.price(Number(cell)) : formats.number(Number(cell));
      case 'day':
        return formats.day(String(cell));
      case 'weekday':
        return t(weekdayWords[cell as Weekday]);
      case 'flag':
        return t(cell ? kitWords.yes : kitWords.no);
      case 'documentKind':
        return t(documentKindWords[cell as DocumentKind]);
      case 'choice':
        return t(customerStatusWords[cell as CustomerStatus]);
      default:
        return String(cell);
    }
  };
};
