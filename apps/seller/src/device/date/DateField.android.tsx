import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../components';
import { useFormats } from '../../hooks';
import { SPACE } from '../../theme';

import { type DateFieldProps, DateFrame } from './DateFrame';
import { pickerProps } from './pickerProps';

/** Android's picker is opened by a call, since as a component it opens again at every render. */
export const DateField = (props: DateFieldProps) => {
  const shown = useFormats().day(props.value);

  return (
    <DateFrame label={props.label}>
      <Touchable
        aria-label={`${props.label}: ${shown}`}
        onPress={() => DateTimePickerAndroid.open(pickerProps(props))}
        style={styles.button}
      >
        <Text style={styles.day}>{shown}</Text>
        <Icon name="calendar-blank-outline" size={20} />
      </Touchable>
    </DateFrame>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.md },
  day: { flex: 1 },
});
