import DateTimePicker from '@react-native-community/datetimepicker';

import { useT } from '../../hooks';
import { useColors } from '../../theme';

import { type DateFieldProps, DateFrame } from './DateFrame';
import { pickerProps } from './pickerProps';

export const DateField = (props: DateFieldProps) => {
  const t = useT();
  const colors = useColors();

  return (
    <DateFrame label={props.label}>
      <DateTimePicker
        display="compact"
        locale={t.language}
        accentColor={colors.primary}
        aria-label={props.label}
        {...pickerProps(props)}
      />
    </DateFrame>
  );
};
