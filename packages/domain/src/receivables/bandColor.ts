import type { Band } from './documents';

// The later the debt, the further its colour is from the page's, so the order also reads in grey.
const BAND_COLORS = {
  light: { notDue: '#5B8FAD', credits: '#1B6B34', late: ['#D99A00', '#DD6410', '#B71C1C', '#5E0B1B'] },
  dark: { notDue: '#5B8FAD', credits: '#8AD6A0', late: ['#A9842B', '#E58A3C', '#FF8078', '#FFC9D3'] },
} as const;

/** One colour for a band on the phone and on the desk. The oldest bucket has the strongest, however many there are. */
export const bandColor = (band: Band, edges: readonly number[], scheme: keyof typeof BAND_COLORS): string => {
  const { late, ...named } = BAND_COLORS[scheme];
  if (typeof band !== 'number') return named[band];
  return late[Math.round((band / Math.max(1, edges.length)) * (late.length - 1))] ?? late[3];
};
