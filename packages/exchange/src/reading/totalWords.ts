import { foldText } from '@sfr/domain';

const TOTAL = '(?:sub ?-?)?tota(?:l|ls|les)|sum|suma|sumas';
const WHOLE = 'grand|gran|general|report|overall|cartera|informe|reporte';

const ANY_TOTAL = new RegExp(`^(?:${TOTAL})\\b|\\b(?:${TOTAL})\\W*$`);
const BARE_TOTAL = /^(?:totals?|totales|sum|sumas?)(?: due| outstanding| ?\([a-z$]{1,4})?\W*$/;
const GRAND_TOTAL = new RegExp(`^(?:(?:${WHOLE}) (?:${TOTAL})|(?:${TOTAL}) (?:${WHOLE}))\\W*$`);

/** "Total for 31 to 60 days", "Subtotal", "Acme total". A customer can be called this too. */
export const mentionsTotal = (label: string): boolean => ANY_TOTAL.test(foldText(label));

/** "Total" and nothing more, which may close a group or the whole table. */
export const isBareTotal = (label: string): boolean => BARE_TOTAL.test(foldText(label));

export const isGrandTotal = (label: string): boolean => GRAND_TOTAL.test(foldText(label));
