import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDate } from '@siltline/domain/dates';
import type { CalendarDate } from '@siltline/domain/dates';
import { formatISO, parseISO } from 'date-fns';
import { memo, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useToday } from '../../sync';
import { usePalette } from '../../theme/use-palette';
import { InputButton } from './InputButton';
import { InputFrame } from './InputFrame';
import type { InputFrameProps } from './InputFrame';

export interface DateInputProps extends InputFrameProps {
  placeholder?: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
}

/** Opens a dialog on Android, and a calendar below the input on iOS. */
export const DateInput = memo(function DateInput({
  placeholder = 'Choose a date',
  value,
  onChange,
  ...frameProps
}: DateInputProps): ReactElement {
  const palette = usePalette();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const pickerProps = {
    // The picker works in the phone's time zone. Local noon exists on every calendar day.
    value: parseISO(`${value || today}T12:00`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(formatISO(date, { representation: 'date' })),
  };

  function togglePicker(): void {
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(pickerProps);
    // The calendar sends no event for a tap on the day that it already highlights.
    if (!isCalendarOpen && !value) onChange(today);
    setIsCalendarOpen(!isCalendarOpen);
  }

  function clearDate(): void {
    setIsCalendarOpen(false);
    onChange(null);
  }

  return (
    <InputFrame {...frameProps}>
      <InputButton
        {...frameProps}
        text={value && formatDate(value)}
        placeholder={placeholder}
        icon="calendar-outline"
        onPress={togglePicker}
        onClear={frameProps.isOptional ? clearDate : undefined}
      />
      {isCalendarOpen && (
        <DateTimePicker
          {...pickerProps}
          testID={`${frameProps.label} picker`}
          display="inline"
          accentColor={palette.primary}
        />
      )}
    </InputFrame>
  );
});
