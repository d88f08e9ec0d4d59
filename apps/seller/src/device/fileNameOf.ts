import { foldText } from '@sfr/domain';

const MAX_STEM_LENGTH = 60;

/** A file name that is safe on any system, whatever a customer's name holds. */
export const fileNameOf = (title: string, extension: string): string => {
  const stem = foldText(title)
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_STEM_LENGTH)
    .replace(/^-|-$/g, '');
  return `${stem || 'document'}.${extension}`;
};
