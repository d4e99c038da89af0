import DateTimePicker from '@expo/ui/community/datetime-picker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { TimePickerProps } from '../services/services.ts';

import { device } from './device.ts';

// No time zone changes its offset on this date, so every wall-clock time exists.
const REFERENCE_DATE = '2020-01-15';

/** A dialog on Android, and an inline wheel on iOS. */
export function NativeTimePicker({ time, onChange, onClose }: TimePickerProps): ReactNode {
  const isDialog = Platform.OS === 'android';

  function handleValueChange(_event: unknown, date: Date): void {
    onChange(date.toTimeString().slice(0, 'HH:mm'.length));
    if (isDialog) onClose();
  }

  return (
    <DateTimePicker
      mode="time"
      display={isDialog ? 'default' : 'spinner'}
      is24Hour={device.uses24HourClock()}
      value={new Date(`${REFERENCE_DATE}T${time}:00`)}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}
