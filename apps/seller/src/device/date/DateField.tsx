import DateTimePicker from '@react-native-community/datetimepicker';

import { useColors } from '../../theme';

import { type DateFieldProps, DateFrame } from './DateFrame';
import { pickerProps } from './pickerProps';

export const DateField = (props: DateFieldProps) => {
  const colors = useColors();

  return (
    <DateFrame label={props.label}>
      <DateTimePicker display="compact" accentColor={colors.primary} aria-label={props.label} {...pickerProps(props)} />
    </DateFrame>
  );
};
