import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { FIRST_DAY, LAST_DAY } from '@/constants/limits';
import { localDay, localInstant, localTime } from '@/domain/day';
import { useToday } from '@/hooks/useToday';
import { clockTime, fullDate } from '@/utils/dates';
import { Disclosure } from './Disclosure';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface MomentFieldProps extends FieldProps {
  /** The value is `YYYY-MM-DD` or `HH:mm`. */
  mode: 'date' | 'time';
}

// Noon exists on every day, in every zone.
const NOON = '12:00';
const DATE_LIMITS = { minimumDate: localInstant(FIRST_DAY, NOON), maximumDate: localInstant(LAST_DAY, NOON) };

export function MomentField({ label, mode, value, onChange, error }: MomentFieldProps): ReactNode {
  const today = useToday();
  const [open, setOpen] = useState(false);
  const isDate = mode === 'date';
  const text = value === '' ? 'Choose' : isDate ? fullDate(value) : clockTime(value);

  function toggle(): void {
    Keyboard.dismiss();
    // iOS's wheel opens on today and reports only when it is turned.
    if (value === '' && Platform.OS === 'ios') onChange(today);
    setOpen(!open);
  }

  function choose(_event: unknown, instant: Date): void {
    // Android shows a dialog, which has closed itself; iOS shows a wheel in place.
    if (Platform.OS === 'android') setOpen(false);
    onChange(isDate ? localDay(instant) : localTime(instant));
  }

  return (
    <FieldFrame label={label} error={error}>
      <Disclosure label={label} text={text} open={open} onPress={toggle} />
      {open && (
        <DateTimePicker
          mode={mode}
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          value={isDate ? localInstant(value || today, NOON) : localInstant(today, value)}
          {...(isDate && DATE_LIMITS)}
          onValueChange={choose}
          onDismiss={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
