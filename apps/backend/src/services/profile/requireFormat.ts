import type { BatchKind } from '@sfr/domain';
import { findFormat, type FormatContext, listFormats } from '@sfr/exchange';

import { invalid } from '../../errors';

export const requireFormat = <Kind extends BatchKind>(kind: Kind, name: string, context: FormatContext) => {
  const format = findFormat(kind, name, context);
  if (format) return format;
  const known = listFormats(context.profile, kind).map((listed) => listed.name);
  throw invalid({ code: kind === 'orders' ? 'no_such_format' : 'no_such_payment_format', params: { name, known } });
};
