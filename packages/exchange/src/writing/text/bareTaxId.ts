const NIT_WEIGHTS = [41, 37, 29, 23, 19, 17, 13, 7, 3];

/** The check digit of a Colombian company's nine-digit NIT. */
const checkDigitOf = (nit: string): string => {
  const remainder = NIT_WEIGHTS.reduce((sum, weight, place) => sum + weight * Number(nit[place]), 0) % 11;
  return String(remainder < 2 ? remainder : 11 - remainder);
};

/** "NIT 900.123.456-7" as "900123456". With no hyphen, only a company's NIT that ends in its true check digit loses it. */
export const bareTaxId = (taxId: string): string => {
  const written = taxId.replace(/[\s.,]/g, '').replace(/^(NIT|CC):?/i, '');
  const hasCheckDigit = /^[89]\d{9}$/.test(written) && checkDigitOf(written) === written[9];
  return hasCheckDigit ? written.slice(0, -1) : written.replace(/-\d$/, '').replace(/-/g, '');
};
