import { localDay, localNoon } from '@sfr/domain';

import type { DateFieldProps } from './DateFrame';

/** The pickers deal in moments: they get local noon, and their answer is read on the phone's own calendar. */
export const pickerProps = ({ value, min, max, onChange }: DateFieldProps) => ({
  mode: 'date' as const,
  value: localNoon(value),
  minimumDate: min === undefined ? undefined : localNoon(min),
  maximumDate: max === undefined ? undefined : localNoon(max),
  // Unlike `onChange`, this does not fire on cancel.
  onValueChange: (_event: unknown, moment: Date) => onChange(localDay(moment)),
});
