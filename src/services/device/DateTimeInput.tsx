import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '../../components/common/Button';
import { useColors } from '../../styles/theme';
import type { DateTimeInputProps } from '../types';

export function DateTimeInput({ label, onChange, ...props }: DateTimeInputProps): ReactElement {
  const colors = useColors();
  const pickerProps = { ...props, onValueChange: (_: unknown, value: Date) => onChange(value) };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.accentText}
      />
    );
  }

  const formattedValue =
    props.mode === 'date'
      ? props.value.toLocaleDateString(undefined, { dateStyle: 'medium' })
      : props.value.toLocaleTimeString(undefined, { timeStyle: 'short' });
  return (
    <Button
      label={formattedValue}
      accessibilityLabel={`${label}, ${formattedValue}`}
      variant="secondary"
      size="small"
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
