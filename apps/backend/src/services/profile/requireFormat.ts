import { findFormat, type FormatContext, listFormats, type OrderFormat } from '@sfr/exchange';

import { invalid } from '../../errors';

export const requireFormat = (name: string, context: FormatContext): OrderFormat => {
  const format = findFormat(name, context);
  if (format) return format;
  const known = listFormats(context.profile).map((listed) => listed.name);
  throw invalid(`There is no format "${name}". Choose one of: ${known.join(', ')}`);
};
