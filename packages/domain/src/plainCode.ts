/** An access code or one-time code as it is compared: any letter case, dashes, spaces and look-alike letters read the same. */
export const plainCode = (typed: string): string =>
  typed
    .toUpperCase()
    .replace(/[\s\u2010-\u2015\u2212-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
