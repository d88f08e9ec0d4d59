const ZERO_PADDING_FORMAT = /<numFmt\s(?=[^<>]*\bnumFmtId="(\d+)")[^<>]*\bformatCode="(0{2,})"/g;
const CELL_STYLES = /<cellXfs\b.*?<\/cellXfs>/s;
const WHOLE_NUMBER_CELL = /<c\s([^<>]*)><v>(\d+)<\/v>/g;

/** For each cell style, by its number, how many digits it pads to. */
const paddingsOf = (styles: string): (number | undefined)[] => {
  const digitsByFormat = new Map([...styles.matchAll(ZERO_PADDING_FORMAT)].map(([, id, zeros]) => [id, zeros?.length]));
  const cellStyles = CELL_STYLES.exec(styles)?.[0].match(/<xf\b[^<>]*>/g) ?? [];
  return cellStyles.map((style) => digitsByFormat.get(/\bnumFmtId="(\d+)"/.exec(style)?.[1]));
};

/**
 * People keep the code 007 in Excel as the number 7 with the format "000". The reader ignores formats, so such cells
 * are handed to it as the text that their author sees.
 */
export const withPaddedNumbersAsText = (sheet: string, styles: string): string => {
  const paddings = paddingsOf(styles);
  if (!paddings.some(Boolean)) return sheet;

  return sheet.replace(WHOLE_NUMBER_CELL, (cell, attributes: string, number: string) => {
    const digits = paddings[Number(/\bs="(\d+)"/.exec(attributes)?.[1] ?? 0)];
    const untyped = attributes.replace(/\bt="n"/, '');
    if (digits === undefined || /\bt="/.test(untyped)) return cell;
    return `<c ${untyped} t="str"><v>${number.padStart(digits, '0')}</v>`;
  });
};
